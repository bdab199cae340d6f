import { router } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chips';
import { FormTextField } from '@/components/forms/FormFields';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { hideToast } from '@/components/Toast';
import { OfflineBanner } from '@/features/sync/components/SyncBanners';
import { insertFirstNamePlaceholder, type TextSelection } from '../campaignForm';
import type { Composer } from '../hooks/useComposer';
import { ComposerHeader } from './ComposerHeader';
import { EmailDraftRow } from './EmailDraftRow';

type TextFieldName = 'subject' | 'body';

export function MessageStep({ composer }: { composer: Composer }): ReactNode {
  const { t } = useTranslation();
  const { form } = composer;
  const lastFocusedName = useRef<TextFieldName>('body');
  const selections = useRef(new Map<TextFieldName, TextSelection>());

  function handleFocus(name: TextFieldName): void {
    lastFocusedName.current = name;
  }

  function insertFirstName(): void {
    const name = lastFocusedName.current;
    const text = insertFirstNamePlaceholder(form.getValues(name), selections.current.get(name));
    form.setValue(name, text, { shouldValidate: true });
  }

  function openPreview(): void {
    // The Undo of an AI draft must not replace the text after it has been validated.
    hideToast();
    composer.changeStep('preview');
  }

  const footer = (
    <Row gap={12} align="stretch">
      <Button
        label={t('campaigns.message.firstName')}
        accessibilityLabel={t('campaigns.message.insertFirstName')}
        icon="add"
        variant="secondary"
        onPress={insertFirstName}
      />
      <Button flex={1} label={t('campaigns.preview.title')} onPress={form.handleSubmit(openPreview)} />
    </Row>
  );

  return (
    <Screen header={<ComposerHeader composer={composer} />} footer={footer}>
      <OfflineBanner />
      <EmailDraftRow form={form} />
      <FormTextField
        control={form.control}
        name="subject"
        label={t('campaigns.message.subject')}
        placeholder={t('campaigns.message.subjectPlaceholder')}
        onFocus={() => handleFocus('subject')}
        onSelectionChange={({ nativeEvent }) => selections.current.set('subject', nativeEvent.selection)}
        onNext={() => form.setFocus('body')}
      />
      <FormTextField
        control={form.control}
        name="body"
        kind="notes"
        label={t('campaigns.message.body')}
        placeholder={t('campaigns.message.bodyPlaceholder')}
        hint={t('campaigns.message.hint')}
        scrollEnabled={false}
        onFocus={() => handleFocus('body')}
        onSelectionChange={({ nativeEvent }) => selections.current.set('body', nativeEvent.selection)}
        style={styles.body}
      />
      <Row>
        <Chip
          icon="create-outline"
          label={t('campaigns.message.editSignature')}
          onPress={() => router.navigate('/profile')}
        />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 230 } });
