import type { TaskList } from 'graphile-worker';
import { z } from 'zod';
import { runCrossOwnerTransaction } from '../../db/transactions.ts';
import type { Dependencies } from '../../dependencies.ts';
import { HttpError } from '../../http/errors.ts';
import { idSchema } from '../../http/fieldSchemas.ts';
import { resumeCampaign, sendBatch } from './delivery.ts';
import { selectStalledCampaigns } from './queries.ts';
import { SEND_BATCH_TASK } from './service.ts';

/** graphile-worker keeps the job of a killed worker locked for four hours. This task resumes its campaign sooner. */
export const RESUME_TASK = 'resume_stalled_campaigns';

export const CAMPAIGNS_CRONTAB = `* * * * * ${RESUME_TASK} ?max=1`;

/** Longer than the SMTP timeouts of one message together. */
const STALL_TIMEOUT_MS = 3 * 60_000;

const payloadSchema = z.object({ ownerId: idSchema, campaignId: idSchema });

/** `lockOwner` throws for a deleted account, whose campaigns must stop without a retry of the job. */
function ignoreDeletedAccount(error: unknown): void {
  if (!(error instanceof HttpError && error.code === 'unauthorized')) throw error;
}

async function resumeStalledCampaigns(dependencies: Dependencies): Promise<void> {
  const cutoff = new Date(Date.parse(dependencies.getCurrentTime()) - STALL_TIMEOUT_MS).toISOString();
  const keys = await runCrossOwnerTransaction(dependencies.pool, (client) =>
    selectStalledCampaigns(client, cutoff),
  );
  for (const key of keys) await resumeCampaign(dependencies, key, cutoff).catch(ignoreDeletedAccount);
}

export function createCampaignsJobs(dependencies: Dependencies): TaskList {
  return {
    [SEND_BATCH_TASK]: (payload, { abortSignal }) =>
      sendBatch(dependencies, payloadSchema.parse(payload), abortSignal).catch(ignoreDeletedAccount),
    [RESUME_TASK]: () => resumeStalledCampaigns(dependencies),
  };
}
