import { Linking, Platform } from 'react-native';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  finishTransaction,
  getAvailablePurchases,
  restorePurchases,
  type Purchase,
} from 'react-native-iap';
import { z } from 'zod';
import type { BillingOutcome, BillingService, Buyer } from '../billing';
import { createStoreConnection } from './billingConnection';
import { fetchOffer } from './billingOffer';

const PLAY_SUBSCRIPTIONS =
  'https://play.google.com/store/account/subscriptions';

const storeErrorSchema = z.object({ code: z.enum(ErrorCode) });

function outcomeOf(error: unknown): BillingOutcome {
  switch (storeErrorSchema.safeParse(error).data?.code) {
    case ErrorCode.UserCancelled:
      return { status: 'cancelled' };
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return { status: 'pending' };
    // The phone's list of purchases was out of date. The next try finds this one in it.
    case ErrorCode.AlreadyOwned:
      return { status: 'notReported' };
    default:
      return { status: 'storeUnreachable' };
  }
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
  const connection = createStoreConnection(productId);

  const withStore = (task: () => Promise<BillingOutcome>) =>
    connection.open().then(task).catch(outcomeOf);

  async function reportOwned(buyer: Buyer): Promise<BillingOutcome> {
    const purchases = await getAvailablePurchases();
    const owned = purchases.find(each => each.productId === productId);
    return owned ? report(owned, buyer) : { status: 'inactive' };
  }

  return {
    async getPlan() {
      await connection.open();
      return (await fetchOffer(productId)).plan;
    },

    purchase: buyer =>
      withStore(async () => {
        // A store sells nothing to someone who has paid already, and iOS may then send no event.
        const owned = await reportOwned(buyer);
        return owned.status === 'inactive'
          ? report(await connection.pay(buyer.organizationId), buyer)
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
        await connection.open();
        await deepLinkToSubscriptions();
      } else {
        await Linking.openURL(PLAY_SUBSCRIPTIONS);
      }
    },
  };
}
