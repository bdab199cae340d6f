import type { Logger } from 'pino';
import { createPool } from '../src/db/pool.ts';
import { getSystemTime, type Dependencies } from '../src/dependencies.ts';
import { DEFAULT_RATE_LIMITS } from '../src/http/rateLimits.ts';
import { fakeIdTokenVerifier } from './fakes/fakeIdTokenVerifier.ts';
import { FakePushSender } from './fakes/FakePushSender.ts';
import { fakeReceiptVerifier } from './fakes/fakeReceiptVerifier.ts';

export type DevDependencies = Dependencies & { pushSender: FakePushSender };

interface DevSettings {
  databaseUrl: string;
  smtpUrl: string;
  publicUrl: string;
  logger: Logger;
}

export function createDevDependencies({ databaseUrl, ...settings }: DevSettings): DevDependencies {
  return {
    ...settings,
    pool: createPool(databaseUrl, settings.logger),
    getCurrentTime: getSystemTime,
    idTokenVerifier: fakeIdTokenVerifier,
    receiptVerifier: fakeReceiptVerifier,
    pushSender: new FakePushSender(),
    mailFromAddress: 'agents@keyfolk.example',
    trustedProxyCount: 0,
    rateLimits: DEFAULT_RATE_LIMITS,
  };
}
