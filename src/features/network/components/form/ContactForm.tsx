import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/forms/FormFields';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { FormPhoneField } from '@/features/contacts/components/FormPhoneField';
import { useCollection, useProfile } from '@/sync/hooks';
import { findRecord } from '@domain/recordSet';
import { createContactFormSchema, type ContactFormInput, type ContactFormValues } from '../../contactForm';
import type { FocusableField } from '../../contactRoutes';
import { ConsentFields } from './ConsentFields';
import { DuplicateWarning } from './DuplicateWarning';
import { LastTouchField } from './LastTouchField';
import { PersonalFields } from './PersonalFields';
import { SegmentFields } from './SegmentFields';

interface ContactFormProps {
  contactId: string;
  isNewContact?: boolean;
  initialInput: ContactFormInput;
  focusedField?: FocusableField;
  /** Resolves to false to keep the form open. */
  onSave: (values: ContactFormValues) => Promise<boolean>;
}

export function ContactForm({
  contactId,
  isNewContact,
  initialInput,
  focusedField,
  onSave,
}: ContactFormProps): ReactNode {
  const { t } = useTranslation();
  const { countryCode } = useProfile();
  const contacts = useCollection('contacts');
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(createContactFormSchema(countryCode)),
    defaultValues: initialInput,
  });
  const { isDirty, dirtyFields } = formState;
  const leaveScreen = useDiscardGuard(isDirty);
  const [isSaved, setIsSaved] = useState(false);
  const hasIdentityChanged = dirtyFields.name || dirtyFields.phoneE164 || dirtyFields.email;

  async function saveContact(values: ContactFormValues): Promise<void> {
    // A second tap can arrive while the saved form is closing.
    if (isSaved) return;
    // The referrer can be deleted on another device while the form is open.
    const referrer = findRecord(contacts, values.referrer?.id);
    if (!(await onSave({ ...values, referrer }))) return;
    setIsSaved(true);
    leaveScreen();
  }

  return (
    <Screen
      header={
        <Header
          variant="close"
          title={t(isNewContact ? 'network.form.newTitle' : 'network.form.editTitle')}
        />
      }
      footer={<Button label={t('network.form.save')} onPress={handleSubmit(saveContact)} />}
    >
      <Card gap={14}>
        <FormTextField
          control={control}
          name="name"
          kind="name"
          label={t('contacts.name')}
          autoFocus={focusedField === 'name'}
          onNext={() => setFocus('phoneE164')}
        />
        <FormPhoneField
          control={control}
          name="phoneE164"
          autoFocus={focusedField === 'phoneE164'}
          onNext={() => setFocus('email')}
        />
        <FormTextField
          control={control}
          name="email"
          kind="email"
          label={t('contacts.email')}
          placeholder={t('common.optional')}
          autoFocus={focusedField === 'email'}
        />
        {hasIdentityChanged && <DuplicateWarning control={control} contactId={contactId} />}
      </Card>
      <SegmentFields control={control} />
      <Card gap={14}>
        <FormTextField
          control={control}
          name="notes"
          kind="notes"
          label={t('network.form.notes')}
          placeholder={t('network.form.notesPlaceholder')}
          hint={t('network.form.notesHint')}
          autoFocus={focusedField === 'notes'}
        />
        {isNewContact && <LastTouchField control={control} />}
      </Card>
      <PersonalFields control={control} contactId={contactId} />
      <ConsentFields control={control} />
    </Screen>
  );
}
