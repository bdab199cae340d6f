import { t } from 'i18next';
import type { TimeOfDay } from '@/settings/settingsStore';

export function formatMinute(minute: number): string {
  return String(minute).padStart(2, '0');
}

/** Such as `9:05`, or `9 h 05` in French. */
export function formatTimeOfDay({ hour, minute }: TimeOfDay): string {
  return t('reminders.timeFormat', { hour, minute: formatMinute(minute) });
}
