import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChipField, FormDateField, FormTextField } from '@/components/forms/FormFields';
import { useToday } from '@/utils/clock';
import { CHANNELS } from '@domain/records';
import type { TouchFormValues } from '../../touchForm';
import { CHANNEL_APPEARANCES } from './channelAppearances';

export function TouchFields({ control }: { control: Control<TouchFormValues> }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const channelOptions = CHANNELS.map((value) => ({
    value,
    label: t(`terms.channel.${value}`),
    icon: CHANNEL_APPEARANCES[value].icon,
  }));
  return (
    <>
      <FormChipField
        control={control}
        name="channel"
        label={t('network.touch.channel')}
        options={channelOptions}
      />
      <FormTextField
        control={control}
        name="note"
        kind="notes"
        label={t('network.touch.note')}
        placeholder={t('network.touch.notePlaceholder')}
      />
      <FormDateField control={control} name="localDate" label={t('network.touch.date')} maxDate={today} />
    </>
  );
}
