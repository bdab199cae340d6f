import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatPhoneInput } from '@/components/forms/fieldSchemas';
import { FormTextField, type FormBinding } from '@/components/forms/FormFields';
import { useProfile } from '@/sync/hooks';

interface FormPhoneFieldProps {
  autoFocus?: boolean;
  onNext?: () => void;
}

/** An optional phone number, shown in international format once it has been typed. */
export function FormPhoneField<Values extends FieldValues, Output>(
  props: FormBinding<Values, Output> & FormPhoneFieldProps,
): ReactNode {
  const { t } = useTranslation();
  const { countryCode } = useProfile();
  return (
    <FormTextField
      kind="phone"
      label={t('contacts.phone')}
      placeholder={t('common.optional')}
      formatOnBlur={(text) => formatPhoneInput(text, countryCode)}
      {...props}
    />
  );
}
