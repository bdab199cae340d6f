import type { Logger } from 'pino';
import { isConnectionError } from './connectionErrors.ts';

/** Resolves on the first SIGINT or SIGTERM. Later signals are ignored so that the shutdown can finish. */
export function waitForShutdownSignal(): Promise<void> {
  return new Promise((resolve) => {
    process.on('SIGINT', () => resolve()).on('SIGTERM', () => resolve());
  });
}

/**
 * graphile-worker does not await the query that records a job's outcome, so a job that ends while PostgreSQL
 * is down would end the process. That job runs again when its lock expires. Other rejections stay fatal.
 */
export function logUnhandledConnectionErrors(logger: Logger): void {
  process.on('unhandledRejection', (error) => {
    if (!isConnectionError(error)) throw error;
    logger.warn({ err: error }, 'background query failed');
  });
}

/** Reports a start-up failure on one line. */
export function exitWithError(error: NodeJS.ErrnoException): never {
  console.error(error.message || `Start-up failed: code=${error.code}`);
  process.exit(1);
}
