import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Screen } from '@/components/Screen';
import { ErrorState } from '@/components/States';
import { ToastHost } from '@/components/Toast';
import { useCrashReporting } from '@/features/account/hooks/useCrashReporting';
import { useRuntime } from '@/runtime';
import { useSessionState } from '@/session/useSession';
import { useSettings } from '@/settings/useSettings';
import { FONTS } from '@/theme/tokens';
import { useAppStateListener } from '@/utils/useAppStateListener';
import { AppThemeProvider } from './AppThemeProvider';
import { SCREEN_OPTIONS } from './navigatorOptions';
import { useLanguageSetting } from './useLanguageSetting';

const FONT_FILES = {
  [FONTS.regular]: require('../../assets/fonts/SplineSans-Regular.ttf'),
  [FONTS.medium]: require('../../assets/fonts/SplineSans-Medium.ttf'),
  [FONTS.semiBold]: require('../../assets/fonts/SplineSans-SemiBold.ttf'),
  [FONTS.bold]: require('../../assets/fonts/SplineSans-Bold.ttf'),
  ...Ionicons.font,
};

function RootNavigator(): ReactNode {
  const { t } = useTranslation();
  const { sessionManager } = useRuntime();
  const { status } = useSessionState();

  useEffect(() => {
    void hideSplashScreen();
  }, []);

  if (status === 'unreadable') {
    return (
      <Screen>
        <ErrorState message={t('errors.storage_error')} onRetry={() => sessionManager.restoreSession()} />
      </Screen>
    );
  }
  return (
    <Stack screenOptions={SCREEN_OPTIONS}>
      <Stack.Protected guard={status === 'signedIn'}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={status !== 'signedIn'}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout(): ReactNode {
  const { sessionManager, services } = useRuntime();
  const { status } = useSessionState();
  const { isLoaded: areSettingsLoaded } = useSettings();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  useLanguageSetting();
  useCrashReporting();

  useEffect(() => {
    void sessionManager.restoreSession();
  }, [sessionManager]);
  // iOS can start the app while the keychain is still locked.
  useAppStateListener(() => void sessionManager.restoreSession());

  useEffect(() => {
    services.sharing.deleteSharedFiles().catch((error: unknown) => services.crashReporter.recordError(error));
  }, [services]);

  if (status === 'loading' || !areSettingsLoaded || !(areFontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppThemeProvider>
          <RootNavigator />
          <ToastHost />
        </AppThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
