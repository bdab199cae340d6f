import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Header } from '@/components/Header';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/States';
import { RejectedChangesBanner } from '@/features/sync/components/SyncBanners';
import { useFormatters } from '@/i18n/formatters';
import { SPACING } from '@/theme/tokens';
import { getLocalDate } from '@/utils/localDates';
import { goBack } from '@/utils/navigation';
import type { ActivatedPlan } from '../checkout';
import { listPlanFeatures } from '../planFeatures';
import { FeatureList } from './FeatureList';

export function PurchaseConfirmation({ plan, endsAt, isRestored }: ActivatedPlan): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const values = { plan: t(`plans.names.${plan}`), date: formatDate(getLocalDate(endsAt), 'longWithYear') };
  return (
    <Screen
      header={<Header variant="close" />}
      footer={<Button label={t('common.continue')} onPress={goBack} />}
    >
      <EmptyState
        icon="checkmark-done"
        title={isRestored ? t('plans.purchase.restoredTitle') : t('plans.purchase.successTitle', values)}
        message={t('plans.purchase.successMessage', values)}
      >
        <Column gap={SPACING.cardGap}>
          <Card>
            <FeatureList features={listPlanFeatures(plan)} />
          </Card>
          {/* The changes that the free plan refused can be retried from now on. */}
          <RejectedChangesBanner />
        </Column>
      </EmptyState>
    </Screen>
  );
}
