import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { getColor, type ColorName } from '@/theme/colors';
import { ANIMATION_DURATION_MS } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { Column, Row } from './Layout';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressProps {
  /** From 0 to 1. Other values are clamped. */
  progress: number;
  /** The text equivalent for screen readers. */
  label: string;
  color?: ColorName;
  trackColor?: ColorName;
}

function useAnimatedProgress(progress: number): DerivedValue<number> {
  const clampedProgress = Math.min(1, Math.max(0, progress));
  return useDerivedValue(() => withTiming(clampedProgress, { duration: ANIMATION_DURATION_MS }));
}

export function ProgressBar({
  progress,
  label,
  color = 'accent',
  trackColor = 'track',
}: ProgressProps): ReactNode {
  const theme = useTheme();
  const animatedProgress = useAnimatedProgress(progress);
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedProgress.get() * 100}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.bar, { backgroundColor: getColor(theme, trackColor) }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: getColor(theme, color) }, fillStyle]} />
    </View>
  );
}

interface ProgressRingProps extends ProgressProps {
  size: number;
  strokeWidth?: number;
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  label,
  color = 'accent',
  trackColor = 'track',
  size,
  strokeWidth = size / 12,
  children,
}: ProgressRingProps): ReactNode {
  const theme = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const animatedProgress = useAnimatedProgress(progress);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.get()),
  }));
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      align="center"
      justify="center"
      style={{ width: size, height: size }}
    >
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={getColor(theme, trackColor)} />
          {progress > 0 && (
            <AnimatedCircle
              {...circleProps}
              stroke={getColor(theme, color)}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </Column>
  );
}

/** A bar in equal steps, with one colour for each step. */
export function StepBar({
  stepColors,
  label,
}: {
  stepColors: readonly ColorName[];
  label: string;
}): ReactNode {
  const theme = useTheme();
  return (
    <Row accessible role="progressbar" aria-label={label} gap={4}>
      {stepColors.map((color, index) => (
        <View key={index} style={[styles.bar, { flex: 1, backgroundColor: getColor(theme, color) }]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3 },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
