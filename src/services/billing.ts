import type { Organization, Purchase } from '@doorpost/domain';

export interface Plan {
  title: string;
  /** As the store words it, currency included. */
  price: string;
  period: { count: number; unit: 'day' | 'week' | 'month' | 'year' };
}

/** The organization that a purchase is for, and the way to tell our server of it. */
export interface Buyer {
  organizationId: string;
  reportPurchase(purchase: Purchase): Promise<Organization>;
}

export type BillingOutcome =
  | {
      status:
        | 'active'
        | 'inactive'
        | 'cancelled'
        | 'pending'
        | 'storeUnreachable'
        | 'notReported';
    }
  | { status: 'refused'; message: string };

export interface BillingService {
  /** Rejects when the store is unreachable. */
  getPlan(): Promise<Plan>;
  purchase(buyer: Buyer): Promise<BillingOutcome>;
  restore(buyer: Buyer): Promise<BillingOutcome>;
  /** Reports what the store account already owns, without prompting the user. */
  getEntitlement(buyer: Buyer): Promise<BillingOutcome>;
  openSubscriptionSettings(): Promise<void>;
}
