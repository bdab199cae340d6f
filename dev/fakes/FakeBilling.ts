import { unavailableBilling } from '@/services/device/unavailableBilling';
import type { Billing, BillingPlan, Purchase, PurchaseResult } from '@/services/interfaces/billing';
import { createId } from '@/utils/ids';
import type { PlanId } from '@domain/subscriptions';

/** An in-memory store whose receipts only the development server accepts. */
export class FakeBilling implements Billing {
  purchaseOutcome: 'succeed' | 'cancel' | 'fail' | 'unavailable' = 'succeed';
  readonly purchases: Purchase[] = [];
  private readonly listeners = new Set<(purchase: Purchase) => void>();

  async getPlans(): Promise<BillingPlan[]> {
    const plans = await unavailableBilling.getPlans();
    return plans.map((plan) => ({ ...plan, isPurchasable: this.purchaseOutcome !== 'unavailable' }));
  }

  async purchase(planId: PlanId): Promise<PurchaseResult> {
    if (this.purchaseOutcome === 'cancel') return { status: 'cancelled' };
    if (this.purchaseOutcome === 'fail') return { status: 'failed' };
    if (this.purchaseOutcome === 'unavailable') return { status: 'unavailable' };
    return { status: 'purchased', purchase: this.recordPurchase(planId) };
  }

  async restore(): Promise<Purchase[]> {
    if (this.purchaseOutcome === 'fail') throw new Error('restore failed: purchaseOutcome=fail');
    return [...this.purchases];
  }

  onEntitlementChange(listener: (purchase: Purchase) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Adds a purchase to the store account without notifying the app. */
  recordPurchase(planId: PlanId): Purchase {
    const transactionId = createId();
    const purchase = { transactionId, receipt: `dev:${planId}:${transactionId}` };
    this.purchases.push(purchase);
    return purchase;
  }

  emitRenewal(planId: PlanId): void {
    const purchase = this.recordPurchase(planId);
    for (const listener of this.listeners) listener(purchase);
  }
}
