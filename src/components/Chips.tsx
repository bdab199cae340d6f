import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, type LayoutChangeEvent, type LayoutRectangle } from 'react-native';
import { RADII, SIZES, SPACING } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { calculateScrollOffset } from './scrollOffsets';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  count?: number;
  icon?: IconName;
}

type ChipProps = Omit<ChipOption<unknown>, 'value'> &
  Pick<TouchableProps, 'onPress' | 'onLayout'> & {
    /** Omit it for a chip that is an action rather than a choice. */
    isSelected?: boolean;
  };

export function Chip({ label, count, icon, isSelected, onPress, onLayout }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      label={count === undefined ? label : `${label}, ${count}`}
      hitSlop={4}
      onPress={onPress}
      onLayout={onLayout}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="label" color={isSelected ? 'onPrimary' : 'secondary'}>
          {count}
        </Text>
      )}
    </Touchable>
  );
}

export interface ChipListProps<Value> {
  options: readonly ChipOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Chips that wrap onto several lines, for forms. */
export function ChipGroup<Value extends string | number>({
  options,
  value,
  onChange,
}: ChipListProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" wrap gap={8}>
      {options.map((option) => (
        <Chip
          key={option.value}
          {...option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

/** One scrolling line of chips that keeps the selected one in view. It extends over its parent's gutters. */
export function ChipBar<Value extends string>({ options, value, onChange }: ChipListProps<Value>): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const viewport = useRef({ x: 0, width: 0 });
  const chipLayouts = useRef(new Map<Value | null, LayoutRectangle>());

  const scrollToSelectedChip = useCallback(
    ({ animated }: { animated: boolean }) => {
      const chipLayout = chipLayouts.current.get(value);
      if (!chipLayout || viewport.current.width === 0) return;
      const x = calculateScrollOffset(chipLayout, viewport.current);
      scrollViewRef.current?.scrollTo({ x, animated });
    },
    [value],
  );

  useEffect(() => scrollToSelectedChip({ animated: true }), [scrollToSelectedChip]);

  function handleBarLayout(event: LayoutChangeEvent): void {
    viewport.current.width = event.nativeEvent.layout.width;
    scrollToSelectedChip({ animated: false });
  }

  function handleChipLayout(chipValue: Value, event: LayoutChangeEvent): void {
    chipLayouts.current.set(chipValue, event.nativeEvent.layout);
    if (chipValue === value) scrollToSelectedChip({ animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="radiogroup"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={(event) => {
        viewport.current.x = event.nativeEvent.contentOffset.x;
      }}
      onLayout={handleBarLayout}
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          {...option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={(event) => handleChipLayout(option.value, event)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: SIZES.chip,
    minWidth: SIZES.touchTarget,
    paddingHorizontal: 14,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedChip: { backgroundColor: colors.primary, borderColor: colors.primary },
  // The vertical padding keeps each chip's hitSlop inside the scroll view.
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter, marginVertical: -4 },
  barContent: { gap: 8, paddingHorizontal: SPACING.gutter, paddingVertical: 4 },
}));
