import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** A transaction in which row-level security hides the rows of every other owner. */
export interface OwnerTransaction {
  client: pg.ClientBase;
  ownerId: string;
}

async function runTransaction<T>(
  pool: pg.Pool,
  beginSql: string,
  callback: (client: pg.ClientBase) => Promise<T>,
): Promise<T> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    await client.query(beginSql);
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

function formatOwnerSettings(ownerId: string): string {
  return `SET LOCAL ROLE pg_database_owner; SET LOCAL app.owner_id = ${pg.escapeLiteral(ownerId)}`;
}

/** A callback that writes must call `lockOwner` first. */
export function runOwnerTransaction<T>(
  pool: pg.Pool,
  ownerId: string,
  callback: (transaction: OwnerTransaction) => Promise<T>,
): Promise<T> {
  return runTransaction(pool, `BEGIN; ${formatOwnerSettings(ownerId)}`, (client) =>
    callback({ client, ownerId }),
  );
}

/** Runs a read-only owner transaction whose queries all see the same snapshot. */
export function runOwnerSnapshot<T>(
  pool: pg.Pool,
  ownerId: string,
  callback: (transaction: OwnerTransaction) => Promise<T>,
): Promise<T> {
  const beginSql = `BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY; ${formatOwnerSettings(ownerId)}`;
  return runTransaction(pool, beginSql, (client) => callback({ client, ownerId }));
}

/** Runs without row-level security. Only for work that has no owner yet, or several. */
export function runCrossOwnerTransaction<T>(
  pool: pg.Pool,
  callback: (client: pg.ClientBase) => Promise<T>,
): Promise<T> {
  return runTransaction(pool, 'BEGIN', callback);
}

export async function assertRowSecurityActive(pool: pg.Pool): Promise<void> {
  const { rows } = await runOwnerSnapshot(pool, randomUUID(), ({ client }) =>
    client.query<{ tableName: string; isActive: boolean }>(
      `SELECT tablename AS "tableName", row_security_active(format('keyfolk.%I', tablename)) AS "isActive"
       FROM pg_tables WHERE schemaname = 'keyfolk'`,
    ),
  );
  if (rows.length === 0) throw new Error('The database has no keyfolk tables. Run `npm run migrate` first.');
  const tableNames = rows.filter((row) => !row.isActive).map((row) => row.tableName);
  if (tableNames.length > 0)
    throw new Error(`row-level security is inactive: tables=${tableNames.join(',')}`);
}
