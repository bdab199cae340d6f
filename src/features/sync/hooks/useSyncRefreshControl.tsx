import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useSession } from '@/session/useSession';
import { useTheme } from '@/theme/useTheme';

/** Returns the `refreshControl` of a list that syncs when pulled. */
export function useSyncRefreshControl(
  refetchQuery?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const { engine } = useSession();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshRecords(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all([engine.runSync(), refetchQuery?.()]);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshRecords}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
