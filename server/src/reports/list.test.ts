import { beforeAll, describe, expect, it } from 'vitest';
import {
  aConsumable,
  anEntry,
  aSite,
  aStoredReport,
  idsOf,
  listedIds,
  manyReports,
  newestFirst,
  pageOf,
  withAnotherCaretaker,
  withAnotherCustomer,
} from '../../test/reports';
import { useServer } from '../../test/server';
import { PAGE_SIZE } from './list';

useServer();

const SORTS = ['date', 'customer', 'caretaker'];

/** The site with a new customer and a new caretaker, both of that name. */
const named = async (site, name) =>
  withAnotherCaretaker(await withAnotherCustomer(site, name), name);

async function allPages(site, query, cursor = '') {
  const { items, nextCursor } = await pageOf(site, { ...query, cursor });
  return nextCursor
    ? [...items, ...(await allPages(site, query, nextCursor))]
    : items;
}

describe('the list', () => {
  it('sums a report up', async () => {
    const site = await aSite();
    const { id, submittedAt } = await aStoredReport(site, {
      entries: [true, true, false].map(done => anEntry(site, { done })),
      consumables: [aConsumable()],
    });

    expect((await pageOf(site)).items).toEqual([
      {
        id,
        submittedAt,
        facilityId: site.facility.id,
        facilityName: 'Linden Court',
        customerId: site.customer.id,
        customerName: 'Linden Housing',
        userId: site.caretaker.id,
        userName: 'Mara Keller',
        tasksDone: 2,
        consumableCount: 1,
        presence: { verdict: 'onSite', distance: 0 },
      },
    ]);
  });

  it.each(SORTS)('by %s holds nothing of another organization', async sort => {
    await aStoredReport(await aSite());

    expect(await listedIds(await aSite(), { sort })).toEqual([]);
  });
});

describe('the order across pages', () => {
  let site;
  const reportsOf = {};
  const inOrder = (...names) => names.flatMap(name => idsOf(reportsOf[name]));
  const byDate = () => idsOf(newestFirst(Object.values(reportsOf).flat()));

  beforeAll(async () => {
    site = await aSite();
    const counts = { Zoe: PAGE_SIZE, anna: 7, Ärzte: PAGE_SIZE + 9 };
    for (const [name, count] of Object.entries(counts)) {
      reportsOf[name] = await manyReports(await named(site, name), count);
    }
  });

  it('is newest first unless asked otherwise', async () => {
    expect(idsOf(await allPages(site, {}))).toEqual(byDate());
  });

  it('is oldest first by date ascending', async () => {
    const items = await allPages(site, { sort: 'date', order: 'asc' });

    expect(idsOf(items)).toEqual(byDate().reverse());
  });

  it.each(['customer', 'caretaker'])(
    'by %s is anna, Ärzte, Zoe, each newest first',
    async sort => {
      const items = await allPages(site, { sort, order: 'asc' });

      expect(idsOf(items)).toEqual(inOrder('anna', 'Ärzte', 'Zoe'));
    },
  );

  it.each(['customer', 'caretaker'])(
    'by %s descending is Zoe, Ärzte, anna, each newest first',
    async sort => {
      const items = await allPages(site, { sort, order: 'desc' });

      expect(idsOf(items)).toEqual(inOrder('Zoe', 'Ärzte', 'anna'));
    },
  );

  it.each(SORTS)('by %s keeps to the filter', async sort => {
    const { facilityId } = reportsOf.Ärzte[0];

    expect(idsOf(await allPages(site, { sort, facilityId }))).toEqual(
      inOrder('Ärzte'),
    );
  });

  it('ends without an empty page', async () => {
    const { customerId } = reportsOf.Zoe[0];

    expect((await pageOf(site, { customerId })).nextCursor).toBeNull();
  });

  it('refuses the cursor of another order', async () => {
    const { nextCursor } = await pageOf(site);

    const response = await site.owner.get(
      `/reports?order=asc&cursor=${nextCursor}`,
    );

    expect(response.status).toBe(400);
  });

  it.each([
    'nonsense',
    '%00',
    btoa('null'),
    btoa('{"sort":"date","order":"desc","end":{}}'),
  ])('refuses the broken cursor %s', async cursor => {
    const response = await site.owner.get(`/reports?cursor=${cursor}`);

    expect(response).toMatchObject({
      status: 400,
      body: { code: 'invalid_input' },
    });
  });
});

describe('paging skips and repeats nothing', () => {
  it.each(SORTS)('by %s while reports arrive', async sort => {
    const site = await aSite();
    const reports = await manyReports(site, PAGE_SIZE + 2);
    const { nextCursor: cursor } = await pageOf(site, { sort });

    await aStoredReport(site);

    expect(await listedIds(site, { sort, cursor })).toEqual(
      idsOf(reports.slice(PAGE_SIZE)),
    );
  });

  it('when the last report of a page is deleted', async () => {
    const site = await aSite();
    const reports = await manyReports(site, PAGE_SIZE + 2);
    const { items, nextCursor: cursor } = await pageOf(site);

    await site.owner.delete(`/reports/${items.at(-1).id}`);

    expect(await listedIds(site, { cursor })).toEqual(
      idsOf(reports.slice(PAGE_SIZE)),
    );
  });

  it.each(['customer', 'caretaker'])(
    'when one %s has the name of another',
    async sort => {
      const site = await aSite();
      const one = await manyReports(await named(site, 'Smith'), 30);
      const other = await manyReports(await named(site, 'Smith'), 30);

      const ids = idsOf(await allPages(site, { sort }));

      expect(ids).toBeOneOf([
        idsOf([...one, ...other]),
        idsOf([...other, ...one]),
      ]);
    },
  );
});
