import type { OwnerTransaction } from '../../db/transactions.ts';
import type { AudienceContact } from '../../domain/campaignAudience.ts';
import type { Segment } from '../../domain/records.ts';

const AUDIENCE_COLUMNS = 'id, name, email, segment, consent_status AS "consentStatus"';

/** Returns the contacts that `buildAudience` needs for `segment`. */
export async function selectAudienceContacts(
  { client, ownerId }: OwnerTransaction,
  segment: Segment,
): Promise<AudienceContact[]> {
  const { rows } = await client.query<AudienceContact>(
    `SELECT ${AUDIENCE_COLUMNS} FROM keyfolk.contacts
     WHERE owner_id = $1 AND (segment = $2 OR consent_status = 'refused')`,
    [ownerId, segment],
  );
  return rows;
}

export async function selectRefusedContacts({
  client,
  ownerId,
}: OwnerTransaction): Promise<AudienceContact[]> {
  const { rows } = await client.query<AudienceContact>(
    `SELECT ${AUDIENCE_COLUMNS} FROM keyfolk.contacts WHERE owner_id = $1 AND consent_status = 'refused'`,
    [ownerId],
  );
  return rows;
}
