import type { Runtime } from '@/runtime';
import { buildDigests } from './digests';

/** Replaces the scheduled digests with those of the current records and settings. Never rejects. */
export async function scheduleDigests({ services, sessionManager, settingsStore }: Runtime): Promise<void> {
  try {
    const permission = await services.reminders.getPermission();
    // Read after the await, so that a sign-out in the meantime schedules nothing.
    const records = sessionManager.store.getState().session?.engine.store.getState().records;
    const { settings, isLoaded } = settingsStore.getState();
    if (!records || !isLoaded) return;
    const isActive = settings.reminderEnabled && permission === 'granted';
    await services.reminders.scheduleReminders(
      isActive ? buildDigests(records, settings.reminderTime, new Date()) : [],
    );
  } catch (error) {
    services.crashReporter.recordError(error);
  }
}
