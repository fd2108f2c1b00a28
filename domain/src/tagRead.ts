import { HOUR, MINUTE } from './durations';

/** A successful read: the only thing that a report can start from. */
export interface TagRead {
  tagUid: string;
  tagReadAt: string;
}

export const SCAN_AGAIN = 'Scan the tag again.';

const TAG_READ_LIFETIME = 12 * HOUR;
// Phones correct their clocks now and then.
const CLOCK_TOLERANCE = 5 * MINUTE;

export function tagReadValidUntil(tagReadAt: string): number {
  return Date.parse(tagReadAt) + TAG_READ_LIFETIME;
}

/** Arrival time plays no part, so a report that is sent a week late still passes. */
export function isTagReadValid(
  tagReadAt: string,
  submittedAt: string,
): boolean {
  const age = Date.parse(submittedAt) - Date.parse(tagReadAt);
  return age >= -CLOCK_TOLERANCE && age <= TAG_READ_LIFETIME;
}

export function wasPhoneClockAhead(
  submittedAt: string,
  receivedAt: string,
): boolean {
  return Date.parse(submittedAt) - Date.parse(receivedAt) > CLOCK_TOLERANCE;
}
