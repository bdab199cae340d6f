import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { getColor, type ColorName } from '@/theme/colors';
import { MAX_FONT_SCALE, TYPOGRAPHY, type TextVariant } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface TextProps extends NativeTextProps {
  /** A nested Text does not inherit the variant or the colour. */
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  flex?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  flex,
  style,
  ...props
}: TextProps): ReactNode {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: getColor(theme, color), textAlign: align, flex }, style]}
      {...props}
    />
  );
}
