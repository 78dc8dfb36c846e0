import type { Unsubscribe } from '@reader/platform';

/** In ascending order of precedence. */
export const PLANS = ['monthly', 'yearly', 'lifetime'] as const;
export type Plan = (typeof PLANS)[number];

export interface PlanOffer {
  plan: Plan;
  /** The store's localized price, such as "$9.99". */
  displayPrice: string;
}

export interface OwnedPlan {
  plan: Plan;
  /** ISO 8601; null for lifetime and on Google Play. */
  expiresAt: string | null;
}

/** `pending` waits for a parent's approval or a cash payment. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'failed' | 'storeUnreachable';

/** StoreKit or Google Play Billing. Unless noted, a method rejects when the store is unreachable. */
export interface PurchaseProvider {
  loadOffers(): Promise<PlanOffer[]>;
  /** Excludes expired, refunded and pending purchases, and finishes every open transaction. */
  loadOwnedPlans(): Promise<OwnedPlan[]>;
  /** Shows the store's purchase sheet. It never rejects. */
  purchasePlan(plan: Plan): Promise<PurchaseOutcome>;
  /** Downloads the account's purchases, which can prompt for sign-in. */
  syncPurchases(): Promise<void>;
  /** The store reported a transaction, such as an approval, a renewal or a refund. */
  addTransactionListener(listener: () => void): Unsubscribe;
  openSubscriptionManagement(plan: Plan): Promise<void>;
}
