import { z } from 'zod';
import { COLLECTIONS } from '../../domain/recordSet.ts';
import type { Owner } from '../profile/service.ts';

/** Released cursors hold indexes into this list, so a new table goes at its end. */
export const SYNC_TABLES = ['deletions', ...COLLECTIONS] as const;

export type SyncTable = (typeof SYNC_TABLES)[number];

const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/** A position in an owner's rows, which are ordered by version, then table, then id. */
export interface SyncKey {
  version: number;
  tableIndex: number;
  id: string;
}

const cursorPartsSchema = z.tuple([
  z.string(),
  z.coerce.number().int().min(0),
  z.coerce.number().int().min(0),
  z.guid(),
]);

/** Returns the key that follows every row of `version`. */
export function getVersionEndKey(version: number): SyncKey {
  return { version, tableIndex: SYNC_TABLES.length, id: MAX_UUID };
}

/** Projects `key` onto one table: a row is at or before `key` when its (version, id) is at most this pair. */
export function getTableBound(key: SyncKey, table: SyncTable): [version: number, id: string] {
  const tableIndex = SYNC_TABLES.indexOf(table);
  if (tableIndex === key.tableIndex) return [key.version, key.id];
  return [tableIndex < key.tableIndex ? key.version : key.version - 1, MAX_UUID];
}

export function encodeCursor(owner: Owner, key: SyncKey): string {
  return Buffer.from([owner.syncEpoch, key.version, key.tableIndex, key.id].join(':')).toString('base64url');
}

/** Returns null when the cursor is malformed, from another account or epoch, or ahead of the database. */
export function decodeCursor(owner: Owner, cursor: string): SyncKey | null {
  const parts = cursorPartsSchema.safeParse(Buffer.from(cursor, 'base64url').toString().split(':'));
  if (!parts.success) return null;
  const [epoch, version, tableIndex, id] = parts.data;
  return epoch === owner.syncEpoch && version <= owner.syncVersion ? { version, tableIndex, id } : null;
}
