import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { ErrorState, MissingRecordScreen } from '@/components/States';
import { useServices } from '@/runtime';

export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  useEffect(() => crashReporter.recordError(error), [crashReporter, error]);
  return (
    <Screen>
      <ErrorState message={t('errors.unknown_error')} onRetry={retry} />
    </Screen>
  );
}

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return <MissingRecordScreen title={t('common.missingPageTitle')} />;
}
