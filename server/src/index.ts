import { createApp } from './app.ts';
import { productionConfigSchema, readConfig } from './config.ts';
import { assertDatabaseReachable } from './db/connectionCheck.ts';
import { createPool } from './db/pool.ts';
import { getSystemTime, type Dependencies } from './dependencies.ts';
import { DEFAULT_RATE_LIMITS } from './http/rateLimits.ts';
import { createLogger } from './logger.ts';
import { createOidcVerifier } from './modules/auth/oidcVerifier.ts';
import { exitWithError, waitForShutdownSignal } from './processLifecycle.ts';
import { startServer } from './server.ts';

async function runProductionServer(): Promise<void> {
  const config = readConfig(productionConfigSchema);
  await assertDatabaseReachable(config.DATABASE_URL);
  const logger = createLogger();
  const dependencies: Dependencies = {
    pool: createPool(config.DATABASE_URL, logger),
    logger,
    getCurrentTime: getSystemTime,
    idTokenVerifier: createOidcVerifier({ issuer: config.OIDC_ISSUER, clientId: config.OIDC_CLIENT_ID }),
    receiptVerifier: null,
    pushSender: null,
    smtpUrl: config.SMTP_URL,
    mailFromAddress: config.MAIL_FROM,
    publicUrl: config.PUBLIC_URL,
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
    rateLimits: DEFAULT_RATE_LIMITS,
  };
  const server = await startServer(createApp(dependencies), dependencies, config.PORT);
  const shutdownSignal = waitForShutdownSignal();
  logger.info({ port: server.port }, 'server listening');
  await shutdownSignal;
  logger.info('server stopping');
  await server.stopServer();
}

runProductionServer().catch(exitWithError);
