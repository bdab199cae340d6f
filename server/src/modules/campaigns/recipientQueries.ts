import type { OwnerTransaction } from '../../db/transactions.ts';
import type { Timestamp } from '../../domain/dates.ts';
import type { CampaignRecipient, DeliveryResult } from './schemas.ts';

interface QueuedRecipient {
  position: number;
  contactId: string | null;
  unsubscribeToken: string;
}

/** Selects the recipients that meet every condition given. */
export interface RecipientFilter {
  status: 'queued' | 'sending';
  position?: number;
  claimedBefore?: Timestamp;
}

export async function insertRecipients(
  { client, ownerId }: OwnerTransaction,
  campaignId: string,
  contactIds: readonly string[],
): Promise<void> {
  await client.query(
    `INSERT INTO keyfolk.campaign_recipients (owner_id, campaign_id, contact_id, position)
     SELECT $1, $2, input.* FROM unnest($3::uuid[]) WITH ORDINALITY AS input`,
    [ownerId, campaignId, contactIds],
  );
}

export async function selectRecipientResults(
  { client, ownerId }: OwnerTransaction,
  campaignId: string,
): Promise<CampaignRecipient[]> {
  const { rows } = await client.query<CampaignRecipient>(
    `SELECT position, contact_id AS "contactId", status, reason FROM keyfolk.campaign_recipients
     WHERE owner_id = $1 AND campaign_id = $2 ORDER BY position`,
    [ownerId, campaignId],
  );
  return rows;
}

export async function selectNextQueuedRecipient(
  { client, ownerId }: OwnerTransaction,
  campaignId: string,
): Promise<QueuedRecipient | undefined> {
  const { rows } = await client.query<QueuedRecipient>(
    `SELECT position, contact_id AS "contactId", unsubscribe_token AS "unsubscribeToken"
     FROM keyfolk.campaign_recipients
     WHERE owner_id = $1 AND campaign_id = $2 AND status = 'queued' ORDER BY position LIMIT 1`,
    [ownerId, campaignId],
  );
  return rows[0];
}

/** Returns whether the campaign has reached the address, or may have. */
export async function isAddressMailed(
  { client, ownerId }: OwnerTransaction,
  campaignId: string,
  emailHash: string,
): Promise<boolean> {
  const { rows } = await client.query(
    `SELECT FROM keyfolk.campaign_recipients WHERE owner_id = $1 AND campaign_id = $2 AND email_hash = $3
       AND (status IN ('sending', 'sent') OR reason = 'interrupted')`,
    [ownerId, campaignId, emailHash],
  );
  return rows.length > 0;
}

export async function markRecipientSending(
  { client, ownerId }: OwnerTransaction,
  campaignId: string,
  position: number,
  emailHash: string,
  now: Timestamp,
): Promise<void> {
  await client.query(
    `UPDATE keyfolk.campaign_recipients SET status = 'sending', email_hash = $4, claimed_at = $5
     WHERE owner_id = $1 AND campaign_id = $2 AND position = $3`,
    [ownerId, campaignId, position, emailHash, now],
  );
}

/** Returns the number of recipients updated. */
export async function updateRecipientResults(
  { client, ownerId }: OwnerTransaction,
  campaignId: string,
  filter: RecipientFilter,
  result: DeliveryResult,
): Promise<number> {
  const { rowCount } = await client.query(
    `UPDATE keyfolk.campaign_recipients SET status = $5, reason = $6
     WHERE owner_id = $1 AND campaign_id = $2 AND status = $3 AND ($4::integer IS NULL OR position = $4)
       AND ($7::timestamptz IS NULL OR claimed_at < $7)`,
    [ownerId, campaignId, filter.status, filter.position, result.status, result.reason, filter.claimedBefore],
  );
  return rowCount ?? 0;
}

export async function requeueFailedRecipients(
  { client, ownerId }: OwnerTransaction,
  campaignId: string,
): Promise<void> {
  await client.query(
    `UPDATE keyfolk.campaign_recipients SET status = 'queued', reason = NULL
     WHERE owner_id = $1 AND campaign_id = $2 AND status = 'failed'`,
    [ownerId, campaignId],
  );
}
