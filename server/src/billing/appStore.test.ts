import {
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { DAY } from '@doorpost/domain';
import { expect, test, vi } from 'vitest';
import { createAppleSigner } from '../../test/appleSigner';
import { apple, transactionOf, useMockAppStore } from '../../test/mockAppStore';
import { inDays } from '../../test/mockStore';
import { server, useServer } from '../../test/server';
import { anUnpaidOwner, aSubscriber, isEntitled } from '../../test/subscribers';

const store = useMockAppStore();
useServer(async () => ({ stores: { ios: await store.start() } }));

/** Reports a real subscription with the token that `makeToken` makes of its transaction. */
async function refusalOf(makeToken) {
  const owner = await anUnpaidOwner();
  const token = await makeToken(transactionOf(store.sell(owner)));
  return (await store.reportToken(owner, token)).body.code;
}

test('a transaction signed under another root is refused', async () => {
  const forger = await createAppleSigner();
  expect(await refusalOf(forger.sign)).toBe('purchase_invalid');
});

test('a transaction with another one’s signature is refused', async () => {
  const [, , signature] = (await apple.sign({})).split('.');
  const tamper = async transaction =>
    (await apple.sign(transaction)).replace(/[^.]+$/, signature);
  expect(await refusalOf(tamper)).toBe('purchase_invalid');
});

test('another app’s transaction is refused', async () => {
  const forOtherApp = transaction =>
    apple.sign({ ...transaction, bundleId: 'app.other' });
  expect(await refusalOf(forOtherApp)).toBe('purchase_invalid');
});

test('a bare transaction id, which could be guessed, is refused', async () => {
  const bareId = transaction => transaction.originalTransactionId;
  expect(await refusalOf(bareId)).toBe('purchase_invalid');
});

test.each(['Xcode', 'LocalTesting'])(
  'a transaction cannot skip the signature check by naming %s',
  async environment => {
    const forger = await createAppleSigner();
    const forge = transaction => forger.sign({ ...transaction, environment });
    expect(await refusalOf(forge)).toBe('purchase_invalid');
  },
);

test('an outage of the certificate check is no verdict on a purchase', async () => {
  const [production] = store.environments;
  vi.spyOn(
    production.signatures,
    'verifyAndDecodeTransaction',
  ).mockRejectedValueOnce(
    new VerificationException(
      VerificationStatus.RETRYABLE_VERIFICATION_FAILURE,
    ),
  );
  expect(await refusalOf(apple.sign)).toBe('store_unreachable');
});

test('a token from before a refund activates nothing', async () => {
  const owner = await anUnpaidOwner();
  const subscription = store.sell(owner);
  const token = await store.tokenOf(subscription);
  subscription.revokedAt = server.time;
  await store.reportToken(owner, token);
  expect(await isEntitled(owner)).toBe(false);
});

test('a sandbox purchase, as App Review makes, is verified in the sandbox alone', async () => {
  const owner = await anUnpaidOwner();
  await store.report(owner, store.sell(owner, { environment: 'Sandbox' }));
  expect(await isEntitled(owner)).toBe(true);
  expect(store.requests).toEqual([expect.stringMatching(/^\/Sandbox\//)]);
});

test('a sandbox purchase is found again the next day', async () => {
  const { owner } = await aSubscriber(store, { environment: 'Sandbox' });
  server.advanceClock(DAY);
  expect(await isEntitled(owner)).toBe(true);
});

test('a lapsed subscription that is bought again for another organization moves there', async () => {
  const { owner: former, subscription } = await aSubscriber(store);
  server.advanceClock(40 * DAY);
  const next = await anUnpaidOwner();
  Object.assign(subscription, { orgId: next.orgId, expiresAt: inDays(30) });
  await store.report(next, subscription);
  expect([await isEntitled(former), await isEntitled(next)]).toEqual([
    false,
    true,
  ]);
});

test('a server set up for Apple alone refuses purchases from Google Play', async () => {
  const owner = await anUnpaidOwner();
  const purchase = { platform: 'android', purchaseToken: 'dev-active' };
  const { status, body } = await owner.post('/billing/purchases', purchase);
  expect([status, body.code]).toEqual([422, 'store_not_set_up']);
});
