import { beforeEach, expect, it } from 'vitest';
import { aSite, aStoredReport } from '../../test/reports';
import { useServer } from '../../test/server';

useServer();

let site, report;
beforeEach(async () => {
  site = await aSite();
  report = await aStoredReport(site);
});

const revisionAt = async (path = '/reports/revision') =>
  (await site.owner.get(path)).body.revision;

it.each([
  [
    'an old report arrives',
    () => aStoredReport(site, { submittedAt: '2020-01-01T12:00:00Z' }),
  ],
  ['a report is deleted', () => site.owner.delete(`/reports/${report.id}`)],
  [
    'a customer is renamed',
    () =>
      site.owner.patch(`/customers/${site.customer.id}`, { name: 'Oak Homes' }),
  ],
])('the revision grows when %s', async (_, action) => {
  const before = await revisionAt();

  await action();

  expect(await revisionAt()).toBeGreaterThan(before);
});

it.each([
  ['a report is replayed', () => aStoredReport(site, report)],
  ['another organization uploads', async () => aStoredReport(await aSite())],
])('the revision stays when %s', async (_, action) => {
  const before = await revisionAt();

  await action();

  expect(await revisionAt()).toBe(before);
});

it.each(['/reports', '/reports/totals'])(
  '%s carries the revision',
  async path => {
    expect(await revisionAt(path)).toBe(await revisionAt());
  },
);
