import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SIZES } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { BUTTON_CONTENT_COLORS, getButtonSurfaceStyle, type ButtonVariant } from './buttonColors';
import { Icon, type IconName } from './Icon';
import { Touchable, type PressHandler } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: PressHandler;
  variant?: ButtonVariant;
  /** Square in headers, round in list rows. */
  shape?: 'square' | 'round';
  disabled?: boolean;
}

export function IconButton({
  icon,
  variant = 'secondary',
  shape = 'square',
  disabled = false,
  ...props
}: IconButtonProps): ReactNode {
  const theme = useTheme();
  return (
    <Touchable
      disabled={disabled}
      hitSlop={3}
      style={[styles.button, styles[shape], getButtonSurfaceStyle(theme, variant, disabled)]}
      {...props}
    >
      <Icon name={icon} size={21} color={BUTTON_CONTENT_COLORS[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  square: { width: SIZES.touchTarget, height: SIZES.touchTarget, borderRadius: RADII.iconButton },
  round: { width: 40, height: 40, borderRadius: RADII.round },
});
