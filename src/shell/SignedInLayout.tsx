import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { SheetHost } from '@/components/sheets/SheetHost';
import { useAccountEffects } from '@/features/account/hooks/useAccountEffects';
import { usePlanEffects } from '@/features/plans/hooks/usePlanEffects';
import { useSyncTriggers } from '@/features/sync/hooks/useSyncTriggers';
import { InitialLoadScreen } from '@/features/sync/screens/InitialLoadScreen';
import { useOutreachPrompt } from '@/features/tasks/hooks/useOutreachPrompt';
import { SessionContext, useSessionState } from '@/session/useSession';
import { useSyncState } from '@/sync/hooks';
import { useClockUpdates } from '@/utils/clock';
import { SCREEN_OPTIONS } from './navigatorOptions';

function AppNavigator(): ReactNode {
  return (
    <>
      <Stack screenOptions={SCREEN_OPTIONS} />
      <SessionEffects />
    </>
  );
}

/** A component of its own, so that its subscriptions do not re-render the navigator. */
function SessionEffects(): null {
  useOutreachPrompt();
  usePlanEffects();
  useAccountEffects();
  return null;
}

function SessionContent(): ReactNode {
  const hasRecords = useSyncState((state) => state.records !== null);
  useSyncTriggers();
  useClockUpdates();
  return <SheetHost>{hasRecords ? <AppNavigator /> : <InitialLoadScreen />}</SheetHost>;
}

export function SignedInLayout(): ReactNode {
  const { session } = useSessionState();
  if (!session) return null;
  return (
    <SessionContext key={session.userId} value={session}>
      <QueryClientProvider client={session.queryClient}>
        <SessionContent />
      </QueryClientProvider>
    </SessionContext>
  );
}
