import { describe, expect, test } from 'vitest';
import { aMember } from '../../test/members';
import { useMockAppStore } from '../../test/mockAppStore';
import { useMockPlayStore } from '../../test/mockPlayStore';
import { inDays } from '../../test/mockStore';
import { server, useServer } from '../../test/server';
import { anUnpaidOwner, aSubscriber, isEntitled } from '../../test/subscribers';

const appStore = useMockAppStore();
const playStore = useMockPlayStore();
useServer(async () => ({
  stores: { ios: await appStore.start(), android: await playStore.start() },
}));

const refusal = (status, code) => ({ status, body: { code } });
const NO_ORGANIZATION = { orgId: undefined };

describe.each([appStore, playStore])('a purchase on $platform', store => {
  test('activates the organization that it was bought for', async () => {
    const owner = await anUnpaidOwner();
    const { body } = await store.report(owner, store.sell(owner));
    expect(body).toMatchObject({
      id: owner.orgId,
      entitlementActive: true,
      entitlementCheckedAt: new Date(server.time).toISOString(),
    });
  });

  test('can be reported many times at once', async () => {
    const owner = await anUnpaidOwner();
    const subscription = store.sell(owner);
    const answers = await Promise.all(
      Array.from({ length: 5 }, () => store.report(owner, subscription)),
    );
    expect(answers.map(answer => answer.status)).toEqual(Array(5).fill(200));
  });

  test('can be reported by the owner alone', async () => {
    const admin = await aMember(await anUnpaidOwner(), { role: 'admin' });
    const answer = await store.report(admin, store.sell(admin));
    expect(answer).toMatchObject(refusal(403, 'forbidden'));
  });

  test('holds to the end of its period once cancelled', async () => {
    const { owner } = await aSubscriber(store, { state: 'cancelled' });
    expect(await isEntitled(owner)).toBe(true);
  });

  test('holds during the store’s grace after a failed payment', async () => {
    const { owner } = await aSubscriber(store, {
      state: 'inGrace',
      expiresAt: inDays(-1),
      graceEndsAt: inDays(5),
    });
    expect(await isEntitled(owner)).toBe(true);
  });

  test.each(['expired', 'refunded', 'onHold'])(
    'activates nothing when the store calls it %s',
    async state => {
      const { owner } = await aSubscriber(store, { state });
      expect(await isEntitled(owner)).toBe(false);
    },
  );

  test('is refused when its period is over, whatever its state', async () => {
    const owner = await anUnpaidOwner();
    const ended = store.sell(owner, { expiresAt: server.time });
    expect(await store.report(owner, ended)).toMatchObject(
      refusal(422, 'purchase_inactive'),
    );
  });

  test('does not end a paid subscription by having expired itself', async () => {
    const { owner } = await aSubscriber(store);
    await store.report(owner, store.sell(owner, { state: 'expired' }));
    expect(await isEntitled(owner)).toBe(true);
  });

  test('is refused when it is for another product', async () => {
    const owner = await anUnpaidOwner();
    const other = store.sell(owner, { productId: 'something.else' });
    expect(await store.report(owner, other)).toMatchObject(
      refusal(422, 'purchase_invalid'),
    );
  });

  test.each(['made-up', 'a.b.c', 'dev-active'])(
    'is refused with the token %s',
    async token => {
      const answer = await store.reportToken(await anUnpaidOwner(), token);
      expect(answer).toMatchObject(refusal(422, 'purchase_invalid'));
    },
  );

  test('is refused to another organization, even one that reports it first', async () => {
    const subscription = store.sell(await anUnpaidOwner());
    const stranger = await anUnpaidOwner();
    expect(await store.report(stranger, subscription)).toMatchObject(
      refusal(409, 'purchase_in_use'),
    );
    expect(await isEntitled(stranger)).toBe(false);
  });

  test('still serves its buyer after another organization has tried it', async () => {
    const owner = await anUnpaidOwner();
    const subscription = store.sell(owner);
    await store.report(await anUnpaidOwner(), subscription);
    await store.report(owner, subscription);
    expect(await isEntitled(owner)).toBe(true);
  });

  test('that names no organization serves one of two that race for it', async () => {
    const redeemed = store.sell(NO_ORGANIZATION);
    const owners = [await anUnpaidOwner(), await anUnpaidOwner()];
    const answers = await Promise.all(
      owners.map(owner => store.report(owner, redeemed)),
    );
    expect(answers.map(answer => answer.status).sort()).toEqual([200, 409]);
  });

  test('serves a new organization once its own has been deleted', async () => {
    const { owner, subscription } = await aSubscriber(store);
    await owner.delete('/account', {
      organizationName: 'Brightside Facility Services',
    });
    const founder = await anUnpaidOwner();
    await store.report(founder, subscription);
    expect(await isEntitled(founder)).toBe(true);
  });

  test.each([401, 429, 500])(
    'is not judged while the store answers %i',
    async status => {
      const owner = await anUnpaidOwner();
      store.failWith = status;
      const answer = await store.report(owner, store.sell(owner));
      expect(answer).toMatchObject(refusal(503, 'store_unreachable'));
    },
  );
});
