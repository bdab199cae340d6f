import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import type { SignInFailure } from '../hooks/useSignIn';

export type SignInNotice = SignInFailure | 'offline' | 'expired';

export function SignInBanner({ notice }: { notice: SignInNotice }): ReactNode {
  const { t } = useTranslation();
  switch (notice) {
    case 'offline':
      return (
        <Banner icon="cloud-offline-outline" title={t('sync.offlineTitle')} message={t('auth.offline')} />
      );
    case 'expired':
      return <Banner icon="time-outline" message={t('errors.unauthorized')} />;
    case 'cancelled':
      return <Banner icon="information-circle-outline" tone="sky" message={t('auth.cancelled')} />;
    case 'account_deleted':
      return (
        <Banner
          icon="trash-outline"
          tone="red"
          title={t('errors.account_deleted')}
          message={t('auth.accountDeleted')}
        />
      );
    default:
      return <Banner icon="alert-circle-outline" tone="red" message={t(`errors.${notice}`)} />;
  }
}
