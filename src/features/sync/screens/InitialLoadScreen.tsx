import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HeroHeader } from '@/components/Hero';
import { Column } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { SkeletonList } from '@/components/Skeleton';
import { ErrorState } from '@/components/States';
import { useSession } from '@/session/useSession';
import { useSyncState } from '@/sync/hooks';
import { SPACING } from '@/theme/tokens';

/** Shown until the cache or the first pull has loaded. */
export function InitialLoadScreen(): ReactNode {
  const { t } = useTranslation();
  const { engine } = useSession();
  const { syncErrorCode, isSyncing } = useSyncState((state) => state);

  if (syncErrorCode !== null) {
    return (
      <Screen>
        <ErrorState
          message={t(`errors.${syncErrorCode}`)}
          onRetry={() => engine.runSync()}
          isRetrying={isSyncing}
        />
      </Screen>
    );
  }
  const header = (
    <HeroHeader style={styles.header}>
      <Column justify="center" style={styles.headerContent}>
        <Logo size={40} />
      </Column>
    </HeroHeader>
  );
  return (
    <Screen header={header}>
      <SkeletonList rowCount={6} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.cardGap },
  headerContent: { height: 92 },
});
