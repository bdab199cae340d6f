import { runOwnerTransaction, type OwnerTransaction } from '../../db/transactions.ts';
import type { Dependencies } from '../../dependencies.ts';
import { lockOwner } from '../profile/service.ts';
import { sendPushToOwner } from '../push/service.ts';
import { refundEmails } from './allowance.ts';
import { buildCompletionPush } from './pushMessages.ts';
import { incrementResultCount, updateCampaignStatus, type CampaignKey } from './queries.ts';
import { selectRecipientResults, updateRecipientResults, type RecipientFilter } from './recipientQueries.ts';
import type { Campaign, DeliveryResult } from './schemas.ts';
import { readCampaign } from './service.ts';

/** A refused address fails alone. The campaign fails when SMTP was unavailable or every attempt failed. */
async function determineFinalStatus(
  transaction: OwnerTransaction,
  { id, sent, failed }: Campaign,
): Promise<'sent' | 'failed'> {
  if (failed === 0) return 'sent';
  if (sent === 0) return 'failed';
  const recipients = await selectRecipientResults(transaction, id);
  return recipients.some(({ reason }) => reason === 'smtp_unavailable') ? 'failed' : 'sent';
}

/** Records `result` for the recipients that match `filter`. The last result ends the campaign and sends the push. */
export async function recordResults(
  dependencies: Dependencies,
  { ownerId, campaignId }: CampaignKey,
  filter: RecipientFilter,
  result: DeliveryResult,
): Promise<void> {
  const completion = await runOwnerTransaction(dependencies.pool, ownerId, async (transaction) => {
    const now = dependencies.getCurrentTime();
    const owner = await lockOwner(transaction, now);
    const resultCount = await updateRecipientResults(transaction, campaignId, filter, result);
    if (resultCount === 0) return null;

    await incrementResultCount(transaction, campaignId, result.status, resultCount, now);
    const campaign = await readCampaign(transaction, campaignId);
    if (result.status !== 'sent') await refundEmails(transaction, owner, resultCount, campaign.usageMonth);
    if (campaign.sent + campaign.failed + campaign.skipped < campaign.recipientCount) return null;

    const status = await determineFinalStatus(transaction, campaign);
    await updateCampaignStatus(transaction, campaignId, status, now);
    return {
      profile: owner.profile,
      push: buildCompletionPush({ ...campaign, status }, owner.profile.locale),
    };
  });
  if (completion) await sendPushToOwner(dependencies, completion.profile, completion.push);
}
