import { useEffect } from 'react';
import { hideToast } from '@/components/Toast';
import { useServices } from '@/runtime';
import { useSession } from '@/session/useSession';
import { useAppStateListener } from '@/utils/useAppStateListener';

/** Syncs on reconnect, and when the app enters or leaves the foreground. Mounted once. */
export function useSyncTriggers(): void {
  const { connectivity } = useServices();
  const { engine } = useSession();

  useEffect(
    () => connectivity.onChange((isConnected) => engine.setConnected(isConnected)),
    [connectivity, engine],
  );

  useAppStateListener((status) => {
    // Flushing ends the Undo period.
    if (status !== 'active') hideToast();
    void engine.flushChanges();
  });
}
