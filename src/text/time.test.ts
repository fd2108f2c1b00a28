import { DAY, HOUR, MINUTE, SECOND } from '@doorpost/domain';
import { formatDuration, formatMoment } from './time';

test.each([
  ['2027-01-07T00:05', 'Today 00:05'],
  ['2027-01-06T23:55', 'Yesterday 23:55'],
  ['2027-01-05T15:32', '5 Jan 15:32'],
  ['2026-12-18T08:00', '18 Dec 2026 08:00'],
])('on 7 January 2027, %s reads "%s"', (time, text) => {
  expect(formatMoment(time, '2027-01-07T09:47')).toBe(text);
});

test.each([
  [9.2 * SECOND, '10 s'],
  [35 * MINUTE, '35 min'],
  [HOUR - SECOND, '1 h'],
  [2 * HOUR + 5 * MINUTE, '2 h 5 min'],
  [7 * DAY, '7 days'],
])('a duration of %i ms reads "%s"', (duration, text) => {
  expect(formatDuration(duration)).toBe(text);
});
