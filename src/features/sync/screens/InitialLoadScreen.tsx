import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { HeroHeader } from '@/components/Hero';
import { Column } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { confirmAction } from '@/components/sheets/confirmAction';
import { SkeletonList } from '@/components/Skeleton';
import { ErrorState } from '@/components/States';
import { useRuntime } from '@/runtime';
import { useSession } from '@/session/useSession';
import { useSyncState } from '@/sync/hooks';
import { SPACING } from '@/theme/tokens';
import { useErrorHandler } from '../hooks/useErrorHandler';

/** The warning has no count, because the failure may be that the outbox cannot be read. */
function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const { sessionManager } = useRuntime();
  const handleError = useErrorHandler();

  async function signOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('account.signOut.title'),
      message: t('sync.signOutWarning'),
      confirmLabel: t('account.signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) await sessionManager.signOut().catch(handleError);
  }

  return <Button variant="text" label={t('account.signOut.action')} onPress={signOut} />;
}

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
        >
          <SignOutButton />
        </ErrorState>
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
