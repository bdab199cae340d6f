import pg from 'pg';
import type { Logger } from 'pino';
import type { Timestamp } from '../domain/dates.ts';

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

/** Converts PostgreSQL's UTC output, `2027-01-08 09:30:00.25+00`, without the cost of a `Date`. */
function parseTimestamp(text: string): Timestamp {
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.DATE, String);
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, parseTimestamp);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Detects a database that disappeared without closing the connection.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    // Releases the owner's lock when this process freezes in a transaction.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // Not in `options`, which a parameter of the same name in `databaseUrl` would replace.
    onConnect: (client) => client.query("SET TimeZone = 'UTC'; SET DateStyle = 'ISO'"),
    types,
  });
  // Without these listeners, a PostgreSQL restart would end the process.
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}
