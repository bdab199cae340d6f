import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { HeaderRow } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Layout';
import { StepBar } from '@/components/Progress';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { ANIMATION_DURATION_MS, SIZES, SPACING } from '@/theme/tokens';
import { useHardwareBack } from '@/utils/useHardwareBack';

const STEP_NUMBERS = [1, 2, 3] as const;

interface StepScreenProps {
  stepNumber: (typeof STEP_NUMBERS)[number];
  title: string;
  subtitle: string;
  /** Opens the previous step, from the header's button and from Android's Back. */
  onBack?: () => void;
  footer: ReactNode;
  children: ReactNode;
}

/** False while the step fades in, when a press is the second tap of a double tap on the previous step. */
function useHasEntered(): boolean {
  const [hasEntered, setHasEntered] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasEntered(true), ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return hasEntered;
}

export function StepScreen({
  stepNumber,
  title,
  subtitle,
  onBack,
  footer,
  children,
}: StepScreenProps): ReactNode {
  const { t } = useTranslation();
  const progressLabel = t('onboarding.progress', { stepNumber, stepCount: STEP_NUMBERS.length });
  const hasEntered = useHasEntered();
  useHardwareBack(onBack);

  const header = (
    <HeaderRow>
      {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
      <Column flex={1} justify="center" style={styles.progress}>
        <StepBar
          label={progressLabel}
          stepColors={STEP_NUMBERS.map((number) => (number <= stepNumber ? 'accent' : 'track'))}
        />
      </Column>
      <Text aria-hidden variant="caption" color="secondary">
        {progressLabel}
      </Text>
    </HeaderRow>
  );

  return (
    <Screen
      header={header}
      footer={
        <Column gap={4} style={!hasEntered && styles.inert}>
          {footer}
        </Column>
      }
    >
      <Animated.View entering={FadeIn.duration(ANIMATION_DURATION_MS)} style={styles.content}>
        <Column gap={10} style={styles.introduction}>
          <Text role="heading" variant="display">
            {title}
          </Text>
          <Text color="secondary">{subtitle}</Text>
        </Column>
        {children}
      </Animated.View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: SIZES.touchTarget, paddingHorizontal: 4 },
  inert: { pointerEvents: 'none' },
  content: { flexGrow: 1, gap: SPACING.cardGap },
  introduction: { paddingHorizontal: 4, paddingTop: 12, paddingBottom: 8 },
});
