import { calculateFollowUpDate, isOpenStage } from '../pipeline.ts';
import type { Property, Stage } from '../records.ts';
import {
  deleteRecord,
  deleteRecords,
  filterByField,
  findRecord,
  putRecord,
  type Change,
  type Records,
} from '../recordSet.ts';
import { findPostSaleSequence } from '../sequences.ts';
import { mergeContactChanges } from './contactMutations.ts';
import { acceptChanges, rejectMutation, type MutationResult } from './result.ts';
import {
  hasUsedSequenceId,
  reassignSequence,
  rescheduleSequence,
  startSequence,
  stopSequence,
} from './sequenceChanges.ts';
import { logCompletionTouch } from './touchMutations.ts';
import type { InputByMutationType, Mutation, MutationMetadata } from './types.ts';

type StageFields = 'stage' | 'stageChangedAt' | 'nextFollowUpAt' | 'soldAt' | 'commissionAmount';

function moveToStage(
  property: Omit<Property, StageFields>,
  stage: Stage,
  metadata: MutationMetadata,
): Property {
  return {
    ...property,
    stage,
    stageChangedAt: metadata.occurredAt,
    stageHistory: [...property.stageHistory, { stage, date: metadata.localDate, mutationId: metadata.id }],
    nextFollowUpAt: calculateFollowUpDate(stage, metadata.localDate),
    soldAt: null,
    commissionAmount: null,
  };
}

function isInStageHistory(property: Property, mutationId: string): boolean {
  return property.stageHistory.some((stageChange) => stageChange.mutationId === mutationId);
}

export function buildProperty(
  ownerId: string,
  input: InputByMutationType['property.create'],
  metadata: MutationMetadata,
): Property {
  return moveToStage({ ...input, ownerId, stageHistory: [] }, input.stage, metadata);
}

export function createProperty(records: Records, mutation: Mutation<'property.create'>): MutationResult {
  const { input } = mutation;
  if (records.properties.has(input.id)) return rejectMutation('already_applied');
  if (input.sellerId !== null && !records.contacts.has(input.sellerId)) return rejectMutation('not_found');
  return acceptChanges([putRecord('properties', buildProperty(records.profile.id, input, mutation))]);
}

export function updateProperty(records: Records, { input }: Mutation<'property.update'>): MutationResult {
  const property = records.properties.get(input.id);
  if (!property) return rejectMutation('not_found');
  const merged = { ...property, ...input.changes };
  if (merged.sellerId !== null && !records.contacts.has(merged.sellerId)) return rejectMutation('not_found');
  const sequence = findPostSaleSequence(records, property.id);
  return acceptChanges([
    putRecord('properties', merged),
    ...(sequence ? reassignSequence(records, sequence, merged.sellerId) : []),
  ]);
}

export function changePropertyStage(
  records: Records,
  mutation: Mutation<'property.changeStage'>,
): MutationResult {
  const property = records.properties.get(mutation.input.id);
  if (!property) return rejectMutation('not_found');
  if (isInStageHistory(property, mutation.id)) return rejectMutation('already_applied');
  if (property.stage === mutation.input.stage) return acceptChanges([]);
  return acceptChanges([
    putRecord('properties', moveToStage(property, mutation.input.stage, mutation)),
    ...stopSequence(records, findPostSaleSequence(records, property.id)),
  ]);
}

function moveSellerToClients(records: Records, property: Property, metadata: MutationMetadata): Change[] {
  const seller = findRecord(records.contacts, property.sellerId);
  if (seller?.segment !== 'prospect' && seller?.segment !== 'wider') return [];
  // A lead pauses its contact's reminders until it is converted, which a property added by hand bypasses.
  const hasUnconvertedLead = filterByField(records.leads, 'contactId', seller.id).some(
    (lead) => lead.convertedAt === null,
  );
  const remindersPaused = seller.remindersPaused && !hasUnconvertedLead;
  return [
    putRecord('contacts', mergeContactChanges(seller, { segment: 'client', remindersPaused }, metadata)),
  ];
}

/**
 * Stores the id of a correction in the last history item, so that its replay is detected.
 * A replay of the original sale is detected by its sequence id.
 */
function recordSaleCorrection(property: Property, mutationId: string): Property {
  const lastIndex = property.stageHistory.length - 1;
  const stageHistory = property.stageHistory.map((stageChange, index) =>
    index === lastIndex ? { ...stageChange, mutationId } : stageChange,
  );
  return { ...property, stageHistory };
}

function schedulePostSaleSequence(
  records: Records,
  property: Property,
  { input, localDate }: Mutation<'property.markSold'>,
): Change[] {
  const existingSequence = findPostSaleSequence(records, property.id);
  if (existingSequence) return rescheduleSequence(records, existingSequence, input.soldAt, localDate);
  // Deleting the seller stopped the sequence, and a correction must not restart it.
  if (property.stage === 'sold' && property.sellerId === null) return [];
  return startSequence(
    {
      id: input.sequenceId,
      ownerId: property.ownerId,
      kind: 'postsale',
      contactId: property.sellerId,
      propertyId: property.id,
      startAt: input.soldAt,
    },
    input.taskIds,
    localDate,
  );
}

/** On a property that is already sold, this corrects the date and commission and keeps the one sequence. */
export function markPropertySold(records: Records, mutation: Mutation<'property.markSold'>): MutationResult {
  const { id, soldAt, commissionAmount } = mutation.input;
  const property = records.properties.get(id);
  if (!property) return rejectMutation('not_found');
  if (isInStageHistory(property, mutation.id) || hasUsedSequenceId(records, mutation.input))
    return rejectMutation('already_applied');

  const soldProperty =
    property.stage === 'sold'
      ? recordSaleCorrection(property, mutation.id)
      : moveToStage(property, 'sold', mutation);
  return acceptChanges([
    putRecord('properties', { ...soldProperty, soldAt, commissionAmount }),
    ...schedulePostSaleSequence(records, property, mutation),
    ...moveSellerToClients(records, property, mutation),
  ]);
}

export function snoozeProperty(records: Records, { input }: Mutation<'property.snooze'>): MutationResult {
  const property = records.properties.get(input.id);
  if (!property) return rejectMutation('not_found');
  if (!isOpenStage(property.stage)) return acceptChanges([]);
  return acceptChanges([putRecord('properties', { ...property, nextFollowUpAt: input.dueAt })]);
}

export function completeFollowUp(
  records: Records,
  mutation: Mutation<'property.completeFollowUp'>,
): MutationResult {
  if (records.touches.has(mutation.input.touchId)) return rejectMutation('already_applied');
  const changes = logCompletionTouch(records, mutation, 'pipeline');
  const property = records.properties.get(mutation.input.id);
  if (property) {
    const nextFollowUpAt = calculateFollowUpDate(property.stage, mutation.localDate);
    changes.push(putRecord('properties', { ...property, nextFollowUpAt }));
  }
  return changes.length > 0 ? acceptChanges(changes) : rejectMutation('not_found');
}

export function deleteProperty(
  records: Records,
  { input: { id } }: Mutation<'property.delete'>,
): MutationResult {
  if (!records.properties.has(id)) return acceptChanges([]);
  return acceptChanges([
    deleteRecord('properties', id),
    ...deleteRecords('sequences', filterByField(records.sequences, 'propertyId', id)),
    ...deleteRecords('tasks', filterByField(records.tasks, 'propertyId', id)),
    ...deleteRecords('matches', filterByField(records.matches, 'propertyId', id)),
    ...filterByField(records.leads, 'propertyId', id).map((lead) =>
      putRecord('leads', { ...lead, propertyId: null }),
    ),
  ]);
}
