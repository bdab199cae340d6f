import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/Icon';
import { useSyncState } from '@/sync/hooks';
import type { Tone } from '@/theme/colors';
import { getSyncStatus, type SyncStatus } from '../syncStatus';

interface SyncSummary {
  status: SyncStatus;
  label: string;
  icon: IconName;
  tone: Tone;
}

const APPEARANCES: Record<SyncStatus, Pick<SyncSummary, 'icon' | 'tone'>> = {
  rejected: { icon: 'alert-circle-outline', tone: 'red' },
  offline: { icon: 'cloud-offline-outline', tone: 'amber' },
  failed: { icon: 'warning-outline', tone: 'amber' },
  saving: { icon: 'cloud-upload-outline', tone: 'sky' },
  saved: { icon: 'cloud-done-outline', tone: 'emerald' },
};

export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation();
  const status = useSyncState(getSyncStatus);
  const count = useSyncState((state) => state.rejectedEntries.length || state.pendingEntries.length);
  const labelKey = status === 'offline' && count > 0 ? 'offlinePending' : status;
  return { status, label: t(`unsyncedChanges.status.${labelKey}`, { count }), ...APPEARANCES[status] };
}
