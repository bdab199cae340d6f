import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useFormatters } from '@/i18n/formatters';
import { useRecords } from '@/sync/hooks';

const COUNTED_COLLECTIONS = ['contacts', 'touches', 'properties', 'leads', 'buyers'] as const;

export function DeletionConsequences(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const records = useRecords();
  const counts = COUNTED_COLLECTIONS.flatMap((collection) => {
    const count = records[collection].size;
    return count === 0
      ? []
      : t(`account.deletion.counts.${collection}`, { count, value: formatNumber(count) });
  }).join(', ');

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="people" tone="red" />}
        title={t('account.deletion.recordsTitle')}
        caption={
          counts === ''
            ? t('account.deletion.recordsCaption')
            : t('account.deletion.recordsCaptionWithCounts', { counts })
        }
        lineCount={0}
      />
      <ListRow
        leading={<IconTile icon="lock-closed" tone="red" />}
        title={t('account.deletion.accessTitle')}
        caption={t('account.deletion.accessCaption')}
        lineCount={0}
      />
      <ListRow
        leading={<IconTile icon="trash" tone="red" />}
        title={t('account.deletion.erasureTitle')}
        caption={t('account.deletion.erasureCaption')}
        lineCount={0}
      />
    </ListCard>
  );
}
