import { calculateBuyerScore, isBudgetRangeValid } from '../buyerScore.ts';
import { calculateMatchScore } from '../matchScore.ts';
import type { Buyer } from '../records.ts';
import {
  deleteRecord,
  deleteRecords,
  filterByField,
  putRecord,
  type Change,
  type Records,
} from '../recordSet.ts';
import { acceptChanges, rejectMutation, type MutationResult } from './result.ts';
import type { Mutation } from './types.ts';

function validateAndScoreBuyer(buyer: Omit<Buyer, 'score'>): MutationResult {
  if (!isBudgetRangeValid(buyer)) return rejectMutation('invalid_budget_range');
  return acceptChanges([putRecord('buyers', { ...buyer, score: calculateBuyerScore(buyer) })]);
}

export function createBuyer(
  records: Records,
  { input, occurredAt }: Mutation<'buyer.create'>,
): MutationResult {
  if (records.buyers.has(input.id)) return rejectMutation('already_applied');
  if (!records.contacts.has(input.contactId)) return rejectMutation('not_found');
  return validateAndScoreBuyer({
    ownerId: records.profile.id,
    budgetMin: null,
    budgetMax: null,
    city: null,
    type: null,
    roomsMin: null,
    financing: null,
    urgency: null,
    archivedAt: null,
    createdAt: occurredAt,
    ...input,
  });
}

export function updateBuyer(records: Records, { input }: Mutation<'buyer.update'>): MutationResult {
  const buyer = records.buyers.get(input.id);
  if (!buyer) return rejectMutation('not_found');
  return validateAndScoreBuyer({ ...buyer, ...input.changes });
}

export function deleteBuyerWithMatches(records: Records, buyerId: string): Change[] {
  return [
    deleteRecord('buyers', buyerId),
    ...deleteRecords('matches', filterByField(records.matches, 'buyerId', buyerId)),
  ];
}

export function deleteBuyer(records: Records, { input }: Mutation<'buyer.delete'>): MutationResult {
  return acceptChanges(records.buyers.has(input.id) ? deleteBuyerWithMatches(records, input.id) : []);
}

/** `input.id` is used only when the pair has no row yet, so two devices share one row. */
export function setMatchDismissed(
  records: Records,
  { input }: Mutation<'match.setDismissed'>,
): MutationResult {
  const buyer = records.buyers.get(input.buyerId);
  const property = records.properties.get(input.propertyId);
  if (!buyer || !property) return rejectMutation('not_found');
  const existingMatch = filterByField(records.matches, 'buyerId', buyer.id).find(
    (match) => match.propertyId === property.id,
  );
  if (!existingMatch && records.matches.has(input.id)) return rejectMutation('already_applied');
  return acceptChanges([
    putRecord('matches', {
      ...input,
      id: existingMatch?.id ?? input.id,
      ownerId: buyer.ownerId,
      score: calculateMatchScore(buyer, property),
    }),
  ]);
}
