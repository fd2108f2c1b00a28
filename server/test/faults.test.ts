import { describe, expect, test } from 'vitest';
import { atOnce, countStatuses, refusal } from './answers';
import { aDatabaseProxy } from './databaseProxy';
import { aTransactionLocking, untilQueriesWait } from './locks';
import {
  aConsumable,
  aPlan,
  aReport,
  aSite,
  detailOf,
  idsOf,
  listedIds,
} from './reports';
import { server, useServer } from './server';
import { aServerProcess } from './serverProcess';
import { useSmtp } from './smtp';

useSmtp();
useServer();

const aFullReport = site =>
  aReport(site, { consumables: [aConsumable()], plannedTasks: [aPlan(site)] });

const upload = (api, { caretaker }, reports) =>
  Promise.all(
    reports.map(report =>
      api
        .as(caretaker)
        .post('/reports', report)
        .catch(() => ({ status: 'lost' })),
    ),
  );

/** Four reports that the server has acknowledged, and four that wait in PostgreSQL until `resume`. */
async function uploadsInProgress(api) {
  const site = await aSite();
  const acknowledged = await atOnce(4, () => aFullReport(site));
  const waiting = await atOnce(4, () => aFullReport(site));
  await upload(api, site, acknowledged);
  const lock = await aTransactionLocking('plannedTasks');
  const answers = upload(api, site, waiting);
  await untilQueriesWait(waiting.length);
  return {
    site,
    reports: [...acknowledged, ...waiting],
    statuses: answers.then(countStatuses),
    resume: () => lock.commit().execute(),
    resendTo: next => upload(next, site, waiting),
  };
}

async function expectStoredOnceAndWhole({ site, reports }) {
  expect((await listedIds(site)).sort()).toEqual(idsOf(reports).sort());
  for (const { id, entries, consumables, plannedTasks, signature } of reports) {
    expect(await detailOf(site, { id })).toMatchObject({
      entries,
      consumables,
      plannedTasks,
      signature,
    });
  }
}

const healthOf = api =>
  api
    .as()
    .get('/health')
    .then(
      ({ status }) => status,
      () => 'unreachable',
    );

const untilHealthIs = (api, health) =>
  expect.poll(() => healthOf(api), { timeout: 30_000 }).toBe(health);

test('after a kill in the middle of uploads, resending stores each report once and whole', async () => {
  const api = await aServerProcess();
  const uploads = await uploadsInProgress(api);

  api.signal('SIGKILL');
  expect(await uploads.statuses).toEqual({ lost: 4 });
  await uploads.resume();
  await uploads.resendTo(await aServerProcess());

  await expectStoredOnceAndWhole(uploads);
});

test('SIGTERM finishes the requests in flight, and then the process', async () => {
  const api = await aServerProcess();
  const uploads = await uploadsInProgress(api);

  api.signal('SIGTERM');
  await untilHealthIs(api, 'unreachable');
  await uploads.resume();

  expect(await uploads.statuses).toEqual({ 201: 4 });
  expect(await api.ended).toEqual({ exitCode: 0, stderr: '' });
});

describe('when PostgreSQL', () => {
  test('ends its connections, uploads get 503 and can be resent', async () => {
    const api = await aServerProcess({ PGAPPNAME: 'under test' });
    const uploads = await uploadsInProgress(api);

    await server.pool.query(`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'under test'`);
    expect(await uploads.statuses).toEqual({ 503: 4 });
    await uploads.resume();
    await untilHealthIs(api, 204);
    await uploads.resendTo(api);

    await expectStoredOnceAndWhole(uploads);
  });

  test('goes away, uploads get 503 and can be resent once it is back', async () => {
    const database = await aDatabaseProxy();
    const api = await aServerProcess({ DATABASE_URL: database.url });
    const uploads = await uploadsInProgress(api);

    database.goAway();
    expect(await uploads.statuses).toEqual({ 503: 4 });
    await uploads.resume();
    database.comeBack();
    await uploads.resendTo(api);

    await expectStoredOnceAndWhole(uploads);
  });

  test('stays away, every request gets 503 and nobody is signed out', async () => {
    const { owner } = await aSite();
    const database = await aDatabaseProxy();
    const api = await aServerProcess({ DATABASE_URL: database.url });

    database.goAway();

    for (const path of [
      '/health',
      '/sync',
      '/reports?format=csv&timeZone=UTC',
    ]) {
      expect(await api.as(owner).get(path)).toMatchObject(
        refusal(503, 'unavailable'),
      );
    }
  });
});
