import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { createPlayStoreVerifier } from '../src/billing/playStore';
import { APP_ID, PRODUCT_ID, useMockStore } from './mockStore';

const STATES = {
  active: 'ACTIVE',
  cancelled: 'CANCELED',
  inGrace: 'IN_GRACE_PERIOD',
  onHold: 'ON_HOLD',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
  paused: 'PAUSED',
  pending: 'PENDING',
  unknown: 'UNSPECIFIED',
};

const PURCHASES = `/androidpublisher/v3/applications/${APP_ID}/purchases`;

const accountOf = orgId => orgId && { obfuscatedExternalAccountId: orgId };

const purchaseOf = subscription => ({
  subscriptionState: `SUBSCRIPTION_STATE_${STATES[subscription.state]}`,
  acknowledgementState: subscription.acknowledged
    ? 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED'
    : 'ACKNOWLEDGEMENT_STATE_PENDING',
  lineItems: [
    {
      productId: subscription.productId,
      expiryTime: new Date(subscription.graceEndsAt ?? subscription.expiresAt),
    },
  ],
  externalAccountIdentifiers: accountOf(subscription.orgId),
  linkedPurchaseToken: subscription.replaces?.id,
  outOfAppPurchaseContext: subscription.follows && {
    expiredExternalAccountIdentifiers: accountOf(subscription.follows.orgId),
  },
});

export function useMockPlayStore() {
  const store = useMockStore('android');

  store.http.get(
    `${PURCHASES}/subscriptionsv2/tokens/:token`,
    async ({ params }, reply) => {
      const subscription = store.subscriptions.get(params.token);
      if (subscription?.dropsConnection) {
        return reply.hijack().raw.destroy();
      }
      return subscription
        ? purchaseOf(subscription)
        : reply.status(400).send({ error: { message: 'Invalid Value' } });
    },
  );

  store.http.post(
    `${PURCHASES}/subscriptions/${PRODUCT_ID}/tokens/:token(\\d+)::acknowledge`,
    async ({ params }, reply) => {
      const subscription = store.subscriptions.get(params.token);
      subscription.acknowledged = !subscription.failsToAcknowledge;
      return reply.status(subscription.acknowledged ? 204 : 503).send();
    },
  );

  return Object.assign(store, {
    tokenOf: subscription => subscription.id,
    async start() {
      // A fixed token, so that Google's client has nobody to call but this mock.
      const client = new auth.OAuth2();
      client.setCredentials({ access_token: 'test' });
      const rootUrl = await store.listen();
      return createPlayStoreVerifier(
        androidpublisher({
          version: 'v3',
          auth: client,
          rootUrl,
          noProxy: [rootUrl],
        }),
        { packageName: APP_ID, productId: PRODUCT_ID },
      );
    },
  });
}
