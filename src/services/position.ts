import type { Fix } from '@doorpost/domain';

export type PositionFailure =
  'denied' | 'approximate' | 'off' | 'timedOut' | 'mocked' | 'cancelled';

/** A failure carries the best fix seen, if any. A mocked fix is never handed out. */
export type PositionResult =
  | { status: 'captured'; fix: Fix }
  | { status: PositionFailure; fix: Fix | null };

export interface CaptureOptions {
  signal?: AbortSignal;
  /** Called with each fix that is better than those before it. */
  onProgress?: (best: Fix) => void;
}

export interface PositionService {
  /**
   * Asks for permission, then waits up to 15 s for a fix of 50 m or better.
   * Never rejects. Captures may overlap.
   */
  capture(options?: CaptureOptions): Promise<PositionResult>;
  /** Opens the settings page on which `failure` can be put right. */
  openSettings(failure: PositionFailure): Promise<void>;
}
