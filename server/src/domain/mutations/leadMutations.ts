import type { Lead } from '../records.ts';
import { deleteRecord, putRecord, type Change, type Records } from '../recordSet.ts';
import { mergeContactChanges } from './contactMutations.ts';
import { buildProperty } from './propertyMutations.ts';
import { acceptChanges, rejectMutation, type MutationResult } from './result.ts';
import { deleteSequence, hasUsedSequenceId, startSequence, stopSequence } from './sequenceChanges.ts';
import type { ContactChanges, Mutation, MutationMetadata } from './types.ts';

function updateLeadContact(
  records: Records,
  lead: Lead,
  changes: ContactChanges,
  metadata: MutationMetadata,
): Change[] {
  const contact = records.contacts.get(lead.contactId);
  return contact ? [putRecord('contacts', mergeContactChanges(contact, changes, metadata))] : [];
}

export function createLead(records: Records, { input, localDate }: Mutation<'lead.create'>): MutationResult {
  if (records.leads.has(input.id) || hasUsedSequenceId(records, input))
    return rejectMutation('already_applied');
  if (!records.contacts.has(input.contactId)) return rejectMutation('not_found');
  const { startAt = localDate, taskIds, ...fields } = input;
  const ownerId = records.profile.id;
  return acceptChanges([
    putRecord('leads', { ...fields, ownerId, closeReason: null, convertedAt: null, propertyId: null }),
    ...startSequence(
      {
        id: input.sequenceId,
        ownerId,
        kind: 'prospecting',
        contactId: input.contactId,
        propertyId: null,
        startAt,
      },
      taskIds,
      localDate,
    ),
  ]);
}

export function updateLead(records: Records, { input }: Mutation<'lead.update'>): MutationResult {
  const lead = records.leads.get(input.id);
  if (!lead) return rejectMutation('not_found');
  return acceptChanges([putRecord('leads', { ...lead, ...input.changes })]);
}

export function convertLead(records: Records, mutation: Mutation<'lead.convert'>): MutationResult {
  const { id, propertyId, ...details } = mutation.input;
  const lead = records.leads.get(id);
  if (!lead) return rejectMutation('not_found');
  if (records.properties.has(propertyId)) return rejectMutation('already_applied');
  if (lead.convertedAt !== null) return rejectMutation('lead_already_converted');
  const property = buildProperty(
    lead.ownerId,
    { ...details, id: propertyId, sellerId: lead.contactId, stage: 'mandate' },
    mutation,
  );
  return acceptChanges([
    putRecord('properties', property),
    putRecord('leads', { ...lead, propertyId, convertedAt: mutation.localDate, closeReason: null }),
    ...stopSequence(records, records.sequences.get(lead.sequenceId)),
    ...updateLeadContact(records, lead, { remindersPaused: false }, mutation),
  ]);
}

export function closeLead(records: Records, mutation: Mutation<'lead.close'>): MutationResult {
  const { id, closeReason } = mutation.input;
  const lead = records.leads.get(id);
  if (!lead) return rejectMutation('not_found');
  const consentChanges =
    closeReason === 'do_not_contact'
      ? updateLeadContact(records, lead, { consentStatus: 'refused' }, mutation)
      : [];
  // A conversion from another device stands, but a refusal is always recorded.
  if (lead.convertedAt !== null) return acceptChanges(consentChanges);
  return acceptChanges([
    putRecord('leads', { ...lead, closeReason }),
    ...stopSequence(records, records.sequences.get(lead.sequenceId)),
    ...consentChanges,
  ]);
}

export function deleteLead(records: Records, { input }: Mutation<'lead.delete'>): MutationResult {
  const lead = records.leads.get(input.id);
  if (!lead) return acceptChanges([]);
  return acceptChanges([deleteRecord('leads', lead.id), ...deleteSequence(records, lead.sequenceId)]);
}
