import { router } from 'expo-router';

export const PRO_MODULES = [
  'pipeline',
  'prospecting',
  'buyers',
  'simulator',
  'stats',
  'coach',
  'drafts',
  'campaigns',
] as const;

export type ProModule = (typeof PRO_MODULES)[number];

const PAYWALL_REASONS = [
  ...PRO_MODULES,
  'contactLimit',
  'aiCap',
  'emailCap',
  'trialEnding',
  'general',
] as const;

/** Selects the Paywall's headline. */
export type PaywallReason = (typeof PAYWALL_REASONS)[number];

/** A link can carry any value in the `reason` parameter. */
export function parsePaywallReason(parameter: unknown): PaywallReason {
  return PAYWALL_REASONS.find((reason) => reason === parameter) ?? 'general';
}

export function openPaywall(reason: PaywallReason): void {
  router.navigate({ pathname: '/paywall', params: { reason } });
}
