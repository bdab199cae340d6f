import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalPage } from '../components/LegalPage';

const SECTIONS = [
  { key: 'storedData', icon: 'folder-open' },
  { key: 'hosting', icon: 'server' },
  { key: 'addressBook', icon: 'people' },
  { key: 'messages', icon: 'chatbubbles' },
  { key: 'referrals', icon: 'gift' },
  { key: 'crashReports', icon: 'bug' },
  { key: 'rights', icon: 'download' },
  { key: 'deletion', icon: 'trash' },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <LegalPage
      title={t('legal.privacy.title')}
      summary={{
        icon: 'shield-checkmark',
        title: t('legal.privacy.summary.title'),
        body: t('legal.privacy.summary.body'),
      }}
      sections={SECTIONS.map(({ key, icon }) => ({
        icon,
        title: t(`legal.privacy.${key}.title`),
        body: t(`legal.privacy.${key}.body`),
      }))}
    />
  );
}
