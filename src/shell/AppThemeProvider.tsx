import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useSettings } from '@/settings/useSettings';
import { THEMES } from '@/theme/colors';
import { ThemeContext } from '@/theme/useTheme';

export function AppThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { theme: themeSetting } = useSettings().settings;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[themeSetting === 'system' ? systemScheme : themeSetting];

  // The navigator's and the window's backgrounds show during transitions.
  const navigationTheme = useMemo(() => {
    const baseTheme = theme.scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: theme.colors.page } };
  }, [theme]);
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </ThemeContext>
  );
}
