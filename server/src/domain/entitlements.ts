import type { Timestamp } from './dates.ts';
import type { Plan, Profile } from './records.ts';

export const FREE_CONTACT_LIMIT = 75;
export const TRIAL_DAYS = 14;
export const REFERRED_TRIAL_DAYS = 30;
export const PRO_AI_USE_LIMIT = 100;
export const PRO_EMAIL_LIMIT = 500;

/** A null limit means that the plan sets none. AI and email limits are per month. */
interface PlanLimits {
  contactLimit: number | null;
  aiUseLimit: number | null;
  emailLimit: number | null;
}

export interface Entitlements extends PlanLimits {
  /** The paid plan, which stays `free` during a trial. */
  plan: Plan;
  isTrial: boolean;
  hasProAccess: boolean;
}

const LIMITS_BY_PLAN: Record<Plan, PlanLimits> = {
  free: { contactLimit: FREE_CONTACT_LIMIT, aiUseLimit: 0, emailLimit: 0 },
  pro: { contactLimit: null, aiUseLimit: PRO_AI_USE_LIMIT, emailLimit: PRO_EMAIL_LIMIT },
  unlimited: { contactLimit: null, aiUseLimit: null, emailLimit: null },
};

type PlanDates = Pick<Profile, 'trialEndsAt' | 'proUntil' | 'unlimitedUntil'>;

function isAfter(timestamp: Timestamp | null, now: Timestamp): boolean {
  return timestamp !== null && timestamp > now;
}

function getPaidPlan(profile: PlanDates, now: Timestamp): Plan {
  if (isAfter(profile.unlimitedUntil, now)) return 'unlimited';
  return isAfter(profile.proUntil, now) ? 'pro' : 'free';
}

export function getEntitlements(profile: PlanDates, now: Timestamp): Entitlements {
  const plan = getPaidPlan(profile, now);
  const isTrial = plan === 'free' && isAfter(profile.trialEndsAt, now);
  return {
    plan,
    isTrial,
    hasProAccess: plan !== 'free' || isTrial,
    ...LIMITS_BY_PLAN[isTrial ? 'pro' : plan],
  };
}

/** Returns how much of `limit` is left, or null when there is no limit. */
export function calculateRemainingCount(limit: number | null, usedCount: number): number | null {
  return limit === null ? null : Math.max(0, limit - usedCount);
}
