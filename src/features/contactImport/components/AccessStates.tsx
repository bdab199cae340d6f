import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/States';
import type { PressHandler } from '@/components/Touchable';
import { useRemainingContactCount } from '@/features/plans/hooks/useEntitlements';
import { openPaywall } from '@/features/plans/paywallRoute';
import { useErrorHandler } from '@/features/sync/hooks/useErrorHandler';
import { useServices } from '@/runtime';

function ManualEntryButton({ variant = 'text' }: { variant?: 'primary' | 'text' }): ReactNode {
  const { t } = useTranslation();
  const isLimitReached = useRemainingContactCount() === 0;
  return (
    <Button
      variant={variant}
      label={t('contactImport.addManually')}
      onPress={() => (isLimitReached ? openPaywall('contactLimit') : router.replace('/contacts/new'))}
    />
  );
}

export function PermissionExplanation({ onRequest }: { onRequest: PressHandler }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="shield-checkmark"
      title={t('contactImport.explanation.title')}
      message={t('contactImport.explanation.message')}
    >
      <Button label={t('common.continue')} onPress={onRequest} />
      <ManualEntryButton />
    </EmptyState>
  );
}

interface PermissionDeniedProps {
  canRequestAgain: boolean;
  onRequest: PressHandler;
}

export function PermissionDenied({ canRequestAgain, onRequest }: PermissionDeniedProps): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  const handleError = useErrorHandler();
  return (
    <EmptyState
      icon="lock-closed"
      title={t('contactImport.denied.title')}
      message={t('contactImport.denied.message')}
    >
      <Button
        label={t('contactImport.denied.openSettings')}
        onPress={() => links.openSettings().catch(handleError)}
      />
      {canRequestAgain && (
        <Button variant="text" label={t('contactImport.denied.requestAgain')} onPress={onRequest} />
      )}
      <ManualEntryButton />
    </EmptyState>
  );
}

export function NoSharedEntries({ onExtendAccess }: { onExtendAccess: PressHandler }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="eye-off"
      title={t('contactImport.limited.emptyTitle')}
      message={t('contactImport.limited.message')}
    >
      <Button label={t('contactImport.limited.choose')} onPress={onExtendAccess} />
      <ManualEntryButton />
    </EmptyState>
  );
}

export function EmptyAddressBook(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon="book" title={t('contactImport.empty.title')} message={t('contactImport.empty.message')}>
      <ManualEntryButton variant="primary" />
    </EmptyState>
  );
}

export function AddressBookError({ onRetry }: { onRetry: PressHandler }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert"
      tone="amber"
      title={t('common.errorTitle')}
      message={t('contactImport.readError')}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      <ManualEntryButton />
    </EmptyState>
  );
}
