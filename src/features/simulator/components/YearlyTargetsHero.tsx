import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroCard } from '@/components/Hero';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useFormatters } from '@/i18n/formatters';
import { calculateYearlyTargets, type SimulatorInputs } from '@domain/simulator';
import { describeFunnelCounts, formatStepCount, FUNNEL_STEPS, getStepUnit } from '../funnelTexts';

export function YearlyTargetsHero({ inputs }: { inputs: SimulatorInputs | null }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const targets = inputs && calculateYearlyTargets(inputs);
  return (
    <HeroCard gap={4}>
      <Text variant="caption" color="heroCaption">
        {inputs
          ? t('simulator.yearlyIntro', { amount: formatMoney(inputs.yearlyTarget) })
          : t('simulator.invalidIntro')}
      </Text>
      <Row
        accessible
        aria-label={t('simulator.yearlySummary', { counts: describeFunnelCounts(targets) })}
        gap={8}
      >
        {FUNNEL_STEPS.map((step) => (
          <Column key={step} flex={1}>
            <Text variant="display" color="onHero" numberOfLines={1} adjustsFontSizeToFit>
              {formatStepCount(targets, step)}
            </Text>
            <Text variant="caption" color="heroCaption">
              {getStepUnit(targets, step)}
            </Text>
          </Column>
        ))}
      </Row>
    </HeroCard>
  );
}
