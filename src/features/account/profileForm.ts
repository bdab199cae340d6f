import { t } from 'i18next';
import { z } from 'zod';
import {
  createAmountSchema,
  createTextSchema,
  makeOptional,
  nameSchema,
} from '@/components/forms/fieldSchemas';
import { getFormatters } from '@/i18n/formatters';
import { parseAmount } from '@/utils/numberParsing';
import { LIMITS } from '@domain/limits';
import type { Profile } from '@domain/records';
import { calculateRequiredSales } from '@domain/simulator';

export const profileFormSchema = z.object({
  displayName: nameSchema,
  emailSignature: makeOptional(createTextSchema(LIMITS.signatureLength)),
  yearlyTarget: createAmountSchema(),
  avgCommission: createAmountSchema(),
});

export function getProfileFormValues(profile: Profile): z.input<typeof profileFormSchema> {
  const { formatNumber } = getFormatters();
  return {
    displayName: profile.displayName,
    emailSignature: profile.emailSignature ?? '',
    yearlyTarget: formatNumber(profile.yearlyTarget),
    avgCommission: formatNumber(profile.avgCommission),
  };
}

/** Returns undefined while either text is not a positive amount. */
export function formatSalesHint(yearlyTargetText: string, avgCommissionText: string): string | undefined {
  const yearlyTarget = parseAmount(yearlyTargetText);
  const avgCommission = parseAmount(avgCommissionText);
  if (!yearlyTarget || !avgCommission) return undefined;
  const count = calculateRequiredSales(yearlyTarget, avgCommission);
  return t('account.profile.salesHint', { count, value: getFormatters().formatNumber(count) });
}
