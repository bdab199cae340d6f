import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, type IconName } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

const ACTION_WIDTH = 104;
const SWIPE_THRESHOLD = 72;

function SwipeAction({ icon, label, tone }: { icon: IconName; label: string; tone: Tone }): ReactNode {
  const { tones } = useTheme();
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[styles.action, { backgroundColor: tones[tone].fill }]}
    >
      <Icon name={icon} color={tone} size={22} />
      <Text variant="badge" color={tone}>
        {label}
      </Text>
    </Column>
  );
}

interface SwipeableTaskProps {
  onComplete: () => unknown;
  onSnooze: () => unknown;
  children: ReactNode;
}

/** A swipe to the right completes the task, and a swipe to the left snoozes it. */
export function SwipeableTask({ onComplete, onSnooze, children }: SwipeableTaskProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleSwipe(direction: SwipeDirection): void {
    swipeableRef.current?.close();
    if (direction === SwipeDirection.RIGHT) onComplete();
    else onSnooze();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      leftThreshold={SWIPE_THRESHOLD}
      rightThreshold={SWIPE_THRESHOLD}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={() => <SwipeAction icon="checkmark-circle" label={t('tasks.done')} tone="emerald" />}
      renderRightActions={() => <SwipeAction icon="alarm" label={t('tasks.snooze')} tone="amber" />}
      onSwipeableWillOpen={handleSwipe}
      childrenContainerStyle={{ backgroundColor: colors.card }}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({ action: { width: ACTION_WIDTH } });
