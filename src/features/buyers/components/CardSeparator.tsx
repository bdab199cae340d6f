import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACING } from '@/theme/tokens';

export function CardSeparator(): ReactNode {
  return <View style={{ height: SPACING.cardGap }} />;
}
