import type { PlanId } from '@domain/subscriptions';

export interface BillingPlan {
  id: PlanId;
  /** For one billing period, in the major unit of `currencyCode`. */
  price: number;
  currencyCode: string;
  isPurchasable: boolean;
}

export interface Purchase {
  transactionId: string;
  /** Opaque to the app. It grants nothing until the server has verified it. */
  receipt: string;
}

export type PurchaseResult =
  { status: 'purchased'; purchase: Purchase } | { status: 'cancelled' | 'failed' | 'unavailable' };

export interface Billing {
  getPlans: () => Promise<BillingPlan[]>;
  purchase: (planId: PlanId) => Promise<PurchaseResult>;
  /** Returns the purchases of the phone's store account. Rejects when the store cannot be reached. */
  restore: () => Promise<Purchase[]>;
  /** Reports what completes outside `purchase`, such as a renewal. Returns the unsubscribe function. */
  onEntitlementChange: (listener: (purchase: Purchase) => void) => () => void;
}
