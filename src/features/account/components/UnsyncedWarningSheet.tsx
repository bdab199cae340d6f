import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { SheetHeader } from '@/components/sheets/SheetHeader';

export type UnsyncedWarningChoice = 'reviewChanges' | 'reviewDrafts' | 'signOut' | 'cancel';

/** The outbox entries and the campaign drafts that the server does not have. */
export interface UnsyncedCounts {
  changeCount: number;
  draftCount: number;
}

interface UnsyncedWarningSheetProps extends UnsyncedCounts {
  onChoose: (choice: UnsyncedWarningChoice) => void;
}

export function UnsyncedWarningSheet({
  changeCount,
  draftCount,
  onChoose,
}: UnsyncedWarningSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SheetHeader
        title={t('account.signOut.unsyncedTitle')}
        subtitle={t('account.signOut.unsyncedMessage')}
      />
      <ListCard>
        {changeCount > 0 && (
          <ListRow
            title={t('account.signOut.changeCount', { count: changeCount })}
            caption={t('account.signOut.reviewChanges')}
            leading={<IconTile icon="cloud-upload" tone="amber" />}
            hasChevron
            onPress={() => onChoose('reviewChanges')}
          />
        )}
        {draftCount > 0 && (
          <ListRow
            title={t('account.signOut.draftCount', { count: draftCount })}
            caption={t('account.signOut.reviewDrafts')}
            leading={<IconTile icon="mail" tone="amber" />}
            hasChevron
            onPress={() => onChoose('reviewDrafts')}
          />
        )}
      </ListCard>
      <Column gap={8}>
        <Button
          variant="danger"
          label={t('account.signOut.confirmAnyway')}
          onPress={() => onChoose('signOut')}
        />
        <Button variant="secondary" label={t('common.cancel')} onPress={() => onChoose('cancel')} />
      </Column>
    </>
  );
}
