import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateField } from '@/components/forms/FormFields';
import { useFormatters } from '@/i18n/formatters';
import { useToday } from '@/utils/clock';
import { calculateNextDueDate } from '@domain/cadence';
import type { ContactFormControl } from '../../contactForm';

export function LastTouchField({ control }: { control: ContactFormControl }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [lastTouchDate, segment, cadenceDays, remindersPaused, consentStatus] = useWatch({
    control,
    name: ['lastTouchDate', 'segment', 'cadenceDays', 'remindersPaused', 'consentStatus'],
  });
  const dueAt =
    lastTouchDate === null ? today : calculateNextDueDate({ segment, cadenceDays }, lastTouchDate);
  const reminderHint =
    dueAt > today
      ? t('network.form.firstReminderOn', { date: formatDate(dueAt, 'long') })
      : t('network.form.firstReminderToday');
  return (
    <FormDateField
      control={control}
      name="lastTouchDate"
      isOptional
      label={t('network.form.lastSpoke')}
      placeholder={t('common.optional')}
      hint={remindersPaused || consentStatus === 'refused' ? undefined : reminderHint}
      maxDate={today}
    />
  );
}
