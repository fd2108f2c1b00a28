import { DAY } from '@doorpost/domain';
import { expect, test } from 'vitest';
import { useMockPlayStore } from '../../test/mockPlayStore';
import { server, useServer } from '../../test/server';
import { anUnpaidOwner, aSubscriber, isEntitled } from '../../test/subscribers';

const store = useMockPlayStore();
const verifier = await store.start();
useServer(() => ({ stores: { android: verifier } }));

test.each(['pending', 'paused', 'unknown'])(
  'a purchase in the state %s activates nothing',
  async state => {
    const { owner } = await aSubscriber(store, { state });
    expect(await isEntitled(owner)).toBe(false);
  },
);

test('a paid purchase is acknowledged, so that Google does not refund it', async () => {
  const { subscription } = await aSubscriber(store);
  expect(subscription.acknowledged).toBe(true);
});

test('a purchase is acknowledged only once', async () => {
  const { owner, subscription } = await aSubscriber(store);
  await store.report(owner, subscription);
  expect(store.requests).toEqual([expect.not.stringContaining('acknowledge')]);
});

test('a pending purchase is not acknowledged', async () => {
  const { subscription } = await aSubscriber(store, { state: 'pending' });
  expect(subscription.acknowledged).toBeUndefined();
});

test('a purchase counts although its acknowledgement fails', async () => {
  const { owner } = await aSubscriber(store, { failsToAcknowledge: true });
  expect(await isEntitled(owner)).toBe(true);
});

test('a failed acknowledgement is made up for at the next check', async () => {
  const { owner, subscription } = await aSubscriber(store, {
    failsToAcknowledge: true,
  });
  subscription.failsToAcknowledge = false;
  server.advanceClock(DAY);
  await owner.get('/sync');
  expect(subscription.acknowledged).toBe(true);
});

test('a replaced purchase does not outlive a refund of its successor', async () => {
  const { owner, subscription } = await aSubscriber(store);
  const successor = store.sell(owner, { replaces: subscription });
  await store.report(owner, successor);
  successor.state = 'refunded';
  server.advanceClock(DAY);
  expect(await isEntitled(owner)).toBe(false);
});

test('a replaced purchase cannot pay for a second organization', async () => {
  const replaced = store.sell({ orgId: undefined });
  await aSubscriber(store, { replaces: replaced });
  const second = await anUnpaidOwner();
  await store.report(second, replaced);
  expect(await isEntitled(second)).toBe(false);
});

test('a purchase holds while the one to replace it is unpaid', async () => {
  const { owner, subscription } = await aSubscriber(store);
  await store.report(
    owner,
    store.sell(owner, { replaces: subscription, state: 'pending' }),
  );
  expect(await isEntitled(owner)).toBe(true);
});

test('subscribing again in the Play Store stays tied to the organization', async () => {
  const { subscription } = await aSubscriber(store, { state: 'expired' });
  const renewed = store.sell({ orgId: undefined }, { follows: subscription });
  const { body } = await store.report(await anUnpaidOwner(), renewed);
  expect(body.code).toBe('purchase_in_use');
});

test('a token that Google has retired ends the entitlement', async () => {
  const { owner } = await aSubscriber(store);
  store.failWith = 410;
  server.advanceClock(DAY);
  expect(await isEntitled(owner)).toBe(false);
});

test('a token stays one segment of the address that is asked', async () => {
  await store.reportToken(await anUnpaidOwner(), '../orders?x=1');
  expect(store.requests).toEqual([
    expect.stringMatching(/\/tokens\/\.\.%2Forders%3Fx%3D1$/),
  ]);
});

test('a network error, which gets logged, does not quote the token', async () => {
  const { id } = store.sell({}, { dropsConnection: true });
  await expect(verifier.lookUp(id)).rejects.toThrow('/tokens/[token]');
});
