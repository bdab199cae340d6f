import { useShallow } from 'zustand/react/shallow';
import type { PressHandler } from '@/components/Touchable';
import { useProfile, useRecordsSelector } from '@/sync/hooks';
import { useClock } from '@/utils/clock';
import { calculateRemainingCount, getEntitlements, type Entitlements } from '@domain/entitlements';
import { openPaywall, type PaywallReason } from '../paywallRoute';

export function useEntitlements(): Entitlements {
  const profile = useProfile();
  return useClock(useShallow(({ now }) => getEntitlements(profile, now)));
}

/** Returns how many contacts the plan still allows, or null when it sets no limit. */
export function useRemainingContactCount(): number | null {
  const contactCount = useRecordsSelector((records) => records.contacts.size);
  return calculateRemainingCount(useEntitlements().contactLimit, contactCount);
}

/** Returns `requirePro`, which wraps a press handler so that it opens the Paywall on the free plan. */
export function useProGuard(reason: PaywallReason): (handler: PressHandler) => PressHandler {
  const { hasProAccess } = useEntitlements();
  return (handler) => (hasProAccess ? handler : () => openPaywall(reason));
}
