export const PLAN_IDS = ['pro_monthly', 'pro_yearly', 'unlimited_monthly', 'unlimited_yearly'] as const;

export type PlanId = (typeof PLAN_IDS)[number];
