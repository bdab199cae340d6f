import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Checkbox } from '@/components/Checkbox';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useFormatters } from '@/i18n/formatters';
import { useIsOnline } from '@/sync/hooks';
import { useAllowance } from '../hooks/useAllowance';
import type { Composer } from '../hooks/useComposer';

interface SendFooterProps {
  composer: Composer;
  recipientCount: number;
}

/** The consent is in the footer so that a long message cannot push it out of view. */
export function SendFooter({ composer, recipientCount }: SendFooterProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isOnline = useIsOnline();
  const { remainingCount } = useAllowance('emails');
  const [isConsentConfirmed, setIsConsentConfirmed] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isOverCap = remainingCount !== null && recipientCount > remainingCount;

  async function handleSendPress(): Promise<void> {
    setIsSubmitted(true);
    if (isConsentConfirmed) await composer.sendCampaign();
  }

  return (
    <>
      <Checkbox
        label={t('campaigns.preview.consent')}
        isChecked={isConsentConfirmed}
        onChange={setIsConsentConfirmed}
      />
      {isSubmitted && !isConsentConfirmed && (
        <Text role="alert" variant="caption" color="red">
          {t('campaigns.preview.consentRequired')}
        </Text>
      )}
      <Row gap={12} align="stretch">
        <Button
          label={t('common.edit')}
          variant="secondary"
          disabled={composer.isQueuing}
          onPress={() => composer.changeStep('message')}
        />
        <Button
          flex={1}
          icon="paper-plane"
          label={t('campaigns.preview.send', {
            count: recipientCount,
            recipients: formatNumber(recipientCount),
          })}
          disabled={!isOnline || isOverCap || recipientCount === 0}
          isBusy={composer.isQueuing}
          onPress={handleSendPress}
        />
      </Row>
    </>
  );
}
