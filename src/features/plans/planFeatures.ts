import { t } from 'i18next';
import { PRO_AI_USE_LIMIT, PRO_EMAIL_LIMIT } from '@domain/entitlements';
import type { PaidPlan } from '@domain/subscriptions';

export function listPlanFeatures(plan: PaidPlan): string[] {
  if (plan === 'unlimited')
    return [t('plans.paywall.features.everythingInPro'), t('plans.paywall.features.noCaps')];
  return [
    t('plans.paywall.features.contacts'),
    t('plans.paywall.features.pipeline'),
    t('plans.paywall.features.tools'),
    t('plans.paywall.features.caps', { aiUseLimit: PRO_AI_USE_LIMIT, emailLimit: PRO_EMAIL_LIMIT }),
  ];
}
