import type pg from 'pg';
import type { OwnerTransaction } from '../../db/transactions.ts';
import type { Timestamp } from '../../domain/dates.ts';
import type { Campaign, CampaignContent, DeliveryResult } from './schemas.ts';

export interface CampaignKey {
  ownerId: string;
  campaignId: string;
}

export type CampaignRow = Campaign & { excludedContactIds: string[]; usageMonth: string | null };

const CAMPAIGN_COLUMNS = `id, owner_id AS "ownerId", segment, subject, body, status,
  recipient_count AS "recipientCount", sent, failed, skipped, queued_at AS "queuedAt", updated_at AS "updatedAt"`;

export async function selectCampaigns({ client, ownerId }: OwnerTransaction): Promise<Campaign[]> {
  const { rows } = await client.query<Campaign>(
    `SELECT ${CAMPAIGN_COLUMNS} FROM keyfolk.campaigns WHERE owner_id = $1
     ORDER BY coalesce(queued_at, updated_at) DESC, id`,
    [ownerId],
  );
  return rows;
}

export async function selectCampaign(
  { client, ownerId }: OwnerTransaction,
  id: string,
): Promise<CampaignRow | undefined> {
  const { rows } = await client.query<CampaignRow>(
    `SELECT ${CAMPAIGN_COLUMNS}, excluded_contact_ids AS "excludedContactIds", usage_month AS "usageMonth"
     FROM keyfolk.campaigns WHERE owner_id = $1 AND id = $2`,
    [ownerId, id],
  );
  return rows[0];
}

export async function upsertDraft(
  { client, ownerId }: OwnerTransaction,
  id: string,
  content: CampaignContent,
  now: Timestamp,
): Promise<void> {
  await client.query(
    `INSERT INTO keyfolk.campaigns (owner_id, id, segment, subject, body, excluded_contact_ids, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (owner_id, id) DO UPDATE
       SET segment = $3, subject = $4, body = $5, excluded_contact_ids = $6, updated_at = $7`,
    [ownerId, id, content.segment, content.subject, content.body, content.excludedContactIds, now],
  );
}

export async function deleteCampaign({ client, ownerId }: OwnerTransaction, id: string): Promise<void> {
  await client.query('DELETE FROM keyfolk.campaigns WHERE owner_id = $1 AND id = $2', [ownerId, id]);
}

export async function markCampaignSending(
  { client, ownerId }: OwnerTransaction,
  { id, recipientCount, usageMonth }: Pick<CampaignRow, 'id' | 'recipientCount' | 'usageMonth'>,
  now: Timestamp,
): Promise<void> {
  await client.query(
    `UPDATE keyfolk.campaigns SET status = 'sending', recipient_count = $3, failed = 0, usage_month = $4,
       queued_at = coalesce(queued_at, $5), updated_at = $5
     WHERE owner_id = $1 AND id = $2`,
    [ownerId, id, recipientCount, usageMonth, now],
  );
}

/** Each result status has a counter column of the same name. */
export async function incrementResultCount(
  { client, ownerId }: OwnerTransaction,
  id: string,
  column: DeliveryResult['status'],
  count: number,
  now: Timestamp,
): Promise<void> {
  await client.query(
    `UPDATE keyfolk.campaigns SET ${column} = ${column} + $3, updated_at = $4 WHERE owner_id = $1 AND id = $2`,
    [ownerId, id, count, now],
  );
}

export async function updateCampaignStatus(
  { client, ownerId }: OwnerTransaction,
  id: string,
  status: Campaign['status'],
  now: Timestamp,
): Promise<void> {
  await client.query(
    'UPDATE keyfolk.campaigns SET status = $3, updated_at = $4 WHERE owner_id = $1 AND id = $2',
    [ownerId, id, status, now],
  );
}

/** Returns the sending campaigns of every owner that have recorded no result since `cutoff`. */
export async function selectStalledCampaigns(
  client: pg.ClientBase,
  cutoff: Timestamp,
): Promise<CampaignKey[]> {
  const { rows } = await client.query<CampaignKey>(
    `SELECT campaigns.owner_id AS "ownerId", campaigns.id AS "campaignId"
     FROM keyfolk.campaigns JOIN keyfolk.profiles ON profiles.id = campaigns.owner_id
     WHERE campaigns.status = 'sending' AND campaigns.updated_at < $1 AND profiles.deleted_at IS NULL`,
    [cutoff],
  );
  return rows;
}
