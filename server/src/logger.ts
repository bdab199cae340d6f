import { Logger as WorkerLogger, type Job } from 'graphile-worker';
import { pino, type LevelWithSilent, type Logger } from 'pino';

/** Drops the message and the details, since PostgreSQL and SMTP errors quote contact data in them. */
function serializeError(error: Error & { code?: string; constraint?: string }): object {
  const stackFrames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  return { name: error.name, code: error.code, constraint: error.constraint, stackFrames };
}

export function createLogger(level: LevelWithSilent = 'info'): Logger {
  return pino({ level, serializers: { err: serializeError } });
}

/** graphile-worker's messages quote `error.message`, so only the level, task name and error are logged. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, _message, metadata) => {
    if (level !== 'error') return;
    const job = metadata?.job as Job | undefined;
    logger.error({ err: metadata?.error, taskName: job?.task_identifier }, 'job worker error');
  });
}
