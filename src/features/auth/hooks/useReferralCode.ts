import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

/** Leaves room for the spaces and hyphens of a pasted code. */
export const MAX_REFERRAL_INPUT_LENGTH = 32;

/**
 * Holds the text of the referral field, or null while the field is closed. An invitation link's code is
 * copied into state because the identity provider's redirect replaces the route parameters on Android.
 */
export function useReferralCode(): [string | null, (referralCode: string) => void] {
  const { referralCode: linkedCode } = useLocalSearchParams();
  const [referralCode, setReferralCode] = useState<string | null>(null);
  const [copiedCode, setCopiedCode] = useState<string | null>(null);

  if (typeof linkedCode === 'string' && linkedCode !== copiedCode) {
    setCopiedCode(linkedCode);
    setReferralCode(linkedCode.slice(0, MAX_REFERRAL_INPUT_LENGTH));
  }

  return [referralCode, setReferralCode];
}
