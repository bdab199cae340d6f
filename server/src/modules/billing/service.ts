import type pg from 'pg';
import { runCrossOwnerTransaction } from '../../db/transactions.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Timestamp } from '../../domain/dates.ts';
import type { Profile } from '../../domain/records.ts';
import { applyPurchase } from '../../domain/subscriptions.ts';
import { HttpError } from '../../http/errors.ts';
import { updateProfile } from '../profile/queries.ts';
import { lockOwner } from '../profile/service.ts';
import { sendPushToOwner } from '../push/service.ts';
import { selectUnrewardedInviterId } from '../referrals/queries.ts';
import { createRewardMessage } from '../referrals/rewardMessage.ts';
import { convertReferral } from '../referrals/service.ts';
import { hasReceipt, insertReceipt, lockActiveProfiles } from './queries.ts';
import type { VerifiedReceipt } from './receiptVerifier.ts';
import type { ReceiptResponse } from './schemas.ts';

interface AppliedReceipt {
  profile: Profile;
  rewardedInviter: Profile | null;
}

/** Locks the invitee together with an inviter who is owed a reward, and returns that inviter's id. */
async function lockReferralProfiles(client: pg.ClientBase, inviteeId: string): Promise<string | null> {
  const inviterId = await selectUnrewardedInviterId(client, inviteeId);
  if (inviterId === null) return null;
  const activeIds = await lockActiveProfiles(client, [inviteeId, inviterId]);
  return activeIds.includes(inviterId) ? inviterId : null;
}

async function applyReceipt(
  client: pg.ClientBase,
  ownerId: string,
  receipt: VerifiedReceipt,
  now: Timestamp,
): Promise<AppliedReceipt> {
  const inviterId = await lockReferralProfiles(client, ownerId);
  const owner = await lockOwner({ client, ownerId }, now);
  if (await hasReceipt(client, ownerId, receipt.transactionId))
    return { profile: owner.profile, rewardedInviter: null };
  if (!(await insertReceipt(client, ownerId, receipt, now)))
    throw new HttpError('receipt_already_used', 'the transaction id of receipt belongs to another account');

  const profile = applyPurchase(owner.profile, receipt.planId, now);
  await updateProfile({ client, ownerId }, profile);
  if (inviterId === null) return { profile, rewardedInviter: null };
  return { profile, rewardedInviter: await convertReferral({ client, ownerId: inviterId }, ownerId, now) };
}

export async function redeemReceipt(
  dependencies: Dependencies,
  ownerId: string,
  receipt: string,
): Promise<ReceiptResponse> {
  const { pool, receiptVerifier, getCurrentTime } = dependencies;
  if (receiptVerifier === null)
    throw new HttpError('billing_unavailable', 'no receiptVerifier is configured');
  const verifiedReceipt = await receiptVerifier.verifyReceipt(receipt);
  if (verifiedReceipt === null) throw new HttpError('invalid_receipt', 'receipt failed verification');

  const { profile, rewardedInviter } = await runCrossOwnerTransaction(pool, (client) =>
    applyReceipt(client, ownerId, verifiedReceipt, getCurrentTime()),
  );
  if (rewardedInviter !== null) {
    const message = createRewardMessage(rewardedInviter.locale, profile.displayName);
    await sendPushToOwner(dependencies, rewardedInviter, message);
  }
  return { profile };
}
