import type { Referral } from './api/referralsApi';

/** Each conversion has earned the inviter one month. */
export function countConversions(referrals: readonly Referral[]): number {
  return referrals.filter(({ status }) => status === 'converted').length;
}
