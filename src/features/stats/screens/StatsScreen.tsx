import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { Row } from '@/components/Layout';
import { MetricTile } from '@/components/MetricTile';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { LockedModule } from '@/features/plans/components/LockedModule';
import { ReadOnlyBanner } from '@/features/plans/components/ReadOnlyBanner';
import { OfflineBanner } from '@/features/sync/components/SyncBanners';
import { useSyncRefreshControl } from '@/features/sync/hooks/useSyncRefreshControl';
import { useFormatters } from '@/i18n/formatters';
import { useRecords } from '@/sync/hooks';
import { SPACING } from '@/theme/tokens';
import { useToday } from '@/utils/clock';
import { calculateStats } from '../calculateStats';
import { CommissionHero } from '../components/CommissionHero';
import { SegmentRatesCard, WeeklyTouchesCard } from '../components/NetworkCards';
import { NextStepsSection } from '../components/NextStepsSection';
import { FunnelCard, ProspectingCard } from '../components/PipelineCards';
import { ReferrersSection } from '../components/ReferrersSection';
import { useAreReportsLocked } from '../hooks/useAreReportsLocked';
import { STATS_PERIODS, type StatsPeriod } from '../periods';

function StatsReport(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const refreshControl = useSyncRefreshControl();
  const records = useRecords();
  const today = useToday();
  const [period, setPeriod] = useState<StatsPeriod>('twelveWeeks');
  const stats = useMemo(() => calculateStats(records, period, today), [records, period, today]);
  const { touchCount, mandateCount, saleCount } = stats;

  const header = (
    <>
      <Header
        title={t('stats.title')}
        subtitle={t('stats.since', { date: formatDate(stats.range.startDate, 'long') })}
      />
      <View style={styles.periods}>
        <SegmentedControl
          options={STATS_PERIODS.map((value) => ({ value, label: t(`stats.period.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      </View>
    </>
  );

  return (
    <Screen header={header} refreshControl={refreshControl}>
      <ReadOnlyBanner module="stats" />
      <OfflineBanner />
      <CommissionHero {...stats.commission} />
      <Row gap={8} align="stretch">
        <MetricTile
          value={formatNumber(touchCount)}
          label={t('stats.touches', { count: touchCount })}
          color="accent"
        />
        <MetricTile
          value={formatNumber(mandateCount)}
          label={t('stats.mandates', { count: mandateCount })}
          color="chartViolet"
        />
        <MetricTile
          value={formatNumber(saleCount)}
          label={t('stats.sales', { count: saleCount })}
          color="warning"
        />
      </Row>
      <WeeklyTouchesCard weeks={stats.weeks} touchCount={touchCount} />
      <SegmentRatesCard segmentRates={stats.segmentRates} />
      <FunnelCard funnel={stats.funnel} />
      <ProspectingCard {...stats.prospecting} />
      <ReferrersSection referrers={stats.referrers} />
      <NextStepsSection stats={stats} />
      <Button
        variant="secondary"
        icon="calculator-outline"
        label={t('stats.editTarget')}
        onPress={() => router.navigate('/simulator')}
      />
    </Screen>
  );
}

export function StatsScreen(): ReactNode {
  const { t } = useTranslation();
  const isLocked = useAreReportsLocked();
  if (!isLocked) return <StatsReport />;
  return (
    <Screen header={<Header title={t('stats.title')} />}>
      <LockedModule module="stats" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  periods: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.cardGap },
});
