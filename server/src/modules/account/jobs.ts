import type { TaskList } from 'graphile-worker';
import { runCrossOwnerTransaction } from '../../db/transactions.ts';
import type { Dependencies } from '../../dependencies.ts';
import { deleteExpiredSessions } from './deletionQueries.ts';
import { eraseDeletedAccounts } from './service.ts';

/** Daily, in UTC. `fill` makes up for a run that was missed while no worker was up. */
export const ACCOUNT_CRONTAB = [
  '0 3 * * * erase_deleted_accounts ?fill=1d',
  '30 3 * * * delete_expired_sessions ?fill=1d',
].join('\n');

export function createAccountJobs(dependencies: Dependencies): TaskList {
  const { pool, getCurrentTime } = dependencies;
  return {
    erase_deleted_accounts: () => eraseDeletedAccounts(dependencies),
    delete_expired_sessions: () =>
      runCrossOwnerTransaction(pool, (client) => deleteExpiredSessions(client, getCurrentTime())),
  };
}
