import { calculateOnCadenceRate } from '@domain/cadence';
import { addDays, getWeekStart, type CalendarDate } from '@domain/dates';
import { isInRange, type DateRange } from '@domain/propertyMilestones';
import { SEGMENTS, type Segment } from '@domain/records';
import { filterByField, type Records } from '@domain/recordSet';
import { DAYS_PER_WEEK } from './periods';

export interface WeekTouchCount {
  /** A Monday, except for a first week that the range cuts short. */
  startDate: CalendarDate;
  touchCount: number;
}

export interface SegmentRate {
  segment: Segment;
  onCadenceRate: number;
}

function countTouchesByDate(touches: Records['touches'], range: DateRange): Map<CalendarDate, number> {
  const touchCounts = new Map<CalendarDate, number>();
  for (const { localDate } of touches.values()) {
    if (isInRange(localDate, range)) touchCounts.set(localDate, (touchCounts.get(localDate) ?? 0) + 1);
  }
  return touchCounts;
}

/** Returns every week of `range`, oldest first. Counting by date first keeps date parsing out of the loop over the touches. */
export function countTouchesByWeek(touches: Records['touches'], range: DateRange): WeekTouchCount[] {
  const weeksByMonday = new Map<CalendarDate, WeekTouchCount>();
  for (
    let monday = getWeekStart(range.startDate);
    monday <= range.endDate;
    monday = addDays(monday, DAYS_PER_WEEK)
  ) {
    weeksByMonday.set(monday, {
      startDate: monday < range.startDate ? range.startDate : monday,
      touchCount: 0,
    });
  }
  for (const [date, touchCount] of countTouchesByDate(touches, range)) {
    const week = weeksByMonday.get(getWeekStart(date));
    if (week) week.touchCount += touchCount;
  }
  return [...weeksByMonday.values()];
}

/** Leaves out the segments in which no contact has reminders. */
export function calculateSegmentRates(contacts: Records['contacts'], today: CalendarDate): SegmentRate[] {
  return SEGMENTS.flatMap((segment) => {
    const onCadenceRate = calculateOnCadenceRate(filterByField(contacts, 'segment', segment), today);
    return onCadenceRate === null ? [] : [{ segment, onCadenceRate }];
  });
}
