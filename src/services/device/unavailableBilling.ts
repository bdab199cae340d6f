import { PLAN_IDS, type PlanId } from '@domain/subscriptions';
import type { Billing } from '../interfaces/billing';

const LIST_PRICES: Record<PlanId, number> = {
  pro_monthly: 19,
  pro_yearly: 190,
  unlimited_monthly: 39,
  unlimited_yearly: 390,
};

/** For a build without a billing vendor: it lists the plans and sells none. */
export const unavailableBilling: Billing = {
  getPlans: async () =>
    PLAN_IDS.map((id) => ({ id, price: LIST_PRICES[id], currencyCode: 'EUR', isPurchasable: false })),
  purchase: async () => ({ status: 'unavailable' }),
  restore: async () => [],
  onEntitlementChange: () => () => undefined,
};
