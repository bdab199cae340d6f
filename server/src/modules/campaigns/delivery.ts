import { runOwnerTransaction } from '../../db/transactions.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Timestamp } from '../../domain/dates.ts';
import { claimNextRecipient } from './claims.ts';
import { createMailer, type Mailer } from './mailer.ts';
import type { CampaignKey } from './queries.ts';
import { recordResults } from './results.ts';
import { enqueueBatch } from './service.ts';

/** A job ends after this many recipients, so that a large campaign does not delay the other jobs. */
const BATCH_SIZE = 50;

/** Resolves to false when no recipient is queued. No transaction is open while SMTP runs. */
async function processNextRecipient(
  dependencies: Dependencies,
  key: CampaignKey,
  mailer: Mailer,
): Promise<boolean> {
  const claim = await runOwnerTransaction(dependencies.pool, key.ownerId, (transaction) =>
    claimNextRecipient(transaction, key.campaignId, dependencies.getCurrentTime()),
  );
  if (claim === null) return false;

  const { position } = claim;
  if ('skipReason' in claim) {
    const result = { status: 'skipped', reason: claim.skipReason } as const;
    await recordResults(dependencies, key, { status: 'queued', position }, result);
    return true;
  }

  const result = await mailer.sendMail(claim.mail);
  await recordResults(dependencies, key, { status: 'sending', position }, result);
  if (result.reason === 'smtp_unavailable')
    await recordResults(dependencies, key, { status: 'queued' }, result);
  return true;
}

function enqueueNextBatch({ pool }: Dependencies, { ownerId, campaignId }: CampaignKey): Promise<void> {
  return runOwnerTransaction(pool, ownerId, (transaction) => enqueueBatch(transaction, campaignId));
}

/** Once `abortSignal` fires, it finishes the message in progress and leaves the rest to a new job. */
export async function sendBatch(
  dependencies: Dependencies,
  key: CampaignKey,
  abortSignal: AbortSignal,
): Promise<void> {
  const mailer = createMailer(dependencies);
  try {
    for (let index = 0; index < BATCH_SIZE && !abortSignal.aborted; index += 1) {
      if (!(await processNextRecipient(dependencies, key, mailer))) return;
    }
  } finally {
    mailer.closeConnection();
  }
  await enqueueNextBatch(dependencies, key);
}

/** A message claimed before `cutoff` has lost its worker. It may have been delivered, so it is not sent again. */
export async function resumeCampaign(
  dependencies: Dependencies,
  key: CampaignKey,
  cutoff: Timestamp,
): Promise<void> {
  const filter = { status: 'sending', claimedBefore: cutoff } as const;
  await recordResults(dependencies, key, filter, { status: 'skipped', reason: 'interrupted' });
  await enqueueNextBatch(dependencies, key);
}
