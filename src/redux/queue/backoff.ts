import { MINUTE, SECOND } from '@doorpost/domain';
import { isRefusal } from '../../api/failures';
import type { ApiFailure } from '../../types/apiFailure';
import type { Delivery } from '../../types/queue';

const RETRY_DELAYS = [
  10 * SECOND,
  30 * SECOND,
  2 * MINUTE,
  10 * MINUTE,
  30 * MINUTE,
];

export const FRESH_DELIVERY: Delivery = {
  status: 'queued',
  failedAttempts: 0,
  nextAttemptAt: 0,
  syncError: null,
};

export function isDue({ nextAttemptAt }: Delivery, now: number): boolean {
  const wait = nextAttemptAt - now;
  const clockWasSetBack = wait > Math.max(...RETRY_DELAYS);
  return wait <= 0 || clockWasSetBack;
}

export interface FailedAttempt {
  failure: ApiFailure;
  at: number;
  /** Made ahead of the schedule, on reconnecting. A flickering signal must not use up the five. */
  early: boolean;
}

export function afterFailure(
  delivery: Delivery,
  { failure, at, early }: FailedAttempt,
): Partial<Delivery> {
  if (isRefusal(failure)) {
    return { status: 'failed', syncError: failure };
  }
  if (early) {
    return { syncError: failure };
  }
  const delay = RETRY_DELAYS[delivery.failedAttempts];
  if (delay === undefined) {
    return { status: 'failed', syncError: failure };
  }
  return {
    failedAttempts: delivery.failedAttempts + 1,
    nextAttemptAt: at + delay,
    syncError: failure,
  };
}
