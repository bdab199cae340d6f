import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { ProgressBar } from '@/components/Progress';
import { Text } from '@/components/Text';
import { openPaywall } from '@/features/plans/paywallRoute';
import { useFormatters } from '@/i18n/formatters';
import { useAllowance } from '../hooks/useAllowance';
import { ProgressHero } from './ProgressHero';

interface EmailCountProps {
  /** The number of emails about to be sent. */
  emailCount: number;
}

export function AllowanceHero(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { usedCount, limit, remainingCount, resetDate } = useAllowance('emails');
  const used = formatNumber(usedCount);
  const heroProps =
    limit === null || remainingCount === null
      ? {
          value: t('campaigns.allowance.used', { count: usedCount, used }),
          caption: t('campaigns.allowance.uncapped'),
          progress: 1,
        }
      : {
          value: t('campaigns.allowance.remaining', { count: remainingCount }),
          caption: t('campaigns.allowance.reset', { limit, date: formatDate(resetDate, 'dayAndMonth') }),
          progress: remainingCount / limit,
        };
  return <ProgressHero icon="mail" label={t('campaigns.allowance.thisMonth')} {...heroProps} />;
}

export function AllowanceCard({ emailCount }: EmailCountProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { usedCount, limit } = useAllowance('emails');
  const totalCount = usedCount + emailCount;
  const isOverLimit = limit !== null && totalCount > limit;
  const value = limit === null ? formatNumber(totalCount) : `${formatNumber(totalCount)} / ${limit}`;
  return (
    <Card gap={10}>
      <Row gap={8}>
        <Text variant="label" flex={1}>
          {t('campaigns.allowance.afterSending')}
        </Text>
        <Text variant="label" color={isOverLimit ? 'red' : 'text'}>
          {value}
        </Text>
      </Row>
      {limit !== null && (
        <ProgressBar progress={totalCount / limit} label={value} color={isOverLimit ? 'warning' : 'accent'} />
      )}
    </Card>
  );
}

/** Renders nothing while `emailCount` fits in this month's allowance. */
export function EmailCapBanner({ emailCount }: EmailCountProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { remainingCount: count, resetDate } = useAllowance('emails');
  if (count === null || emailCount <= count) return null;
  const date = formatDate(resetDate, 'dayAndMonth');
  return (
    <Banner
      icon="speedometer-outline"
      message={
        count === 0
          ? t('campaigns.allowance.exhausted', { date })
          : t('campaigns.allowance.insufficient', { count, date })
      }
      action={{ label: t('plans.seePlans'), onPress: () => openPaywall('emailCap') }}
    />
  );
}
