import type { FileService } from '../../src/services/files';

export interface TextFile {
  fileName: string;
  /** With its byte-order mark, if it has one. */
  text: string;
}

export interface FakeFiles extends FileService {
  /** Makes downloads fail, as a full disk does. */
  setFailing(failing: boolean): void;
  /** What the share sheet was given, oldest first. */
  shared: TextFile[];
}

/** Downloads over real HTTP, into memory. */
export function createFakeFiles(onShare?: (file: TextFile) => void): FakeFiles {
  const cache = new Map<string, TextFile>();
  const shared: TextFile[] = [];
  let failing = false;

  return {
    async download({ url, headers, fileName, signal, onProgress }) {
      if (failing) {
        throw new Error('Downloads are switched to failing.');
      }
      const response = await fetch(url, { headers, signal });
      const bytes = await response.arrayBuffer();
      if (!response.ok) {
        throw new Error(`The server answered ${response.status}.`);
      }
      onProgress(bytes.byteLength);
      const text = new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes);
      const path = `/cache/${fileName}`;
      cache.set(path, { fileName, text });
      return path;
    },
    async shareCsv(path) {
      const file = cache.get(path);
      if (!file) {
        throw new Error(`There is no file at ${path}.`);
      }
      shared.push(file);
      onShare?.(file);
    },
    setFailing(next) {
      failing = next;
    },
    shared,
  };
}
