import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FREE_CONTACT_LIMIT,
  PRO_AI_USE_LIMIT,
  PRO_EMAIL_LIMIT,
  REFERRED_TRIAL_DAYS,
  TRIAL_DAYS,
} from '@domain/entitlements';
import { LegalPage } from '../components/LegalPage';

const SECTIONS = [
  { key: 'plans', icon: 'ribbon' },
  { key: 'planEnd', icon: 'hourglass' },
  { key: 'referrals', icon: 'gift' },
  { key: 'contacts', icon: 'people' },
  { key: 'suggestions', icon: 'sparkles' },
  { key: 'offline', icon: 'cloud-offline' },
  { key: 'leaving', icon: 'exit' },
] as const;

const PLAN_VALUES = {
  trialDays: TRIAL_DAYS,
  referredTrialDays: REFERRED_TRIAL_DAYS,
  contactLimit: FREE_CONTACT_LIMIT,
  aiUseLimit: PRO_AI_USE_LIMIT,
  emailLimit: PRO_EMAIL_LIMIT,
};

export function TermsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <LegalPage
      title={t('legal.terms.title')}
      summary={{
        icon: 'document-text',
        title: t('legal.terms.summary.title'),
        body: t('legal.terms.summary.body'),
      }}
      sections={SECTIONS.map(({ key, icon }) => ({
        icon,
        title: t(`legal.terms.${key}.title`),
        body: t(`legal.terms.${key}.body`, PLAN_VALUES),
      }))}
    />
  );
}
