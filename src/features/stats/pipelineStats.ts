import { FUNNEL_STAGES } from '@/features/pipeline/propertyLists';
import { countDaysBetween } from '@domain/dates';
import { getLeadStatus, type LeadStatus } from '@domain/leads';
import { isOpenStage } from '@domain/pipeline';
import { isInRange, selectSalesInRange, type DateRange } from '@domain/propertyMilestones';
import type { Property, Stage } from '@domain/records';
import type { Records } from '@domain/recordSet';

const DAYS_PER_YEAR = 365;

export interface CommissionStats {
  earnedAmount: number;
  /** From the sales dated after the range. */
  expectedAmount: number;
  /** The yearly target, prorated by the days in the range. */
  targetAmount: number;
}

export interface PipelineFunnel {
  /** Each count includes the properties that went further. */
  stages: { stage: Stage; propertyCount: number }[];
  propertyCount: number;
  lostCount: number;
}

export interface ProspectingStats {
  leadCount: number;
  leadCountByStatus: Record<LeadStatus, number>;
  /** From 0 to 1. */
  conversionRate: number;
}

function sumCommissions(properties: readonly Property[]): number {
  return properties.reduce((sum, property) => sum + (property.commissionAmount ?? 0), 0);
}

function isSaleAfterRange({ soldAt }: Property, range: DateRange): boolean {
  return soldAt !== null && soldAt > range.endDate;
}

export function calculateCommissionStats(
  properties: readonly Property[],
  yearlyTarget: number,
  range: DateRange,
): CommissionStats {
  const dayCount = Math.min(countDaysBetween(range.startDate, range.endDate) + 1, DAYS_PER_YEAR);
  return {
    earnedAmount: sumCommissions(selectSalesInRange(properties, range)),
    expectedAmount: sumCommissions(properties.filter((property) => isSaleAfterRange(property, range))),
    targetAmount: Math.ceil((yearlyTarget * dayCount) / DAYS_PER_YEAR),
  };
}

function isClosedBeforeRange({ stage, soldAt, stageHistory }: Property, range: DateRange): boolean {
  const closingDate = stage === 'lost' ? (stageHistory.at(-1)?.date ?? null) : soldAt;
  return closingDate !== null && closingDate < range.startDate;
}

/** A lost property counts at the stage from which it was lost, and an upcoming sale as an agreement. */
function getReachedStage(property: Property, range: DateRange): Stage {
  if (isSaleAfterRange(property, range)) return 'agreement';
  if (property.stage !== 'lost') return property.stage;
  return property.stageHistory.filter(({ stage }) => isOpenStage(stage)).at(-1)?.stage ?? 'prospect';
}

/** Covers the properties that were open on at least one day of `range`, which ends today. */
export function calculatePipelineFunnel(properties: readonly Property[], range: DateRange): PipelineFunnel {
  const rangeProperties = properties.filter((property) => !isClosedBeforeRange(property, range));
  const reachedIndexes = rangeProperties.map((property) =>
    FUNNEL_STAGES.indexOf(getReachedStage(property, range)),
  );
  return {
    stages: FUNNEL_STAGES.map((stage, stageIndex) => ({
      stage,
      propertyCount: reachedIndexes.filter((index) => index >= stageIndex).length,
    })),
    propertyCount: rangeProperties.length,
    lostCount: rangeProperties.filter(({ stage }) => stage === 'lost').length,
  };
}

/** Covers the leads that were started or converted in `range`, which ends today. */
export function calculateProspectingStats(
  { leads, sequences }: Pick<Records, 'leads' | 'sequences'>,
  range: DateRange,
): ProspectingStats {
  const leadCountByStatus = { active: 0, converted: 0, closed: 0 };
  let leadCount = 0;
  for (const lead of leads.values()) {
    const sequence = sequences.get(lead.sequenceId);
    if (!isInRange(sequence?.startAt ?? null, range) && !isInRange(lead.convertedAt, range)) continue;
    leadCountByStatus[getLeadStatus(lead, sequence, range.endDate)] += 1;
    leadCount += 1;
  }
  const conversionRate = leadCount === 0 ? 0 : leadCountByStatus.converted / leadCount;
  return { leadCount, leadCountByStatus, conversionRate };
}
