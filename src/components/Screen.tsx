import { useState, type ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { SPACING } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { useBottomInset, useTabBarInset } from './bottomInsets';

/** Keeps a focused field's error message visible above the footer. */
const FOCUSED_FIELD_MARGIN = 48;

interface ScreenProps {
  header?: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the children scroll themselves, like a FlashList. They then apply the gutters and insets. */
  isScrollable?: boolean;
  hasTabBar?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  hasTabBar,
  refreshControl,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const tabBarInset = useTabBarInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const edgeInset = hasTabBar ? tabBarInset : bottomInset;

  return (
    <View style={styles.screen}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, { paddingBottom: footer ? SPACING.gutter : edgeInset }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: edgeInset - SPACING.cardGap }}>
          <View
            style={[styles.footer, { paddingBottom: edgeInset }]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: SPACING.cardGap, paddingHorizontal: SPACING.gutter },
  footer: {
    gap: 8,
    paddingTop: SPACING.cardGap,
    paddingHorizontal: SPACING.gutter,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
