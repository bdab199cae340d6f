import { t } from 'i18next';
import { summarizeUsage } from '@/features/plans/usage';
import { getFormatters } from '@/i18n/formatters';
import { getWeekStart, type CalendarDate } from '@domain/dates';
import type { Entitlements } from '@domain/entitlements';
import type { Profile } from '@domain/records';
import type { Records } from '@domain/recordSet';
import { calculateMonthlyTargets, calculateYearlyTargets } from '@domain/simulator';

export function countWeekTouches(touches: Records['touches'], today: CalendarDate): number {
  const weekStart = getWeekStart(today);
  return [...touches.values()].filter(({ localDate }) => localDate >= weekStart && localDate <= today).length;
}

export function formatSimulatorCaption(profile: Profile, { hasProAccess }: Entitlements): string {
  if (!hasProAccess) return t('more.simulatorLocked');
  const count = calculateMonthlyTargets(calculateYearlyTargets(profile)).contacts;
  return t('more.simulatorCaption', { count, value: getFormatters().formatNumber(count) });
}

export function formatCampaignsCaption(
  records: Records,
  entitlements: Entitlements,
  today: CalendarDate,
): string {
  if (!entitlements.hasProAccess) return t('more.campaignsLocked');
  const count = summarizeUsage(records, entitlements, today).emails.remainingCount;
  return count === null ? t('more.campaignsUnlimited') : t('more.campaignsCaption', { count });
}
