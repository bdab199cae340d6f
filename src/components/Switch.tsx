import type { ReactNode } from 'react';
import { Switch as NativeSwitch } from 'react-native';
import { useTheme } from '@/theme/useTheme';

interface SwitchProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Switch({ label, ...props }: SwitchProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeSwitch
      accessible
      accessibilityLabel={label}
      trackColor={{ false: colors.outline, true: colors.accent }}
      thumbColor={colors.onHero}
      {...props}
    />
  );
}
