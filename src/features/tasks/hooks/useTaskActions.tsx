import { t } from 'i18next';
import { useMemo } from 'react';
import { openSheet } from '@/components/sheets/sheetStore';
import { composeSellerTaskMessage } from '@/features/pipeline/sellerTaskTexts';
import { useSubmitMutations } from '@/features/sync/hooks/useSubmitMutations';
import { getFormatters } from '@/i18n/formatters';
import { useSession } from '@/session/useSession';
import { useToday } from '@/utils/clock';
import { calculateNextDueDate, hasReminders } from '@domain/cadence';
import type { CalendarDate } from '@domain/dates';
import type { DueTask } from '@domain/dueTasks';
import { getShortName } from '@domain/names';
import type { Contact } from '@domain/records';
import { SnoozeSheet } from '../components/SnoozeSheet';
import {
  buildCompletionRequest,
  buildSnoozeRequest,
  type TaskReference,
  type TouchDetails,
} from '../taskMutations';
import { useStartOutreach } from './useStartOutreach';

type TaskWithContact = TaskReference & { contact: Contact | null };

/** Done and Snooze offer Undo, and resolve to false when nothing was saved. */
export interface TaskActions {
  completeTask: (task: TaskWithContact, details?: TouchDetails) => Promise<boolean>;
  /** Asks for the date unless `dueAt` is given. */
  snoozeTask: (task: TaskWithContact, dueAt?: CalendarDate) => Promise<boolean>;
  /** Uses the text written for the contact's segment, the property's stage or the sequence's step. */
  openWhatsApp: (task: DueTask) => Promise<void>;
}

function getCompletionMessage(contact: Contact | null, today: CalendarDate): string {
  if (!contact || !hasReminders(contact)) return t('tasks.doneToast');
  const date = getFormatters().formatDate(calculateNextDueDate(contact, today), 'long');
  return t('tasks.doneUntilToast', { name: getShortName(contact.name), date });
}

export function useTaskActions(): TaskActions {
  const { engine } = useSession();
  const today = useToday();
  const submitMutations = useSubmitMutations();
  const startOutreach = useStartOutreach();

  return useMemo(
    () => ({
      completeTask: (task, details = { channel: 'other' }) =>
        submitMutations([buildCompletionRequest(task, task.contact, details)], {
          undoMessage: getCompletionMessage(task.kind === 'cadence' ? task.contact : null, today),
        }),

      snoozeTask: async (task, givenDueAt) => {
        const dueAt =
          givenDueAt ??
          (await openSheet<CalendarDate>((closeSheet) => (
            <SnoozeSheet contactName={task.contact?.name} onSelect={closeSheet} />
          )));
        if (!dueAt) return false;
        const undoMessage = t('tasks.snoozedToast', {
          date: getFormatters().formatDate(dueAt, 'longWithWeekday'),
        });
        return submitMutations([buildSnoozeRequest(task, dueAt)], { undoMessage });
      },

      openWhatsApp: async (task) => {
        const { contact } = task;
        if (!contact) return;
        const text =
          task.kind === 'cadence' ? undefined : composeSellerTaskMessage(task, contact, engine.getRecords());
        await startOutreach({ contact, channel: 'whatsapp', text, task });
      },
    }),
    [engine, today, submitMutations, startOutreach],
  );
}
