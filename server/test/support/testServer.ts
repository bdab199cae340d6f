import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { runOnce } from 'graphile-worker';
import supertest from 'supertest';
import { afterAll, beforeEach } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/database.ts';
import { createDevDependencies } from '../../dev/dependencies.ts';
import { startSmtpServer } from '../../dev/smtpServer.ts';
import { createApp } from '../../src/app.ts';
import { migrateDatabase } from '../../src/db/migrations.ts';
import { createTaskList } from '../../src/jobs/worker.ts';
import { createLogger, createWorkerLogger } from '../../src/logger.ts';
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

  function requestSession(fields) {
    return supertest(url)
      .post('/auth/session')
      .send({ timeZone: 'Europe/Paris', locale: 'en', countryCode: 'FR', ...fields });
  }

  /** Signs in, as a new account on its trial unless `subject` is reused. */
  async function signIn({ subject = randomUUID(), ...fields } = {}) {
    const { body } = await requestSession({ idToken: `dev:${subject}`, ...fields }).expect(200);
    const api = supertest.agent(url).auth(body.token, { type: 'bearer' });
    return {
      subject,
      token: body.token,
      profile: body.profile,
      api,
      pushMutations: async (mutations) =>
        (await api.post('/sync').send({ mutations }).expect(200)).body.results,
      pullChanges: async (since) => (await api.get('/sync').query({ since }).expect(200)).body,
    };
  }

  return {
    url,
    databaseUrl,
    dependencies,
    requestSession,
    signIn,
    anonymousApi: supertest(url),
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
