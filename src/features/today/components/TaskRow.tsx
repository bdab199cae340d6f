import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { CheckCircle } from '@/components/CheckCircle';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { useTaskActions } from '@/features/tasks/hooks/useTaskActions';
import { SIZES, SPACING } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import type { DueTask } from '@domain/dueTasks';
import { SwipeableTask } from './SwipeableTask';
import { TaskSummary } from './TaskSummary';

/** Longer than a double tap, whose second tap would otherwise complete the row that moves up. */
const EXIT_DURATION_MS = 250;
const CIRCLE_SIZE = 28;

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
}));
