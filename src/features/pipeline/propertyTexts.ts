import { t } from 'i18next';
import type { ChipOption } from '@/components/Chips';
import { getFormatters } from '@/i18n/formatters';
import { getLocalDate } from '@/utils/localDates';
import { countDaysBetween, type CalendarDate } from '@domain/dates';
import {
  PROPERTY_TYPES,
  STAGES,
  type Property,
  type PropertyDetails,
  type PropertyType,
} from '@domain/records';
import { PROPERTY_TYPE_ICONS } from './appearance';

export function getPropertyTypeOptions(): ChipOption<PropertyType>[] {
  return PROPERTY_TYPES.map((type) => ({
    value: type,
    label: t(`terms.propertyType.${type}`),
    icon: PROPERTY_TYPE_ICONS[type],
  }));
}

/** Such as `Flat · 3 rooms · Lyon`. */
export function describeProperty({ type, rooms, city }: PropertyDetails): string {
  if (type === 'flat' && rooms > 0) return `${t('pipeline.flatSize', { count: rooms })} · ${city}`;
  return [t(`terms.propertyType.${type}`), rooms > 0 && t('units.rooms', { count: rooms }), city]
    .filter(Boolean)
    .join(' · ');
}

function getStageStartDate({ stageHistory, stageChangedAt }: Property): CalendarDate {
  return stageHistory.at(-1)?.date ?? getLocalDate(stageChangedAt);
}

/** Returns the next follow-up of an open property, or the date of its sale or loss. */
export function describePropertyStatus(property: Property, today: CalendarDate): string {
  const { formatDate } = getFormatters();
  const { soldAt, nextFollowUpAt } = property;
  if (soldAt !== null)
    return t(soldAt > today ? 'pipeline.saleExpectedOn' : 'pipeline.soldOn', { date: formatDate(soldAt) });
  if (nextFollowUpAt === null) return t('pipeline.lostOn', { date: formatDate(getStageStartDate(property)) });
  if (nextFollowUpAt > today) return t('pipeline.followUp.upcoming', { date: formatDate(nextFollowUpAt) });
  if (nextFollowUpAt === today) return t('pipeline.followUp.today');
  return t('pipeline.followUp.overdue', { count: countDaysBetween(nextFollowUpAt, today) });
}

/** Such as `for 16 days · next: Offer`, for a property at an open stage. */
export function describeStageProgress(property: Property, today: CalendarDate): string {
  const dayCount = countDaysBetween(getStageStartDate(property), today);
  const duration = dayCount > 0 ? t('pipeline.stageDuration', { count: dayCount }) : t('pipeline.sinceToday');
  const nextStage = STAGES[STAGES.indexOf(property.stage) + 1] ?? 'sold';
  return `${duration} · ${t('pipeline.nextStage', { stage: t(`terms.stage.${nextStage}`) })}`;
}

/** Returns null for a property that is not sold. */
export function describeCommission(
  { soldAt, commissionAmount }: Property,
  today: CalendarDate,
): string | null {
  if (soldAt === null || commissionAmount === null) return null;
  const amount = getFormatters().formatMoney(commissionAmount);
  return t(soldAt > today ? 'pipeline.sale.expectedCommission' : 'pipeline.sale.earnedCommission', {
    amount,
  });
}
