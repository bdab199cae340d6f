import { getChangedFields } from '@/utils/changedFields';
import { createId } from '@/utils/ids';
import { getLocalNoon } from '@/utils/localDates';
import { calculateNextDueDate } from '@domain/cadence';
import type { CalendarDate } from '@domain/dates';
import type { ContactChanges, MutationRequest } from '@domain/mutations/types';
import type { ConsentStatus, Contact } from '@domain/records';
import { PROSPECTING_STEPS } from '@domain/sequences';
import { getConsentDate, type LeadFormOutput } from './leadFormSchema';
import type { LeadSummary } from './leadSummaries';

function getConsentFields({ consentStatus, consentDate }: LeadFormOutput): ContactChanges {
  if (consentStatus !== 'granted') return { consentStatus };
  return { consentStatus, consentAt: getLocalNoon(consentDate).toISOString() };
}

function buildContactCreationRequest(
  id: string,
  values: LeadFormOutput,
  today: CalendarDate,
): MutationRequest {
  return {
    type: 'contact.create',
    input: {
      ...getConsentFields(values),
      id,
      name: values.name,
      phoneE164: values.phoneE164,
      segment: 'prospect',
      source: 'manual',
      // The sequence replaces the cadence until the lead is converted.
      remindersPaused: true,
      nextDueAt: calculateNextDueDate({ segment: 'prospect', cadenceDays: null }, today),
    },
  };
}

/** An `existingContact` keeps its segment, its reminders and an earlier agreement. */
export function buildLeadCreationRequests(
  id: string,
  values: LeadFormOutput,
  existingContact: Contact | undefined,
  today: CalendarDate,
): MutationRequest[] {
  const { listingText, listedPrice, startAt } = values;
  const contactId = existingContact?.id ?? createId();
  const taskIds = PROSPECTING_STEPS.map(() => createId());
  const leadRequest: MutationRequest = {
    type: 'lead.create',
    input: { id, contactId, listingText, listedPrice, startAt, sequenceId: createId(), taskIds },
  };
  if (!existingContact) return [buildContactCreationRequest(contactId, values, today), leadRequest];
  if (values.consentStatus !== 'granted' || existingContact.consentStatus === 'granted') return [leadRequest];
  return [
    { type: 'contact.update', input: { id: contactId, changes: getConsentFields(values) } },
    leadRequest,
  ];
}

/** `initialLead` is the lead as it was when the form opened. */
export function buildLeadUpdateRequests(initialLead: LeadSummary, values: LeadFormOutput): MutationRequest[] {
  const { contact } = initialLead;
  const { name, phoneE164, listingText, listedPrice, consentStatus, consentDate } = values;
  const hasConsentChanged =
    consentStatus !== contact.consentStatus ||
    (consentStatus === 'granted' && consentDate !== getConsentDate(contact));
  const contactChanges = {
    ...getChangedFields(contact, { name, phoneE164 }),
    ...(hasConsentChanged && getConsentFields(values)),
  };
  const leadChanges = getChangedFields(initialLead, { listingText, listedPrice });
  const requests: MutationRequest<'contact.update' | 'lead.update'>[] = [
    { type: 'contact.update', input: { id: contact.id, changes: contactChanges } },
    { type: 'lead.update', input: { id: initialLead.id, changes: leadChanges } },
  ];
  return requests.filter(({ input }) => Object.keys(input.changes).length > 0);
}

/** A refusal also closes a lead that is still active. */
export function buildConsentRequest(lead: LeadSummary, consentStatus: ConsentStatus): MutationRequest {
  if (consentStatus === 'refused' && lead.status === 'active')
    return { type: 'lead.close', input: { id: lead.id, closeReason: 'do_not_contact' } };
  return { type: 'contact.update', input: { id: lead.contactId, changes: { consentStatus } } };
}
