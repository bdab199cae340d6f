import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { notesSchema } from '@/components/forms/fieldSchemas';
import { TextField } from '@/components/forms/TextField';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { confirmDiscard } from '@/components/sheets/confirmAction';
import { useSheetDiscardGuard } from '@/components/sheets/SheetContext';
import { SheetHeader } from '@/components/sheets/SheetHeader';
import { Text } from '@/components/Text';
import { ContactAvatar } from '@/features/contacts/components/ContactAvatar';
import { useEntitlements } from '@/features/plans/hooks/useEntitlements';
import { useFormatters } from '@/i18n/formatters';
import { RADII } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { useToday } from '@/utils/clock';
import { calculateNextDueDate, hasReminders } from '@domain/cadence';
import { addDays } from '@domain/dates';
import { createCadenceTask } from '@domain/dueTasks';
import type { Contact } from '@domain/records';
import { useTaskActions } from '../hooks/useTaskActions';
import type { OutreachChannel } from '../outreach';
import { isTaskDue, type TaskReference } from '../taskMutations';

interface OutreachPromptSheetProps {
  contact: Contact;
  channel: OutreachChannel;
  task: TaskReference;
  onClose: () => void;
}

export function OutreachPromptSheet({
  contact,
  channel,
  task: outreachTask,
  onClose,
}: OutreachPromptSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const today = useToday();
  const { completeTask, snoozeTask } = useTaskActions();
  // Pro access can end before the agent returns, and the touch must still be logged.
  const task = useEntitlements().hasProAccess ? outreachTask : createCadenceTask(contact);
  const [noteText, setNoteText] = useState('');
  const note = notesSchema.safeParse(noteText);
  const isDirty = noteText.trim() !== '';
  useSheetDiscardGuard(isDirty);

  async function logTouch(): Promise<void> {
    if (note.success && (await completeTask({ ...task, contact }, { channel, note: note.data }))) onClose();
  }

  async function closeWithoutTouch(shouldSnooze: boolean): Promise<void> {
    if (isDirty && !(await confirmDiscard())) return;
    if (!shouldSnooze || (await snoozeTask({ ...task, contact }, addDays(today, 1)))) onClose();
  }

  return (
    <>
      <SheetHeader
        title={t('tasks.prompt.title')}
        subtitle={t(`tasks.prompt.subtitle.${channel}`, { name: contact.name })}
        leading={<ContactAvatar contact={contact} size={52} />}
      />
      <TextField
        isLabelHidden
        label={t('tasks.prompt.note')}
        placeholder={t('tasks.prompt.note')}
        value={noteText}
        onChangeText={setNoteText}
        error={note.error?.issues[0]?.message}
      />
      {task.kind === 'cadence' && hasReminders(contact) && (
        <Row gap={10} style={styles.reminder}>
          <Icon name="calendar-outline" color="primary" />
          <Text flex={1}>
            {t('tasks.prompt.nextReminder')}{' '}
            <Text variant="bodyStrong">
              {formatDate(calculateNextDueDate(contact, today), 'longWithWeekday')}
            </Text>
          </Text>
        </Row>
      )}
      <Column gap={8}>
        <Row gap={12} align="stretch">
          <Button
            variant="secondary"
            label={t('tasks.prompt.decline')}
            onPress={() => closeWithoutTouch(false)}
          />
          <Button flex={1} icon="checkmark" label={t('tasks.prompt.confirm')} onPress={logTouch} />
        </Row>
        {channel === 'call' && (
          <Button
            variant="text"
            icon="call-outline"
            label={t('tasks.prompt.noAnswer')}
            onPress={() => closeWithoutTouch(isTaskDue(task, contact, today))}
          />
        )}
      </Column>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  reminder: {
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADII.input,
    backgroundColor: colors.inset,
  },
}));
