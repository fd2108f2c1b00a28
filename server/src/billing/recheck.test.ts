import { DAY, HOUR } from '@doorpost/domain';
import { describe, expect, test } from 'vitest';
import { aMember } from '../../test/members';
import { useMockAppStore } from '../../test/mockAppStore';
import { useMockPlayStore } from '../../test/mockPlayStore';
import { inDays } from '../../test/mockStore';
import { server, useServer } from '../../test/server';
import { aSubscriber, isEntitled } from '../../test/subscribers';
import { RETRY_DELAY } from './entitlement';

const appStore = useMockAppStore();
const playStore = useMockPlayStore();
useServer(async () => ({
  stores: { ios: await appStore.start(), android: await playStore.start() },
}));

function isEntitledAfter(duration, member) {
  server.advanceClock(duration);
  return isEntitled(member);
}

describe.each([appStore, playStore])('a subscription on $platform', store => {
  test('is not checked while the answer is under 24 hours old', async () => {
    const { owner } = await aSubscriber(store);
    await isEntitledAfter(DAY - 1, owner);
    expect(store.requests).toEqual([]);
  });

  test('ends a day after a refund, though only a caretaker’s phone calls', async () => {
    const { owner, subscription } = await aSubscriber(store);
    subscription.state = 'refunded';
    expect(await isEntitledAfter(DAY, await aMember(owner))).toBe(false);
  });

  test('ends with its period, though the answer is still fresh', async () => {
    const { owner, subscription } = await aSubscriber(store, {
      expiresAt: server.time + HOUR,
    });
    subscription.state = 'expired';
    expect(await isEntitledAfter(HOUR, owner)).toBe(false);
  });

  test('goes on after a renewal that no phone reported', async () => {
    const { owner, subscription } = await aSubscriber(store);
    subscription.expiresAt = inDays(60);
    expect(await isEntitledAfter(45 * DAY, owner)).toBe(true);
  });

  test('comes back when a failed payment is made good', async () => {
    const { owner, subscription } = await aSubscriber(store);
    subscription.state = 'onHold';
    expect(await isEntitledAfter(DAY, owner)).toBe(false);
    subscription.state = 'active';
    expect(await isEntitledAfter(RETRY_DELAY, owner)).toBe(true);
  });

  test('ends when the store no longer knows it', async () => {
    const { owner, subscription } = await aSubscriber(store);
    store.subscriptions.delete(subscription.id);
    expect(await isEntitledAfter(DAY, owner)).toBe(false);
  });

  test('holds for 7 days while the store is unreachable, and no longer', async () => {
    const { owner } = await aSubscriber(store);
    store.failWith = 503;
    expect(await isEntitledAfter(7 * DAY, owner)).toBe(true);
    expect(await isEntitledAfter(RETRY_DELAY, owner)).toBe(false);
  });

  test('holds past its period while the store cannot say whether it renewed', async () => {
    const { owner } = await aSubscriber(store, { expiresAt: inDays(1) });
    store.failWith = 503;
    expect(await isEntitledAfter(2 * DAY, owner)).toBe(true);
  });

  test('comes back with the store after a long outage', async () => {
    const { owner } = await aSubscriber(store);
    store.failWith = 503;
    await isEntitledAfter(8 * DAY, owner);
    store.failWith = null;
    expect(await isEntitledAfter(RETRY_DELAY, owner)).toBe(true);
  });

  test('is checked once when ten phones sync together', async () => {
    const { owner } = await aSubscriber(store);
    server.advanceClock(DAY);
    await Promise.all(Array.from({ length: 10 }, () => owner.get('/sync')));
    expect(store.requests).toHaveLength(1);
  });

  test('is not checked again at once after the store has failed', async () => {
    const { owner } = await aSubscriber(store);
    store.failWith = 503;
    await isEntitledAfter(DAY, owner);
    await isEntitledAfter(RETRY_DELAY - 1, owner);
    expect(store.requests).toHaveLength(1);
  });
});

test('an owner who has moved from one store to the other stays entitled', async () => {
  const { owner, subscription } = await aSubscriber(appStore);
  await playStore.report(
    owner,
    playStore.sell(owner, { expiresAt: inDays(60) }),
  );
  subscription.state = 'expired';
  expect(await isEntitledAfter(40 * DAY, owner)).toBe(true);
});
