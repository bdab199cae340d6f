import type { ViewStyle } from 'react-native';
import type { ColorName, Theme } from '@/theme/colors';

export type ButtonVariant =
  'primary' | 'secondary' | 'soft' | 'neutral' | 'text' | 'danger' | 'onHero' | 'onHeroSoft';

const DISABLED_OPACITY = 0.4;

export const BUTTON_CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'text',
  soft: 'emerald',
  neutral: 'slate',
  text: 'primary',
  danger: 'red',
  onHero: 'heroButtonText',
  onHeroSoft: 'onHero',
};

export function getButtonSurfaceStyle(
  { colors, tones }: Theme,
  variant: ButtonVariant,
  isDisabled: boolean,
): ViewStyle {
  const backgroundColors: Record<ButtonVariant, string> = {
    primary: colors.primary,
    secondary: colors.card,
    soft: tones.emerald.fill,
    neutral: tones.slate.fill,
    text: colors.transparent,
    danger: tones.red.fill,
    onHero: colors.onHero,
    onHeroSoft: colors.heroTrack,
  };
  return {
    backgroundColor: backgroundColors[variant],
    borderColor: colors.border,
    borderWidth: variant === 'secondary' ? 1 : 0,
    opacity: isDisabled ? DISABLED_OPACITY : 1,
  };
}
