import { router } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '@/runtime';

function openRoute(path: string): void {
  // From a screen above the tabs, `navigate` would stack a second copy of the tabs.
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

/** Opens the route of a tapped notification. Mounted once. */
export function useNotificationNavigation(): void {
  const { reminders } = useServices();
  useEffect(() => reminders.onOpen(openRoute), [reminders]);
}
