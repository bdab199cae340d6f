import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { THEMES, type Theme } from './colors';

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once for each theme, and returns the hook that selects the current one. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (theme: Theme) => T,
): () => T {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
