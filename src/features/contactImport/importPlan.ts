import { DEFAULT_CADENCE_DAYS, hasReminders } from '@domain/cadence';
import type { CalendarDate } from '@domain/dates';
import { distributeDueDates } from '@domain/dueDateDistribution';
import type { Contact, Segment } from '@domain/records';
import type { ImportCandidate } from './importCandidates';

export interface SelectedCandidate {
  candidate: ImportCandidate;
  segment: Segment;
}

export type PlannedContact = Pick<
  Contact,
  'name' | 'phoneE164' | 'email' | 'notes' | 'birthday' | 'segment' | 'nextDueAt'
>;

export type SegmentCounts = Partial<Record<Segment, number>>;

export interface ImportSummary {
  contactCount: number;
  segmentCounts: SegmentCounts;
  dueTodayCount: number;
  missingPhoneCount: number;
}

export function countBySegment(items: readonly { segment: Segment }[]): SegmentCounts {
  const counts: SegmentCounts = {};
  for (const { segment } of items) counts[segment] = (counts[segment] ?? 0) + 1;
  return counts;
}

/** Gives each selected person a first due date within their cadence, around those of `existingContacts`. */
export function planImport(
  selection: readonly SelectedCandidate[],
  existingContacts: Iterable<Contact>,
  today: CalendarDate,
): PlannedContact[] {
  const existingDueDates = [...existingContacts].filter(hasReminders).map((contact) => contact.nextDueAt);
  const assignments = distributeDueDates(
    selection,
    ({ segment }) => DEFAULT_CADENCE_DAYS[segment],
    existingDueDates,
    today,
  );
  return assignments.map(({ item, dueAt }) => {
    const { name, phoneE164, email, notes, birthday } = item.candidate;
    return { name, phoneE164, email, notes, birthday, segment: item.segment, nextDueAt: dueAt };
  });
}

export function summarizeImport(contacts: readonly PlannedContact[], today: CalendarDate): ImportSummary {
  return {
    contactCount: contacts.length,
    segmentCounts: countBySegment(contacts),
    dueTodayCount: contacts.filter((contact) => contact.nextDueAt === today).length,
    missingPhoneCount: contacts.filter((contact) => contact.phoneE164 === null).length,
  };
}
