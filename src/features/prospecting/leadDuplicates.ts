import { findDuplicateContact } from '@/features/contacts/duplicates';
import type { CalendarDate } from '@domain/dates';
import { getLeadStatus } from '@domain/leads';
import type { Contact } from '@domain/records';
import { filterByField, type Records } from '@domain/recordSet';
import { normalizeText } from '@domain/text';
import type { LeadFormOutput } from './leadFormSchema';

/** Returns the existing contact that a new lead reuses. */
export function findLeadContact(
  contacts: Records['contacts'],
  { name, phoneE164 }: Pick<Contact, 'name' | 'phoneE164'>,
): Contact | undefined {
  return findDuplicateContact(contacts.values(), { name, phoneE164, email: null, notes: '' });
}

/** Returns why a new lead cannot be saved, as a key under `prospecting.form`, or null. */
export function findNewLeadConflict(
  records: Records,
  values: LeadFormOutput,
  today: CalendarDate,
): 'refusedError' | 'activeLeadError' | null {
  const contact = findLeadContact(records.contacts, values);
  if (!contact) return null;
  if (contact.consentStatus === 'refused' && values.consentStatus !== 'granted') return 'refusedError';
  const hasActiveLead = filterByField(records.leads, 'contactId', contact.id).some(
    (lead) =>
      normalizeText(lead.listingText) === normalizeText(values.listingText) &&
      getLeadStatus(lead, records.sequences.get(lead.sequenceId), today) === 'active',
  );
  return hasActiveLead ? 'activeLeadError' : null;
}
