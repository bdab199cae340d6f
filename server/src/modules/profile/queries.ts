import type { OwnerTransaction } from '../../db/transactions.ts';
import type { Profile } from '../../domain/records.ts';

export type ProfileRow = Omit<Profile, 'plan'> & { syncVersion: number; syncEpoch: string };

const PROFILE_COLUMNS = `id, email, display_name AS "displayName", trial_ends_at AS "trialEndsAt",
  pro_until AS "proUntil", unlimited_until AS "unlimitedUntil", referral_code AS "referralCode",
  referred_by AS "referredBy", yearly_target AS "yearlyTarget", avg_commission AS "avgCommission",
  mandate_to_sale_rate AS "mandateToSaleRate", contact_to_mandate_rate AS "contactToMandateRate",
  usage_month AS "usageMonth", ai_uses_month AS "aiUsesMonth", emails_month AS "emailsMonth",
  push_token AS "pushToken", time_zone AS "timeZone", locale, country_code AS "countryCode",
  email_signature AS "emailSignature", onboarded_at AS "onboardedAt", created_at AS "createdAt",
  sync_version AS "syncVersion", sync_epoch AS "syncEpoch"`;

export async function selectProfile({ client, ownerId }: OwnerTransaction): Promise<ProfileRow | undefined> {
  const { rows } = await client.query<ProfileRow>(
    `SELECT ${PROFILE_COLUMNS} FROM keyfolk.profiles WHERE id = $1 AND deleted_at IS NULL`,
    [ownerId],
  );
  return rows[0];
}

export async function incrementSyncVersion({
  client,
  ownerId,
}: OwnerTransaction): Promise<ProfileRow | undefined> {
  const { rows } = await client.query<ProfileRow>(
    `UPDATE keyfolk.profiles SET sync_version = sync_version + 1
     WHERE id = $1 AND deleted_at IS NULL RETURNING ${PROFILE_COLUMNS}`,
    [ownerId],
  );
  return rows[0];
}

/** Writes every mutable field. `profile` must derive from `lockOwner` in the same transaction. */
export async function updateProfile({ client, ownerId }: OwnerTransaction, profile: Profile): Promise<void> {
  await client.query(
    `UPDATE keyfolk.profiles SET
       display_name = $2, trial_ends_at = $3, pro_until = $4, unlimited_until = $5, yearly_target = $6,
       avg_commission = $7, mandate_to_sale_rate = $8, contact_to_mandate_rate = $9, usage_month = $10,
       ai_uses_month = $11, emails_month = $12, push_token = $13, time_zone = $14, locale = $15,
       country_code = $16, email_signature = $17, onboarded_at = $18
     WHERE id = $1`,
    [
      ownerId,
      profile.displayName,
      profile.trialEndsAt,
      profile.proUntil,
      profile.unlimitedUntil,
      profile.yearlyTarget,
      profile.avgCommission,
      profile.mandateToSaleRate,
      profile.contactToMandateRate,
      profile.usageMonth,
      profile.aiUsesMonth,
      profile.emailsMonth,
      profile.pushToken,
      profile.timeZone,
      profile.locale,
      profile.countryCode,
      profile.emailSignature,
      profile.onboardedAt,
    ],
  );
}
