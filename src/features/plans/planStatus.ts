import { getLocalDate } from '@/utils/localDates';
import { countDaysBetween, type CalendarDate, type Timestamp } from '@domain/dates';
import { getEntitlements } from '@domain/entitlements';
import type { Profile } from '@domain/records';
import type { PaidPlan } from '@domain/subscriptions';

const RECENT_TRIAL_END_DAY_COUNT = 7;

/** `remainingDayCount` counts calendar days, so it is 0 on the last day. */
export type PlanStatus =
  { tier: 'free' } | { tier: PaidPlan | 'trial'; endDate: CalendarDate; remainingDayCount: number };

export function getPlanStatus(profile: Profile, now: Timestamp): PlanStatus {
  const { plan, isTrial } = getEntitlements(profile, now);
  const tier = isTrial ? 'trial' : plan;
  if (tier === 'free') return { tier };
  const endTimes = { trial: profile.trialEndsAt, pro: profile.proUntil, unlimited: profile.unlimitedUntil };
  const endDate = getLocalDate(endTimes[tier] ?? now);
  return { tier, endDate, remainingDayCount: countDaysBetween(getLocalDate(now), endDate) };
}

/** True in the first week of the free plan that follows the trial. */
export function hasTrialEndedRecently(profile: Profile, now: Timestamp): boolean {
  if (profile.trialEndsAt === null || getEntitlements(profile, now).hasProAccess) return false;
  return countDaysBetween(getLocalDate(profile.trialEndsAt), getLocalDate(now)) < RECENT_TRIAL_END_DAY_COUNT;
}

interface PlanEnd {
  field: 'trialEndsAt' | 'unlimitedUntil' | 'proUntil';
  endsAt: Timestamp;
}

/** Unlimited includes Pro, so `proUntil` is listed only when it outlasts `unlimitedUntil`. */
export function listPlanEnds({ trialEndsAt, unlimitedUntil, proUntil }: Profile): PlanEnd[] {
  const planEnds: PlanEnd[] = [];
  if (trialEndsAt !== null) planEnds.push({ field: 'trialEndsAt', endsAt: trialEndsAt });
  if (unlimitedUntil !== null) planEnds.push({ field: 'unlimitedUntil', endsAt: unlimitedUntil });
  if (proUntil !== null && proUntil !== unlimitedUntil)
    planEnds.push({ field: 'proUntil', endsAt: proUntil });
  return planEnds;
}
