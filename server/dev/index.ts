import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import cors from 'cors';
import express, { type Express } from 'express';
import { createApp } from '../src/app.ts';
import { listenerConfigSchema, readConfig } from '../src/config.ts';
import { migrateDatabase } from '../src/db/migrations.ts';
import { createLogger } from '../src/logger.ts';
import { exitWithError, waitForShutdownSignal } from '../src/processLifecycle.ts';
import { startServer } from '../src/server.ts';
import { createDatabaseIfMissing, createTemporaryDatabase, dropDatabase } from './database.ts';
import { createDevDependencies, type DevDependencies } from './dependencies.ts';
import { createDevRouter } from './routes.ts';
import { seedDatabase } from './seed/seedDatabase.ts';
import { startFileSmtpServer } from './smtpServer.ts';

const MAIL_DIRECTORY = fileURLToPath(new URL('../.mail', import.meta.url));
const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

function createDevApp(dependencies: DevDependencies): Express {
  return express()
    .use(cors({ origin: PREVIEW_ORIGIN_PATTERN, maxAge: 600 }))
    .use('/dev', createDevRouter(dependencies))
    .use(createApp(dependencies));
}

/** With `--temporary-database`, runs on a new database and drops it at shutdown. */
async function runDevServer(): Promise<void> {
  const isTemporary = parseArgs({ options: { 'temporary-database': { type: 'boolean' } } }).values[
    'temporary-database'
  ];
  const config = readConfig(listenerConfigSchema);
  const databaseUrl = isTemporary ? await createTemporaryDatabase() : config.DATABASE_URL;
  const logger = createLogger();
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl, logger);

  const smtpServer = await startFileSmtpServer(MAIL_DIRECTORY);
  const dependencies = createDevDependencies({
    databaseUrl,
    logger,
    smtpUrl: smtpServer.url,
    publicUrl: `http://localhost:${config.PORT}`,
  });
  await seedDatabase(dependencies);
  const server = await startServer(createDevApp(dependencies), dependencies, config.PORT);
  console.log(`Keyfolk API listening on http://localhost:${server.port}. Mail is saved in server/.mail.`);

  // Tells `npm run dev` in the repository root to start Expo.
  process.send?.(server.port);

  await waitForShutdownSignal();
  await server.stopServer();
  await smtpServer.stopServer();
  if (isTemporary) await dropDatabase(databaseUrl);
}

runDevServer().catch(exitWithError);
