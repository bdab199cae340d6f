import { useEffect } from 'react';
import { useEntitlements } from '@/features/plans/hooks/useEntitlements';
import { getUsageResetDate, summarizeUsage, type Usage } from '@/features/plans/usage';
import { useSession } from '@/session/useSession';
import { useRecords } from '@/sync/hooks';
import { useToday } from '@/utils/clock';
import type { CalendarDate } from '@domain/dates';

export function useAllowance(kind: 'emails' | 'aiUses'): Usage & { resetDate: CalendarDate } {
  const today = useToday();
  const usage = summarizeUsage(useRecords(), useEntitlements(), today)[kind];
  return { ...usage, resetDate: getUsageResetDate(today) };
}

/** Pulls the profile once sending has ended, because the server refunds the failed emails. */
export function useAllowanceRefresh(isSending: boolean): void {
  const { engine } = useSession();
  useEffect(() => {
    if (!isSending) void engine.runSync();
  }, [engine, isSending]);
}
