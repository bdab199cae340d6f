import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/forms/FormFields';
import { SelectField } from '@/components/forms/SelectField';
import { SectionHeader } from '@/components/SectionHeader';
import { FormContactField } from '@/features/contacts/components/FormContactField';
import { composeGreeting } from '@/features/tasks/messages';
import { useFormatters } from '@/i18n/formatters';
import { getFirstName } from '@domain/names';
import { getBirthdayDate } from '../../birthdays';
import type { ContactFormControl } from '../../contactForm';
import { pickBirthday } from './pickBirthday';

function GreetingNameField({ control }: { control: ContactFormControl }): ReactNode {
  const { t } = useTranslation();
  const [name, greetingName, segment] = useWatch({ control, name: ['name', 'greetingName', 'segment'] });
  const greeting = composeGreeting({ name, greetingName: greetingName.trim() || null, segment });
  return (
    <FormTextField
      control={control}
      name="greetingName"
      kind="name"
      label={t('network.form.greetingName')}
      placeholder={getFirstName(name) ?? t('common.optional')}
      hint={t('network.form.greetingHint', { greeting })}
    />
  );
}

function BirthdayField({ control }: { control: ContactFormControl }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { value, onChange } = useController({ control, name: 'birthday' }).field;

  async function changeBirthday(): Promise<void> {
    const birthday = await pickBirthday(value);
    if (birthday) onChange(birthday);
  }

  return (
    <SelectField
      icon="gift-outline"
      label={t('network.birthday.title')}
      valueLabel={value && formatDate(getBirthdayDate(value), 'dayAndMonth')}
      placeholder={t('common.optional')}
      onPress={changeBirthday}
      onClear={() => onChange(null)}
    />
  );
}

interface PersonalFieldsProps {
  control: ContactFormControl;
  contactId: string;
}

export function PersonalFields({ control, contactId }: PersonalFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('network.form.personalSection')} />
      <Card gap={14}>
        <FormContactField
          control={control}
          name="referrer"
          isOptional
          label={t('network.referrer')}
          excludedContactId={contactId}
        />
        <GreetingNameField control={control} />
        <BirthdayField control={control} />
      </Card>
    </>
  );
}
