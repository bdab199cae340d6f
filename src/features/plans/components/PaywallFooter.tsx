import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { OfflineBanner } from '@/features/sync/components/SyncBanners';
import { getAppLocale } from '@/i18n/formatters';
import { useIsOnline } from '@/sync/hooks';
import type { Checkout } from '../hooks/useCheckout';
import { useEntitlements } from '../hooks/useEntitlements';
import { useHasPendingPurchase } from '../hooks/useReceiptQueue';
import { formatPrice, type PlanCatalog } from '../planCatalog';
import type { PlanSelection } from './PlanPicker';
import { CheckoutResultBanner, PendingPurchaseBanner } from './PurchaseBanners';

interface PaywallFooterProps {
  catalog: PlanCatalog;
  selection: PlanSelection;
  checkout: Checkout;
}

export function PaywallFooter({
  catalog,
  selection: { plan, period },
  checkout,
}: PaywallFooterProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasPendingPurchase = useHasPendingPurchase();
  const isCurrentPlan = useEntitlements().plan === plan;
  const { price, currencyCode, isPurchasable } = catalog[plan][period];
  const priceText = t(`plans.paywall.prices.${period}`, {
    price: formatPrice(price, currencyCode, getAppLocale()),
  });
  const isStoreUsable = isOnline && isPurchasable;
  const isPurchasing = checkout.runningOperation === 'purchase';
  const isRestoring = checkout.runningOperation === 'restore';

  return (
    <>
      {hasPendingPurchase ? <PendingPurchaseBanner /> : <OfflineBanner />}
      {isOnline && (
        <CheckoutResultBanner result={isPurchasable ? checkout.result : { status: 'unavailable' }} />
      )}
      <Button
        label={t(isCurrentPlan ? 'plans.paywall.extend' : 'plans.paywall.continueWith', {
          plan: t(`plans.names.${plan}`),
        })}
        onPress={() => checkout.startPurchase(plan, period)}
        isBusy={isPurchasing}
        disabled={!isStoreUsable || hasPendingPurchase || isRestoring}
      />
      <Column gap={2}>
        <Text variant="caption" color="secondary" align="center">
          {t('plans.paywall.renewal', { price: priceText })}
        </Text>
        <Row wrap justify="center" style={styles.links}>
          <Button
            label={t('plans.paywall.restore')}
            variant="text"
            size="small"
            onPress={checkout.startRestore}
            isBusy={isRestoring}
            disabled={!isStoreUsable || isPurchasing}
          />
          <Button
            label={t('plans.paywall.terms')}
            variant="text"
            size="small"
            onPress={() => router.navigate('/terms')}
          />
          <Button
            label={t('plans.paywall.privacy')}
            variant="text"
            size="small"
            onPress={() => router.navigate('/privacy')}
          />
        </Row>
      </Column>
    </>
  );
}

// The text buttons have their own padding, which would otherwise add to the footer's.
const styles = StyleSheet.create({ links: { marginHorizontal: -12, marginBottom: -8 } });
