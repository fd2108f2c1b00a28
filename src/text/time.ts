import { DAY, HOUR, MINUTE, SECOND } from '@doorpost/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { countOf } from './words';

/** An ISO time, or milliseconds. All are shown in the phone's time zone. */
type Time = string | number;

const NEAR_DAYS: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** 09:47 */
export const formatTimeOfDay = (time: Time): string => format(time, 'HH:mm');

/** 7 Jan 2027 */
export const formatDate = (time: Time): string => format(time, 'd MMM yyyy');

/** 7 Jan, with the year if it is another. */
export const formatDay = (time: Time, now: Time): string =>
  isSameYear(time, now) ? format(time, 'd MMM') : formatDate(time);

/** 7 Jan, 09:47 */
export const formatDayAndTime = (time: Time, now: Time): string =>
  `${formatDay(time, now)}, ${formatTimeOfDay(time)}`;

/** Standing alone: "Today 09:47", "Yesterday 16:20" or "5 Jan 15:32". */
export function formatMoment(time: Time, now: Time): string {
  const day =
    NEAR_DAYS[differenceInCalendarDays(time, now)] ?? formatDay(time, now);
  return `${day} ${formatTimeOfDay(time)}`;
}

/** Inside a sentence: "09:47", "yesterday 16:20" or "5 Jan 15:32". */
export function formatMomentInline(time: Time, now: Time): string {
  const days = differenceInCalendarDays(time, now);
  const day = NEAR_DAYS[days]?.toLowerCase() ?? formatDay(time, now);
  return days === 0 ? formatTimeOfDay(time) : `${day} ${formatTimeOfDay(time)}`;
}

/** "10 s", "35 min", "2 h 5 min" or "3 days". */
export function formatDuration(duration: number): string {
  if (duration < MINUTE) {
    return `${Math.ceil(duration / SECOND)} s`;
  }
  if (duration >= 2 * DAY) {
    return countOf(Math.round(duration / DAY), 'day');
  }
  const rounded = Math.round(duration / MINUTE) * MINUTE;
  const hours = Math.floor(rounded / HOUR);
  const minutes = (rounded % HOUR) / MINUTE;
  return [hours && `${hours} h`, minutes && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
}
