import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import type { PressHandler } from '@/components/Touchable';
import type { PaywallReason } from '@/features/plans/paywallRoute';
import { getErrorMessage } from '@/features/sync/hooks/useErrorHandler';
import type { DraftRestriction } from '../hooks/useDraftAvailability';

interface DraftNoticeProps {
  restriction: DraftRestriction | null;
  error: Error | null;
  onRetry: PressHandler;
  onOpenPaywall: (reason: PaywallReason) => unknown;
}

/** Explains why there is no new draft, and renders nothing otherwise. */
export function DraftNotice({ restriction, error, onRetry, onOpenPaywall }: DraftNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (restriction === 'offline')
    return (
      <Banner icon="cloud-offline-outline" title={t('sync.offlineTitle')} message={t('drafts.offline')} />
    );
  if (restriction !== null) {
    const reason = restriction === 'ai_cap_reached' ? 'aiCap' : 'drafts';
    return (
      <Banner
        icon="lock-closed-outline"
        tone="violet"
        message={t(`errors.${restriction}`)}
        action={{ label: t('drafts.seePlans'), onPress: () => onOpenPaywall(reason) }}
      />
    );
  }
  if (error === null) return null;
  return (
    <Banner
      icon="alert-circle-outline"
      tone="red"
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
