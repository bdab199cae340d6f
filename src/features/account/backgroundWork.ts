import { getLocales } from 'expo-localization';
import { scheduleDigests } from '@/features/reminders/scheduleDigests';
import { i18n } from '@/i18n';
import type { Runtime } from '@/runtime';
import type { SessionState } from '@/session/SessionManager';
import { resolveLanguage } from '@/settings/language';

async function runBackgroundSync(runtime: Runtime): Promise<boolean> {
  const hasSucceeded = await runtime.sessionManager.syncInBackground();
  // After a background start, no view has applied the language.
  await i18n.changeLanguage(
    resolveLanguage(runtime.settingsStore.getState().settings.language, getLocales()),
  );
  await scheduleDigests(runtime);
  return hasSucceeded;
}

async function handleSessionStatus({ services }: Runtime, status: SessionState['status']): Promise<void> {
  if (status === 'signedIn') await services.backgroundSync.registerTask();
  if (status !== 'signedOut' && status !== 'expired') return;
  await Promise.all([services.reminders.clearReminders(), services.backgroundSync.unregisterTask()]);
}

/**
 * Sets up the work that must also happen when no view is mounted: the background sync, and the removal of the
 * reminders, which name contacts, when the session ends. Call it while the entry module loads.
 */
export function startBackgroundWork(runtime: Runtime): void {
  const { services, sessionManager } = runtime;
  services.backgroundSync.defineTask(() => runBackgroundSync(runtime));
  sessionManager.store.subscribe(({ status }) => {
    handleSessionStatus(runtime, status).catch((error: unknown) => services.crashReporter.recordError(error));
  });
}
