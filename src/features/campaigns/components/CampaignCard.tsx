import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { ProgressBar } from '@/components/Progress';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SEGMENT_ICONS, SEGMENT_TONES } from '@/features/contacts/appearance';
import { SPACING } from '@/theme/tokens';
import type { Campaign } from '../api/campaignsApi';
import { STATUS_TONES } from '../appearance';
import { formatSegmentAndDate, formatSentCount, formatSubject } from '../campaignTexts';

export function CampaignCard({ campaign }: { campaign: Campaign }): ReactNode {
  const { t } = useTranslation();
  const { id, segment, status, sent, failed, recipientCount } = campaign;
  const subject = formatSubject(campaign.subject);
  const statusText = t(`campaigns.status.${status}`);
  const sentText = formatSentCount(campaign);
  const failedText = failed > 0 ? t('campaigns.list.failedCount', { count: failed }) : null;
  return (
    <Touchable
      label={[subject, statusText, sentText, failedText].filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/campaigns/${id}`)}
    >
      <Card gap={10} style={{ padding: SPACING.rowPadding }}>
        <Row gap={12}>
          <IconTile icon={SEGMENT_ICONS[segment]} tone={SEGMENT_TONES[segment]} />
          <Column flex={1} gap={1}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {subject}
            </Text>
            <Text variant="caption" color="secondary">
              {formatSegmentAndDate(campaign)}
            </Text>
          </Column>
          <Badge label={statusText} tone={STATUS_TONES[status]} />
        </Row>
        <ProgressBar progress={sent / recipientCount} label={sentText} />
        <Row gap={8}>
          <Text variant="label" flex={1}>
            {sentText}
          </Text>
          {failedText !== null && (
            <Text variant="label" color="red">
              {failedText}
            </Text>
          )}
        </Row>
      </Card>
    </Touchable>
  );
}
