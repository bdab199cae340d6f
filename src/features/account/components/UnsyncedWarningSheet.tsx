import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { SheetHeader } from '@/components/sheets/SheetHeader';

export type UnsyncedWarningChoice = 'review' | 'signOut' | 'cancel';

interface UnsyncedWarningSheetProps {
  count: number;
  onChoose: (choice: UnsyncedWarningChoice) => void;
}

export function UnsyncedWarningSheet({ count, onChoose }: UnsyncedWarningSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SheetHeader
        title={t('account.signOut.unsyncedTitle', { count })}
        subtitle={t('account.signOut.unsyncedMessage', { count })}
      />
      <Column gap={8}>
        <Button label={t('account.signOut.review')} onPress={() => onChoose('review')} />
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
