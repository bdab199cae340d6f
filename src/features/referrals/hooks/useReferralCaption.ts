import { useTranslation } from 'react-i18next';
import { countConversions } from '../conversions';
import { useReferrals } from './useReferrals';

/** Returns the months earned, or an invitation when there is none or the referrals are not loaded. */
export function useReferralCaption(): string {
  const { t } = useTranslation();
  const count = countConversions(useReferrals().data ?? []);
  return count === 0 ? t('referrals.invitationCaption') : t('referrals.monthsEarned', { count });
}
