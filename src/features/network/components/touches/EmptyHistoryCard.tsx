import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';

export function EmptyHistoryCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        title={t('network.history.emptyTitle')}
        caption={t('network.history.emptyMessage')}
        lineCount={0}
        leading={<IconTile icon="chatbubbles" tone="emerald" />}
      />
    </ListCard>
  );
}
