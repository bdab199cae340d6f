/** Omits 0, 1, I, L and O, which people confuse when they copy a code. */
export const REFERRAL_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const REFERRAL_CODE_LENGTH = 8;

export function normalizeReferralCode(input: string): string {
  return input.replace(/[\s-]/g, '').toUpperCase();
}
