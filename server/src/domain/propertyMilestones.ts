import type { CalendarDate } from './dates.ts';
import { hasMandate } from './matches.ts';
import type { Property } from './records.ts';

/** Both dates are included. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export function isInRange(date: CalendarDate | null, range: DateRange): boolean {
  return date !== null && date >= range.startDate && date <= range.endDate;
}

/**
 * Returns the date on which the property first reached the mandate stage or a later one.
 * A sale entered afterwards with an earlier `soldAt` had its mandate by that date.
 */
export function getMandateDate({ stageHistory, soldAt }: Property): CalendarDate | null {
  const date = stageHistory.find(({ stage }) => hasMandate(stage))?.date ?? null;
  return date !== null && soldAt !== null && soldAt < date ? soldAt : date;
}

export function selectMandatesInRange(properties: readonly Property[], range: DateRange): Property[] {
  return properties.filter((property) => isInRange(getMandateDate(property), range));
}

export function selectSalesInRange(properties: readonly Property[], range: DateRange): Property[] {
  return properties.filter((property) => isInRange(property.soldAt, range));
}
