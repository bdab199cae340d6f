import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { openSheet } from '@/components/sheets/sheetStore';
import type { Contact } from '@domain/records';
import { LogTouchSheet } from './LogTouchSheet';

export function LogTouchButton({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      icon="add"
      label={t('network.touch.log')}
      onPress={() => openSheet((closeSheet) => <LogTouchSheet contact={contact} onClose={closeSheet} />)}
    />
  );
}
