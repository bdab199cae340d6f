import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useBottomInset } from '@/components/bottomInsets';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { ANIMATION_DURATION_MS, RADII, SIZES, SPACING } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

const PILL_TABS = [
  { routeName: 'index', labelKey: 'today', icon: 'sunny' },
  { routeName: 'network', labelKey: 'network', icon: 'people' },
  { routeName: 'pipeline', labelKey: 'pipeline', icon: 'home' },
  { routeName: 'buyers', labelKey: 'buyers', icon: 'key' },
] as const;
const MORE_TAB = { routeName: 'more', labelKey: 'more', icon: 'grid' } as const;

export const TABS = [...PILL_TABS, MORE_TAB];

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const [tabWidth, setTabWidth] = useState(0);
  const activeRouteName = state.routes[state.index]?.name;
  const isMoreActive = activeRouteName === MORE_TAB.routeName;
  const capsuleOffset = Math.min(state.index, PILL_TABS.length - 1) * tabWidth;
  const capsuleStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isMoreActive ? 0 : 1, { duration: ANIMATION_DURATION_MS }),
    transform: [{ translateX: withTiming(capsuleOffset, { duration: ANIMATION_DURATION_MS }) }],
  }));

  function selectTab(routeName: string): void {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  function renderTab({ routeName, labelKey, icon }: (typeof TABS)[number]): ReactNode {
    const isActive = routeName === activeRouteName;
    const color = isActive ? 'emerald' : 'secondary';
    const label = t(`common.tabs.${labelKey}`);
    return (
      <Touchable
        key={routeName}
        role="tab"
        aria-selected={isActive}
        label={label}
        onPress={() => selectTab(routeName)}
        style={styles.tab}
      >
        <Icon name={isActive ? icon : `${icon}-outline`} size={22} color={color} />
        <Text variant="tab" color={color} numberOfLines={1} allowFontScaling={false}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <Row role="tablist" gap={8} style={[styles.bar, { paddingBottom }]}>
      <LinearGradient
        colors={[colors.pageTransparent, colors.page]}
        locations={[0, 0.55]}
        style={styles.fade}
      />
      <View style={[styles.surface, styles.pill]}>
        <Row
          flex={1}
          align="stretch"
          onLayout={(event) => setTabWidth(event.nativeEvent.layout.width / PILL_TABS.length)}
        >
          <Animated.View style={[styles.capsule, { width: tabWidth }, capsuleStyle]} />
          {PILL_TABS.map(renderTab)}
        </Row>
      </View>
      <View style={[styles.surface, styles.circle]}>
        <Row flex={1} align="stretch">
          {isMoreActive && <View style={[styles.capsule, { width: '100%' }]} />}
          {renderTab(MORE_TAB)}
        </Row>
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: SPACING.cardGap,
    paddingHorizontal: SPACING.gutter,
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', top: 0, left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  surface: {
    height: SIZES.tabBar,
    padding: 4,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tabBar,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  pill: { flex: 1 },
  circle: { width: SIZES.tabBar },
  capsule: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: RADII.round,
    backgroundColor: tones.emerald.fill,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
}));
