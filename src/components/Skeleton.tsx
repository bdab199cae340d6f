import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { SIZES, SPACING } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { ListCard } from './Card';
import { Column, Row } from './Layout';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function Skeleton({ width = '100%', height = 12, borderRadius = 6 }: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[{ width, height, borderRadius, backgroundColor: colors.track }, animatedStyle]} />
  );
}

export function SkeletonList({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap={12} style={{ height: SIZES.listRow, paddingHorizontal: SPACING.rowPadding }}>
            <Skeleton width={40} height={40} borderRadius={20} />
            <Column flex={1} gap={8}>
              <Skeleton width="55%" />
              <Skeleton width="35%" height={10} />
            </Column>
          </Row>
        ))}
      </ListCard>
    </View>
  );
}
