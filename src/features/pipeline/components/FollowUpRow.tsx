import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { pickDate } from '@/components/sheets/pickDate';
import { useProGuard } from '@/features/plans/hooks/useEntitlements';
import { useSubmitMutations } from '@/features/sync/hooks/useSubmitMutations';
import { useTaskActions } from '@/features/tasks/hooks/useTaskActions';
import { buildSnoozeRequest } from '@/features/tasks/taskMutations';
import { capitalizeFirstLetter, useFormatters } from '@/i18n/formatters';
import { SPACING } from '@/theme/tokens';
import { useToday } from '@/utils/clock';
import type { DueTask } from '@domain/dueTasks';
import { getDueTone } from '../appearance';

export function FollowUpRow({ task }: { task: DueTask }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDueDate } = useFormatters();
  const today = useToday();
  const requirePro = useProGuard('pipeline');
  const submitMutations = useSubmitMutations();
  const { completeTask, snoozeTask } = useTaskActions();
  const dueTone = getDueTone(task.dueAt, today);
  const dateText = capitalizeFirstLetter(formatDate(task.dueAt, 'longWithWeekday'));

  async function changeDate(): Promise<void> {
    const dueAt = await pickDate({ title: t('pipeline.followUp.title'), value: task.dueAt, minDate: today });
    if (!dueAt || dueAt === task.dueAt) return;
    await submitMutations([buildSnoozeRequest(task, dueAt)], {
      undoMessage: t('pipeline.followUp.changedToast', { date: formatDate(dueAt, 'longWithWeekday') }),
    });
  }

  return (
    <>
      <ListRow
        title={t('pipeline.followUp.title')}
        caption={`${dateText} · ${formatDueDate(task.dueAt, today)}`}
        captionColor={dueTone}
        leading={<IconTile icon="alarm" tone={dueTone} size={44} />}
        hasChevron
        onPress={requirePro(changeDate)}
      />
      {dueTone && (
        <Row gap={8} style={styles.actions}>
          <Button
            flex={1}
            size="small"
            variant="soft"
            icon="checkmark"
            label={t('tasks.done')}
            onPress={requirePro(() => completeTask(task))}
          />
          <Button
            flex={1}
            size="small"
            variant="neutral"
            icon="alarm-outline"
            label={t('tasks.snooze')}
            onPress={requirePro(() => snoozeTask(task))}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ actions: { paddingHorizontal: SPACING.rowPadding, paddingBottom: 12 } });
