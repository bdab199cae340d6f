import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '@/theme/tokens';

/** Returns the space that keeps content clear of the home bar. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.gutter);
}

/** Returns the space that keeps content clear of the floating tab bar. */
export function useTabBarInset(): number {
  return useBottomInset() + SIZES.tabBar + SPACING.cardGap;
}
