import { useTranslation } from 'react-i18next';
import { pickDate } from '@/components/sheets/pickDate';
import { useSubmitMutations } from '@/features/sync/hooks/useSubmitMutations';
import { useFormatters } from '@/i18n/formatters';
import { useToday } from '@/utils/clock';
import { getCadenceDays } from '@domain/cadence';
import type { ContactChanges } from '@domain/mutations/types';
import type { Contact } from '@domain/records';
import { pickCadence } from '../components/pickCadence';

interface ReminderActions {
  changeCadence: () => Promise<void>;
  changeDueDate: () => Promise<void>;
  toggleReminders: () => Promise<void>;
}

export function useReminderActions(contact: Contact): ReminderActions {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const submitMutations = useSubmitMutations();
  const { id, segment } = contact;

  async function updateContact(changes: ContactChanges, undoMessage: string): Promise<void> {
    await submitMutations([{ type: 'contact.update', input: { id, changes } }], { undoMessage });
  }

  async function changeCadence(): Promise<void> {
    const cadenceDays = await pickCadence(contact);
    if (cadenceDays === undefined || cadenceDays === contact.cadenceDays) return;
    const count = getCadenceDays({ segment, cadenceDays });
    await updateContact({ cadenceDays }, t('network.cadence.savedToast', { count }));
  }

  async function changeDueDate(): Promise<void> {
    const dueAt = await pickDate({
      title: t('network.touch.nextDue'),
      value: contact.nextDueAt,
      minDate: today,
    });
    if (dueAt === undefined || dueAt === contact.nextDueAt) return;
    const undoMessage = t('network.reminders.nextToast', { date: formatDate(dueAt, 'longWithWeekday') });
    await submitMutations([{ type: 'contact.snooze', input: { id, dueAt } }], { undoMessage });
  }

  function toggleReminders(): Promise<void> {
    const remindersPaused = !contact.remindersPaused;
    return updateContact(
      { remindersPaused },
      t(remindersPaused ? 'network.reminders.pausedToast' : 'network.reminders.resumedToast'),
    );
  }

  return { changeCadence, changeDueDate, toggleReminders };
}
