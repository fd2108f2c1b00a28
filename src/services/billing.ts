import type { Purchase } from '@doorpost/domain';

export interface Plan {
  title: string;
  /** As the store words it, currency included. */
  price: string;
  period: { count: number; unit: 'day' | 'week' | 'month' | 'year' };
}

/** What our server made of a purchase. `notReported` means no answer, so it is worth another try. */
export type Verdict =
  { status: 'active' | 'notReported' } | { status: 'refused'; message: string };

/** The organization that a purchase is for, and the way to tell our server of it. */
export interface Buyer {
  organizationId: string;
  /** Never rejects. */
  reportPurchase(purchase: Purchase): Promise<Verdict>;
}

/** `inactive` means that the store account has no subscription to report. */
export type BillingOutcome =
  | Verdict
  | { status: 'inactive' | 'cancelled' | 'pending' | 'storeUnreachable' };

/** The calls that give an outcome never reject. */
export interface BillingService {
  /** Rejects when the store is unreachable. */
  getPlan(): Promise<Plan>;
  purchase(buyer: Buyer): Promise<BillingOutcome>;
  /** May ask the user to sign in to the store. */
  restore(buyer: Buyer): Promise<BillingOutcome>;
  /** Reports what the store account already owns, without prompting the user. */
  getEntitlement(buyer: Buyer): Promise<BillingOutcome>;
  openSubscriptionSettings(): Promise<void>;
}
