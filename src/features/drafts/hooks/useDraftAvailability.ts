import { useEntitlements } from '@/features/plans/hooks/useEntitlements';
import { useIsOnline, useProfile } from '@/sync/hooks';
import { calculateRemainingCount } from '@domain/entitlements';

export type DraftRestriction = 'offline' | 'plan_required' | 'ai_cap_reached';

interface DraftAvailability {
  /** Null when the plan sets no cap. */
  remainingCount: number | null;
  /** Why no draft can be requested now, or null. */
  restriction: DraftRestriction | null;
}

export function useDraftAvailability(): DraftAvailability {
  const isOnline = useIsOnline();
  const { hasProAccess, aiUseLimit } = useEntitlements();
  const remainingCount = calculateRemainingCount(aiUseLimit, useProfile().aiUsesMonth);
  if (!isOnline) return { remainingCount, restriction: 'offline' };
  if (!hasProAccess) return { remainingCount, restriction: 'plan_required' };
  return { remainingCount, restriction: remainingCount === 0 ? 'ai_cap_reached' : null };
}
