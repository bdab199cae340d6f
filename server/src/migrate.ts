import { databaseConfigSchema, readConfig } from './config.ts';
import { assertDatabaseReachable } from './db/connectionCheck.ts';
import { migrateDatabase } from './db/migrations.ts';
import { createLogger } from './logger.ts';
import { exitWithError } from './processLifecycle.ts';

async function runMigrateCommand(): Promise<void> {
  const { DATABASE_URL } = readConfig(databaseConfigSchema);
  await assertDatabaseReachable(DATABASE_URL);
  const logger = createLogger();
  await migrateDatabase(DATABASE_URL, logger);
  logger.info('database is up to date');
}

runMigrateCommand().catch(exitWithError);
