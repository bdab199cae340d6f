import { addDaysToTimestamp, type Timestamp } from './dates.ts';
import { getEntitlements } from './entitlements.ts';
import type { Plan, Profile } from './records.ts';

export const PLAN_IDS = ['pro_monthly', 'pro_yearly', 'unlimited_monthly', 'unlimited_yearly'] as const;
export const REFERRAL_REWARD_DAYS = 30;

export type PlanId = (typeof PLAN_IDS)[number];
export type PaidPlan = Exclude<Plan, 'free'>;
export type BillingPeriod = 'monthly' | 'yearly';

const TERMS_BY_PLAN_ID: Record<PlanId, { plan: PaidPlan; dayCount: number }> = {
  pro_monthly: { plan: 'pro', dayCount: 30 },
  pro_yearly: { plan: 'pro', dayCount: 365 },
  unlimited_monthly: { plan: 'unlimited', dayCount: 30 },
  unlimited_yearly: { plan: 'unlimited', dayCount: 365 },
};

/** Adds `dayCount` to the latest of `now` and `endTimes`, so that no remaining day is lost. */
function calculateExtendedEnd(endTimes: (Timestamp | null)[], dayCount: number, now: Timestamp): Timestamp {
  const startTime = endTimes.reduce<Timestamp>(
    (latestTime, endTime) => (endTime !== null && endTime > latestTime ? endTime : latestTime),
    now,
  );
  return addDaysToTimestamp(startTime, dayCount);
}

function extendPlan(profile: Profile, plan: PaidPlan, dayCount: number, now: Timestamp): Profile {
  const proUntil = calculateExtendedEnd([profile.proUntil, profile.trialEndsAt], dayCount, now);
  const unlimitedUntil =
    plan === 'unlimited'
      ? calculateExtendedEnd([profile.unlimitedUntil], dayCount, now)
      : profile.unlimitedUntil;
  const extendedProfile = { ...profile, proUntil, unlimitedUntil };
  return { ...extendedProfile, plan: getEntitlements(extendedProfile, now).plan };
}

export function applyPurchase(profile: Profile, planId: PlanId, now: Timestamp): Profile {
  const { plan, dayCount } = TERMS_BY_PLAN_ID[planId];
  return extendPlan(profile, plan, dayCount, now);
}

export function applyReferralReward(profile: Profile, now: Timestamp): Profile {
  return extendPlan(profile, 'pro', REFERRAL_REWARD_DAYS, now);
}
