import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/Text';
import { TitledCard } from '@/components/TitledCard';
import { useFormatters } from '@/i18n/formatters';
import type { Stats } from '../calculateStats';
import { BarList } from './BarList';
import { WeeklyTouchesChart } from './WeeklyTouchesChart';

/** A segment below this rate is drawn in the warning colour. */
const WARNING_RATE = 0.6;

export function WeeklyTouchesCard({ weeks, touchCount }: Pick<Stats, 'weeks' | 'touchCount'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  if (touchCount === 0) return null;
  const bestWeek = weeks.reduce((best, week) => (week.touchCount >= best.touchCount ? week : best));
  return (
    <TitledCard
      title={t('stats.weekly.title')}
      trailing={
        <Text variant="caption" color="secondary">
          {t('stats.weekly.thisWeek', { value: formatNumber(weeks.at(-1)?.touchCount ?? 0) })}
        </Text>
      }
    >
      <WeeklyTouchesChart weeks={weeks} />
      <Text variant="caption" color="secondary">
        {t('stats.weekly.summary', {
          average: formatNumber(touchCount / weeks.length),
          best: formatNumber(bestWeek.touchCount),
          date: formatDate(bestWeek.startDate, 'dayAndMonth'),
        })}
      </Text>
    </TitledCard>
  );
}

export function SegmentRatesCard({ segmentRates }: Pick<Stats, 'segmentRates'>): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  if (segmentRates.length === 0) return null;
  return (
    <TitledCard title={t('stats.onCadence.title')} subtitle={t('stats.onCadence.subtitle')}>
      <BarList
        rows={segmentRates.map(({ segment, onCadenceRate }) => ({
          label: t(`terms.segmentGroup.${segment}`),
          valueText: formatPercent(onCadenceRate),
          share: onCadenceRate,
          color: onCadenceRate < WARNING_RATE ? 'warning' : 'accent',
        }))}
      />
    </TitledCard>
  );
}
