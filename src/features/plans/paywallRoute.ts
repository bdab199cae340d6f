import { router } from 'expo-router';

/** The Pro features that have a screen of their own. */
const PRO_MODULES = ['pipeline', 'prospecting', 'buyers', 'simulator', 'stats', 'campaigns'] as const;

export type ProModule = (typeof PRO_MODULES)[number];

const PAYWALL_REASONS = [
  ...PRO_MODULES,
  'coach',
  'drafts',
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
