import { countBySegment, type SegmentCounts } from '@/features/contacts/segmentCounts';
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

export interface ImportSummary {
  contactCount: number;
  segmentCounts: SegmentCounts;
  dueTodayCount: number;
  missingPhoneCount: number;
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
