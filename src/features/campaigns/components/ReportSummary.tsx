import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { MetricTile } from '@/components/MetricTile';
import { SheetHeader } from '@/components/sheets/SheetHeader';
import { openSheet } from '@/components/sheets/sheetStore';
import { useFormatters } from '@/i18n/formatters';
import type { CampaignDetail } from '../api/campaignsApi';
import { formatSentCount, formatSubject } from '../campaignTexts';
import { MessagePreview } from './MessagePreview';
import { ProgressHero } from './ProgressHero';

interface CampaignProps {
  campaign: CampaignDetail;
}

function getProgressState({
  status,
  failed,
  skipped,
}: CampaignDetail): 'sending' | 'failures' | 'skips' | 'complete' {
  if (status === 'sending') return 'sending';
  if (failed > 0) return 'failures';
  return skipped > 0 ? 'skips' : 'complete';
}

function CampaignStatus({ campaign }: CampaignProps): ReactNode {
  const { t } = useTranslation();
  if (campaign.status === 'failed') {
    const hasOnlyRejections = campaign.recipients.every(
      ({ status, reason }) => status !== 'failed' || reason === 'rejected',
    );
    return (
      <Banner
        icon="alert-circle-outline"
        tone="red"
        title={t('campaigns.report.failedTitle')}
        message={t(
          hasOnlyRejections ? 'campaigns.report.rejectedMessage' : 'campaigns.report.unavailableMessage',
        )}
      />
    );
  }
  const state = getProgressState(campaign);
  return (
    <ProgressHero
      icon={state === 'sending' ? 'paper-plane' : 'checkmark-done'}
      label={t(state === 'sending' ? 'campaigns.report.sending' : 'campaigns.report.finished')}
      value={formatSentCount(campaign)}
      caption={t(`campaigns.report.caption.${state}`)}
      progress={campaign.sent / campaign.recipientCount}
    />
  );
}

export function ReportSummary({ campaign }: CampaignProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  function showMessage(): Promise<void> {
    return openSheet(() => (
      <>
        <SheetHeader title={t('campaigns.message.title')} />
        <MessagePreview content={campaign} />
      </>
    ));
  }

  return (
    <>
      <CampaignStatus campaign={campaign} />
      <Row gap={8} align="stretch">
        <MetricTile value={formatNumber(campaign.sent)} label={t('campaigns.report.sent')} color="accent" />
        <MetricTile value={formatNumber(campaign.failed)} label={t('campaigns.report.failed')} color="red" />
        <MetricTile
          value={formatNumber(campaign.skipped)}
          label={t('campaigns.report.skipped')}
          color="warning"
        />
      </Row>
      <ListCard>
        <ListRow
          title={formatSubject(campaign.subject)}
          caption={t('campaigns.report.viewMessage')}
          leading={<IconTile icon="mail" tone="amber" />}
          hasChevron
          onPress={showMessage}
        />
      </ListCard>
    </>
  );
}
