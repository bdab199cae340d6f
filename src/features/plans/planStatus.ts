import { getLocalDate } from '@/utils/localDates';
import { countDaysBetween, type CalendarDate, type Timestamp } from '@domain/dates';
import { getEntitlements } from '@domain/entitlements';
import type { Profile } from '@domain/records';
import type { PaidPlan } from '@domain/subscriptions';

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
