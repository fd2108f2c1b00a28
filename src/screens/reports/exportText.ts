import { foldText } from '../../text/search';
import type { Filters } from './filters';
import { daysOf, toDay, type Period } from './periods';

const LONGEST_NAME = 32;
const KB = 1000;
const MB = 1000 * KB;

function toSlug(name: string): string {
  return foldText(name)
    .replace(/[^a-z0-9]+/g, ' ')
    .slice(0, LONGEST_NAME)
    .trim()
    .replaceAll(' ', '-');
}

function describeDays(period: Period | undefined, now: number): string {
  if (!period) {
    return `as-of-${toDay(now)}`;
  }
  const { from, to } = daysOf(period, now);
  return from === to ? from : `${from}-to-${to}`;
}

/** "doorpost-reports_northgate-housing_2027-01-01-to-2027-01-31.csv" */
export function exportFileName(
  { customer, facility, caretaker, period }: Filters,
  now: number,
): string {
  const names = [customer, facility, caretaker]
    .map(choice => toSlug(choice?.title ?? ''))
    .filter(Boolean);
  const parts = ['doorpost-reports', ...names, describeDays(period, now)];
  return `${parts.join('_')}.csv`;
}

/** The server streams the file, so its size is not known until it is whole. */
export function describeProgress(bytes: number): string {
  if (bytes === 0) {
    return 'Preparing the export…';
  }
  const size =
    bytes < MB
      ? `${Math.ceil(bytes / KB)} KB`
      : `${(bytes / MB).toFixed(1)} MB`;
  return `Exporting… ${size}`;
}
