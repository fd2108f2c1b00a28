import {
  APIError,
  APIException,
  Status,
  VerificationException,
  VerificationStatus,
  type AppStoreServerAPIClient,
  type LastTransactionsItem,
  type SignedDataVerifier,
} from '@apple/app-store-server-library';
import type { StoreSubscription, StoreVerifier } from './storeVerifier';

/** Production, or the sandbox in which App Review and TestFlight buy. */
interface AppStoreEnvironment {
  name: string;
  api: AppStoreServerAPIClient;
  signatures: SignedDataVerifier;
}

export function createAppStoreVerifier(
  environments: AppStoreEnvironment[],
  productId: string,
): StoreVerifier {
  return {
    // A signed transaction shows only that there was a purchase. Apple's API says how it stands.
    async verify({ purchaseToken }) {
      for (const environment of environments) {
        const originalId = await readOriginalId(environment, purchaseToken);
        if (originalId) {
          return fetchSubscription(environment, originalId, productId);
        }
      }
      return null;
    },

    async lookUp(id) {
      const [name, originalId] = id.split(':');
      const environment = environments.find(each => each.name === name);
      return environment && originalId
        ? fetchSubscription(environment, originalId, productId)
        : null;
    },
  };
}

/** Gives nothing unless Apple signed the transaction for our app in this environment. */
async function readOriginalId(
  { signatures }: AppStoreEnvironment,
  signed: string,
): Promise<string | undefined> {
  try {
    const transaction = await signatures.verifyAndDecodeTransaction(signed);
    return transaction.originalTransactionId;
  } catch (error) {
    if (
      error instanceof VerificationException &&
      error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
    ) {
      return undefined;
    }
    throw error;
  }
}

async function fetchSubscription(
  { name, api, signatures }: AppStoreEnvironment,
  originalId: string,
  productId: string,
): Promise<StoreSubscription | null> {
  const latest = await fetchLatest(api, originalId);
  if (!latest?.signedTransactionInfo || !latest.signedRenewalInfo) {
    return null;
  }
  const [transaction, renewal] = await Promise.all([
    signatures.verifyAndDecodeTransaction(latest.signedTransactionInfo),
    signatures.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo),
  ]);
  if (transaction.productId !== productId) {
    return null;
  }

  const inGrace = latest.status === Status.BILLING_GRACE_PERIOD;
  const inForce = latest.status === Status.ACTIVE || inGrace;
  const end = inGrace
    ? renewal.gracePeriodExpiresDate
    : transaction.expiresDate;
  return {
    id: `${name}:${originalId}`,
    boughtFor: transaction.appAccountToken ?? null,
    paidUntil:
      inForce && end && !transaction.revocationDate ? new Date(end) : null,
  };
}

async function fetchLatest(
  api: AppStoreServerAPIClient,
  originalId: string,
): Promise<LastTransactionsItem | undefined> {
  try {
    const { data: groups } = await api.getAllSubscriptionStatuses(originalId);
    return groups
      ?.flatMap(group => group.lastTransactions ?? [])
      .find(item => item.originalTransactionId === originalId);
  } catch (error) {
    if (!(error instanceof APIException)) {
      throw error;
    }
    if (error.apiError === APIError.TRANSACTION_ID_NOT_FOUND) {
      return undefined;
    }
    // The library's error has no message for the log.
    throw new Error(`The App Store answered ${error.httpStatusCode}.`);
  }
}
