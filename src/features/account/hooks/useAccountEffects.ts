import { useEffect } from 'react';
import { useDigestScheduling } from '@/features/reminders/hooks/useDigestScheduling';
import { useNotificationNavigation } from '@/features/reminders/hooks/useNotificationNavigation';
import { useServices } from '@/runtime';
import { useSession } from '@/session/useSession';
import { useDeviceProfileFields } from './useDeviceProfileFields';

/** A push announces a change made on the server, such as a referral reward. */
function useRefreshOnPush(): void {
  const { push } = useServices();
  const { engine, queryClient } = useSession();
  useEffect(
    () =>
      push.onReceive(() => {
        void engine.runSync();
        void queryClient.invalidateQueries();
      }),
    [push, engine, queryClient],
  );
}

/** Mounted once for each session. */
export function useAccountEffects(): void {
  useDeviceProfileFields();
  useDigestScheduling();
  useNotificationNavigation();
  useRefreshOnPush();
}
