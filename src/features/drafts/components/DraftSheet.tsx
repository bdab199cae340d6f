import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ChipBar } from '@/components/Chips';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { SegmentedControl } from '@/components/SegmentedControl';
import { confirmAction, confirmDiscard } from '@/components/sheets/confirmAction';
import { useSheetDiscardGuard } from '@/components/sheets/SheetContext';
import { SheetHeader } from '@/components/sheets/SheetHeader';
import { showToast } from '@/components/Toast';
import { getStepText } from '@/features/pipeline/sellerTaskTexts';
import type { PaywallReason } from '@/features/plans/paywallRoute';
import { getDefaultTone } from '@/features/tasks/messages';
import { useRecordsSelector } from '@/sync/hooks';
import { playSuccessHaptic } from '@/utils/haptics';
import { DRAFT_TONES } from '@domain/drafts';
import { getShortName } from '@domain/names';
import type { Contact } from '@domain/records';
import type { DraftTopic, DraftTopics } from '../draftTopics';
import { useDraftAvailability } from '../hooks/useDraftAvailability';
import { useDraftText } from '../hooks/useDraftText';
import { DraftField } from './DraftField';
import { DraftNotice } from './DraftNotice';
import { RefusedDraftSheet } from './RefusedDraftSheet';

export type DraftSheetResult =
  | { action: 'send'; text: string }
  | { action: 'addPhoneNumber' }
  | { action: 'openPaywall'; reason: PaywallReason };

interface DraftSheetProps {
  contact: Contact;
  topics: DraftTopics;
  onClose: (result?: DraftSheetResult) => void;
}

function getTopicLabel(topic: DraftTopic): string {
  return topic.purpose === 'sequence_step'
    ? getStepText(topic.stepTitle, 'title')
    : t(`drafts.purposes.${topic.purpose}`);
}

function confirmReplacement(): Promise<boolean> {
  return confirmAction({
    title: t('drafts.replaceTitle'),
    message: t('drafts.replaceMessage'),
    confirmLabel: t('drafts.replace'),
    cancelLabel: t('common.keepEditing'),
    isDestructive: true,
  });
}

export function DraftSheet({ contact, topics, onClose }: DraftSheetProps): ReactNode {
  const [initialTopic] = topics;
  const [purpose, setPurpose] = useState(initialTopic.purpose);
  const [tone, setTone] = useState(getDefaultTone(contact));
  const [copiedText, setCopiedText] = useState<string | null>(null);
  const { remainingCount, restriction } = useDraftAvailability();
  // Read from the store, because the sync before a draft can bring a refusal from another device.
  const isRefused = useRecordsSelector(
    ({ contacts }) => contacts.get(contact.id)?.consentStatus === 'refused',
  );
  const draft = useDraftText({
    contactId: contact.id,
    topic: topics.find((topic) => topic.purpose === purpose) ?? initialTopic,
    tone,
    canRequest: restriction === null && !isRefused,
  });
  const hasText = !draft.isLoading && draft.text.trim() !== '';
  const hasPhone = contact.phoneE164 !== null;
  const isCopied = draft.text === copiedText;
  const isDirty = draft.editedTexts.some((text) => text !== '' && text !== copiedText);
  useSheetDiscardGuard(isDirty);

  async function replaceText(): Promise<void> {
    if (!draft.isEdited || (await confirmReplacement())) await draft.requestNextVersion();
  }

  async function closeWithoutSending(result: DraftSheetResult): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose(result);
  }

  async function copyText(): Promise<void> {
    const hasSucceeded = await setStringAsync(draft.text).catch(() => false);
    if (!hasSucceeded) return showToast({ message: t('drafts.copyFailed'), isError: true });
    playSuccessHaptic();
    setCopiedText(draft.text);
  }

  if (isRefused) return <RefusedDraftSheet contact={contact} onClose={onClose} />;
  return (
    <>
      <SheetHeader
        title={t('drafts.title', { name: getShortName(contact.name) })}
        subtitle={
          remainingCount === null ? t('drafts.unlimited') : t('drafts.remaining', { count: remainingCount })
        }
        trailing={
          <IconButton
            icon="refresh"
            label={t('drafts.anotherVersion')}
            disabled={restriction !== null || draft.isLoading}
            onPress={replaceText}
          />
        }
      />
      <ChipBar
        options={topics.map((topic) => ({ value: topic.purpose, label: getTopicLabel(topic) }))}
        value={purpose}
        onChange={setPurpose}
      />
      <SegmentedControl
        options={DRAFT_TONES.map((value) => ({ value, label: t(`drafts.tones.${value}`) }))}
        value={tone}
        onChange={setTone}
      />
      <Column gap={12}>
        <DraftNotice
          restriction={restriction}
          error={draft.error}
          onRetry={replaceText}
          onOpenPaywall={(reason) => closeWithoutSending({ action: 'openPaywall', reason })}
        />
        <DraftField draft={draft} />
        {!hasPhone && (
          <Banner
            icon="call-outline"
            tone="slate"
            message={t('drafts.missingPhone')}
            action={{
              label: t('drafts.addPhone'),
              onPress: () => closeWithoutSending({ action: 'addPhoneNumber' }),
            }}
          />
        )}
      </Column>
      <Row gap={12} align="stretch">
        <Button
          variant="secondary"
          icon={isCopied ? 'checkmark' : 'copy-outline'}
          label={t(isCopied ? 'drafts.copied' : 'drafts.copy')}
          disabled={!hasText}
          onPress={copyText}
        />
        <Button
          flex={1}
          icon="logo-whatsapp"
          label={t('drafts.openWhatsApp')}
          disabled={!hasText || !hasPhone}
          onPress={() => onClose({ action: 'send', text: draft.text.trim() })}
        />
      </Row>
    </>
  );
}
