import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/States';
import { LockedModule } from '@/features/plans/components/LockedModule';
import { useEntitlements } from '@/features/plans/hooks/useEntitlements';
import { useSyncRefreshControl } from '@/features/sync/hooks/useSyncRefreshControl';
import { PipelineHeader, type PipelineSection } from './PipelineHeader';

const SECTION_OPTIONS = {
  pipeline: { icon: 'home', formRoute: '/properties/new' },
  prospecting: { icon: 'flame', formRoute: '/leads/new' },
} as const;

export function EmptySection({ section }: { section: PipelineSection }): ReactNode {
  const { t } = useTranslation();
  const { hasProAccess } = useEntitlements();
  const refreshControl = useSyncRefreshControl();
  const { icon, formRoute } = SECTION_OPTIONS[section];
  const openForm = (): void => router.navigate(formRoute);
  return (
    <Screen
      hasTabBar
      header={<PipelineHeader section={section} onAdd={openForm} />}
      refreshControl={refreshControl}
    >
      {hasProAccess ? (
        <EmptyState icon={icon} title={t(`${section}.emptyTitle`)} message={t(`${section}.emptyMessage`)}>
          <Button icon="add" label={t(`${section}.addFirst`)} onPress={openForm} />
        </EmptyState>
      ) : (
        <LockedModule module={section} />
      )}
    </Screen>
  );
}
