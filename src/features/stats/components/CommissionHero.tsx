import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HeroCard } from '@/components/Hero';
import { Column, Row } from '@/components/Layout';
import { ProgressRing } from '@/components/Progress';
import { Text } from '@/components/Text';
import { useFormatters } from '@/i18n/formatters';
import type { CommissionStats } from '../pipelineStats';

export function CommissionHero({ earnedAmount, expectedAmount, targetAmount }: CommissionStats): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatters();
  const progress = earnedAmount / targetAmount;
  const percent = formatPercent(progress);
  return (
    <HeroCard>
      <Row gap={12}>
        <Column flex={1}>
          <Text variant="caption" color="heroCaption">
            {t('stats.commission.title')}
          </Text>
          <Text variant="display" color="onHero" numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(earnedAmount)}
          </Text>
          <Text variant="caption" color="heroCaption">
            {earnedAmount > targetAmount
              ? t('stats.commission.ahead', { amount: formatMoney(earnedAmount - targetAmount) })
              : t('stats.commission.target', { amount: formatMoney(targetAmount) })}
          </Text>
        </Column>
        <ProgressRing
          progress={progress}
          label={t('stats.commission.progressLabel', { percent })}
          color="heroGraphic"
          trackColor="heroTrack"
          size={78}
        >
          <Text
            variant="heading"
            color="onHero"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.percent}
          >
            {percent}
          </Text>
        </ProgressRing>
      </Row>
      {expectedAmount > 0 && (
        <Text variant="label" color="onHero">
          {t('stats.commission.expected', { amount: formatMoney(expectedAmount) })}
        </Text>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({ percent: { maxWidth: 60 } });
