import type { ApiFailure } from '../types/apiFailure';

export const OFFLINE: ApiFailure = {
  status: null,
  code: 'offline',
  message: 'You are offline. Connect to the internet and try again.',
};

export const NO_ANSWER: ApiFailure = {
  status: null,
  code: 'no_answer',
  message: 'The server did not answer. Check your connection and try again.',
};

// Signed out, too slow and too many: none of these judges what was sent.
const PASSING_STATUSES = [401, 408, 429];

/** The server has looked at the request and said no, so repeating it won't help. */
export function isRefusal({ status }: ApiFailure): boolean {
  return (
    status !== null &&
    status >= 400 &&
    status < 500 &&
    !PASSING_STATUSES.includes(status)
  );
}
