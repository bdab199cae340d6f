export const DRAFT_TONES = ['friendly', 'formal'] as const;

/** The purposes that can also be written to a whole segment. */
export const EMAIL_PURPOSES = ['check_in', 'thanks', 'meeting', 'referral_request'] as const;

export const DRAFT_PURPOSES = [
  ...EMAIL_PURPOSES,
  'introduction_thanks',
  'birthday',
  'seller_update',
  'property_match',
  'sequence_step',
] as const;

/** In French, `friendly` says tu and `formal` says vous. */
export type DraftTone = (typeof DRAFT_TONES)[number];
export type EmailPurpose = (typeof EMAIL_PURPOSES)[number];
export type DraftPurpose = (typeof DRAFT_PURPOSES)[number];

export function isEmailPurpose(purpose: DraftPurpose): purpose is EmailPurpose {
  return EMAIL_PURPOSES.some((emailPurpose) => emailPurpose === purpose);
}
