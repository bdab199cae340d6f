import { runCrossOwnerTransaction, type OwnerTransaction } from '../../db/transactions.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Timestamp } from '../../domain/dates.ts';
import type { Profile } from '../../domain/records.ts';
import { applyReferralReward } from '../../domain/subscriptions.ts';
import { updateProfile } from '../profile/queries.ts';
import { lockOwner } from '../profile/service.ts';
import { abbreviateInviteeName } from './inviteeName.ts';
import { markReferralConverted, selectReferrals, type ReferralRow } from './queries.ts';
import type { Referral, ReferralList } from './schemas.ts';

function getReferralStatus(row: ReferralRow, now: Timestamp): Referral['status'] {
  if (row.convertedAt !== null) return 'converted';
  if (row.inviteeDisplayName === null) return 'deleted';
  return row.inviteeTrialEndsAt !== null && row.inviteeTrialEndsAt > now ? 'trial' : 'free';
}

export async function listReferrals(
  { pool, getCurrentTime }: Dependencies,
  ownerId: string,
): Promise<ReferralList> {
  const rows = await runCrossOwnerTransaction(pool, (client) => selectReferrals(client, ownerId));
  const now = getCurrentTime();
  return {
    referrals: rows.map((row) => ({
      id: row.id,
      inviteeName: abbreviateInviteeName(row.inviteeDisplayName ?? ''),
      status: getReferralStatus(row, now),
      createdAt: row.createdAt,
      convertedAt: row.convertedAt,
    })),
  };
}

/** Returns the inviter's rewarded profile, or null when a concurrent purchase converted the referral first. */
export async function convertReferral(
  inviterTransaction: OwnerTransaction,
  inviteeId: string,
  now: Timestamp,
): Promise<Profile | null> {
  const { profile } = await lockOwner(inviterTransaction, now);
  if (!(await markReferralConverted(inviterTransaction, inviteeId, now))) return null;
  const rewardedProfile = applyReferralReward(profile, now);
  await updateProfile(inviterTransaction, rewardedProfile);
  return rewardedProfile;
}
