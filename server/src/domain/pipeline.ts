import { addDays, type CalendarDate } from './dates.ts';
import type { Stage } from './records.ts';

export const FOLLOW_UP_DAYS: Record<Stage, number | null> = {
  prospect: 7,
  valuation: 7,
  mandate: 14,
  offer: 3,
  agreement: 3,
  sold: null,
  lost: null,
};

export type OpenStage = Exclude<Stage, 'sold' | 'lost'>;

export function isOpenStage(stage: Stage): stage is OpenStage {
  return stage !== 'sold' && stage !== 'lost';
}

export function calculateFollowUpDate(stage: Stage, today: CalendarDate): CalendarDate | null {
  const dayCount = FOLLOW_UP_DAYS[stage];
  return dayCount === null ? null : addDays(today, dayCount);
}
