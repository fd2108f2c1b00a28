import type { StorePlatform } from '@doorpost/domain';

/** A subscription to our product, as its store has it now. */
export interface StoreSubscription {
  /** Stays the same through renewals. */
  id: string;
  /** The organization that the app named when buying. A code redeemed in the store names none. */
  boughtFor: string | null;
  /** The end of the period, or of the store's grace. Null when refunded, on hold or unpaid. */
  paidUntil: Date | null;
  /** The id of a subscription that this one took over from. */
  replaces?: string;
  /** Present while the store waits to hear that the purchase was delivered. */
  acknowledge?: () => Promise<void>;
}

export interface PurchaseClaim {
  purchaseToken: string;
  orgId: string;
}

/** Both calls give null for what is not a subscription to our product, and reject without an answer. */
export interface StoreVerifier {
  verify(claim: PurchaseClaim): Promise<StoreSubscription | null>;
  lookUp(id: string): Promise<StoreSubscription | null>;
}

/** A store with no settings has no verifier, and verifies nothing. */
export type StoreVerifiers = Partial<Record<StorePlatform, StoreVerifier>>;
