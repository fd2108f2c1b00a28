import { expect, it } from 'vitest';
import { endOfDay, startOfDay } from './localTime';

it.each([
  [
    'has 23 hours',
    'Europe/Berlin',
    '2026-03-29',
    '2026-03-28T23:00Z',
    '2026-03-29T22:00Z',
  ],
  [
    'has 25 hours',
    'Europe/Berlin',
    '2026-10-25',
    '2026-10-24T22:00Z',
    '2026-10-25T23:00Z',
  ],
  [
    'has no midnight',
    'America/Havana',
    '2024-03-10',
    '2024-03-10T05:00Z',
    '2024-03-11T04:00Z',
  ],
  [
    'has two midnights',
    'America/Havana',
    '2024-11-03',
    '2024-11-03T04:00Z',
    '2024-11-04T05:00Z',
  ],
  [
    'is given by a legacy name',
    'Asia/Calcutta',
    '2026-01-01',
    '2025-12-31T18:30Z',
    '2026-01-01T18:30Z',
  ],
  [
    'is 14 hours ahead',
    'Pacific/Kiritimati',
    '2026-01-01',
    '2025-12-31T10:00Z',
    '2026-01-01T10:00Z',
  ],
])('bounds a day that %s', (_, timeZone, day, start, end) => {
  expect([startOfDay(day, timeZone), endOfDay(day, timeZone)]).toEqual([
    new Date(start),
    new Date(end),
  ]);
});
