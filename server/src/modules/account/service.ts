import { runCrossOwnerTransaction, runOwnerSnapshot, runOwnerTransaction } from '../../db/transactions.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addDaysToTimestamp } from '../../domain/dates.ts';
import { lockOwner, readOwner } from '../profile/service.ts';
import { selectAllRecords, selectEachCollection } from '../sync/recordQueries.ts';
import { deleteProfile, markProfileDeleted, selectDeletedOwnerIds } from './deletionQueries.ts';
import { selectExportRows, selectIdentity } from './exportQueries.ts';
import type { AccountExport } from './schemas.ts';

/** Leaves backups time to expire within the 30 days promised to the agent. */
const ERASURE_DELAY_DAYS = 7;

export function exportAccount(
  { pool, getCurrentTime }: Dependencies,
  ownerId: string,
): Promise<AccountExport> {
  const now = getCurrentTime();
  return runOwnerSnapshot(pool, ownerId, async (transaction) => {
    const { profile } = await readOwner(transaction, now);
    return {
      exportedAt: now,
      identity: await selectIdentity(transaction),
      profile,
      ...(await selectEachCollection((collection) => selectAllRecords(transaction, collection))),
      campaigns: await selectExportRows(transaction, 'campaigns'),
      campaignRecipients: await selectExportRows(transaction, 'campaignRecipients'),
      unsubscribes: await selectExportRows(transaction, 'unsubscribes'),
      referrals: await selectExportRows(transaction, 'referrals'),
      receipts: await selectExportRows(transaction, 'receipts'),
      sessions: await selectExportRows(transaction, 'sessions'),
      deletions: await selectExportRows(transaction, 'deletions'),
      appliedMutations: await selectExportRows(transaction, 'appliedMutations'),
    };
  });
}

/** After this commits, every session is refused and `lockOwner` throws, which also stops queued campaigns. */
export function deleteAccount({ pool, getCurrentTime }: Dependencies, ownerId: string): Promise<void> {
  const now = getCurrentTime();
  return runOwnerTransaction(pool, ownerId, async (transaction) => {
    await lockOwner(transaction, now);
    await markProfileDeleted(transaction, now);
  });
}

/** Uses one transaction for each account, so that a retry after a failure keeps the progress. */
export async function eraseDeletedAccounts({ pool, logger, getCurrentTime }: Dependencies): Promise<void> {
  const latestDeletedAt = addDaysToTimestamp(getCurrentTime(), -ERASURE_DELAY_DAYS);
  const ownerIds = await runCrossOwnerTransaction(pool, (client) =>
    selectDeletedOwnerIds(client, latestDeletedAt),
  );
  for (const ownerId of ownerIds) {
    await runCrossOwnerTransaction(pool, (client) => deleteProfile(client, ownerId));
    logger.info({ ownerId }, 'account erased');
  }
}
