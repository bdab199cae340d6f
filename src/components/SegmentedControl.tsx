import type { ReactNode } from 'react';
import { RADII, SIZES } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { Badge } from './Badge';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string; badge?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row role="tablist" align="stretch" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            label={option.badge ? `${option.label}, ${option.badge}` : option.label}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              isSelected && styles.selectedOption,
              Boolean(option.badge) && styles.wideOption,
            ]}
          >
            <Text variant="label" color={isSelected ? 'text' : 'secondary'} align="center">
              {option.label}
            </Text>
            {option.badge !== undefined && <Badge label={option.badge} tone="emerald" />}
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    padding: 3,
    borderRadius: RADII.iconButton,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  option: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 8,
    minHeight: SIZES.chip,
    padding: 4,
    borderRadius: 11,
  },
  wideOption: { flex: 1.3 },
  selectedOption: { backgroundColor: colors.raised, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
