import type { Billing } from '@/services/interfaces/billing';
import type { ErrorCode } from '@/sync/errorCodes';
import type { Timestamp } from '@domain/dates';
import type { Profile } from '@domain/records';
import type { BillingPeriod, PaidPlan } from '@domain/subscriptions';
import type { ReceiptOutcome, ReceiptQueue } from './ReceiptQueue';

export interface ActivatedPlan {
  status: 'activated';
  plan: PaidPlan;
  endsAt: Timestamp;
  isRestored: boolean;
}

export type CheckoutResult =
  | ActivatedPlan
  | { status: 'rejected'; code: ErrorCode }
  | { status: 'pending' }
  | { status: 'cancelled' | 'failed' | 'unavailable' | 'restoreFailed' | 'nothingToRestore' };

function describeActivatedPlan(profile: Profile, plan: PaidPlan): Omit<ActivatedPlan, 'isRestored'> {
  const endsAt = plan === 'pro' ? profile.proUntil : profile.unlimitedUntil;
  if (endsAt === null) throw new Error(`profile has no end date after an applied receipt: plan=${plan}`);
  return { status: 'activated', plan, endsAt };
}

export async function purchasePlan(
  billing: Billing,
  queue: ReceiptQueue,
  plan: PaidPlan,
  period: BillingPeriod,
): Promise<CheckoutResult> {
  const result = await billing.purchase(`${plan}_${period}`);
  if (result.status !== 'purchased') return result;
  const outcome = await queue.submitPurchase(result.purchase);
  if (outcome.status !== 'applied') return outcome;
  return { ...describeActivatedPlan(outcome.profile, plan), isRestored: false };
}

export async function restorePurchases(billing: Billing, queue: ReceiptQueue): Promise<CheckoutResult> {
  const outcomes: ReceiptOutcome[] = [];
  for (const purchase of await billing.restore()) outcomes.push(await queue.submitPurchase(purchase));
  const profile = outcomes.filter((outcome) => outcome.status === 'applied').at(-1)?.profile;
  if (profile && profile.plan !== 'free')
    return { ...describeActivatedPlan(profile, profile.plan), isRestored: true };
  return outcomes.find((outcome) => outcome.status !== 'applied') ?? { status: 'nothingToRestore' };
}
