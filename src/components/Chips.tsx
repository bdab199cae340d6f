import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, type LayoutChangeEvent } from 'react-native';
import { RADII, SIZES, SPACING } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** How much of the previous chips stays visible beside the selected one. */
const SCROLL_MARGIN = 110;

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
  const scrollOffsets = useRef(new Map<Value | null, number>());

  useEffect(() => {
    const offset = scrollOffsets.current.get(value);
    if (offset !== undefined) scrollViewRef.current?.scrollTo({ x: offset });
  }, [value]);

  function handleChipLayout(chipValue: Value, event: LayoutChangeEvent): void {
    const offset = Math.max(0, event.nativeEvent.layout.x - SCROLL_MARGIN);
    scrollOffsets.current.set(chipValue, offset);
    if (chipValue === value) scrollViewRef.current?.scrollTo({ x: offset, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="radiogroup"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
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
