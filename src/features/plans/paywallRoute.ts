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

/** Selects the Paywall's headline. */
export type PaywallReason = ProModule | 'contactLimit' | 'aiCap' | 'emailCap' | 'trialEnding' | 'general';

export function openPaywall(reason: PaywallReason): void {
  router.navigate({ pathname: '/paywall', params: { reason } });
}
