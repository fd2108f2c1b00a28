import { Linking, Platform } from 'react-native';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type EventSubscription,
  type Purchase,
} from 'react-native-iap';
import { z } from 'zod';
import type { BillingOutcome, BillingService, Buyer } from '../billing';
import { fetchOffer } from './billingOffer';

const PLAY_SUBSCRIPTIONS =
  'https://play.google.com/store/account/subscriptions';

const storeErrorSchema = z.object({ code: z.enum(ErrorCode) });
const codeOf = (error: unknown): ErrorCode | undefined =>
  storeErrorSchema.safeParse(error).data?.code;

/** Connects to the store, runs `task` and turns whatever goes wrong into an outcome. */
async function withStore(
  task: () => Promise<BillingOutcome>,
): Promise<BillingOutcome> {
  try {
    await initConnection();
    return await task();
  } catch (error) {
    switch (codeOf(error)) {
      case ErrorCode.UserCancelled:
        return { status: 'cancelled' };
      case ErrorCode.DeferredPayment:
      case ErrorCode.Pending:
        return { status: 'pending' };
      default:
        return { status: 'storeUnreachable' };
    }
  }
}

/** Shows the store's payment sheet. Its result comes as an event, not from `requestPurchase`. */
async function pay(sku: string, organizationId: string): Promise<Purchase> {
  const { offerToken } = await fetchOffer(sku);
  const request = {
    apple: { sku, appAccountToken: organizationId },
    google: {
      skus: [sku],
      obfuscatedAccountId: organizationId,
      subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
    },
  };
  let listeners: EventSubscription[] = [];
  return new Promise<Purchase>((resolve, reject) => {
    listeners = [
      purchaseUpdatedListener(resolve),
      purchaseErrorListener(reject),
    ];
    requestPurchase({ type: 'subs', request }).catch(reject);
  }).finally(() => listeners.forEach(listener => listener.remove()));
}

/** Finishes a purchase only once our server has accepted it. */
async function report(
  purchase: Purchase,
  buyer: Buyer,
): Promise<BillingOutcome> {
  const { purchaseState, purchaseToken } = purchase;
  if (purchaseState === 'pending' || !purchaseToken) {
    return { status: 'pending' };
  }
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const verdict = await buyer.reportPurchase({ platform, purchaseToken });
  if (verdict.status === 'active') {
    // The organization is active either way, and the next launch finishes it again.
    await finishTransaction({ purchase, isConsumable: false }).catch(() => {});
  }
  return verdict;
}

export function createDeviceBilling(productId: string): BillingService {
  async function reportOwned(buyer: Buyer): Promise<BillingOutcome> {
    const purchases = await getAvailablePurchases();
    const owned = purchases.find(each => each.productId === productId);
    return owned ? report(owned, buyer) : { status: 'inactive' };
  }

  return {
    async getPlan() {
      await initConnection();
      return (await fetchOffer(productId)).plan;
    },

    purchase: buyer =>
      withStore(async () => {
        // A store sells nothing to someone who has paid already, and iOS may then send no event.
        const owned = await reportOwned(buyer);
        return owned.status === 'inactive'
          ? report(await pay(productId, buyer.organizationId), buyer)
          : owned;
      }),

    restore: buyer =>
      withStore(async () => {
        await restorePurchases();
        return reportOwned(buyer);
      }),

    getEntitlement: buyer => withStore(() => reportOwned(buyer)),

    async openSubscriptionSettings() {
      if (Platform.OS === 'ios') {
        await initConnection();
        await deepLinkToSubscriptions();
      } else {
        await Linking.openURL(PLAY_SUBSCRIPTIONS);
      }
    },
  };
}
