import { generateKeyPairSync } from 'node:crypto';
import {
  APIError,
  AppStoreServerAPIClient,
  SignedDataVerifier,
  Status,
} from '@apple/app-store-server-library';
import { createAppStoreVerifier } from '../src/billing/appStore';
import { createAppleSigner } from './appleSigner';
import { APP_ID, PRODUCT_ID, useMockStore } from './mockStore';

const STATUSES = {
  active: Status.ACTIVE,
  cancelled: Status.ACTIVE,
  inGrace: Status.BILLING_GRACE_PERIOD,
  onHold: Status.BILLING_RETRY,
  expired: Status.EXPIRED,
  refunded: Status.REVOKED,
};

export const apple = await createAppleSigner();

export const apiKey = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
}).privateKey.export({ type: 'pkcs8', format: 'pem' });

const environmentOf = subscription => subscription.environment ?? 'Production';

export const transactionOf = subscription => ({
  originalTransactionId: subscription.id,
  bundleId: APP_ID,
  environment: environmentOf(subscription),
  productId: subscription.productId,
  appAccountToken: subscription.orgId,
  expiresDate: subscription.expiresAt,
  revocationDate: subscription.revokedAt,
});

const statusOf = async subscription => ({
  originalTransactionId: subscription.id,
  status: STATUSES[subscription.state],
  signedTransactionInfo: await apple.sign(transactionOf(subscription)),
  signedRenewalInfo: await apple.sign({
    environment: environmentOf(subscription),
    gracePeriodExpiresDate: subscription.graceEndsAt,
  }),
});

/** Apple's own client and signature check, kept to loopback. */
function environmentAt(url, name) {
  class LoopbackClient extends AppStoreServerAPIClient {
    makeFetchRequest(path, _query, method, body, headers) {
      return fetch(`${url}/${name}${path}`, { method, body, headers });
    }
  }
  const checkRevocationOnline = false;
  return {
    name,
    api: new LoopbackClient(apiKey, 'key-id', 'issuer-id', APP_ID, name),
    signatures: new SignedDataVerifier(
      [apple.rootCertificate],
      checkRevocationOnline,
      name,
      APP_ID,
      1234,
    ),
  };
}

export function useMockAppStore() {
  const store = useMockStore('ios');

  store.http.get(
    '/:environment/inApps/v1/subscriptions/:id',
    async ({ params }, reply) => {
      const subscription = store.subscriptions.get(params.id);
      if (!subscription || environmentOf(subscription) !== params.environment) {
        return reply
          .status(404)
          .send({ errorCode: APIError.TRANSACTION_ID_NOT_FOUND });
      }
      return { data: [{ lastTransactions: [await statusOf(subscription)] }] };
    },
  );

  return Object.assign(store, {
    tokenOf: subscription => apple.sign(transactionOf(subscription)),
    async start() {
      const url = await store.listen();
      store.environments = ['Production', 'Sandbox'].map(name =>
        environmentAt(url, name),
      );
      return createAppStoreVerifier(store.environments, PRODUCT_ID);
    },
  });
}
