export interface ForegroundMonitor {
  isActive(): boolean;
  /** Calls `listener` when the app leaves or enters the foreground, and returns the way to stop. */
  subscribe(listener: () => void): () => void;
}
