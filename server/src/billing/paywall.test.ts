import { randomUUID } from 'node:crypto';
import { DAY } from '@doorpost/domain';
import { beforeEach, expect, test, vi } from 'vitest';
import { aMember } from '../../test/members';
import { aSite, postReport } from '../../test/reports';
import { server, useServer } from '../../test/server';
import { anUnpaidOwner } from '../../test/subscribers';

const paidFor = orgId => ({
  id: orgId,
  boughtFor: orgId,
  paidUntil: new Date(server.time + 30 * DAY),
});

const store = { verify: async ({ orgId }) => paidFor(orgId), lookUp: vi.fn() };
useServer(() => ({ stores: { ios: store } }));

beforeEach(() => {
  store.lookUp.mockReset();
});

async function aSiteDueForACheck() {
  const site = await aSite();
  await site.owner.post('/billing/purchases', {
    platform: 'ios',
    purchaseToken: 'paid',
  });
  server.advanceClock(DAY);
  return site;
}

async function aLapsedSite() {
  const site = await aSiteDueForACheck();
  store.lookUp.mockResolvedValue(null);
  await site.owner.get('/sync');
  return site;
}

test('an unpaid organization is told to activate the subscription', async () => {
  const owner = await anUnpaidOwner();
  expect(await owner.get('/reports')).toMatchObject({
    status: 402,
    body: {
      code: 'subscription_required',
      message: 'Ask your administrator to activate the subscription.',
    },
  });
});

test.each(['/reports', '/facilities'])(
  'an organization that never paid cannot post to %s',
  async path => {
    const caretaker = await aMember(await anUnpaidOwner());
    expect((await caretaker.post(path, {})).status).toBe(402);
  },
);

test('the request that discovers a lapse is itself refused', async () => {
  const { owner } = await aSiteDueForACheck();
  store.lookUp.mockResolvedValue(null);
  expect((await owner.get('/reports')).status).toBe(402);
});

test('a signed report is accepted after a lapse', async () => {
  const site = await aLapsedSite();
  expect((await postReport(site)).status).toBe(201);
});

test('a queued facility is accepted after a lapse', async () => {
  const { caretaker, facility } = await aLapsedSite();
  const queued = { ...facility, id: randomUUID(), nfcUid: '04A1B2C3D4E5F6' };
  expect((await caretaker.post('/facilities', queued)).status).toBe(201);
});

test('an upload never waits for the store, even when a check is due', async () => {
  await postReport(await aSiteDueForACheck());
  expect(store.lookUp).not.toHaveBeenCalled();
});

test('other requests are answered while one waits for a slow store', async () => {
  const site = await aSiteDueForACheck();
  let meanwhile;
  store.lookUp.mockImplementation(async id => {
    meanwhile = [await postReport(site), await site.owner.get('/reports')];
    return paidFor(id);
  });
  await site.owner.get('/sync');
  expect(meanwhile.map(answer => answer.status)).toEqual([201, 200]);
});
