import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { usePlanStatus } from '../hooks/usePlanStatus';
import { openPaywall } from '../paywallRoute';

const NOTICE_DAY_COUNT = 3;

/** Renders only in the last days of the trial. */
export function TrialNotice(): ReactNode {
  const { t } = useTranslation();
  const status = usePlanStatus();
  if (status.tier !== 'trial' || status.remainingDayCount > NOTICE_DAY_COUNT) return null;
  const count = status.remainingDayCount;
  return (
    <Banner
      icon="hourglass-outline"
      tone="violet"
      title={count === 0 ? t('plans.trialNotice.endsToday') : t('plans.trialNotice.endsLater', { count })}
      message={t('plans.trialNotice.message')}
      action={{ label: t('plans.seePlans'), onPress: () => openPaywall('trialEnding') }}
    />
  );
}
