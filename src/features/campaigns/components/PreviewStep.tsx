import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { OfflineBanner } from '@/features/sync/components/SyncBanners';
import { selectRecipients } from '@domain/campaignAudience';
import type { Audience } from '../hooks/useAudience';
import type { Composer } from '../hooks/useComposer';
import { AllowanceCard, EmailCapBanner } from './Allowance';
import { AudienceSummary } from './AudienceSummary';
import { ComposerHeader } from './ComposerHeader';
import { MessagePreview } from './MessagePreview';
import { SendFooter } from './SendFooter';

export function PreviewStep({ composer, audience }: { composer: Composer; audience: Audience }): ReactNode {
  const { t } = useTranslation();
  const [previewIndex, setPreviewIndex] = useState(0);
  const { content } = composer;
  const recipients = selectRecipients(audience.entries, content.excludedContactIds);

  const nextRecipientButton = recipients.length > 1 && (
    <IconButton
      icon="arrow-forward"
      variant="neutral"
      shape="round"
      label={t('campaigns.preview.nextRecipient')}
      onPress={() => setPreviewIndex(previewIndex + 1)}
    />
  );

  return (
    <Screen
      header={<ComposerHeader composer={composer} />}
      footer={<SendFooter composer={composer} recipientCount={recipients.length} />}
    >
      <OfflineBanner />
      <EmailCapBanner emailCount={recipients.length} />
      <AudienceSummary
        segment={content.segment}
        entries={audience.entries}
        recipientCount={recipients.length}
        onPress={() => composer.changeStep('audience')}
      />
      <MessagePreview
        content={content}
        recipient={recipients[previewIndex % recipients.length]}
        action={nextRecipientButton}
      />
      <AllowanceCard emailCount={recipients.length} />
    </Screen>
  );
}
