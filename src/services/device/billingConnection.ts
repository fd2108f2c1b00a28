import {
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type Purchase,
} from 'react-native-iap';
import { fetchOffer } from './billingOffer';

interface StoreConnection {
  /** Needed before each use, since Google Play drops idle connections. */
  open(): Promise<void>;
  /** Shows the store's payment sheet. */
  pay(organizationId: string): Promise<Purchase>;
}

interface Payment {
  resolve(purchase: Purchase): void;
  reject(error: unknown): void;
}

export function createStoreConnection(sku: string): StoreConnection {
  let isListening = false;
  let latestPayment: Payment | undefined;

  return {
    async open() {
      // The library saves unheard events for its next listener. One added for a payment would take
      // an old event for that payment's result, so we listen from the start.
      if (!isListening) {
        purchaseUpdatedListener(purchase => latestPayment?.resolve(purchase));
        purchaseErrorListener(error => latestPayment?.reject(error));
        isListening = true;
      }
      await initConnection();
    },

    async pay(organizationId) {
      const { offerToken } = await fetchOffer(sku);
      const request = {
        apple: { sku, appAccountToken: organizationId },
        google: {
          skus: [sku],
          obfuscatedAccountId: organizationId,
          subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
        },
      };
      // The result comes as an event. `requestPurchase` resolves even when the buyer cancels.
      return new Promise((resolve, reject) => {
        latestPayment = { resolve, reject };
        requestPurchase({ type: 'subs', request }).catch(reject);
      });
    },
  };
}
