import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { DateField } from '@/components/forms/DateField';
import { useSheetDiscardGuard } from '@/components/sheets/SheetContext';
import { SheetHeader } from '@/components/sheets/SheetHeader';
import { ContactAvatar } from '@/features/contacts/components/ContactAvatar';
import { useSubmitMutations } from '@/features/sync/hooks/useSubmitMutations';
import { useFormatters } from '@/i18n/formatters';
import { useToday } from '@/utils/clock';
import { hasReminders } from '@domain/cadence';
import type { CalendarDate } from '@domain/dates';
import type { Contact } from '@domain/records';
import {
  buildLogTouchRequests,
  predictNextDueDate,
  touchFormSchema,
  type TouchFormValues,
} from '../../touchForm';
import { TouchFields } from './TouchFields';

interface LogTouchSheetProps {
  contact: Contact;
  onClose: () => void;
}

export function LogTouchSheet({ contact, onClose }: LogTouchSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const submitMutations = useSubmitMutations();
  const { control, handleSubmit, formState } = useForm<TouchFormValues>({
    resolver: zodResolver(touchFormSchema),
    defaultValues: { channel: 'call', note: '', localDate: today },
  });
  const [customDueDate, setCustomDueDate] = useState<CalendarDate | null>(null);
  const localDate = useWatch({ control, name: 'localDate' });
  const dueDate = customDueDate ?? predictNextDueDate(contact, localDate, today);
  useSheetDiscardGuard(formState.isDirty || customDueDate !== null);

  async function logTouch(values: TouchFormValues): Promise<void> {
    const sentences: string[] = [t('network.touch.loggedToast')];
    if (hasReminders(contact) && dueDate > today)
      sentences.push(t('network.reminders.nextToast', { date: formatDate(dueDate, 'long') }));
    const requests = buildLogTouchRequests(contact, values, customDueDate, today);
    if (await submitMutations(requests, { undoMessage: sentences.join(' ') })) onClose();
  }

  return (
    <>
      <SheetHeader
        title={t('network.touch.logTitle')}
        subtitle={contact.name}
        leading={<ContactAvatar contact={contact} size={52} />}
      />
      <TouchFields control={control}>
        {hasReminders(contact) && (
          <DateField
            label={t('network.touch.nextDue')}
            value={dueDate}
            minDate={today}
            onChange={setCustomDueDate}
            onClear={customDueDate === null ? undefined : () => setCustomDueDate(null)}
          />
        )}
      </TouchFields>
      <Button icon="checkmark" label={t('network.touch.save')} onPress={handleSubmit(logTouch)} />
    </>
  );
}
