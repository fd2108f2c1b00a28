import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';
import { formatDate, formatDay } from '../../text/time';

/** Days as YYYY-MM-DD in the phone's time zone, both included. */
interface DayRange {
  from: string;
  to: string;
}

export const PRESETS = [
  'Today',
  'This week',
  'This month',
  'Last month',
] as const;

/** A preset is kept by name, so that it moves on at midnight. */
export type Period = (typeof PRESETS)[number] | DayRange;

export const toDay = (time: Date | number): string =>
  format(time, 'yyyy-MM-dd');

function monthOf(time: Date | number): DayRange {
  return { from: toDay(startOfMonth(time)), to: toDay(endOfMonth(time)) };
}

export function daysOf(period: Period, now: number): DayRange {
  switch (period) {
    case 'Today':
      return { from: toDay(now), to: toDay(now) };
    case 'This week':
      return { from: toDay(startOfISOWeek(now)), to: toDay(endOfISOWeek(now)) };
    case 'This month':
      return monthOf(now);
    case 'Last month':
      return monthOf(subMonths(now, 1));
    default:
      return period;
  }
}

/** A range never runs backwards: the last day moves along if it has to. */
export function withFirstDay({ to }: DayRange, from: string): DayRange {
  return { from, to: to < from ? from : to };
}

export function withLastDay({ from }: DayRange, to: string): DayRange {
  return { from: from > to ? to : from, to };
}

/** "7 Jan 2027", "4–10 Jan 2027" or "28 Dec 2026 – 3 Jan 2027". */
export function formatDays({ from, to }: DayRange): string {
  // Unlike `new Date`, parseISO reads a bare day as local time.
  const first = parseISO(from).getTime();
  const last = parseISO(to).getTime();
  if (from === to) {
    return formatDate(last);
  }
  return isSameMonth(first, last)
    ? `${format(first, 'd')}–${formatDate(last)}`
    : `${formatDay(first, last)} – ${formatDate(last)}`;
}

export function formatPeriod(period: Period): string {
  return typeof period === 'string' ? period : formatDays(period);
}
