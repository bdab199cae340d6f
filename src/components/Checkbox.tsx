import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES } from '@/theme/tokens';
import { CheckCircle } from './CheckCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      label={label}
      onPress={() => onChange(!isChecked)}
      style={styles.checkbox}
    >
      <CheckCircle isChecked={isChecked} />
      <Text flex={1}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: SIZES.touchTarget },
});
