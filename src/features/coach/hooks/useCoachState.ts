import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useEntitlements } from '@/features/plans/hooks/useEntitlements';
import type { Session } from '@/session/SessionManager';
import { useSession } from '@/session/useSession';
import { useIsOnline, useRecords, useSyncState } from '@/sync/hooks';
import type { CalendarDate } from '@domain/dates';
import { requestCoachTasks } from '../api/coachApi';
import { hasCoachTasksForDate, selectSuggestions, type Suggestion } from '../suggestions';

/** The state of the day's own tasks. Snoozed suggestions of earlier days do not depend on it. */
export type CoachStatus = 'locked' | 'ready' | 'finished' | 'empty' | 'offline' | 'loading' | 'error';

export interface CoachState {
  status: CoachStatus;
  suggestions: Suggestion[];
  retryLoading: () => Promise<unknown>;
}

/** Resolves to the number of tasks. It runs without a user action, so it does not end an Undo period. */
async function loadCoachTasks({ engine, httpClient }: Session, localDate: CalendarDate): Promise<number> {
  await engine.runSync();
  const { tasks } = await requestCoachTasks(httpClient, { localDate });
  if (tasks.length > 0) await engine.runSync();
  return tasks.length;
}

export function useCoachState(today: CalendarDate): CoachState {
  const session = useSession();
  const records = useRecords();
  const isOnline = useIsOnline();
  const hasSyncFailed = useSyncState((state) => state.syncErrorCode !== null);
  const { hasProAccess } = useEntitlements();
  const isLoaded = useMemo(() => hasCoachTasksForDate(records.tasks, today), [records.tasks, today]);
  const suggestions = useMemo(
    () => (hasProAccess ? selectSuggestions(records, today) : []),
    [hasProAccess, records, today],
  );

  const query = useQuery({
    queryKey: ['coach', today],
    queryFn: () => loadCoachTasks(session, today),
    enabled: hasProAccess && isOnline && !isLoaded,
    staleTime: Infinity,
  });

  function getStatus(): CoachStatus {
    if (!hasProAccess) return 'locked';
    if (isLoaded) return suggestions.length > 0 ? 'ready' : 'finished';
    if (query.data === 0) return 'empty';
    if (!isOnline) return 'offline';
    if (query.isPending || query.isFetching) return 'loading';
    return query.isError || hasSyncFailed ? 'error' : 'empty';
  }

  return { status: getStatus(), suggestions, retryLoading: query.refetch };
}
