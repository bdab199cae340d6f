import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { createPhoneSchema, makeOptional, nameSchema } from '@/components/forms/fieldSchemas';
import { FormTextField } from '@/components/forms/FormFields';
import { useSheetDiscardGuard } from '@/components/sheets/SheetContext';
import { SheetHeader } from '@/components/sheets/SheetHeader';
import { useCollection, useProfile } from '@/sync/hooks';
import { selectNewContact, type ContactSelection, type NewContactDetails } from '../contactSelection';
import { findDuplicateContact } from '../duplicates';
import { FormPhoneField } from './FormPhoneField';

interface NewContactSheetProps {
  initialName: string;
  onSelect: (selection: ContactSelection) => void;
}

export function NewContactSheet({ initialName, onSelect }: NewContactSheetProps): ReactNode {
  const { t } = useTranslation();
  const { countryCode } = useProfile();
  const contacts = useCollection('contacts');
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(
      z.object({ name: nameSchema, phoneE164: makeOptional(createPhoneSchema(countryCode)) }),
    ),
    defaultValues: { name: initialName, phoneE164: '' },
  });
  useSheetDiscardGuard(formState.isDirty);

  function selectContact(details: NewContactDetails): void {
    const duplicate = findDuplicateContact(contacts.values(), { ...details, email: null, notes: '' });
    onSelect(duplicate ? { id: duplicate.id } : selectNewContact(details));
  }

  return (
    <>
      <SheetHeader title={t('contacts.pickerCreate')} />
      <FormTextField
        control={control}
        name="name"
        kind="name"
        label={t('contacts.name')}
        onNext={() => setFocus('phoneE164')}
      />
      <FormPhoneField control={control} name="phoneE164" />
      <Button label={t('contacts.pickerConfirm')} onPress={handleSubmit(selectContact)} />
    </>
  );
}
