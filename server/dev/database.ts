import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { databaseConfigSchema, readConfig } from '../src/config.ts';
import { assertDatabaseReachable } from '../src/db/connectionCheck.ts';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.toString();
}

async function queryMaintenanceDatabase(
  databaseUrl: string,
  sql: string,
  values?: unknown[],
): Promise<pg.QueryResult> {
  const connectionString = replaceDatabaseName(databaseUrl, 'postgres');
  await assertDatabaseReachable(connectionString);
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const { rowCount } = await queryMaintenanceDatabase(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [databaseName],
  );
  if (rowCount !== 0) return;
  await queryMaintenanceDatabase(
    databaseUrl,
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await queryMaintenanceDatabase(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
  );
}

/** Creates an empty database on the server of `DATABASE_URL` and returns its address. */
export async function createTemporaryDatabase(): Promise<string> {
  const { DATABASE_URL } = readConfig(databaseConfigSchema);
  const databaseUrl = replaceDatabaseName(DATABASE_URL, `keyfolk_test_${randomUUID().replaceAll('-', '')}`);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}
