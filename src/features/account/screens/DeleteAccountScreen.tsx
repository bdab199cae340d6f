import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Checkbox } from '@/components/Checkbox';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useEntitlements } from '@/features/plans/hooks/useEntitlements';
import { getErrorMessage } from '@/features/sync/hooks/useErrorHandler';
import { useRuntime } from '@/runtime';
import { useSession } from '@/session/useSession';
import { useIsOnline } from '@/sync/hooks';
import { requestAccountDeletion } from '../api/accountApi';
import { DeletionConsequences } from '../components/DeletionConsequences';
import { openExportSheet } from '../components/ExportSheet';

function DeletionFooter(): ReactNode {
  const { t } = useTranslation();
  const { sessionManager } = useRuntime();
  const { httpClient, storage } = useSession();
  const isOnline = useIsOnline();
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  async function deleteAccount(): Promise<void> {
    await requestAccountDeletion(httpClient);
    // A concurrent request can get its 401 first. That ends the session, and `signOut` then wipes nothing.
    await Promise.all([sessionManager.signOut(), storage.wipeStorage()]);
    showToast({ message: t('account.deletion.done') });
  }
  const { mutate, isPending, error } = useMutation({ mutationFn: deleteAccount });

  return (
    <>
      {!isOnline && (
        <Banner
          icon="cloud-offline-outline"
          title={t('sync.offlineTitle')}
          message={t('account.deletion.offline')}
        />
      )}
      {isOnline && error && (
        <Banner icon="alert-circle-outline" tone="red" message={getErrorMessage(error)} />
      )}
      <Checkbox
        label={t('account.deletion.acknowledge')}
        isChecked={isAcknowledged}
        onChange={setIsAcknowledged}
      />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('account.deletion.action')}
        disabled={!isAcknowledged || !isOnline}
        isBusy={isPending}
        onPress={() => mutate()}
      />
    </>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { plan } = useEntitlements();
  return (
    <Screen header={<Header title={t('account.deletion.title')} />} footer={<DeletionFooter />}>
      <Text role="heading" variant="title" style={styles.heading}>
        {t('account.deletion.heading')}
      </Text>
      <DeletionConsequences />
      {plan !== 'free' && <Banner icon="card-outline" message={t('account.deletion.subscriptionNotice')} />}
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('account.deletion.exportFirst')}
        onPress={openExportSheet}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { padding: 4 } });
