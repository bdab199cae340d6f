import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { openPaywall } from '@/features/plans/paywallRoute';

/** On the free plan, replaces the due tasks of the Pro modules. */
export function LockedTasksRow({ taskCount }: { taskCount: number }): ReactNode {
  const { t } = useTranslation();
  if (taskCount === 0) return null;
  return (
    <ListCard>
      <ListRow
        hasChevron
        title={t('today.lockedTitle', { count: taskCount })}
        caption={t('today.lockedCaption')}
        leading={<IconTile icon="lock-closed" tone="violet" />}
        onPress={() => openPaywall('pipeline')}
      />
    </ListCard>
  );
}
