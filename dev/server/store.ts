import type {
  StoreSubscription,
  StoreVerifier,
  StoreVerifiers,
} from '../../server/src/billing/storeVerifier';

const FAR_FUTURE = new Date('2199-01-01T00:00:00Z');
const expiredOrganizations = new Set<string>();

const subscriptionOf = (orgId: string): StoreSubscription => ({
  id: orgId,
  boughtFor: orgId,
  paidUntil: expiredOrganizations.has(orgId) ? null : FAR_FUTURE,
});

/** A token that starts with `dev-active` pays for whoever reports it, and `dev-expired` ends that. */
const devStore: StoreVerifier = {
  async verify({ purchaseToken, orgId }) {
    if (purchaseToken.startsWith('dev-active')) {
      expiredOrganizations.delete(orgId);
    } else if (purchaseToken.startsWith('dev-expired')) {
      expiredOrganizations.add(orgId);
    } else {
      return null;
    }
    return subscriptionOf(orgId);
  },
  lookUp: async id => subscriptionOf(id),
};

export const devStores: StoreVerifiers = { ios: devStore, android: devStore };
