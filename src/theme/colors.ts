export type Tone = 'emerald' | 'rose' | 'violet' | 'amber' | 'sky' | 'indigo' | 'orange' | 'red' | 'slate';

const sharedColors = {
  transparent: 'transparent',
  /** For graphics only, like `warning` and `chartViolet`: the contrast is too low for text. */
  accent: '#10b981',
  warning: '#f59e0b',
  chartViolet: '#8b5cf6',
  onHero: '#ffffff',
  heroCaption: '#d1fae5',
  heroGraphic: '#6ee7b7',
  heroTrack: 'rgba(255, 255, 255, 0.2)',
  heroHighlight: 'rgba(255, 255, 255, 0.06)',
  /** Text on an `onHero` surface. */
  heroButtonText: '#065f46',
};

const lightColors = {
  ...sharedColors,
  page: '#f8fafc',
  pageTransparent: 'rgba(248, 250, 252, 0)',
  card: '#ffffff',
  inset: '#f1f5f9',
  /** The selected option on an `inset` surface. */
  raised: '#ffffff',
  tabBar: '#ffffff',
  border: '#e2e8f0',
  track: '#e2e8f0',
  outline: '#8493a8',
  text: '#0f172a',
  secondary: '#556377',
  primary: '#047857',
  onPrimary: '#ffffff',
  chartMuted: '#a7e8d1',
  toast: '#0f172a',
  onToast: '#ffffff',
  toastError: '#fca5a5',
  backdrop: '#020617',
  shadow: 'rgba(15, 23, 42, 0.14)',
};

const darkColors: typeof lightColors = {
  ...sharedColors,
  page: '#000000',
  pageTransparent: 'rgba(0, 0, 0, 0)',
  card: '#111113',
  inset: '#1c1c1f',
  raised: '#34343a',
  tabBar: '#1c1c1f',
  border: '#27272a',
  track: '#2e2e33',
  outline: '#6b6b75',
  text: '#fafafa',
  secondary: '#a1a1aa',
  primary: '#34d399',
  onPrimary: '#022c22',
  chartMuted: '#11553f',
  toast: '#2e2e33',
  onToast: '#ffffff',
  toastError: '#fca5a5',
  backdrop: '#000000',
  shadow: 'rgba(0, 0, 0, 0.6)',
};

type Tones = Record<Tone, { fill: string; text: string }>;

const lightTones: Tones = {
  emerald: { fill: '#d7f7e8', text: '#065f46' },
  rose: { fill: '#ffe4e6', text: '#9f1239' },
  violet: { fill: '#ede9fe', text: '#5b21b6' },
  amber: { fill: '#fef3c7', text: '#854d0e' },
  sky: { fill: '#e0f2fe', text: '#075985' },
  indigo: { fill: '#e0e7ff', text: '#3730a3' },
  orange: { fill: '#ffedd5', text: '#9a3412' },
  red: { fill: '#fee2e2', text: '#b91c1c' },
  slate: { fill: '#f1f5f9', text: '#334155' },
};

const darkTones: Tones = {
  emerald: { fill: '#0b2e23', text: '#6ee7b7' },
  rose: { fill: '#3a1520', text: '#fda4af' },
  violet: { fill: '#271d45', text: '#c4b5fd' },
  amber: { fill: '#35280c', text: '#fcd34d' },
  sky: { fill: '#0d2b3d', text: '#7dd3fc' },
  indigo: { fill: '#1e2048', text: '#a5b4fc' },
  orange: { fill: '#3b210f', text: '#fdba74' },
  red: { fill: '#3b1515', text: '#fca5a5' },
  slate: { fill: '#1f1f23', text: '#d4d4d8' },
};

export interface Theme {
  scheme: 'light' | 'dark';
  colors: typeof lightColors;
  tones: Tones;
  heroGradient: readonly [string, string];
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: lightColors, tones: lightTones, heroGradient: ['#047857', '#053b2e'] },
  dark: { scheme: 'dark', colors: darkColors, tones: darkTones, heroGradient: ['#064e3b', '#02140f'] },
};

/** A theme colour, or a tone, which stands for that tone's text colour. */
export type ColorName = keyof Theme['colors'] | Tone;

function isTone(name: ColorName): name is Tone {
  return name in lightTones;
}

export function getColor(theme: Theme, name: ColorName): string {
  return isTone(name) ? theme.tones[name].text : theme.colors[name];
}
