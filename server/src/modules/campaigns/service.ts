import type { OwnerTransaction } from '../../db/transactions.ts';
import { buildAudience, selectRecipients } from '../../domain/campaignAudience.ts';
import type { Timestamp } from '../../domain/dates.ts';
import { HttpError } from '../../http/errors.ts';
import { enqueueJob } from '../../jobs/queue.ts';
import { assertProAccess, lockOwner } from '../profile/service.ts';
import { findUnsubscribedEmails } from '../unsubscribe/service.ts';
import { chargeEmails } from './allowance.ts';
import { selectAudienceContacts } from './contactQueries.ts';
import {
  deleteCampaign,
  markCampaignSending,
  selectCampaign,
  upsertDraft,
  type CampaignKey,
  type CampaignRow,
} from './queries.ts';
import { insertRecipients, requeueFailedRecipients, selectRecipientResults } from './recipientQueries.ts';
import type { CampaignContent, CampaignDetail } from './schemas.ts';

export const SEND_BATCH_TASK = 'send_campaign_batch';

export function enqueueBatch(transaction: OwnerTransaction, campaignId: string): Promise<void> {
  const payload: CampaignKey = { ownerId: transaction.ownerId, campaignId };
  return enqueueJob(transaction, SEND_BATCH_TASK, payload);
}

export async function readCampaign(transaction: OwnerTransaction, id: string): Promise<CampaignRow> {
  const campaign = await selectCampaign(transaction, id);
  if (!campaign) throw new HttpError('not_found', `campaign not found: id=${id}`);
  return campaign;
}

export async function readCampaignDetail(transaction: OwnerTransaction, id: string): Promise<CampaignDetail> {
  const { usageMonth, ...campaign } = await readCampaign(transaction, id);
  return { ...campaign, recipients: await selectRecipientResults(transaction, id) };
}

async function isEditable(transaction: OwnerTransaction, id: string): Promise<boolean> {
  const campaign = await selectCampaign(transaction, id);
  return campaign === undefined || campaign.status === 'draft';
}

async function assertEditable(transaction: OwnerTransaction, id: string): Promise<void> {
  if (!(await isEditable(transaction, id)))
    throw new HttpError('campaign_not_editable', `campaign is not a draft: id=${id}`);
}

export async function saveDraft(
  transaction: OwnerTransaction,
  id: string,
  content: CampaignContent,
  now: Timestamp,
): Promise<void> {
  assertProAccess(await lockOwner(transaction, now));
  await assertEditable(transaction, id);
  await upsertDraft(transaction, id, content, now);
}

export async function deleteDraft(transaction: OwnerTransaction, id: string, now: Timestamp): Promise<void> {
  assertProAccess(await lockOwner(transaction, now));
  await assertEditable(transaction, id);
  await deleteCampaign(transaction, id);
}

async function findRecipientIds(transaction: OwnerTransaction, content: CampaignContent): Promise<string[]> {
  const contacts = await selectAudienceContacts(transaction, content.segment);
  const emails = contacts.flatMap(({ email }) => email ?? []);
  const audience = buildAudience(
    contacts,
    content.segment,
    await findUnsubscribedEmails(transaction, emails),
  );
  return selectRecipients(audience, content.excludedContactIds).map(({ id }) => id);
}

/** Does nothing for a campaign that is already queued, so a repeated request sends once. */
export async function queueCampaign(
  transaction: OwnerTransaction,
  id: string,
  content: CampaignContent,
  now: Timestamp,
): Promise<void> {
  const owner = await lockOwner(transaction, now);
  if (!(await isEditable(transaction, id))) return;
  assertProAccess(owner);
  const contactIds = await findRecipientIds(transaction, content);
  const recipientCount = contactIds.length;
  if (recipientCount === 0)
    throw new HttpError('no_recipients', `no contact can receive the campaign: segment=${content.segment}`);

  await chargeEmails(transaction, owner, recipientCount);
  await upsertDraft(transaction, id, content, now);
  await insertRecipients(transaction, id, contactIds);
  await markCampaignSending(transaction, { id, recipientCount, usageMonth: owner.profile.usageMonth }, now);
  await enqueueBatch(transaction, id);
}

/** Does nothing for a campaign that is still sending or has no failed recipient. */
export async function retryCampaign(
  transaction: OwnerTransaction,
  id: string,
  now: Timestamp,
): Promise<void> {
  const owner = await lockOwner(transaction, now);
  const { status, failed, recipientCount } = await readCampaign(transaction, id);
  assertProAccess(owner);
  if (status === 'sending' || failed === 0) return;

  await chargeEmails(transaction, owner, failed);
  await requeueFailedRecipients(transaction, id);
  await markCampaignSending(transaction, { id, recipientCount, usageMonth: owner.profile.usageMonth }, now);
  await enqueueBatch(transaction, id);
}
