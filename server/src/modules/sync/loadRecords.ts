import type { OwnerTransaction } from '../../db/transactions.ts';
import type { Mutation } from '../../domain/mutations/types.ts';
import type { Profile } from '../../domain/records.ts';
import { createRecords, putRecord, RecordsDraft, type Collection } from '../../domain/recordSet.ts';
import { selectRecordsByIds, type IdColumn } from './recordQueries.ts';

/** Returns `input.id` of each mutation whose type matches `typePattern`. */
function getTargetIds(mutations: Mutation[], typePattern: RegExp): string[] {
  return mutations.flatMap(({ type, input }) => (typePattern.test(type) && 'id' in input ? [input.id] : []));
}

type ReferenceField =
  | 'contactId'
  | 'sellerId'
  | 'referrerContactId'
  | 'touchId'
  | 'propertyId'
  | 'sequenceId'
  | 'taskIds'
  | 'buyerId';

function getReferencedIds(sources: Iterable<object>, field: ReferenceField): string[] {
  return [...sources].flatMap(
    (source: Partial<Record<ReferenceField, string | string[] | null>>) => source[field] ?? [],
  );
}

/**
 * Loads every record that `applyMutation` can read for `mutations`, so that the cost of a push
 * does not depend on the size of the account. A handler that reads more needs a line here.
 */
export async function loadAffectedRecords(
  transaction: OwnerTransaction,
  profile: Profile,
  mutations: Mutation[],
): Promise<RecordsDraft> {
  const draft = new RecordsDraft(createRecords(profile));
  const inputs = mutations.map(({ input }) => ('changes' in input ? input.changes : input));
  const loadedRecords: object[] = [];

  async function loadRecords(collection: Collection, column: IdColumn, ids: Iterable<string>): Promise<void> {
    const records = await selectRecordsByIds(transaction, collection, column, [...new Set(ids)]);
    for (const record of records) loadedRecords.push(record);
    draft.applyChanges(records.map((record) => putRecord(collection, record)));
  }

  // The records that the inputs name.
  await loadRecords('contacts', 'id', getTargetIds(mutations, /^contact\./));
  await loadRecords('touches', 'id', [
    ...getTargetIds(mutations, /^touch\./),
    ...getReferencedIds(inputs, 'touchId'),
  ]);
  await loadRecords('properties', 'id', [
    ...getTargetIds(mutations, /^property\./),
    ...getReferencedIds(inputs, 'propertyId'),
  ]);
  await loadRecords('leads', 'id', getTargetIds(mutations, /^lead\./));
  await loadRecords('tasks', 'id', [
    ...getTargetIds(mutations, /^task\./),
    ...getReferencedIds(inputs, 'taskIds'),
  ]);
  await loadRecords('buyers', 'id', [
    ...getTargetIds(mutations, /^buyer\./),
    ...getReferencedIds(inputs, 'buyerId'),
  ]);
  await loadRecords('matches', 'id', getTargetIds(mutations, /^match\./));

  // Editing or deleting a touch recomputes the contact from the whole history.
  if (getTargetIds(mutations, /^touch\.(update|delete)$/).length > 0) {
    await loadRecords(
      'touches',
      'contact_id',
      getReferencedIds([...inputs, ...draft.records.touches.values()], 'contactId'),
    );
  }

  // A sale reads the leads of its seller.
  if (getTargetIds(mutations, /^property\.markSold$/).length > 0) {
    await loadRecords('leads', 'contact_id', getReferencedIds([...inputs, ...loadedRecords], 'sellerId'));
  }

  // The records that refer to a deleted contact or property.
  const deletedContactIds = getTargetIds(mutations, /^contact\.delete$/);
  await loadRecords('contacts', 'referrer_contact_id', deletedContactIds);
  await loadRecords('properties', 'seller_id', deletedContactIds);
  for (const collection of ['touches', 'leads', 'sequences', 'tasks', 'buyers'] as const) {
    await loadRecords(collection, 'contact_id', deletedContactIds);
  }
  for (const collection of ['leads', 'tasks', 'matches'] as const) {
    await loadRecords(collection, 'property_id', getTargetIds(mutations, /^property\.delete$/));
  }

  // Whole sequences, and the matches of each buyer.
  await loadRecords('sequences', 'property_id', draft.records.properties.keys());
  await loadRecords('sequences', 'id', getReferencedIds([...inputs, ...loadedRecords], 'sequenceId'));
  await loadRecords('tasks', 'sequence_id', draft.records.sequences.keys());
  await loadRecords('matches', 'buyer_id', draft.records.buyers.keys());

  // The contacts that any of the above refer to, then the referrers of those contacts.
  for (const field of ['contactId', 'sellerId', 'referrerContactId'] as const) {
    await loadRecords('contacts', 'id', getReferencedIds([...inputs, ...loadedRecords], field));
  }
  return draft;
}
