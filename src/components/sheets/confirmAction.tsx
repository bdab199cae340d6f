import { t } from 'i18next';
import { Button } from '../Button';
import { Column } from '../Layout';
import { SheetHeader } from './SheetHeader';
import { openSheet } from './sheetStore';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export async function confirmAction({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
}: Confirmation): Promise<boolean> {
  const isConfirmed = await openSheet<boolean>((closeSheet) => (
    <>
      <SheetHeader title={title} subtitle={message} />
      <Column gap={8}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => closeSheet(true)}
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="secondary"
          onPress={() => closeSheet(false)}
        />
      </Column>
    </>
  ));
  return isConfirmed === true;
}

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
    isDestructive: true,
  });
}
