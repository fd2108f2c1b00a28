export interface Download {
  url: string;
  headers: Record<string, string>;
  /** Plain ASCII, since Android's share provider mangles anything else. */
  fileName: string;
  signal: AbortSignal;
  onProgress(bytes: number): void;
}

export interface FileService {
  /** Streams to a file and gives its path. Rejects, leaving no file, unless all of it arrived. */
  download(download: Download): Promise<string>;
  shareCsv(path: string): Promise<void>;
}
