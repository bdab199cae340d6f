import type pg from 'pg';
import { runCrossOwnerTransaction } from '../../src/db/transactions.ts';
import { DEV_ISSUER } from '../fakes/fakeIdTokenVerifier.ts';
import { INVITEES, LOGINS } from './accounts.ts';

interface DevAccount {
  subject: string;
  displayName: string;
}

/** Returns the seeded logins, then the other dev accounts by creation time, without the seeded invitees. */
export async function listAccounts(pool: pg.Pool): Promise<DevAccount[]> {
  const { rows } = await runCrossOwnerTransaction(pool, (client) =>
    client.query<DevAccount>(
      `SELECT subject, display_name AS "displayName" FROM keyfolk.profiles
       WHERE issuer = $1 AND deleted_at IS NULL AND subject <> ALL($2)
       ORDER BY array_position($3, subject) NULLS LAST, created_at, subject`,
      [DEV_ISSUER, INVITEES.map(({ subject }) => subject), LOGINS.map(({ subject }) => subject)],
    ),
  );
  return rows;
}
