import { DAY, HOUR, MINUTE } from '@doorpost/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  aConsumable,
  anEntry,
  aPlan,
  aReport,
  aReportClosing,
  aSite,
  aStoredPlan,
  aStoredReport,
  detailOf,
  listedIds,
  postReport,
  withAnotherCustomer,
  withAnotherFacility,
} from '../../test/reports';
import { server, useServer } from '../../test/server';

useServer();

let site;
beforeEach(async () => {
  site = await aSite();
});

const ago = ms => new Date(server.time - ms).toISOString();
const send = report => site.caretaker.post('/reports', report);
const everyPart = () => ({
  consumables: [aConsumable()],
  plannedTasks: [aPlan(site)],
});

const REPORT_TABLES = [
  'reports',
  'taskEntries',
  'consumableUses',
  'signatures',
  'plannedTasks',
];

async function rowsIn(tables) {
  const { orgId } = site.owner;
  const read = table =>
    server.db
      .selectFrom(table)
      .selectAll()
      .where('orgId', '=', orgId)
      .execute();
  return (await Promise.all(tables.map(read))).flat();
}

describe('the tag proof', () => {
  it.each([
    ['exactly 12 hours before', 12 * HOUR],
    ['exactly 5 minutes after', -5 * MINUTE],
  ])('accepts a tag read %s the submission', async (_, age) => {
    const response = await postReport(site, { tagReadAt: ago(age) });

    expect(response.status).toBe(201);
  });

  it.each([
    ['more than 12 hours before', 12 * HOUR + 1],
    ['more than 5 minutes after', -5 * MINUTE - 1],
  ])('refuses a tag read %s the submission', async (_, age) => {
    const response = await postReport(site, { tagReadAt: ago(age) });

    expect(response).toMatchObject({
      status: 422,
      body: { code: 'tag_read_stale', message: 'Scan the tag again.' },
    });
  });

  it('accepts a report that arrives a week late', async () => {
    const response = await postReport(site, { submittedAt: ago(7 * DAY) });

    expect(response.status).toBe(201);
  });

  it('refuses the tag of another facility', async () => {
    const { facility } = await withAnotherFacility(site);

    const response = await postReport(site, { tagUid: facility.nfcUid });

    expect(response).toMatchObject({
      status: 422,
      body: { code: 'tag_not_bound' },
    });
  });

  it('accepts a former tag, and says that it has been replaced', async () => {
    await site.owner.patch(`/facilities/${site.facility.id}`, {
      nfcUid: '04AABBCCDDEEFF',
    });

    const report = await aStoredReport(site);

    expect(await detailOf(site, report)).toMatchObject({
      tagUid: site.facility.nfcUid,
      tagReplaced: true,
    });
  });
});

describe('a replay', () => {
  it('succeeds twenty times at once and stores one report', async () => {
    const report = aReport(site, everyPart());

    const responses = await Promise.all(Array(20).fill(report).map(send));

    expect(responses).toMatchObject(
      Array(20).fill({ status: 201, body: { id: report.id } }),
    );
    expect(await rowsIn(REPORT_TABLES)).toHaveLength(REPORT_TABLES.length);
  });

  it('never changes the report', async () => {
    const report = await aStoredReport(site);
    const asSigned = await detailOf(site, report);

    await aStoredReport(site, { id: report.id, ...everyPart() });

    expect(await detailOf(site, report)).toEqual(asSigned);
  });

  it('of a deleted report succeeds and stores nothing', async () => {
    const report = await aStoredReport(site, everyPart());
    await site.owner.delete(`/reports/${report.id}`);

    const response = await send(report);

    expect(response).toMatchObject({ status: 201, body: { id: report.id } });
    expect(await rowsIn(REPORT_TABLES)).toEqual([]);
  });

  it('of a refused report is judged afresh', async () => {
    const report = aReport(site);
    await send({ ...report, tagUid: '04000000000000' });

    await send(report);

    expect(await listedIds(site)).toEqual([report.id]);
  });

  it('is not mistaken for another organization’s report with that id', async () => {
    const { id } = await aStoredReport(await aSite());

    await aStoredReport(site, { id });

    expect(await listedIds(site)).toEqual([id]);
  });
});

describe('a report that was signed before a change in the office', () => {
  it.each([
    ['task', () => [`/tasks/${site.task.id}`]],
    ['group', () => [`/task-groups/${site.group.id}`]],
    ['facility', () => [`/facilities/${site.facility.id}`]],
    [
      'customer',
      () => [
        `/facilities/${site.facility.id}`,
        `/customers/${site.customer.id}`,
      ],
    ],
  ])('arrives though its %s has been deleted', async (_, paths) => {
    for (const path of paths()) {
      expect((await site.owner.delete(path)).status).toBe(204);
    }

    const report = await aStoredReport(site, everyPart());

    expect(await listedIds(site)).toEqual([report.id]);
  });

  it('keeps its customer though the facility has gone to another', async () => {
    const { customer } = await withAnotherCustomer(site);
    await site.owner.patch(`/facilities/${site.facility.id}`, {
      customerId: customer.id,
    });

    const report = await aStoredReport(site);

    expect((await detailOf(site, report)).customerId).toBe(site.customer.id);
  });

  it('keeps the task’s title and group as signed', async () => {
    const asSigned = { groupName: 'Lights', title: 'Swap bulbs' };

    const report = await aStoredReport(site, {
      entries: [anEntry(site, asSigned)],
    });

    expect((await detailOf(site, report)).entries).toMatchObject([asSigned]);
  });
});

describe('deleting', () => {
  it('a report removes all its parts', async () => {
    const report = await aStoredReport(site, everyPart());

    const response = await site.owner.delete(`/reports/${report.id}`);

    expect(response.status).toBe(204);
    expect(await rowsIn(REPORT_TABLES)).toEqual([]);
  });

  it('another organization’s report finds nothing to delete', async () => {
    const report = await aStoredReport(site);
    const stranger = (await aSite()).owner;

    const response = await stranger.delete(`/reports/${report.id}`);

    expect(response.status).toBe(404);
    expect(await listedIds(site)).toEqual([report.id]);
  });

  it('the organization leaves no trace of its reports', async () => {
    await aReportClosing(site, await aStoredPlan(site));
    const deleted = await aStoredReport(site, everyPart());
    await site.owner.delete(`/reports/${deleted.id}`);

    await site.owner.delete('/account', {
      organizationName: 'Brightside Facility Services',
    });

    expect(
      await rowsIn([...REPORT_TABLES, 'reportReceipts', 'removedPlans']),
    ).toEqual([]);
  });
});
