import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Pressable, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ANIMATION_DURATION_MS, RADII, SPACING } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { useBottomInset } from '../bottomInsets';
import { confirmDiscard } from './confirmAction';
import { SheetContext } from './SheetContext';
import { startClosingSheet, useOpenSheets, type OpenSheet } from './sheetStore';

const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };
const BACKDROP_OPACITY = 0.55;

// The library's own background and handle have English accessibility labels.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

function Sheet({
  id,
  content,
  isClosing,
  onClosed,
  isTopmost,
}: OpenSheet & { isTopmost: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top + SPACING.cardGap;
  const paddingBottom = useBottomInset();
  const sheetRef = useRef<BottomSheet>(null);
  const [isDirty, setIsDirty] = useState(false);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, BACKDROP_OPACITY], 'clamp'),
  }));

  async function dismissSheet(): Promise<void> {
    if (isClosing) return;
    if (!isDirty || (await confirmDiscard())) startClosingSheet(id);
  }

  const handleBackPress = useEffectEvent(() => {
    void dismissSheet();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isClosing) return;
    sheetRef.current?.forceClose();
    // The library does not call `onClose` for a sheet that closes before it has finished opening.
    const timer = setTimeout(onClosed, ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isClosing, onClosed]);

  return (
    <View
      role="dialog"
      aria-modal={isTopmost}
      aria-hidden={!isTopmost}
      collapsable={false}
      onAccessibilityEscape={dismissSheet}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          onPress={dismissSheet}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION_CONFIG}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enablePanDownToClose={!isDirty}
        keyboardBlurBehavior="restore"
        topInset={topInset}
        onClose={onClosed}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom }]}>
            <SheetContext value={setIsDirty}>{content}</SheetContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
      {/* Absorbs the second tap of a double tap. */}
      {isClosing && <Pressable aria-hidden style={StyleSheet.absoluteFill} />}
    </View>
  );
}

/** Renders the sheets of `openSheet` over `children`. Unmounting it discards them. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const sheets = useOpenSheets();
  useEffect(() => () => useOpenSheets.setState([], true), []);
  return (
    <View style={styles.host}>
      {/* Without `collapsable`, a change of `aria-hidden` detaches and reattaches every native screen. */}
      <View aria-hidden={sheets.length > 0} collapsable={false} style={styles.host}>
        {children}
      </View>
      {sheets.map((sheet) => (
        <Sheet key={sheet.id} {...sheet} isTopmost={sheet === sheets.at(-1)} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  host: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: 8,
    marginBottom: 12,
    borderRadius: 3,
    backgroundColor: colors.track,
  },
  content: { gap: 16, paddingHorizontal: SPACING.gutter },
}));
