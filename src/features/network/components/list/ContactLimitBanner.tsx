import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useEntitlements } from '@/features/plans/hooks/useEntitlements';
import { openPaywall } from '@/features/plans/paywallRoute';
import { useRecordsSelector } from '@/sync/hooks';

/** The banner appears when the plan allows at most this many more contacts. */
const WARNING_THRESHOLD = 5;

export function ContactLimitBanner(): ReactNode {
  const { t } = useTranslation();
  const limit = useEntitlements().contactLimit;
  const contactCount = useRecordsSelector((records) => records.contacts.size);
  if (limit === null || limit - contactCount > WARNING_THRESHOLD) return null;

  const action = { label: t('network.limit.action'), onPress: () => openPaywall('contactLimit') };
  if (contactCount < limit) {
    const message = t('network.limit.remaining', { count: limit - contactCount });
    return <Banner icon="people-outline" tone="sky" message={message} action={action} />;
  }
  const message = t(contactCount > limit ? 'network.limit.exceeded' : 'network.limit.reached', { limit });
  return <Banner icon="lock-closed-outline" tone="violet" message={message} action={action} />;
}
