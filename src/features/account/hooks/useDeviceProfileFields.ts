import { useCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { getAppLocale } from '@/i18n/formatters';
import { useServices } from '@/runtime';
import { useSession } from '@/session/useSession';
import { useSyncState } from '@/sync/hooks';
import type { Profile } from '@domain/records';
import { usePushToken } from './usePushToken';

/**
 * Writes `deviceValue` to the profile after the first sync of a launch, and when `deviceValue` changes.
 * It does not react to the profile, or two phones would overwrite each other endlessly.
 */
function useDeviceProfileField<Field extends 'locale' | 'timeZone' | 'pushToken'>(
  field: Field,
  deviceValue: Profile[Field] | null,
): void {
  const { engine } = useSession();
  const { crashReporter } = useServices();
  const hasSynced = useSyncState((state) => state.lastSyncedAt !== null);

  useEffect(() => {
    if (!hasSynced || deviceValue === null || deviceValue === engine.getRecords().profile[field]) return;
    engine
      .submitMutations([{ type: 'profile.update', input: { changes: { [field]: deviceValue } } }])
      .catch((error: unknown) => crashReporter.recordError(error));
  }, [engine, crashReporter, hasSynced, field, deviceValue]);
}

/** Gives the server this phone's language, time zone and push token. Mounted once. */
export function useDeviceProfileFields(): void {
  // Subscribes to language changes.
  useTranslation();
  const [{ timeZone }] = useCalendars();
  useDeviceProfileField('locale', getAppLocale());
  useDeviceProfileField('timeZone', timeZone);
  useDeviceProfileField('pushToken', usePushToken());
}
