import { useErrorHandler } from '@/features/sync/hooks/useErrorHandler';
import type { TimeOfDay } from '@/settings/settingsStore';
import { useSettings } from '@/settings/useSettings';
import { useNotificationPermission } from './useNotificationPermission';

interface DailyReminder {
  /** True when the agent has turned the reminder on and the system allows it. */
  isActive: boolean;
  isDenied: boolean;
  time: TimeOfDay;
  /** Asks for the permission if needed. Resolves to true when the reminder is active. */
  enableReminder: () => Promise<boolean>;
  disableReminder: () => void;
  setTime: (time: TimeOfDay) => void;
}

export function useDailyReminder(): DailyReminder {
  const { settings, updateSettings } = useSettings();
  const { permission, requestPermission } = useNotificationPermission();
  const handleError = useErrorHandler();

  async function enableReminder(): Promise<boolean> {
    // The choice is kept after a refusal, so that allowing notifications in the system settings is enough.
    updateSettings({ reminderEnabled: true, reminderOfferDismissed: true });
    try {
      return await requestPermission();
    } catch (error) {
      handleError(error);
      return false;
    }
  }

  return {
    isActive: settings.reminderEnabled && permission === 'granted',
    isDenied: permission === 'denied',
    time: settings.reminderTime,
    enableReminder,
    disableReminder: () => updateSettings({ reminderEnabled: false }),
    setTime: (reminderTime) => updateSettings({ reminderTime }),
  };
}
