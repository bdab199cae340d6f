import { router } from 'expo-router';

/** Opens Today when a link opened the current screen directly. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
