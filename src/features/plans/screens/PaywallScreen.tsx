import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { ErrorState } from '@/components/States';
import { SPACING } from '@/theme/tokens';
import { PaywallFooter } from '../components/PaywallFooter';
import { PaywallHeader } from '../components/PaywallHeader';
import { PlanPicker, PlanPickerSkeleton, type PlanSelection } from '../components/PlanPicker';
import { CurrentPlanBanner } from '../components/PurchaseBanners';
import { PurchaseConfirmation } from '../components/PurchaseConfirmation';
import { UsageCard } from '../components/UsageCard';
import { useCheckout } from '../hooks/useCheckout';
import { useEntitlements } from '../hooks/useEntitlements';
import { usePlanCatalog } from '../hooks/usePlanCatalog';
import { parsePaywallReason, type PaywallReason } from '../paywallRoute';
import type { UsageKind } from '../usage';

const CAPPED_USAGE_KINDS: Partial<Record<PaywallReason, UsageKind>> = { aiCap: 'aiUses', emailCap: 'emails' };

export function PaywallScreen(): ReactNode {
  const { t } = useTranslation();
  const reason = parsePaywallReason(useLocalSearchParams().reason);
  const cappedUsageKind = CAPPED_USAGE_KINDS[reason];
  const hasPaidPlan = useEntitlements().plan !== 'free';
  // Fixed when the screen opens, so that a purchase does not reorder the plans.
  const [isUpgradeFromPro] = useState(hasPaidPlan || cappedUsageKind !== undefined);
  const suggestedPlan = isUpgradeFromPro ? 'unlimited' : 'pro';
  const [selection, setSelection] = useState<PlanSelection>({ plan: suggestedPlan, period: 'yearly' });
  const { data: catalog, isError, isPending, refetch } = usePlanCatalog();
  const checkout = useCheckout();

  if (checkout.result?.status === 'activated') return <PurchaseConfirmation {...checkout.result} />;
  return (
    <Screen
      header={<PaywallHeader reason={reason} isCompact={isUpgradeFromPro} />}
      footer={catalog && <PaywallFooter catalog={catalog} selection={selection} checkout={checkout} />}
    >
      <Column gap={SPACING.cardGap} style={styles.content}>
        {cappedUsageKind ? <UsageCard kinds={[cappedUsageKind]} /> : <CurrentPlanBanner />}
        {isPending && <PlanPickerSkeleton />}
        {isError && !catalog && (
          <ErrorState message={t('plans.paywall.loadError')} onRetry={() => refetch()} />
        )}
        {catalog && (
          <PlanPicker
            catalog={catalog}
            suggestedPlan={suggestedPlan}
            selection={selection}
            onChange={setSelection}
          />
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingTop: SPACING.cardGap } });
