import { once } from 'node:events';
import { runOnce } from 'graphile-worker';
import { afterAll, beforeEach } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/database.ts';
import { createDevDependencies } from '../../dev/dependencies.ts';
import { overrideProfile } from '../../dev/profileOverrides.ts';
import { startSmtpServer } from '../../dev/smtpServer.ts';
import { createApp } from '../../src/app.ts';
import { migrateDatabase } from '../../src/db/migrations.ts';
import { createTaskList } from '../../src/jobs/worker.ts';
import { createLogger, createWorkerLogger } from '../../src/logger.ts';
import { createApiClient } from './apiClient.ts';
import { TEST_TIME } from './factories.ts';

/**
 * Starts the app on a temporary database for one test file: `const server = await startTestServer()`.
 * The clock returns to `TEST_TIME` before each test, and the database is dropped after the last one.
 */
export async function startTestServer(overrides = {}) {
  const logger = createLogger('silent');
  const databaseUrl = await createTemporaryDatabase();
  await migrateDatabase(databaseUrl, logger);

  const smtpServer = await startSmtpServer({});

  let currentTime = TEST_TIME;
  const dependencies = {
    ...createDevDependencies({
      databaseUrl,
      logger,
      smtpUrl: smtpServer.url,
      publicUrl: 'https://api.keyfolk.example',
    }),
    getCurrentTime: () => currentTime,
    rateLimits: { signInsPerMinute: 100_000, requestsPerMinute: 100_000 },
    ...overrides,
  };
  const httpServer = createApp(dependencies).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${httpServer.address().port}`;

  beforeEach(() => {
    currentTime = TEST_TIME;
  });
  afterAll(async () => {
    httpServer.close();
    await smtpServer.stopServer();
    await dependencies.pool.end();
    await dropDatabase(databaseUrl);
  });

  return {
    ...createApiClient(url, (subject) => `dev:${subject}`),
    databaseUrl,
    dependencies,
    overrideProfile: (agent, fields) => overrideProfile(dependencies, agent.profile.id, fields),
    addJob: (taskName, payload = {}) =>
      dependencies.pool.query('SELECT graphile_worker.add_job($1, $2)', [taskName, payload]),
    setCurrentTime: (timestamp) => {
      currentTime = timestamp;
    },
    /** Runs the queued jobs that are due, and resolves when none is left. */
    drainJobQueue: () =>
      runOnce({
        pgPool: dependencies.pool,
        logger: createWorkerLogger(logger),
        taskList: createTaskList(dependencies),
      }),
  };
}
