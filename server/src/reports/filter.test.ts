import { beforeEach, describe, expect, it } from 'vitest';
import {
  anEntry,
  aSite,
  aStoredReport,
  listedIds,
  manyReports,
  pageOf,
  withAnotherCaretaker,
  withAnotherCustomer,
  withAnotherFacility,
} from '../../test/reports';
import { useServer } from '../../test/server';
import { PAGE_SIZE } from './list';

useServer();

let site;
beforeEach(async () => {
  site = await aSite();
});

const read = async path => (await site.owner.get(path)).body;

describe('a filter', () => {
  it.each([
    ['customerId', withAnotherCustomer],
    ['facilityId', withAnotherFacility],
    ['userId', withAnotherCaretaker],
  ])('by %s leaves the other reports out', async (field, withAnother) => {
    const wanted = await aStoredReport(site);
    await aStoredReport(await withAnother(site));

    expect(await listedIds(site, { [field]: wanted[field] })).toEqual([
      wanted.id,
    ]);
  });

  it('by another organization’s customer finds nothing', async () => {
    const { customerId } = await aStoredReport(await aSite());

    expect(await listedIds(site, { customerId })).toEqual([]);
  });

  it('by date covers whole days in the given time zone', async () => {
    const inside = ['2026-06-30T21:59:59.999Z', '2026-05-31T22:00:00.000Z'];
    const outside = ['2026-06-30T22:00:00.000Z', '2026-05-31T21:59:59.999Z'];
    for (const submittedAt of [...inside, ...outside]) {
      await aStoredReport(site, { submittedAt });
    }

    const { items } = await pageOf(site, {
      from: '2026-06-01',
      to: '2026-06-30',
      timeZone: 'Europe/Berlin',
    });

    expect(items.map(item => item.submittedAt)).toEqual(inside);
  });

  it.each([
    '/reports?from=2026-06-01',
    '/reports?format=csv',
    '/reports?from=2026-06-01&timeZone=Mars/Olympus',
    '/reports?from=2026-06-01&timeZone=%2B05:00',
    '/reports?format=csv&timeZone=UTC%2B5',
    '/reports?format=csv&timeZone=IST',
    '/reports/totals?to=2026-06-01&timeZone=%00',
  ])('asks for a named time zone at %s', async path => {
    const { status, body } = await site.owner.get(path);

    expect(status).toBe(400);
    expect(body.message).toContain('time zone');
  });
});

describe('the totals', () => {
  it('cover the whole filtered list, not one page', async () => {
    await manyReports(site, PAGE_SIZE);
    await aStoredReport(await withAnotherFacility(site), {
      entries: [true, true, false].map(done => anEntry(site, { done })),
    });
    await aStoredReport(await withAnotherCustomer(site));

    expect(
      await read(`/reports/totals?customerId=${site.customer.id}`),
    ).toMatchObject({
      reports: PAGE_SIZE + 1,
      tasksDone: PAGE_SIZE + 2,
      facilities: 2,
    });
  });

  it('are zero for an empty list', async () => {
    expect(await read('/reports/totals')).toMatchObject({
      reports: 0,
      tasksDone: 0,
      facilities: 0,
    });
  });
});

describe('the filter choices', () => {
  it('are the organization’s own, sorted by name', async () => {
    await withAnotherCustomer(site, 'Ärzte');
    await withAnotherCustomer(site, 'anna');

    const { customers } = await read('/reports/filters');

    expect(customers.map(({ name }) => name)).toEqual([
      'anna',
      'Ärzte',
      'Linden Housing',
    ]);
  });

  it('still offer a deleted facility and its customer', async () => {
    await site.owner.delete(`/facilities/${site.facility.id}`);
    await site.owner.delete(`/customers/${site.customer.id}`);

    expect(await read('/reports/filters')).toMatchObject({
      facilities: [
        { id: site.facility.id, customerId: site.customer.id, retired: true },
      ],
      customers: [{ id: site.customer.id, retired: true }],
    });
  });

  it('still offer a deactivated user', async () => {
    await site.owner.patch(`/users/${site.caretaker.id}`, { active: false });

    expect((await read('/reports/filters')).users).toMatchObject([
      { name: 'Mara Keller', retired: true },
      { name: 'Olivia Hart', retired: false },
    ]);
  });
});
