import type { OwnerTransaction } from '../../db/transactions.ts';
import { HttpError } from '../../http/errors.ts';
import { updateProfile } from '../profile/queries.ts';
import type { Owner } from '../profile/service.ts';

/** The owner must come from `lockOwner`, so that concurrent requests cannot pass the cap. */
export async function chargeEmails(
  transaction: OwnerTransaction,
  { profile, entitlements: { emailLimit } }: Owner,
  emailCount: number,
): Promise<void> {
  const emailsMonth = profile.emailsMonth + emailCount;
  if (emailLimit !== null && emailsMonth > emailLimit)
    throw new HttpError(
      'email_cap_reached',
      `monthly email cap exceeded: limit=${emailLimit}, emailsMonth=${profile.emailsMonth}, emailCount=${emailCount}`,
    );
  await updateProfile(transaction, { ...profile, emailsMonth });
}

/** Does nothing once the counter of `chargedMonth` has been reset. */
export async function refundEmails(
  transaction: OwnerTransaction,
  { profile }: Owner,
  emailCount: number,
  chargedMonth: string | null,
): Promise<void> {
  if (chargedMonth !== profile.usageMonth) return;
  await updateProfile(transaction, {
    ...profile,
    emailsMonth: Math.max(0, profile.emailsMonth - emailCount),
  });
}
