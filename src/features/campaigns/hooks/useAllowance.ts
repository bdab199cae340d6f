import { useEffect } from 'react';
import { useEntitlements } from '@/features/plans/hooks/useEntitlements';
import { getUsageResetDate, summarizeUsage } from '@/features/plans/usage';
import { useSession } from '@/session/useSession';
import { useRecords } from '@/sync/hooks';
import { useToday } from '@/utils/clock';
import type { CalendarDate } from '@domain/dates';
import { calculateRemainingCount } from '@domain/entitlements';

/** `limit` and `remainingCount` are null on a plan without a cap. */
interface Allowance {
  usedCount: number;
  limit: number | null;
  remainingCount: number | null;
  resetDate: CalendarDate;
}

export function useAllowance(kind: 'emails' | 'aiUses'): Allowance {
  const today = useToday();
  const { usedCount, limit } = summarizeUsage(useRecords(), useEntitlements(), today)[kind];
  return {
    usedCount,
    limit,
    remainingCount: calculateRemainingCount(limit, usedCount),
    resetDate: getUsageResetDate(today),
  };
}

/** Pulls the profile once sending has ended, because the server refunds the failed emails. */
export function useAllowanceRefresh(isSending: boolean): void {
  const { engine } = useSession();
  useEffect(() => {
    if (!isSending) void engine.runSync();
  }, [engine, isSending]);
}
