import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useProfile } from '@/sync/hooks';
import { useClock } from '@/utils/clock';
import { usePlanStatus } from '../hooks/usePlanStatus';
import { openPaywall, type PaywallReason } from '../paywallRoute';
import { hasTrialEndedRecently } from '../planStatus';

const NOTICE_DAY_COUNT = 3;

function TrialBanner({ title, reason }: { title: string; reason: PaywallReason }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      icon="hourglass-outline"
      tone="violet"
      title={title}
      message={t('plans.trialNotice.message')}
      action={{ label: t('plans.seePlans'), onPress: () => openPaywall(reason) }}
    />
  );
}

/** Renders only in the last days of the trial, and in the first days of the free plan that follows it. */
export function TrialNotice(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const status = usePlanStatus();
  const hasEnded = useClock(({ now }) => hasTrialEndedRecently(profile, now));
  if (hasEnded) return <TrialBanner title={t('plans.trialNotice.ended')} reason="general" />;
  if (status.tier !== 'trial' || status.remainingDayCount > NOTICE_DAY_COUNT) return null;
  const count = status.remainingDayCount;
  const title = count === 0 ? t('plans.trialNotice.endsToday') : t('plans.trialNotice.endsLater', { count });
  return <TrialBanner title={title} reason="trialEnding" />;
}
