import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface HeroProps {
  children: ReactNode;
  gap?: number;
  style?: StyleProp<ViewStyle>;
}

/** The gradient card. Its content uses the colours `onHero`, `heroCaption` and `heroGraphic`. */
export function HeroCard({ children, gap = 8, style }: HeroProps): ReactNode {
  const { heroGradient, colors } = useTheme();
  return (
    <LinearGradient
      colors={heroGradient}
      start={{ x: 0.1, y: 0 }}
      end={{ x: 0.9, y: 1 }}
      style={[styles.card, { gap }, style]}
    >
      <View style={[styles.highlight, { backgroundColor: colors.heroHighlight }]} />
      {children}
    </LinearGradient>
  );
}

/** The gradient at the top of a screen. It extends under the status bar. */
export function HeroHeader({ style, ...props }: HeroProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <HeroCard style={[styles.header, { paddingTop: insets.top + 14 }, style]} {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, padding: SPACING.cardPadding + 2, overflow: 'hidden' },
  header: {
    borderRadius: RADII.sheet,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
    paddingHorizontal: 20,
  },
  highlight: { position: 'absolute', top: -120, right: -70, width: 240, height: 240, borderRadius: 120 },
});
