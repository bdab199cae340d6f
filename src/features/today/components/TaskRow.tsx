import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { CheckCircle } from '@/components/CheckCircle';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useOpenDraft } from '@/features/drafts/hooks/useOpenDraft';
import { describeSellerTask } from '@/features/pipeline/sellerTaskTexts';
import { useTaskActions } from '@/features/tasks/hooks/useTaskActions';
import { useFormatters } from '@/i18n/formatters';
import { useSession } from '@/session/useSession';
import { SIZES, SPACING } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { useToday } from '@/utils/clock';
import type { DueTask } from '@domain/dueTasks';
import { getTaskRoute } from '../taskRoutes';
import { SwipeableTask } from './SwipeableTask';

const EXIT_DURATION_MS = 150;
const CIRCLE_SIZE = 28;

function TaskSummary({ task, name }: { task: DueTask; name: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDueDate } = useFormatters();
  const styles = useStyles();
  const today = useToday();
  const { engine } = useSession();
  const openDraft = useOpenDraft();
  const { contact } = task;
  const subject =
    task.kind === 'cadence' ? t(`terms.segment.${task.contact.segment}`) : describeSellerTask(task);
  const overdueText = task.dueAt < today ? formatDueDate(task.dueAt, today) : null;
  const phoneHint = contact?.phoneE164 === null ? t('tasks.unavailable.missingPhone') : null;

  return (
    <Touchable
      label={[name, subject, overdueText, phoneHint].filter(Boolean).join(', ')}
      onPress={() => router.navigate(getTaskRoute(task, engine.getRecords().leads))}
      onLongPress={() => contact && openDraft({ contact, task })}
      style={styles.summary}
    >
      <Text variant="bodyStrong" numberOfLines={1}>
        {name}
      </Text>
      <Row wrap style={styles.caption}>
        <Text variant="caption" color="secondary" numberOfLines={2} style={styles.subject}>
          {subject}
        </Text>
        {overdueText && (
          <Text variant="label" color="red">
            {overdueText}
          </Text>
        )}
        {phoneHint && (
          <Text variant="label" color="primary">
            {phoneHint}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

/** Give it the task's id as `key`, so that a recycled list cell starts without the previous task's state. */
export function TaskRow({ task }: { task: DueTask }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { completeTask, snoozeTask, openWhatsApp } = useTaskActions();
  const [isCompleting, setIsCompleting] = useState(false);
  const name =
    task.kind === 'cadence' ? task.contact.name : (task.contact?.name ?? task.property?.title ?? '');
  const exitStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isCompleting ? 0.2 : 1, { duration: EXIT_DURATION_MS }),
    transform: [{ translateX: withTiming(isCompleting ? 24 : 0, { duration: EXIT_DURATION_MS }) }],
  }));

  async function completeAfterExit(): Promise<void> {
    if (isCompleting) return;
    setIsCompleting(true);
    await new Promise((resolve) => setTimeout(resolve, EXIT_DURATION_MS));
    await completeTask(task);
    setIsCompleting(false);
  }

  return (
    <SwipeableTask onComplete={completeAfterExit} onSnooze={() => snoozeTask(task)}>
      <Animated.View style={[styles.row, exitStyle]}>
        <Touchable
          label={t('tasks.doneLabel', { name })}
          onPress={completeAfterExit}
          style={styles.doneButton}
        >
          {isCompleting ? <CheckCircle isChecked size={CIRCLE_SIZE} /> : <View style={styles.circle} />}
        </Touchable>
        <TaskSummary task={task} name={name} />
        <Row gap={6}>
          <IconButton
            shape="round"
            variant="neutral"
            icon="alarm-outline"
            label={t('tasks.snoozeLabel', { name })}
            onPress={() => snoozeTask(task)}
          />
          <IconButton
            shape="round"
            variant={task.contact?.phoneE164 ? 'soft' : 'neutral'}
            icon="logo-whatsapp"
            label={t('tasks.whatsAppLabel', { name })}
            disabled={!task.contact?.phoneE164}
            onPress={() => openWhatsApp(task)}
          />
        </Row>
      </Animated.View>
    </SwipeableTask>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', minHeight: SIZES.listRow - 2, paddingRight: SPACING.rowPadding },
  doneButton: { justifyContent: 'center', paddingLeft: SPACING.rowPadding, paddingRight: 12 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  summary: { flex: 1, justifyContent: 'center', gap: 1, paddingVertical: 10, paddingRight: 4 },
  caption: { columnGap: 6 },
  subject: { maxWidth: '100%' },
}));
