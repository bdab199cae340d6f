import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import type { TextLinkProps } from '@/components/TextLink';
import { useProfile } from '@/sync/hooks';

/** The French rule on prospecting without consent. Renders nothing for a profile in another country. */
export function ConsentNotice({ action }: { action?: TextLinkProps }): ReactNode {
  const { t } = useTranslation();
  if (useProfile().countryCode !== 'FR') return null;
  return <Banner icon="shield-outline" message={t('prospecting.consent.frenchNotice')} action={action} />;
}
