import type {
  BillingOutcome,
  BillingService,
  Buyer,
  Plan,
} from '../../src/services/billing';

/** Each state of the fake store, and what it does. */
export const STORE_STATES = {
  inactive: 'Nothing bought yet',
  active: 'Subscribed',
  expired: 'Subscription has ended',
  failing: 'Store unreachable',
  cancelled: 'Buyer cancels',
  pending: 'Payment stays pending',
  refused: 'Server refuses the purchase',
} as const;
export type StoreState = keyof typeof STORE_STATES;

export interface FakeBilling extends BillingService {
  state(): StoreState;
  setState(state: StoreState): void;
}

const PLAN: Plan = {
  title: 'Doorpost Team',
  price: '€29.99',
  period: { count: 1, unit: 'month' },
};

const report = (buyer: Buyer, purchaseToken: string): Promise<BillingOutcome> =>
  buyer.reportPurchase({ platform: 'android', purchaseToken });

export function createFakeBilling(
  initialState: StoreState = 'inactive',
): FakeBilling {
  let state = initialState;

  async function reachStore(): Promise<void> {
    if (state === 'failing') {
      throw new Error('The fake store is switched to failing.');
    }
  }

  async function reportOwned(buyer: Buyer): Promise<BillingOutcome> {
    switch (state) {
      case 'active':
        return report(buyer, 'dev-active');
      case 'expired':
        // Stands in for the server's daily check, so that nobody has to wait for it.
        return report(buyer, 'dev-expired');
      case 'refused':
        return report(buyer, 'dev-forged');
      case 'pending':
        return { status: 'pending' };
      case 'failing':
        return { status: 'storeUnreachable' };
      case 'inactive':
      case 'cancelled':
        return { status: 'inactive' };
    }
  }

  return {
    state: () => state,
    setState(next) {
      state = next;
    },
    async getPlan() {
      await reachStore();
      return PLAN;
    },
    async purchase(buyer) {
      if (state === 'cancelled') {
        return { status: 'cancelled' };
      }
      if (state === 'inactive' || state === 'expired') {
        state = 'active';
      }
      return reportOwned(buyer);
    },
    restore: reportOwned,
    getEntitlement: reportOwned,
    openSubscriptionSettings: reachStore,
  };
}
