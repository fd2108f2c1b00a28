import { expect, test } from 'vitest';
import { HOUR, MINUTE } from './durations';
import { isTagReadValid, wasPhoneClockAhead } from './tagRead';

const NOON = '2027-01-07T12:00:00Z';
const noonPlus = duration =>
  new Date(Date.parse(NOON) + duration).toISOString();

test.each([
  ['exactly 12 hours before submission is valid', -12 * HOUR, true],
  ['a millisecond older is stale', -12 * HOUR - 1, false],
  [
    '5 minutes after submission is valid, as clocks get corrected',
    5 * MINUTE,
    true,
  ],
  ['any later is not valid', 5 * MINUTE + 1, false],
])('a read %s', (_case, offset, valid) => {
  expect(isTagReadValid(noonPlus(offset), NOON)).toBe(valid);
});

test('times with different offsets are compared as instants', () => {
  expect(isTagReadValid('2027-01-07T00:30:00+01:00', NOON)).toBe(false);
});

test('a phone’s clock counts as ahead from more than 5 minutes', () => {
  expect(wasPhoneClockAhead(noonPlus(5 * MINUTE), NOON)).toBe(false);
  expect(wasPhoneClockAhead(noonPlus(5 * MINUTE + 1), NOON)).toBe(true);
});
