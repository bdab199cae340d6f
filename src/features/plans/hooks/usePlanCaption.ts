import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/i18n/formatters';
import { useRecordsSelector } from '@/sync/hooks';
import { FREE_CONTACT_LIMIT } from '@domain/entitlements';
import { usePlanStatus } from './usePlanStatus';

/** Returns the line under the plan's name, such as `9 days left`. */
export function usePlanCaption(): string {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const status = usePlanStatus();
  const contactCount = useRecordsSelector((records) => records.contacts.size);

  if (status.tier === 'free') {
    const values = { used: formatNumber(contactCount), limit: FREE_CONTACT_LIMIT };
    return t(
      contactCount > FREE_CONTACT_LIMIT ? 'plans.status.overLimit' : 'plans.status.contactCount',
      values,
    );
  }
  if (status.tier !== 'trial')
    return t('plans.status.activeUntil', { date: formatDate(status.endDate, 'long') });
  if (status.remainingDayCount === 0) return t('plans.status.endsToday');
  return t('plans.status.daysLeft', { count: status.remainingDayCount });
}
