import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  anEntry,
  aPlan,
  aReportClosing,
  aSite,
  aStoredPlan,
  aStoredReport,
  detailOf,
  idsOf,
  syncOf,
  withAnotherFacility,
} from '../../test/reports';
import { server, useServer } from '../../test/server';

useServer();

let site, plan;
beforeEach(async () => {
  site = await aSite();
  plan = await aStoredPlan(site);
});

const OPEN = { status: 'open', closedInReportId: null };
const doneIn = report => ({ status: 'done', closedInReportId: report.id });

const planNow = async () =>
  (await detailOf(site, { id: plan.createdInReportId })).plannedTasks[0];
const entryOf = async (report, at = site) =>
  (await detailOf(at, report)).entries[0];
const cancel = ({ owner } = site) =>
  owner.patch(`/planned-tasks/${plan.id}`, { status: 'cancelled' });
const deleteReport = id => site.owner.delete(`/reports/${id}`);

describe('a plan', () => {
  it('is done once a report ticks it', async () => {
    const report = await aReportClosing(site, plan);

    expect(await planNow()).toMatchObject(doneIn(report));
  });

  it('shows in that report with the time when it was planned', async () => {
    const plannedAt = new Date(server.time).toISOString();
    server.advanceClock(1234);

    const report = await aReportClosing(site, plan);

    expect(await entryOf(report)).toMatchObject({
      fromPlannedTaskId: plan.id,
      plannedAt,
    });
  });

  it('stays open when a report only comments on it', async () => {
    const comment = {
      fromPlannedTaskId: plan.id,
      done: false,
      comment: 'No key',
    };

    await aStoredReport(site, {
      entries: [anEntry(site), anEntry(site, comment)],
    });

    expect(await planNow()).toMatchObject(OPEN);
  });

  it('stays with the first report that closes it', async () => {
    const first = await aReportClosing(site, plan);

    await aReportClosing(site, plan);

    expect(await planNow()).toMatchObject(doneIn(first));
  });

  it('refuses none of ten reports that close it at once', async () => {
    const reports = await Promise.all(
      Array.from({ length: 10 }, () => aReportClosing(site, plan)),
    );

    expect(idsOf(reports)).toContain((await planNow()).closedInReportId);
  });

  it('is done, though cancelled, when a report ticks it', async () => {
    await cancel();

    const report = await aReportClosing(site, plan);

    expect(await planNow()).toMatchObject(doneIn(report));
  });

  it('is not replaced by a later plan with its id', async () => {
    await aStoredReport(site, {
      plannedTasks: [aPlan(site, { id: plan.id, note: 'Other' })],
    });

    expect((await syncOf(site)).plannedTasks).toMatchObject([plan]);
  });

  it.each([
    ['facility', () => withAnotherFacility(site)],
    ['organization', () => aSite()],
  ])('is unknown to a report of another %s', async (_, anotherSite) => {
    const elsewhere = await anotherSite();

    const report = await aReportClosing(elsewhere, plan);

    expect((await entryOf(report, elsewhere)).fromPlannedTaskId).toBeNull();
    expect(await planNow()).toMatchObject(OPEN);
  });
});

describe('an entry counts as unplanned', () => {
  const UNPLANNED = { done: true, fromPlannedTaskId: null, plannedAt: null };

  it('when its plan is unknown', async () => {
    const report = await aReportClosing(site, { id: randomUUID() });

    expect(await entryOf(report)).toMatchObject(UNPLANNED);
  });

  it('when its plan was deleted before it arrived', async () => {
    await deleteReport(plan.createdInReportId);

    const report = await aReportClosing(site, plan);

    expect(await entryOf(report)).toMatchObject(UNPLANNED);
  });

  it('when its plan is deleted afterwards', async () => {
    const report = await aReportClosing(site, plan);

    await deleteReport(plan.createdInReportId);

    expect(await entryOf(report)).toMatchObject(UNPLANNED);
  });
});

describe('deleting a report', () => {
  it('removes the plans that it created', async () => {
    await deleteReport(plan.createdInReportId);

    expect((await syncOf(site)).plannedTasks).toEqual([]);
  });

  it('reopens the plans that it closed', async () => {
    const report = await aReportClosing(site, plan);

    await deleteReport(report.id);

    expect(await planNow()).toMatchObject(OPEN);
  });
});

describe('cancelling', () => {
  it('answers with the cancelled plan', async () => {
    expect(await cancel()).toMatchObject({
      status: 200,
      body: { ...plan, status: 'cancelled' },
    });
  });

  it('succeeds a second time', async () => {
    await cancel();

    expect((await cancel()).status).toBe(200);
  });

  it('is refused once the plan is done', async () => {
    const report = await aReportClosing(site, plan);

    expect(await cancel()).toMatchObject({
      status: 409,
      body: { code: 'plan_done' },
    });
    expect(await planNow()).toMatchObject(doneIn(report));
  });

  it('does not find another organization’s plan', async () => {
    expect((await cancel(await aSite())).status).toBe(404);
    expect(await planNow()).toMatchObject(OPEN);
  });
});
