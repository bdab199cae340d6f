import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Card, Divider } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useProfile } from '@/sync/hooks';
import { renderCampaignMessage } from '@domain/campaignMessage';
import type { Contact } from '@domain/records';
import type { CampaignContent } from '../api/campaignsApi';

interface MessagePreviewProps {
  content: CampaignContent;
  /** Without one, the message is addressed to the segment and the first name is not filled in. */
  recipient?: Contact;
  /** A control beside the sender. */
  action?: ReactNode;
}

export function MessagePreview({ content, recipient, action }: MessagePreviewProps): ReactNode {
  const { t } = useTranslation();
  const segmentRecipient = {
    name: t(`terms.segmentGroup.${content.segment}`),
    greetingName: t('campaigns.firstName'),
  };
  const message = renderCampaignMessage(content, recipient ?? segmentRecipient, useProfile());
  return (
    <Card>
      <Row gap={12}>
        <Avatar name={message.senderName} tone="emerald" size={38} />
        <Column flex={1}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {message.senderName}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {t('campaigns.preview.recipient', { name: message.recipientName })}
          </Text>
        </Column>
        {action}
      </Row>
      <Divider />
      <Text variant="heading" selectable>
        {message.subject}
      </Text>
      <Text selectable style={styles.body}>
        {message.body}
      </Text>
      <Column gap={2}>
        <Text>{message.senderName}</Text>
        {message.signature !== '' && (
          <Text variant="caption" color="secondary">
            {message.signature}
          </Text>
        )}
      </Column>
      <Divider />
      <Text variant="caption" color="secondary">
        {`${message.footer} `}
        <Text variant="caption" color="secondary" style={styles.link}>
          {message.unsubscribeLabel}
        </Text>
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ body: { lineHeight: 22 }, link: { textDecorationLine: 'underline' } });
