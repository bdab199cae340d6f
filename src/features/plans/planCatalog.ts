import type { BillingPlan } from '@/services/interfaces/billing';
import type { Locale } from '@domain/records';
import type { BillingPeriod, PaidPlan, PlanId } from '@domain/subscriptions';

const MONTHS_PER_YEAR = 12;

export type PlanCatalog = Record<PaidPlan, Record<BillingPeriod, BillingPlan>>;

export function buildPlanCatalog(billingPlans: readonly BillingPlan[]): PlanCatalog {
  function findPlan(planId: PlanId): BillingPlan {
    const billingPlan = billingPlans.find(({ id }) => id === planId);
    if (!billingPlan) throw new Error(`getPlans omitted a plan: planId=${planId}`);
    return billingPlan;
  }
  return {
    pro: { monthly: findPlan('pro_monthly'), yearly: findPlan('pro_yearly') },
    unlimited: { monthly: findPlan('unlimited_monthly'), yearly: findPlan('unlimited_yearly') },
  };
}

/** Rounds down, so that the advertised saving is never more than the real one. */
export function calculateFreeMonthCount(monthlyPrice: number, yearlyPrice: number): number {
  const paidMonthCount = Math.ceil(Math.round(yearlyPrice * 100) / Math.round(monthlyPrice * 100));
  return Math.max(0, MONTHS_PER_YEAR - paidMonthCount);
}

export function calculateMonthlyEquivalent(yearlyPrice: number): number {
  return yearlyPrice / MONTHS_PER_YEAR;
}

/** Unlike the app's other amounts, a store price has decimals and the currency of the store's country. */
export function formatPrice(price: number, currencyCode: string, locale: Locale): string {
  const fractionDigitCount = Number.isInteger(price) ? 0 : 2;
  return new Intl.NumberFormat(locale, {
    style: 'currency',
    currency: currencyCode,
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  }).format(price);
}
