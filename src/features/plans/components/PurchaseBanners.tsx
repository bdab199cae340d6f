import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useFormatters } from '@/i18n/formatters';
import type { CheckoutResult } from '../checkout';
import { usePlanStatus } from '../hooks/usePlanStatus';
import { useHasPendingPurchase } from '../hooks/useReceiptQueue';

/** Renders nothing without a paid plan. */
export function CurrentPlanBanner(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const status = usePlanStatus();
  if (status.tier === 'free' || status.tier === 'trial') return null;
  const values = { plan: t(`plans.names.${status.tier}`), date: formatDate(status.endDate, 'long') };
  return (
    <Banner
      icon="checkmark-circle-outline"
      tone="emerald"
      title={t('plans.paywall.subscribedTitle', values)}
      message={t('plans.paywall.subscribedMessage')}
    />
  );
}

/** Renders only while a paid receipt waits for the server. */
export function PendingPurchaseBanner(): ReactNode {
  const { t } = useTranslation();
  if (!useHasPendingPurchase()) return null;
  return (
    <Banner
      icon="time-outline"
      tone="sky"
      title={t('plans.purchase.pendingTitle')}
      message={t('plans.purchase.pendingMessage')}
    />
  );
}

/** Says why a checkout ended without a plan. */
export function CheckoutResultBanner({ result }: { result: CheckoutResult | null }): ReactNode {
  const { t } = useTranslation();
  if (result === null || result.status === 'activated' || result.status === 'pending') return null;
  const message =
    result.status === 'rejected' ? t(`errors.${result.code}`) : t(`plans.purchase.${result.status}`);
  if (result.status === 'cancelled' || result.status === 'nothingToRestore')
    return <Banner icon="information-circle-outline" tone="slate" message={message} />;
  return (
    <Banner
      icon="alert-circle-outline"
      tone={result.status === 'unavailable' ? 'amber' : 'red'}
      message={message}
    />
  );
}
