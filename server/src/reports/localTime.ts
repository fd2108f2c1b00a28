import type { ReportFilter } from '@doorpost/domain';
import { Temporal } from 'temporal-polyfill';
import { z } from 'zod';

// Time zones are worked out here and not in PostgreSQL, which may lack the legacy names that
// Android reports, and which reads abbreviations and offsets its own way.

export function startOfDay(day: string, timeZone: string): Date {
  const start = Temporal.PlainDate.from(day).toZonedDateTime(timeZone);
  return new Date(start.epochMilliseconds);
}

/** The first moment that is past the day. */
export function endOfDay(day: string, timeZone: string): Date {
  const nextDay = Temporal.PlainDate.from(day).add({ days: 1 });
  return startOfDay(nextDay.toString(), timeZone);
}

/** Gives "2027-01-31 08:05", which is how Swedish writes it. */
export function localTimeFormat(timeZone?: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
}

function isZoneName(timeZone: string): boolean {
  try {
    Temporal.Now.plainDateISO(timeZone);
    // Temporal also takes an offset, which knows nothing of daylight saving.
    return /^[a-z][\w/+-]*$/i.test(timeZone);
  } catch {
    return false;
  }
}

export const knownTimeZone = z.refine<ReportFilter>(
  ({ timeZone }) => timeZone === undefined || isZoneName(timeZone),
  'Give the time zone by its name, such as Europe/London.',
);
