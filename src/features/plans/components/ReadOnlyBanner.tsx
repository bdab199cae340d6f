import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useEntitlements } from '../hooks/useEntitlements';
import { openPaywall, type ProModule } from '../paywallRoute';

/** Renders nothing with Pro access. */
export function ReadOnlyBanner({ module }: { module: ProModule }): ReactNode {
  const { t } = useTranslation();
  const { hasProAccess } = useEntitlements();
  if (hasProAccess) return null;
  return (
    <Banner
      icon="lock-closed-outline"
      tone="violet"
      title={t('plans.readOnly.title')}
      message={t('plans.readOnly.message')}
      action={{ label: t('plans.seePlans'), onPress: () => openPaywall(module) }}
    />
  );
}
