import type { OwnerTransaction } from '../../db/transactions.ts';
import { COLLECTIONS, type AnyRecord, type Change, type Collection } from '../../domain/recordSet.ts';
import { updateProfile } from '../profile/queries.ts';
import { deleteRecordsByIds, upsertRecords } from './recordQueries.ts';

interface TableChanges {
  records: AnyRecord[];
  deletedIds: string[];
}

/** Keeps only the last change of each record. */
function collapseChanges(changes: readonly Change[], collection: Collection): TableChanges {
  const records = new Map<string, AnyRecord>();
  const deletedIds = new Set<string>();
  for (const change of changes) {
    if (change.kind === 'profile' || change.collection !== collection) continue;
    if (change.kind === 'put') {
      records.set(change.record.id, change.record);
      deletedIds.delete(change.record.id);
    } else {
      records.delete(change.id);
      deletedIds.add(change.id);
    }
  }
  return { records: [...records.values()], deletedIds: [...deletedIds] };
}

/** Writes `changes` so that the next pull returns them. `syncVersion` comes from `lockOwner`. */
export async function saveChanges(
  transaction: OwnerTransaction,
  changes: readonly Change[],
  syncVersion: number,
): Promise<void> {
  const profileChange = changes.findLast((change) => change.kind === 'profile');
  if (profileChange) await updateProfile(transaction, profileChange.profile);
  for (const collection of COLLECTIONS) {
    const { records, deletedIds } = collapseChanges(changes, collection);
    await deleteRecordsByIds(transaction, collection, deletedIds, syncVersion);
    await upsertRecords(transaction, collection, records, syncVersion);
  }
}
