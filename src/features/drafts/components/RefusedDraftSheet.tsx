import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { SheetHeader } from '@/components/sheets/SheetHeader';
import { getShortName } from '@domain/names';
import type { Contact } from '@domain/records';

interface RefusedDraftSheetProps {
  contact: Contact;
  onClose: () => void;
}

export function RefusedDraftSheet({ contact, onClose }: RefusedDraftSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SheetHeader title={t('drafts.title', { name: getShortName(contact.name) })} />
      <Banner icon="hand-left-outline" tone="red" message={t('errors.contact_refused')} />
      <Button variant="secondary" label={t('common.close')} onPress={onClose} />
    </>
  );
}
