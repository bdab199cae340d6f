// A job worker in a process of its own, for the tests that kill one.
import { createDevDependencies } from '../../dev/dependencies.ts';
import { startWorker } from '../../src/jobs/worker.ts';
import { createLogger } from '../../src/logger.ts';
import { TEST_TIME } from '../support/factories.ts';

const { DATABASE_URL: databaseUrl, SMTP_URL: smtpUrl, PUBLIC_URL: publicUrl } = process.env;

await startWorker({
  ...createDevDependencies({ databaseUrl, smtpUrl, publicUrl, logger: createLogger('silent') }),
  getCurrentTime: () => TEST_TIME,
});
