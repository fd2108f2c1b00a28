export interface NetworkStatus {
  /** False only when the phone knows that it has no connection. */
  connected: boolean;
  /** A hint that our server answers. It may trigger a send, and never holds one back. */
  reachable: boolean;
}

export interface NetworkMonitor {
  status(): NetworkStatus;
  /** Calls `listener` after each change, and returns the way to stop. */
  subscribe(listener: () => void): () => void;
}
