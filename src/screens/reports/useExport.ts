import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { csvRequest, type ListQuery } from '../../api/reports';
import { useRuntime } from '../../hooks/useRuntime';

export interface CsvExport {
  /** Null unless a download is running. */
  bytesReceived: number | null;
  failure: string | null;
  start(): Promise<void>;
  cancel(): void;
}

const NOT_CONNECTED = 'An export needs an internet connection.';
const NOT_DOWNLOADED =
  'The export did not finish, so no file was made. Check your connection and free space.';
const NOT_SHARED = 'The file could not be shared.';

/** Downloads the list as CSV, and hands the file to the share sheet. */
export function useExport(query: ListQuery, fileName: string): CsvExport {
  const { client, services } = useRuntime();
  const { files, network } = services;
  const { url, headers } = client.locate(csvRequest(query));
  const [bytesReceived, setBytesReceived] = useState<number | null>(null);
  const [failed, setFailed] = useState<{ url: string; message: string }>();
  const running = useRef<AbortController>(null);

  // Signing out must not be followed by a share sheet.
  useEffect(() => () => running.current?.abort(), []);
  // Leaving the screen dismisses a failure.
  useFocusEffect(useCallback(() => () => setFailed(undefined), []));

  const fail = (message: string): void => setFailed({ url, message });

  async function download(signal: AbortSignal): Promise<string | null> {
    // A download can still report progress after it has ended.
    const onProgress = (bytes: number): void =>
      setBytesReceived(shown => (shown === null ? null : bytes));
    setBytesReceived(0);
    try {
      return await files.download({
        url,
        headers,
        fileName,
        signal,
        onProgress,
      });
    } catch {
      return null;
    } finally {
      setBytesReceived(null);
    }
  }

  async function start(): Promise<void> {
    if (!network.status().connected) {
      return fail(NOT_CONNECTED);
    }
    setFailed(undefined);
    running.current = new AbortController();
    const { signal } = running.current;
    const path = await download(signal);
    if (signal.aborted) {
      return;
    }
    if (!path) {
      return fail(NOT_DOWNLOADED);
    }
    await files.shareCsv(path).catch(() => fail(NOT_SHARED));
  }

  return {
    bytesReceived,
    // A failure belongs to the list that it happened to.
    failure: failed?.url === url ? failed.message : null,
    start,
    cancel: () => running.current?.abort(),
  };
}
