import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { getColor } from '@/theme/colors';
import { RADII, SIZES } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { BUTTON_CONTENT_COLORS, getButtonSurfaceStyle, type ButtonVariant } from './buttonColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type PressHandler } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: PressHandler;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  disabled?: boolean;
  isBusy?: boolean;
  flex?: number;
  /** Replaces `label` for screen readers, to tell repeated buttons apart. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  disabled = false,
  isBusy = false,
  flex,
  accessibilityLabel = label,
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const color = BUTTON_CONTENT_COLORS[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      hitSlop={isSmall ? 4 : 0}
      style={[styles.button, styles[size], getButtonSurfaceStyle(theme, variant, disabled), { flex }]}
    >
      {isBusy && <ActivityIndicator color={getColor(theme, color)} />}
      {icon && !isBusy && <Icon name={icon} size={isSmall ? 16 : 20} color={color} />}
      <Text variant={isSmall ? 'label' : 'bodyStrong'} color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', paddingVertical: 6 },
  regular: { minHeight: SIZES.button, borderRadius: RADII.button, paddingHorizontal: 18, gap: 8 },
  small: { minHeight: SIZES.chip, borderRadius: RADII.input, paddingHorizontal: 12, gap: 6 },
  label: { flexShrink: 1 },
});
