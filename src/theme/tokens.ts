import type { TextStyle } from 'react-native';

/** One family for each weight: with `fontWeight`, Android falls back to the system font. */
export const FONTS = {
  regular: 'SplineSans-Regular',
  medium: 'SplineSans-Medium',
  semiBold: 'SplineSans-SemiBold',
  bold: 'SplineSans-Bold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const MAX_FONT_SCALE = 1.6;

export const SPACING = { gutter: 16, cardGap: 12, cardPadding: 16, rowPadding: 14 } as const;

export const RADII = { card: 20, button: 16, iconButton: 14, input: 12, sheet: 28, round: 999 } as const;

export const SIZES = {
  button: 52,
  input: 48,
  touchTarget: 44,
  chip: 36,
  badge: 24,
  listRow: 66,
  tabBar: 62,
} as const;

export const ANIMATION_DURATION_MS = 220;
