import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { EmptyState } from '@/components/States';
import { Text } from '@/components/Text';
import { useSyncState } from '@/sync/hooks';
import { useSyncSummary } from '../hooks/useSyncSummary';
import type { SyncStatus } from '../syncStatus';

function useStatusExplanation(status: SyncStatus): string {
  const { t } = useTranslation();
  const errorCode = useSyncState((state) => state.syncErrorCode);
  return status === 'failed'
    ? t(`errors.${errorCode ?? 'unknown_error'}`)
    : t(`unsyncedChanges.explanations.${status}`);
}

export function SyncStatusCard(): ReactNode {
  const { status, label, icon, tone } = useSyncSummary();
  const explanation = useStatusExplanation(status);
  return (
    <Card>
      <Row gap={12} align="flex-start" aria-live="polite">
        <IconTile icon={icon} tone={tone} />
        <Column flex={1} gap={2}>
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="caption" color="secondary">
            {explanation}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

/** The same status as `SyncStatusCard`, for a screen without entries. */
export function SyncStatusEmptyState(): ReactNode {
  const { status, label, icon, tone } = useSyncSummary();
  return <EmptyState icon={icon} tone={tone} title={label} message={useStatusExplanation(status)} />;
}
