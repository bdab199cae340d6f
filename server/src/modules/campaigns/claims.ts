import type { OwnerTransaction } from '../../db/transactions.ts';
import {
  collectRefusedEmails,
  getBlockReason,
  getEmailKey,
  type BlockReason,
} from '../../domain/campaignAudience.ts';
import { renderCampaignMessage } from '../../domain/campaignMessage.ts';
import type { Timestamp } from '../../domain/dates.ts';
import { lockOwner } from '../profile/service.ts';
import { selectRecordsByIds } from '../sync/recordQueries.ts';
import { findUnsubscribedEmails, hashEmail } from '../unsubscribe/service.ts';
import { selectRefusedContacts } from './contactQueries.ts';
import type { OutgoingMail } from './mailer.ts';
import { isAddressMailed, markRecipientSending, selectNextQueuedRecipient } from './recipientQueries.ts';
import type { SkipReason } from './schemas.ts';
import { readCampaign } from './service.ts';

type Claim = { position: number } & ({ mail: OutgoingMail } | { skipReason: SkipReason });

/** Applies the audience rules again, since the contact can have changed after the campaign was queued. */
async function findBlockReason(
  transaction: OwnerTransaction,
  campaignId: string,
  email: string,
): Promise<BlockReason | null> {
  const isDuplicate = await isAddressMailed(transaction, campaignId, hashEmail(transaction.ownerId, email));
  return getBlockReason(email, {
    unsubscribed: await findUnsubscribedEmails(transaction, [email]),
    refused: collectRefusedEmails(await selectRefusedContacts(transaction)),
    duplicate: new Set(isDuplicate ? [getEmailKey(email)] : []),
  });
}

/**
 * Returns the next message to send, or the reason to skip its recipient, or null when nobody is queued.
 * The recipient of a message is committed as `sending` before SMTP starts, so no other worker mails them.
 */
export async function claimNextRecipient(
  transaction: OwnerTransaction,
  campaignId: string,
  now: Timestamp,
): Promise<Claim | null> {
  const { profile } = await lockOwner(transaction, now);
  const recipient = await selectNextQueuedRecipient(transaction, campaignId);
  if (!recipient) return null;

  const { position, contactId, unsubscribeToken } = recipient;
  const [contact] = await selectRecordsByIds(transaction, 'contacts', 'id', contactId ? [contactId] : []);
  if (!contact) return { position, skipReason: 'contact_deleted' };
  if (contact.email === null) return { position, skipReason: 'no_email' };
  const skipReason = await findBlockReason(transaction, campaignId, contact.email);
  if (skipReason !== null) return { position, skipReason };

  await markRecipientSending(transaction, campaignId, position, hashEmail(profile.id, contact.email), now);
  const message = renderCampaignMessage(await readCampaign(transaction, campaignId), contact, profile);
  return {
    position,
    mail: { message, recipientEmail: contact.email, replyToEmail: profile.email, unsubscribeToken },
  };
}
