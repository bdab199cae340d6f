import { z } from 'zod';
import type { Owner } from '../profile/service.ts';

const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/** A position in an owner's rows, which are ordered by version and then id, across all tables. */
export interface SyncKey {
  version: number;
  id: string;
}

const cursorPartsSchema = z.tuple([z.string(), z.coerce.number().int().min(0), z.guid()]);

/** Returns the key that follows every row of `version`. */
export function getVersionEndKey(version: number): SyncKey {
  return { version, id: MAX_UUID };
}

export function encodeCursor(owner: Owner, key: SyncKey): string {
  return Buffer.from([owner.syncEpoch, key.version, key.id].join(':')).toString('base64url');
}

/** Returns null when the cursor is malformed, from another account or epoch, or ahead of the database. */
export function decodeCursor(owner: Owner, cursor: string): SyncKey | null {
  const parts = cursorPartsSchema.safeParse(Buffer.from(cursor, 'base64url').toString().split(':'));
  if (!parts.success) return null;
  const [epoch, version, id] = parts.data;
  return epoch === owner.syncEpoch && version <= owner.syncVersion ? { version, id } : null;
}
