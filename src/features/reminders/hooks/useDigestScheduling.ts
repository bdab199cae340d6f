import { useCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/runtime';
import { useRecords } from '@/sync/hooks';
import { useToday } from '@/utils/clock';
import { useAppStateListener } from '@/utils/useAppStateListener';
import { scheduleDigests } from '../scheduleDigests';
import { useDailyReminder } from './useDailyReminder';

/** Keeps the work out of the tap that changed the records, and runs it once for a series of taps. */
const DEBOUNCE_DELAY_MS = 2_000;

/** Reschedules the digests after any of their inputs changes. Mounted once. */
export function useDigestScheduling(): void {
  const runtime = useRuntime();
  const records = useRecords();
  const today = useToday();
  const { isActive, time } = useDailyReminder();
  const { language } = useTranslation().i18n;
  const [{ timeZone }] = useCalendars();

  useEffect(() => {
    const timer = setTimeout(() => void scheduleDigests(runtime), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [runtime, records, today, isActive, time, language, timeZone]);

  // Timers stop in the background.
  useAppStateListener((status) => {
    if (status === 'background') void scheduleDigests(runtime);
  });
}
