import { useEntitlements } from '@/features/plans/hooks/useEntitlements';
import { useRecordsSelector } from '@/sync/hooks';

/** Stats and the Simulator own no records. On the free plan they stay readable while there are properties or leads to report on. */
export function useAreReportsLocked(): boolean {
  const { hasProAccess } = useEntitlements();
  const hasData = useRecordsSelector(({ properties, leads }) => properties.size > 0 || leads.size > 0);
  return !hasProAccess && !hasData;
}
