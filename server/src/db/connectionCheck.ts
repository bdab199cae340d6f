import pg from 'pg';

/** Throws a one-line error that says what to check when PostgreSQL refuses or does not answer. */
export async function assertDatabaseReachable(databaseUrl: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    const reason = cause.message || cause.code;
    throw new Error(`Cannot connect to PostgreSQL (${reason}): start it, or correct DATABASE_URL.`, {
      cause,
    });
  });
  await client.end();
}
