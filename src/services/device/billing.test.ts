import { Linking, Platform } from 'react-native';
import * as iap from 'react-native-iap';
import {
  aPurchase,
  PRODUCT_ID,
  resetStore,
  store,
} from '../../../test/mocks/iap';
import { createDeviceBilling } from './billing';

jest.mock('react-native-iap', () => require('../../../test/mocks/iap').library);

const organizationId = '7b0e4c52-6f0d-4a4e-9d53-2f1c8a9b3e10';

const aBuyer = (verdict = { status: 'active' }) => ({
  organizationId,
  reportPurchase: jest.fn(async () => verdict),
});

let billing;

beforeEach(() => {
  resetStore();
  billing = createDeviceBilling(PRODUCT_ID);
});

test('the plan has the store’s title, recurring price and period', async () => {
  expect(await billing.getPlan()).toEqual({
    title: 'Doorpost Team',
    price: '79,99 €',
    period: { count: 3, unit: 'month' },
  });
});

test('there is no plan when the store does not sell the product', async () => {
  const plan = createDeviceBilling('unknown').getPlan();
  await expect(plan).rejects.toThrow('The store does not sell unknown.');
});

test('a purchase is reported to the server with its platform', async () => {
  const buyer = aBuyer();
  expect(await billing.purchase(buyer)).toEqual({ status: 'active' });
  expect(buyer.reportPurchase.mock.calls).toEqual([
    [{ platform: Platform.OS, purchaseToken: 'token-1' }],
  ]);
});

test('a purchase that the server accepts is finished, not consumed', async () => {
  await billing.purchase(aBuyer());
  expect(iap.finishTransaction).toHaveBeenCalledWith({
    purchase: aPurchase(),
    isConsumable: false,
  });
});

test.each([{ status: 'notReported' }, { status: 'refused', message: 'No.' }])(
  'a purchase stays unfinished when it is $status',
  async verdict => {
    expect(await billing.purchase(aBuyer(verdict))).toEqual(verdict);
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  },
);

test('a purchase whose report failed is reported at the next launch', async () => {
  await billing.purchase(aBuyer({ status: 'notReported' }));
  const relaunched = createDeviceBilling(PRODUCT_ID);
  expect(await relaunched.getEntitlement(aBuyer())).toEqual({
    status: 'active',
  });
});

test('buying again after a failed report asks for no second payment', async () => {
  await billing.purchase(aBuyer({ status: 'notReported' }));
  expect(await billing.purchase(aBuyer())).toEqual({ status: 'active' });
  expect(iap.requestPurchase).toHaveBeenCalledTimes(1);
});

test('a purchase that cannot be finished is still active', async () => {
  iap.finishTransaction.mockRejectedValueOnce({ code: 'service-error' });
  expect(await billing.purchase(aBuyer())).toEqual({ status: 'active' });
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['already-owned', 'notReported'],
  ['network-error', 'storeUnreachable'],
  ['billing-unavailable', 'storeUnreachable'],
])('a payment that ends in %s is %s', async (code, status) => {
  store.nextPayment = { error: { code } };
  expect(await billing.purchase(aBuyer())).toEqual({ status });
});

test('a payment sheet that fails to open does not hang', async () => {
  iap.requestPurchase.mockRejectedValueOnce(new Error('No activity'));
  expect(await billing.purchase(aBuyer())).toEqual({
    status: 'storeUnreachable',
  });
});

test('a buyer who cancelled can buy on the next try', async () => {
  store.nextPayment = { error: { code: 'user-cancelled' } };
  await billing.purchase(aBuyer());
  store.nextPayment = { purchase: aPurchase() };
  expect(await billing.purchase(aBuyer())).toEqual({ status: 'active' });
});

test('an old error is not taken for the result of a payment', async () => {
  store.errors.emit({ code: 'network-error' });
  expect(await billing.purchase(aBuyer())).toEqual({ status: 'active' });
});

test('a pending purchase is not reported', async () => {
  const buyer = aBuyer();
  store.nextPayment = { purchase: aPurchase({ purchaseState: 'pending' }) };
  expect(await billing.purchase(buyer)).toEqual({ status: 'pending' });
  expect(buyer.reportPurchase).not.toHaveBeenCalled();
});

test('restoring finds a purchase made on another device', async () => {
  store.ownedElsewhere = [aPurchase()];
  expect(await billing.restore(aBuyer())).toEqual({ status: 'active' });
});

test('another product does not count as the subscription', async () => {
  store.owned = [aPurchase({ productId: 'something.else' })];
  expect(await billing.restore(aBuyer())).toEqual({ status: 'inactive' });
});

test('the silent check never prompts for the store’s sign-in', async () => {
  await billing.getEntitlement(aBuyer());
  expect(iap.restorePurchases).not.toHaveBeenCalled();
});

test.each(['purchase', 'restore', 'getEntitlement'])(
  '%s says so when the store cannot be reached',
  async call => {
    iap.initConnection.mockRejectedValueOnce({ code: 'init-connection' });
    expect(await billing[call](aBuyer())).toEqual({
      status: 'storeUnreachable',
    });
  },
);

test('a dropped connection is opened again', async () => {
  await billing.getPlan();
  store.connected = false;
  expect(await billing.purchase(aBuyer())).toEqual({ status: 'active' });
});

test('a purchase names the organization and the plan that was shown', async () => {
  const request = Platform.select({
    ios: { apple: { sku: PRODUCT_ID, appAccountToken: organizationId } },
    android: {
      google: {
        skus: [PRODUCT_ID],
        obfuscatedAccountId: organizationId,
        subscriptionOffers: [{ sku: PRODUCT_ID, offerToken: 'base-plan' }],
      },
    },
  });
  await billing.purchase(aBuyer());
  expect(iap.requestPurchase.mock.lastCall).toMatchObject([
    { type: 'subs', request },
  ]);
});

test('the subscription is managed in the store’s own settings', async () => {
  const opener = Platform.select({
    ios: iap.deepLinkToSubscriptions,
    android: Linking.openURL,
  });
  await billing.openSubscriptionSettings();
  expect(opener).toHaveBeenCalledTimes(1);
});
