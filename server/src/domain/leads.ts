import { countDaysBetween, type CalendarDate } from './dates.ts';
import type { Lead, Sequence } from './records.ts';

export const LEAD_STATUSES = ['active', 'converted', 'closed'] as const;

export type LeadStatus = (typeof LEAD_STATUSES)[number];

export const PROSPECTING_DURATION_DAYS = 90;

/** A lead without an outcome is active through day 90 of its sequence, and closed afterwards. */
export function getLeadStatus(
  lead: Pick<Lead, 'convertedAt' | 'closeReason'>,
  sequence: Pick<Sequence, 'startAt'> | null | undefined,
  today: CalendarDate,
): LeadStatus {
  if (lead.convertedAt !== null) return 'converted';
  if (lead.closeReason !== null || !sequence) return 'closed';
  return countDaysBetween(sequence.startAt, today) > PROSPECTING_DURATION_DAYS ? 'closed' : 'active';
}
