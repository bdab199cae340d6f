import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FormBinding } from '@/components/forms/FormFields';
import { SelectField } from '@/components/forms/SelectField';
import { openSheet } from '@/components/sheets/sheetStore';
import { useCollection } from '@/sync/hooks';
import { findRecord } from '@domain/recordSet';
import type { ContactSelection } from '../contactSelection';
import { ContactAvatar } from './ContactAvatar';
import { ContactPickerSheet, type ContactPickerOptions } from './ContactPickerSheet';

interface FormContactFieldProps extends ContactPickerOptions {
  label: string;
  isOptional?: boolean;
}

/** The field's value is a `ContactSelection` or null. */
export function FormContactField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isOptional,
  ...pickerOptions
}: FormBinding<Values, Output> & FormContactFieldProps): ReactNode {
  const { t } = useTranslation();
  const contacts = useCollection('contacts');
  const { field, fieldState } = useController({ control, name });
  const selection: ContactSelection | null = field.value;
  const contact = selection?.newContact
    ? { ...selection.newContact, segment: 'prospect' as const }
    : findRecord(contacts, selection?.id);

  async function pickContact(): Promise<void> {
    const newSelection = await openSheet<ContactSelection>((closeSheet) => (
      <ContactPickerSheet title={label} onSelect={closeSheet} {...pickerOptions} />
    ));
    if (newSelection) field.onChange(newSelection);
  }

  return (
    <SelectField
      label={label}
      valueLabel={contact?.name ?? null}
      placeholder={t(isOptional ? 'common.optional' : 'contacts.pickerPlaceholder')}
      leading={contact && <ContactAvatar contact={contact} size={30} />}
      hint={selection?.newContact && t('contacts.pickerNewHint')}
      error={fieldState.error?.message}
      onPress={pickContact}
      onClear={isOptional ? () => field.onChange(null) : undefined}
    />
  );
}
