import { addDays, getMonthStart, type CalendarDate } from '@domain/dates';
import { calculateRemainingCount, type Entitlements } from '@domain/entitlements';
import type { Records } from '@domain/recordSet';

export const USAGE_KINDS = ['contacts', 'aiUses', 'emails'] as const;

export type UsageKind = (typeof USAGE_KINDS)[number];

/** `limit` and `remainingCount` are null on a plan without a cap. */
export interface Usage {
  usedCount: number;
  limit: number | null;
  remainingCount: number | null;
}

function createUsage(usedCount: number, limit: number | null): Usage {
  return { usedCount, limit, remainingCount: calculateRemainingCount(limit, usedCount) };
}

export function summarizeUsage(
  { profile, contacts }: Records,
  entitlements: Entitlements,
  today: CalendarDate,
): Record<UsageKind, Usage> {
  // The cached profile holds last month's counters until the first sync of a new month.
  const hasCurrentCounters = profile.usageMonth >= today.slice(0, 7);
  return {
    contacts: createUsage(contacts.size, entitlements.contactLimit),
    aiUses: createUsage(hasCurrentCounters ? profile.aiUsesMonth : 0, entitlements.aiUseLimit),
    emails: createUsage(hasCurrentCounters ? profile.emailsMonth : 0, entitlements.emailLimit),
  };
}

/** Returns the 1st of the next month. */
export function getUsageResetDate(today: CalendarDate): CalendarDate {
  const dateInNextMonth = addDays(getMonthStart(today), 31);
  return getMonthStart(dateInNextMonth);
}
