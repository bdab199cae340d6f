import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/Badge';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { TitledCard } from '@/components/TitledCard';
import { useFormatters } from '@/i18n/formatters';
import { useRecords } from '@/sync/hooks';
import { useToday } from '@/utils/clock';
import {
  calculateMonthActuals,
  calculateMonthlyTargets,
  calculateYearlyTargets,
  type SimulatorInputs,
} from '@domain/simulator';
import { describeFunnelCounts, FUNNEL_STEPS, getStepUnit } from '../funnelTexts';
import { BAR_GAP, FunnelBars } from './FunnelBars';

function UnitLabel({ unit }: { unit: string }): ReactNode {
  return (
    <Text variant="label" align="center" flex={1} maxFontSizeMultiplier={1.2}>
      {unit}
    </Text>
  );
}

function RateLabel({ rate }: { rate?: number }): ReactNode {
  const { formatRate } = useFormatters();
  return (
    <Text
      variant="caption"
      color="secondary"
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.rate}
    >
      {rate === undefined ? '' : formatRate(rate)}
    </Text>
  );
}

export function MonthlyTargetsCard({ inputs }: { inputs: SimulatorInputs | null }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const records = useRecords();
  const today = useToday();
  const actuals = useMemo(() => calculateMonthActuals(records, today), [records, today]);
  const targets = inputs && calculateMonthlyTargets(calculateYearlyTargets(inputs));

  return (
    <TitledCard title={t('simulator.monthlyTitle')}>
      <Column gap={6}>
        <Column
          accessible
          role="img"
          aria-label={t('simulator.monthlySummary', { counts: describeFunnelCounts(targets) })}
          gap={6}
        >
          <FunnelBars counts={targets} />
          <Row>
            <UnitLabel unit={getStepUnit(targets, 'contacts')} />
            <RateLabel rate={inputs?.contactToMandateRate} />
            <UnitLabel unit={getStepUnit(targets, 'mandates')} />
            <RateLabel rate={inputs?.mandateToSaleRate} />
            <UnitLabel unit={getStepUnit(targets, 'sales')} />
          </Row>
        </Column>
        <Row
          accessible
          aria-label={t('simulator.actualSummary', { counts: describeFunnelCounts(actuals) })}
          style={styles.actuals}
        >
          {FUNNEL_STEPS.map((step) => {
            const isReached = targets !== null && actuals[step] >= targets[step];
            return (
              <Column key={step} flex={1} align="center">
                <Badge
                  label={t('simulator.actual', { value: formatNumber(actuals[step]) })}
                  tone={isReached ? 'emerald' : 'slate'}
                  icon={isReached ? 'checkmark' : undefined}
                />
              </Column>
            );
          })}
        </Row>
      </Column>
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  rate: { width: BAR_GAP },
  // Centres each badge under its bar while letting it be wider than the bar.
  actuals: { marginHorizontal: -BAR_GAP / 2 },
});
