import type { CalendarDate } from '@domain/dates';
import { selectMandatesInRange, selectSalesInRange, type DateRange } from '@domain/propertyMilestones';
import type { Records } from '@domain/recordSet';
import {
  calculateSegmentRates,
  countTouchesByWeek,
  type SegmentRate,
  type WeekTouchCount,
} from './networkStats';
import { getPeriodRange, type StatsPeriod } from './periods';
import {
  calculateCommissionStats,
  calculatePipelineFunnel,
  calculateProspectingStats,
  type CommissionStats,
  type PipelineFunnel,
  type ProspectingStats,
} from './pipelineStats';
import { rankReferrers, type ReferrerStats } from './referrerStats';

export interface Stats {
  range: DateRange;
  commission: CommissionStats;
  touchCount: number;
  mandateCount: number;
  saleCount: number;
  weeks: WeekTouchCount[];
  segmentRates: SegmentRate[];
  funnel: PipelineFunnel;
  prospecting: ProspectingStats;
  referrers: ReferrerStats[];
}

export function calculateStats(records: Records, period: StatsPeriod, today: CalendarDate): Stats {
  const range = getPeriodRange(period, today);
  const properties = [...records.properties.values()];
  const mandates = selectMandatesInRange(properties, range);
  const sales = selectSalesInRange(properties, range);
  const weeks = countTouchesByWeek(records.touches, range);
  return {
    range,
    commission: calculateCommissionStats(properties, records.profile.yearlyTarget, range),
    touchCount: weeks.reduce((sum, week) => sum + week.touchCount, 0),
    mandateCount: mandates.length,
    saleCount: sales.length,
    weeks,
    segmentRates: calculateSegmentRates(records.contacts, today),
    funnel: calculatePipelineFunnel(properties, range),
    prospecting: calculateProspectingStats(records, range),
    referrers: rankReferrers(records.contacts, mandates, sales),
  };
}
