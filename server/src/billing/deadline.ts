import { SECOND } from '@doorpost/domain';

export const STORE_TIMEOUT = 6 * SECOND;

/** Rejects when a store takes too long. Apple's client has no time-out of its own. */
export function withDeadline<T>(answer: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error('The store did not answer in time.')),
      STORE_TIMEOUT,
    );
    answer.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
