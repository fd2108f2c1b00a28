import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { STORE_TIMEOUT } from './deadline';
import type { StoreSubscription, StoreVerifier } from './storeVerifier';

const PAID_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  // It will not renew, but its period is paid for.
  'SUBSCRIPTION_STATE_CANCELED',
];

/** Google's answers to a token that is malformed, unknown or long expired. */
const NO_SUCH_PURCHASE = [400, 404, 410];

const REQUEST_OPTIONS = { retry: false, timeout: STORE_TIMEOUT };

/** A network error quotes the address, which holds the purchase token. That must not be logged. */
const rethrowWithout =
  (token: string) =>
  (error: Error): never => {
    const reason = error.message.replaceAll(token, '[token]');
    throw new Error(`Google Play: ${reason}`);
  };

export function createPlayStoreVerifier(
  { purchases }: androidpublisher_v3.Androidpublisher,
  { packageName, productId }: { packageName: string; productId: string },
): StoreVerifier {
  async function acknowledge(token: string): Promise<void> {
    await purchases.subscriptions
      .acknowledge(
        { packageName, subscriptionId: productId, token },
        REQUEST_OPTIONS,
      )
      .catch(rethrowWithout(token));
  }

  async function lookUp(token: string): Promise<StoreSubscription | null> {
    const { status, data } = await purchases.subscriptionsv2
      .get(
        { packageName, token },
        {
          ...REQUEST_OPTIONS,
          validateStatus: code =>
            code === 200 || NO_SUCH_PURCHASE.includes(code),
        },
      )
      .catch(rethrowWithout(token));
    if (NO_SUCH_PURCHASE.includes(status)) {
      return null;
    }
    const item = data.lineItems?.find(each => each.productId === productId);
    if (!item) {
      return null;
    }

    // Subscribing again in the Play Store names only the account of the purchase before.
    const account =
      data.externalAccountIdentifiers ??
      data.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
    const isPaid = PAID_STATES.includes(data.subscriptionState ?? '');
    const awaitsAcknowledgement =
      data.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    return {
      id: token,
      boughtFor: account?.obfuscatedExternalAccountId ?? null,
      paidUntil: isPaid && item.expiryTime ? new Date(item.expiryTime) : null,
      replaces: data.linkedPurchaseToken ?? undefined,
      acknowledge: awaitsAcknowledgement ? () => acknowledge(token) : undefined,
    };
  }

  return { lookUp, verify: ({ purchaseToken }) => lookUp(purchaseToken) };
}
