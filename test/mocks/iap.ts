import { Platform } from 'react-native';

export const PRODUCT_ID = 'app.doorpost.team';

export const aPurchase = (overrides = {}) => ({
  productId: PRODUCT_ID,
  purchaseState: 'purchased',
  purchaseToken: 'token-1',
  ...overrides,
});

const freeWeek = { billingPeriod: 'P1W', formattedPrice: 'Free' };
const quarterly = { billingPeriod: 'P3M', formattedPrice: '79,99 €' };
const anOffer = (offerTokenAndroid, pricingPhaseList) => ({
  offerTokenAndroid,
  pricingPhasesAndroid: { pricingPhaseList },
});

const PRODUCTS = {
  ios: {
    displayNameIOS: 'Doorpost Team',
    displayPrice: '79,99 €',
    subscriptionPeriodNumberIOS: '3',
    subscriptionPeriodUnitIOS: 'month',
  },
  android: {
    nameAndroid: 'Doorpost Team',
    title: 'Doorpost Team (Doorpost)',
    subscriptionOffers: [
      anOffer('trial', [freeWeek, quarterly]),
      anOffer('base-plan', [quarterly]),
    ],
  },
};

/** Like the native side, it saves unheard events for the first listener. */
function createChannel() {
  const listeners = [];
  const unheard = [];
  return {
    listen(listener) {
      listeners.push(listener);
      unheard.splice(0).forEach(listener);
    },
    emit(event) {
      if (listeners.length === 0) {
        unheard.push(event);
      }
      listeners.forEach(listener => listener(event));
    },
  };
}

/** What the mocked store holds, for a test to arrange. */
export const store = {};

export function resetStore() {
  jest.clearAllMocks();
  Object.assign(store, {
    connected: false,
    owned: [],
    ownedElsewhere: [],
    nextPayment: { purchase: aPurchase() },
    updates: createChannel(),
    errors: createChannel(),
  });
}

const whenConnected = (call = () => {}) =>
  jest.fn(async options => {
    if (!store.connected) {
      throw Object.assign(new Error('Not connected'), { code: 'not-prepared' });
    }
    return call(options);
  });

function closePaymentSheet() {
  const { purchase, error } = store.nextPayment;
  if (purchase) {
    store.owned.push(purchase);
    store.updates.emit(purchase);
  } else {
    store.errors.emit(error);
  }
}

/** Stands in for react-native-iap. */
export const library = {
  ErrorCode: {
    AlreadyOwned: 'already-owned',
    DeferredPayment: 'deferred-payment',
    Pending: 'pending',
    UserCancelled: 'user-cancelled',
  },
  purchaseUpdatedListener: listener => store.updates.listen(listener),
  purchaseErrorListener: listener => store.errors.listen(listener),
  initConnection: jest.fn(async () => (store.connected = true)),
  fetchProducts: whenConnected(({ skus, type }) =>
    skus.includes(PRODUCT_ID) && type === 'subs'
      ? [
          {
            id: PRODUCT_ID,
            type,
            platform: Platform.OS,
            ...PRODUCTS[Platform.OS],
          },
        ]
      : [],
  ),
  requestPurchase: whenConnected(() => {
    setImmediate(closePaymentSheet);
    return [];
  }),
  restorePurchases: whenConnected(() => {
    store.owned.push(...store.ownedElsewhere);
  }),
  getAvailablePurchases: whenConnected(() => store.owned),
  finishTransaction: whenConnected(),
  deepLinkToSubscriptions: whenConnected(),
};
