import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { anOpenTransaction, untilQueriesWait } from '../../test/locks';
import {
  anEntry,
  aPlan,
  aSite,
  aStoredPlan,
  listedIds,
  postReport,
} from '../../test/reports';
import { useServer } from '../../test/server';
import { nextChangeNo } from '../sync/changeCounter';

useServer();

let site;
beforeEach(async () => {
  site = await aSite();
});

/** The statuses of two requests, of which the second starts while the first is under way. */
async function overlap(first, second) {
  const holdUp = await anOpenTransaction();
  await nextChangeNo(holdUp, site.owner.orgId);
  const requests = [];
  for (const start of [first, second]) {
    requests.push(start());
    await untilQueriesWait(requests.length);
  }
  await holdUp.commit().execute();
  return (await Promise.all(requests)).map(({ status }) => status);
}

it('a report is stored though it waited on an upload with its id that failed', async () => {
  const id = randomUUID();
  const unknownTask = aPlan(site, { taskDefinitionId: randomUUID() });

  const statuses = await overlap(
    () => postReport(site, { id, plannedTasks: [unknownTask] }),
    () => postReport(site, { id }),
  );

  expect(statuses).toEqual([404, 201]);
  expect(await listedIds(site)).toEqual([id]);
});

it('a report is stored though its plan is deleted during the upload', async () => {
  const plan = await aStoredPlan(site);
  const entries = [anEntry(site, { fromPlannedTaskId: plan.id })];

  const statuses = await overlap(
    () => site.owner.delete(`/reports/${plan.createdInReportId}`),
    () => postReport(site, { entries }),
  );

  expect(statuses).toEqual([204, 201]);
});

it('an upload and the deletion of its organization do not deadlock', async () => {
  const organizationName = 'Brightside Facility Services';

  const statuses = await overlap(
    () => postReport(site, { plannedTasks: [aPlan(site)] }),
    () => site.owner.delete('/account', { organizationName }),
  );

  expect(statuses).toEqual([201, 204]);
});
