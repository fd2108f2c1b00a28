import { MINUTE, SECOND } from '@doorpost/domain';
import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  read,
  stopDownload,
  unlink,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { v4 as uuid } from 'uuid';
import type { Download, FileService } from '../files';

// Android's share provider can hand out files from the cache only.
const EXPORTS = `${CachesDirectoryPath}/exports`;
const ROW_END = '"\r\n';

const BROKE_OFF = 'The download broke off.';
const CANCELLED = 'The download was cancelled.';

async function removeFolder(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

function transfer(
  { url, headers, signal, onProgress }: Download,
  path: string,
): Promise<DownloadResultT> {
  if (signal.aborted) {
    return Promise.reject(new Error(CANCELLED));
  }
  return new Promise((resolve, reject) => {
    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: 15 * SECOND,
      readTimeout: MINUTE,
      // By time, since the other way of pacing progress needs a content length.
      progressInterval: SECOND / 4,
      progress: ({ bytesWritten }) => onProgress(bytesWritten),
      // After a break that iOS could resume from, `promise` never settles.
      resumable: () => reject(new Error(BROKE_OFF)),
    });
    promise.then(resolve, reject);
    signal.addEventListener('abort', () => {
      stopDownload(jobId);
      // Android notices the stop only when more bytes arrive.
      reject(new Error(CANCELLED));
    });
  });
}

/**
 * A streamed body has no length to compare with, and a proxy can end a cut-off
 * one as if it were whole. So the server ends no piece but the last with a row.
 */
async function endsWithWholeRow(path: string, size: number): Promise<boolean> {
  const position = size - ROW_END.length;
  return (
    position > 0 &&
    (await read(path, ROW_END.length, position, 'ascii')) === ROW_END
  );
}

export const deviceFiles: FileService = {
  async download(download) {
    // Only now, because the app that took the last export may read it long after the share sheet closed.
    await removeFolder(EXPORTS);
    // A folder of its own, so that a cancelled download that is still running cannot write into this one.
    const folder = `${EXPORTS}/${uuid()}`;
    const path = `${folder}/${download.fileName}`;
    await mkdir(folder);
    try {
      const { statusCode, bytesWritten } = await transfer(download, path);
      if (statusCode !== 200) {
        throw new Error(`The server answered with status ${statusCode}.`);
      }
      if (!(await endsWithWholeRow(path, bytesWritten))) {
        throw new Error(BROKE_OFF);
      }
      return path;
    } catch (error) {
      await removeFolder(folder);
      throw error;
    }
  },
  async shareCsv(path) {
    await Share.open({
      url: `file://${path}`,
      type: 'text/csv',
      failOnCancel: false,
    });
  },
};
