export type ScanFailure =
  'off' | 'unsupported' | 'cancelled' | 'timedOut' | 'failed';

/** `uid` is hex, in the same byte order on every phone. */
export type ScanResult =
  { status: 'read'; uid: string } | { status: ScanFailure };

export interface TagReader {
  /** Waits for one tag. Never rejects; aborting gives `cancelled`. */
  scan(signal: AbortSignal): Promise<ScanResult>;
  openSettings(): Promise<void>;
}
