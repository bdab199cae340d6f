import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/Layout';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Skeleton } from '@/components/Skeleton';
import { RADII, SIZES, SPACING } from '@/theme/tokens';
import type { BillingPeriod, PaidPlan } from '@domain/subscriptions';
import { calculateFreeMonthCount, type PlanCatalog } from '../planCatalog';
import { PlanOption } from './PlanOption';

export interface PlanSelection {
  plan: PaidPlan;
  period: BillingPeriod;
}

interface PlanPickerProps {
  catalog: PlanCatalog;
  /** Listed first, so that it is visible without scrolling. */
  suggestedPlan: PaidPlan;
  selection: PlanSelection;
  onChange: (selection: PlanSelection) => void;
}

export function PlanPicker({ catalog, suggestedPlan, selection, onChange }: PlanPickerProps): ReactNode {
  const { t } = useTranslation();
  const { monthly, yearly } = catalog[selection.plan];
  const count = calculateFreeMonthCount(monthly.price, yearly.price);
  const badge = count > 0 ? t('plans.paywall.freeMonths', { count }) : undefined;
  const plans: PaidPlan[] = suggestedPlan === 'pro' ? ['pro', 'unlimited'] : ['unlimited', 'pro'];
  return (
    <>
      <SegmentedControl
        options={[
          { value: 'monthly', label: t('plans.paywall.periods.monthly') },
          { value: 'yearly', label: t('plans.paywall.periods.yearly'), badge },
        ]}
        value={selection.period}
        onChange={(period) => onChange({ ...selection, period })}
      />
      <Column role="radiogroup" gap={SPACING.cardGap}>
        {plans.map((plan) => (
          <PlanOption
            key={plan}
            plan={plan}
            period={selection.period}
            billingPlan={catalog[plan][selection.period]}
            isSelected={plan === selection.plan}
            onSelect={() => onChange({ ...selection, plan })}
          />
        ))}
      </Column>
    </>
  );
}

export function PlanPickerSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap={SPACING.cardGap}>
      <Skeleton height={SIZES.touchTarget} borderRadius={RADII.iconButton} />
      <Skeleton height={174} borderRadius={RADII.card} />
      <Skeleton height={124} borderRadius={RADII.card} />
    </Column>
  );
}
