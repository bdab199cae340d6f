import { searchContacts } from '@/features/contacts/contactSearch';
import { selectCurrentSteps } from '@/features/pipeline/sequenceSteps';
import { createTextMatcher } from '@/utils/textSearch';
import { countDaysBetween, type CalendarDate } from '@domain/dates';
import { getLeadStatus, type LeadStatus } from '@domain/leads';
import { LIMITS } from '@domain/limits';
import type { Contact, Lead, Task } from '@domain/records';
import type { Records } from '@domain/recordSet';
import { selectSequenceTasks } from '@domain/sequences';
import { compareStrings } from '@domain/text';

/** A lead joined with its contact and its sequence. */
export interface LeadSummary extends Lead {
  contact: Contact;
  status: LeadStatus;
  /** 0 on the day that the sequence starts. */
  sequenceDay: number;
  /** In step order. */
  steps: Task[];
  /** Undefined when no step is pending, or when the contact has refused. */
  currentStep: Task | undefined;
}

type LeadSources = Pick<Records, 'leads' | 'contacts' | 'sequences' | 'tasks'>;

export function summarizeLead(
  records: LeadSources,
  lead: Lead,
  today: CalendarDate,
): LeadSummary | undefined {
  const contact = records.contacts.get(lead.contactId);
  const sequence = records.sequences.get(lead.sequenceId);
  if (!contact || !sequence) return undefined;
  const steps = selectSequenceTasks(records, sequence.id);
  return {
    ...lead,
    contact,
    status: getLeadStatus(lead, sequence, today),
    sequenceDay: Math.max(0, countDaysBetween(sequence.startAt, today)),
    steps,
    currentStep: contact.consentStatus === 'refused' ? undefined : selectCurrentSteps(steps, today)[0],
  };
}

function compareLeads(left: LeadSummary, right: LeadSummary): number {
  return (
    compareStrings(left.currentStep?.dueAt ?? LIMITS.maxDate, right.currentStep?.dueAt ?? LIMITS.maxDate) ||
    left.sequenceDay - right.sequenceDay ||
    compareStrings(left.id, right.id)
  );
}

/** Returns every lead, by the due date of its current step and then newest first. */
export function selectLeadSummaries(records: LeadSources, today: CalendarDate): LeadSummary[] {
  return [...records.leads.values()]
    .flatMap((lead) => summarizeLead(records, lead, today) ?? [])
    .sort(compareLeads);
}

export function filterByStatus(leads: readonly LeadSummary[], status: LeadStatus): LeadSummary[] {
  return leads.filter((lead) => lead.status === status);
}

export function isLeadDue({ currentStep }: LeadSummary, today: CalendarDate): boolean {
  return currentStep !== undefined && currentStep.dueAt <= today;
}

/** Searches the listing as well as everything that the contact search covers. */
export function searchLeads(leads: readonly LeadSummary[], query: string): LeadSummary[] {
  const contacts = leads.map((lead) => lead.contact);
  const matchingContacts = new Set(searchContacts(contacts, query));
  const isMatch = createTextMatcher(query);
  return leads.filter(
    ({ contact, listingText }) => matchingContacts.has(contact) || isMatch(`${contact.name} ${listingText}`),
  );
}
