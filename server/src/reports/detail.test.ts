import { HOUR } from '@doorpost/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  aConsumable,
  anEntry,
  aPlan,
  aReport,
  aSite,
  aStoredReport,
  detailOf,
  idsOf,
  manyReports,
  withAnotherFacility,
} from '../../test/reports';
import { server, useServer } from '../../test/server';

useServer();

let site;
beforeEach(async () => {
  site = await aSite();
});

describe('a report’s detail', () => {
  it('holds all that was sent, in its order', async () => {
    const words = ['c', 'a', 'b'];
    const report = await aStoredReport(site, {
      entries: words.map(comment => anEntry(site, { comment })),
      consumables: words.map(name => aConsumable({ name, quantity: 1.5 })),
      plannedTasks: words.map(note => aPlan(site, { note })),
    });

    expect(await detailOf(site, report)).toMatchObject({
      ...report,
      tagReplaced: false,
    });
  });

  it('tells when the server received it', async () => {
    const report = aReport(site);
    server.advanceClock(3 * HOUR);
    await site.caretaker.post('/reports', report);

    const { receivedAt } = await detailOf(site, report);

    expect(receivedAt).toBe(new Date(server.time).toISOString());
  });

  it('shows the current names of customer and facility', async () => {
    const report = await aStoredReport(site);
    await site.owner.patch(`/customers/${site.customer.id}`, {
      name: 'Oak Homes',
    });
    await site.owner.patch(`/facilities/${site.facility.id}`, {
      name: 'Oak Court',
    });

    expect(await detailOf(site, report)).toMatchObject({
      customerName: 'Oak Homes',
      facilityName: 'Oak Court',
    });
  });

  it.each([
    ['onSite', { deviceLat: 52.501 }, 111],
    ['away', { deviceLat: 52.53 }, 3336],
    ['noPosition', { deviceAccuracy: 201 }, 0],
    ['noPosition', { deviceLat: null, deviceLng: null }, null],
  ])('gives the verdict %s for %o', async (verdict, position, distance) => {
    const report = await aStoredReport(site, position);

    expect((await detailOf(site, report)).presence).toEqual({
      verdict,
      distance,
    });
  });

  it('does not exist for another organization', async () => {
    const report = await aStoredReport(site);

    expect(await detailOf(await aSite(), report)).toMatchObject({
      code: 'not_found',
    });
  });
});

describe('a facility’s visits', () => {
  const visitsFor = member =>
    member.get(`/facilities/${site.facility.id}/reports`);

  it('are its last 20 reports, newest first', async () => {
    const reports = await manyReports(site, 22);
    await aStoredReport(await withAnotherFacility(site));

    const { body } = await visitsFor(site.caretaker);

    expect(idsOf(body.items)).toEqual(idsOf(reports.slice(0, 20)));
  });

  it('show the work, and neither signature nor position', async () => {
    const { id, submittedAt, entries, consumables } = await aStoredReport(
      site,
      { consumables: [aConsumable()] },
    );

    const { body } = await visitsFor(site.caretaker);

    expect(body.items).toEqual([
      { id, userName: 'Mara Keller', submittedAt, entries, consumables },
    ]);
  });

  it('do not exist for another organization', async () => {
    await aStoredReport(site);

    const response = await visitsFor((await aSite()).caretaker);

    expect(response.status).toBe(404);
  });
});
