import type { OwnerTransaction } from '../../db/transactions.ts';
import type { AccountExport, TableRows } from './schemas.ts';

/** The owner tables that the sync protocol does not carry. Columns are named, so that no secret is exported by accident. */
const SQL_BY_LIST_NAME = {
  campaigns: `
    SELECT id, segment, subject, body, excluded_contact_ids AS "excludedContactIds", status,
      recipient_count AS "recipientCount", sent, failed, skipped, queued_at AS "queuedAt", updated_at AS "updatedAt"
    FROM keyfolk.campaigns WHERE owner_id = $1 ORDER BY updated_at`,
  campaignRecipients: `
    SELECT campaign_id AS "campaignId", contact_id AS "contactId", status, reason, email_hash AS "emailHash"
    FROM keyfolk.campaign_recipients WHERE owner_id = $1 ORDER BY campaign_id, position`,
  unsubscribes: `
    SELECT email_hash AS "emailHash", created_at AS "createdAt"
    FROM keyfolk.unsubscribes WHERE owner_id = $1 ORDER BY created_at`,
  referrals: `
    SELECT id, created_at AS "createdAt", converted_at AS "convertedAt", reward_applied AS "rewardApplied"
    FROM keyfolk.referrals WHERE owner_id = $1 ORDER BY created_at`,
  receipts: `
    SELECT transaction_id AS "transactionId", plan_id AS "planId", created_at AS "createdAt"
    FROM keyfolk.receipts WHERE owner_id = $1 ORDER BY created_at`,
  sessions: `
    SELECT created_at AS "createdAt", expires_at AS "expiresAt"
    FROM keyfolk.sessions WHERE owner_id = $1 ORDER BY created_at`,
  deletions: 'SELECT collection, id FROM keyfolk.deletions WHERE owner_id = $1',
  appliedMutations: 'SELECT id FROM keyfolk.applied_mutations WHERE owner_id = $1',
};

export async function selectExportRows(
  { client, ownerId }: OwnerTransaction,
  listName: keyof typeof SQL_BY_LIST_NAME,
): Promise<TableRows> {
  const { rows } = await client.query(SQL_BY_LIST_NAME[listName], [ownerId]);
  return rows;
}

/** The profile must exist in the transaction's snapshot. */
export async function selectIdentity({
  client,
  ownerId,
}: OwnerTransaction): Promise<AccountExport['identity']> {
  const { rows } = await client.query('SELECT issuer, subject FROM keyfolk.profiles WHERE id = $1', [
    ownerId,
  ]);
  return rows[0];
}
