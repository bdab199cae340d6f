import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckCircle } from '@/components/CheckCircle';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getAppLocale } from '@/i18n/formatters';
import type { BillingPlan } from '@/services/interfaces/billing';
import { RADII, SPACING } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import type { BillingPeriod, PaidPlan } from '@domain/subscriptions';
import { useEntitlements } from '../hooks/useEntitlements';
import { calculateMonthlyEquivalent, formatPrice } from '../planCatalog';
import { listPlanFeatures } from '../planFeatures';
import { FeatureList } from './FeatureList';

interface PlanOptionProps {
  plan: PaidPlan;
  period: BillingPeriod;
  billingPlan: BillingPlan;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanOption({ plan, period, billingPlan, isSelected, onSelect }: PlanOptionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCurrentPlan = useEntitlements().plan === plan;
  const formatAmount = (amount: number): string =>
    formatPrice(amount, billingPlan.currencyCode, getAppLocale());
  const name = t(`plans.names.${plan}`);
  const priceText = t(`plans.paywall.prices.${period}`, { price: formatAmount(billingPlan.price) });
  const features = listPlanFeatures(plan);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={[name, priceText, ...features].join(', ')}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Row gap={12} style={styles.heading}>
        <CheckCircle isChecked={isSelected} />
        <Column flex={1}>
          <Text variant="heading">{name}</Text>
          {isCurrentPlan && (
            <Text variant="label" color="primary">
              {t('plans.paywall.currentPlan')}
            </Text>
          )}
        </Column>
        <Column style={styles.prices}>
          <Text variant="heading" align="right">
            {priceText}
          </Text>
          {period === 'yearly' && (
            <Text variant="caption" color="secondary" align="right">
              {t('plans.paywall.prices.monthly', {
                price: formatAmount(calculateMonthlyEquivalent(billingPlan.price)),
              })}
            </Text>
          )}
        </Column>
      </Row>
      <FeatureList features={features} variant="caption" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    gap: 8,
    padding: SPACING.rowPadding + 1,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // The padding offsets the wider border, so that selecting an option does not move its content.
  selectedOption: { padding: SPACING.rowPadding, borderWidth: 2, borderColor: colors.primary },
  heading: { minHeight: 40 },
  prices: { maxWidth: '50%' },
}));
