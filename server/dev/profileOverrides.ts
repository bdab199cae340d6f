import { runOwnerTransaction } from '../src/db/transactions.ts';
import type { Dependencies } from '../src/dependencies.ts';
import type { Profile } from '../src/domain/records.ts';
import { updateProfile } from '../src/modules/profile/queries.ts';
import { lockOwner } from '../src/modules/profile/service.ts';

/** Also sets the fields that no mutation can change, such as plan dates and usage counters. */
export function overrideProfile(
  { pool, getCurrentTime }: Dependencies,
  ownerId: string,
  fields: Partial<Profile>,
): Promise<void> {
  return runOwnerTransaction(pool, ownerId, async (transaction) => {
    const { profile } = await lockOwner(transaction, getCurrentTime());
    await updateProfile(transaction, { ...profile, ...fields });
  });
}
