import type pg from 'pg';
import type { OwnerTransaction } from '../../db/transactions.ts';
import type { Timestamp } from '../../domain/dates.ts';
import type { Locale } from '../../domain/records.ts';

export interface UnsubscribeLink {
  senderName: string;
  senderLocale: Locale;
  isUnsubscribed: boolean;
}

export async function selectUnsubscribeLink(
  client: pg.ClientBase,
  token: string,
): Promise<UnsubscribeLink | undefined> {
  const { rows } = await client.query<UnsubscribeLink>(
    `SELECT profiles.display_name AS "senderName", profiles.locale AS "senderLocale",
       unsubscribes.created_at IS NOT NULL AS "isUnsubscribed"
     FROM keyfolk.campaign_recipients AS recipients
     JOIN keyfolk.profiles ON profiles.id = recipients.owner_id
     LEFT JOIN keyfolk.unsubscribes USING (owner_id, email_hash)
     WHERE recipients.unsubscribe_token = $1 AND recipients.email_hash IS NOT NULL`,
    [token],
  );
  return rows[0];
}

export async function insertUnsubscribe(client: pg.ClientBase, token: string, now: Timestamp): Promise<void> {
  await client.query(
    `INSERT INTO keyfolk.unsubscribes (owner_id, email_hash, created_at)
     SELECT owner_id, email_hash, $2 FROM keyfolk.campaign_recipients
     WHERE unsubscribe_token = $1 AND email_hash IS NOT NULL
     ON CONFLICT DO NOTHING`,
    [token, now],
  );
}

export async function selectUnsubscribedHashes(
  { client, ownerId }: OwnerTransaction,
  emailHashes: readonly string[],
): Promise<string[]> {
  const { rows } = await client.query<{ emailHash: string }>(
    'SELECT email_hash AS "emailHash" FROM keyfolk.unsubscribes WHERE owner_id = $1 AND email_hash = ANY($2)',
    [ownerId, emailHashes],
  );
  return rows.map(({ emailHash }) => emailHash);
}

export async function selectContactEmails({ client, ownerId }: OwnerTransaction): Promise<string[]> {
  const { rows } = await client.query<{ email: string }>(
    'SELECT email FROM keyfolk.contacts WHERE owner_id = $1 AND email IS NOT NULL',
    [ownerId],
  );
  return rows.map(({ email }) => email);
}
