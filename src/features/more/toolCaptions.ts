import { t } from 'i18next';
import { getFormatters } from '@/i18n/formatters';
import { getWeekStart, type CalendarDate } from '@domain/dates';
import { calculateRemainingCount, type Entitlements } from '@domain/entitlements';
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
  profile: Profile,
  entitlements: Entitlements,
  today: CalendarDate,
): string {
  if (!entitlements.hasProAccess) return t('more.campaignsLocked');
  // Until the first sync of a month, the cached counter is that of an earlier month.
  const usedCount = profile.usageMonth < today.slice(0, 7) ? 0 : profile.emailsMonth;
  const count = calculateRemainingCount(entitlements.emailLimit, usedCount);
  return count === null ? t('more.campaignsUnlimited') : t('more.campaignsCaption', { count });
}
