import { beforeEach, expect, it } from 'vitest';
import {
  anOpenTransaction,
  aTransactionLocking,
  untilQueriesWait,
} from '../../test/locks';
import { aSite, aStoredPlan, postReport, syncOf } from '../../test/reports';
import { useServer } from '../../test/server';
import { nextChangeNo } from './changeCounter';

useServer();

let site;
beforeEach(async () => {
  site = await aSite();
});

async function renameTask(trx, title) {
  const changeNo = await nextChangeNo(trx, site.owner.orgId);
  await trx
    .updateTable('tasks')
    .set({ title, changeNo })
    .where('id', '=', site.task.id)
    .execute();
}

it('a transaction that commits late still reaches the next sync', async () => {
  const late = await anOpenTransaction();
  await renameTask(late, 'Fit LEDs');
  const laterUpload = aStoredPlan(site);
  await untilQueriesWait();
  const { cursor } = await syncOf(site);

  await late.commit().execute();
  const plan = await laterUpload;

  expect(await syncOf(site, cursor)).toMatchObject({
    full: false,
    tasks: [{ title: 'Fit LEDs' }],
    plannedTasks: [plan],
  });
});

it('a sync reads one snapshot, though a change commits halfway through it', async () => {
  const writer = await aTransactionLocking('tasks');
  const sync = syncOf(site);
  await untilQueriesWait();

  await renameTask(writer, 'Fit LEDs');
  await writer.commit().execute();

  expect((await sync).tasks).toMatchObject([{ title: 'Replace bulbs' }]);
});

it('a report that touches no plan does not wait for the counter', async () => {
  await renameTask(await anOpenTransaction(), 'Fit LEDs');

  expect((await postReport(site)).status).toBe(201);
});

it('one organization does not wait for the counter of another', async () => {
  await nextChangeNo(await anOpenTransaction(), (await aSite()).owner.orgId);

  const plan = await aStoredPlan(site);

  expect((await syncOf(site)).plannedTasks).toMatchObject([plan]);
});

it('an edit in flight and the deletion of its organization do not deadlock', async () => {
  const edit = await anOpenTransaction();
  await nextChangeNo(edit, site.owner.orgId);
  const deletion = site.owner.delete('/account', {
    organizationName: 'Brightside Facility Services',
  });
  await untilQueriesWait();

  await renameTask(edit, 'Fit LEDs');
  await edit.commit().execute();

  expect((await deletion).status).toBe(204);
});

it('an edit that waits on the deletion of its organization finds nothing', async () => {
  const deletion = await anOpenTransaction();
  await deletion
    .deleteFrom('organizations')
    .where('id', '=', site.owner.orgId)
    .execute();
  const edit = site.owner.post('/customers', { name: 'Oak Homes' });
  await untilQueriesWait();

  await deletion.commit().execute();

  expect((await edit).status).toBe(404);
});
