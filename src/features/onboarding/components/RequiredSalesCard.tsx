import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HeroCard } from '@/components/Hero';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useFormatters } from '@/i18n/formatters';
import { getSalesPace } from '../salesPace';

const ICONS_PER_ROW = 12;
const MAX_ROW_COUNT = 4;

/** One highlighted house for each sale. The last icon is an ellipsis when they do not all fit. */
function SaleIcons({ saleCount }: { saleCount: number }): ReactNode {
  const rowCount = Math.min(MAX_ROW_COUNT, Math.max(1, Math.ceil(saleCount / ICONS_PER_ROW)));
  const iconCount = rowCount * ICONS_PER_ROW;
  const ellipsisIndex = saleCount > iconCount ? iconCount - 1 : null;
  return (
    <Row wrap>
      {Array.from({ length: iconCount }, (_, index) => (
        <Column key={index} style={styles.iconCell}>
          <Icon
            name={index === ellipsisIndex ? 'ellipsis-horizontal' : 'home'}
            color={index < saleCount ? 'heroGraphic' : 'heroTrack'}
          />
        </Column>
      ))}
    </Row>
  );
}

/** `saleCount` is null while either amount is invalid. */
export function RequiredSalesCard({ saleCount }: { saleCount: number | null }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  if (saleCount === null) {
    return (
      <HeroCard>
        <Text color="heroCaption">{t('onboarding.targets.incomplete')}</Text>
        <SaleIcons saleCount={0} />
      </HeroCard>
    );
  }

  const { unit, value } = getSalesPace(saleCount);
  return (
    <HeroCard>
      <Column accessible aria-live="polite">
        <Text variant="caption" color="heroCaption">
          {t('onboarding.targets.result')}
        </Text>
        <Text variant="title" color="onHero">
          {t(`onboarding.targets.pace.${unit}`, {
            saleCount: formatNumber(saleCount),
            value: formatNumber(value),
          })}
        </Text>
      </Column>
      <SaleIcons saleCount={saleCount} />
    </HeroCard>
  );
}

// Just under a twelfth, so that pixel rounding never wraps the last icon of a row.
const styles = StyleSheet.create({ iconCell: { width: '8.3%', paddingVertical: 2 } });
