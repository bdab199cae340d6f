import type pg from 'pg';
import type { Logger } from 'pino';
import type { Timestamp } from './domain/dates.ts';
import type { RateLimits } from './http/rateLimits.ts';
import type { IdTokenVerifier } from './modules/auth/idTokenVerifier.ts';
import type { ReceiptVerifier } from './modules/billing/receiptVerifier.ts';
import type { PushSender } from './modules/push/pushSender.ts';

/** Everything that differs between production, development and tests. An entry point builds it. */
export interface Dependencies {
  pool: pg.Pool;
  logger: Logger;
  getCurrentTime: () => Timestamp;
  idTokenVerifier: IdTokenVerifier;
  /** Null when no billing vendor is connected. */
  receiptVerifier: ReceiptVerifier | null;
  /** Null when no push vendor is connected. */
  pushSender: PushSender | null;
  smtpUrl: string;
  mailFromAddress: string;
  /** The server's external address, used in unsubscribe links. */
  publicUrl: string;
  trustedProxyCount: number;
  rateLimits: RateLimits;
}

export function getSystemTime(): Timestamp {
  return new Date().toISOString();
}
