import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';

export function AddFirstContactButtons(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Button
        icon="download-outline"
        label={t('today.importContacts')}
        onPress={() => router.navigate('/import')}
      />
      <Button variant="text" label={t('today.addContact')} onPress={() => router.navigate('/contacts/new')} />
    </>
  );
}
