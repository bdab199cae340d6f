import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useProGuard } from '@/features/plans/hooks/useEntitlements';
import { useIsOnline } from '@/sync/hooks';
import { postRetry, type Campaign } from '../api/campaignsApi';
import { useQueueRequest } from '../hooks/useQueueRequest';

export function RetryButton({ campaign }: { campaign: Campaign }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const requirePro = useProGuard('campaigns');
  const { isQueuing, queueMail } = useQueueRequest();
  return (
    <Button
      icon="refresh"
      label={t('campaigns.report.retry', { count: campaign.failed })}
      disabled={!isOnline}
      isBusy={isQueuing}
      onPress={requirePro(() => queueMail((httpClient) => postRetry(httpClient, campaign.id)))}
    />
  );
}
