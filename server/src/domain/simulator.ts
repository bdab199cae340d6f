import { getMonthStart, type CalendarDate } from './dates.ts';
import { FULL_RATE } from './limits.ts';
import {
  isInRange,
  selectMandatesInRange,
  selectSalesInRange,
  type DateRange,
} from './propertyMilestones.ts';
import type { Profile } from './records.ts';
import type { Records } from './recordSet.ts';

const MONTHS_PER_YEAR = 12;

export type SimulatorInputs = Pick<
  Profile,
  'yearlyTarget' | 'avgCommission' | 'mandateToSaleRate' | 'contactToMandateRate'
>;

export interface FunnelCounts {
  contacts: number;
  mandates: number;
  sales: number;
}

type ActivityRecords = Pick<Records, 'contacts' | 'touches' | 'properties'>;

export function calculateRequiredSales(yearlyTarget: number, avgCommission: number): number {
  return Math.ceil(yearlyTarget / avgCommission);
}

/** Divides two integers, because `21 / 0.7` is slightly above 30 in floating point. */
function calculateRequiredCount(resultCount: number, rateInBasisPoints: number): number {
  return Math.ceil((resultCount * FULL_RATE) / rateInBasisPoints);
}

/** Every input must be a positive integer, as the profile's schema guarantees. */
export function calculateYearlyTargets(inputs: SimulatorInputs): FunnelCounts {
  const sales = calculateRequiredSales(inputs.yearlyTarget, inputs.avgCommission);
  const mandates = calculateRequiredCount(sales, inputs.mandateToSaleRate);
  const contacts = calculateRequiredCount(mandates, inputs.contactToMandateRate);
  return { contacts, mandates, sales };
}

function calculateMonthlyCount(yearlyCount: number): number {
  return Math.round((yearlyCount * 10) / MONTHS_PER_YEAR) / 10;
}

/** Each figure is rounded to one decimal. */
export function calculateMonthlyTargets(yearlyTargets: FunnelCounts): FunnelCounts {
  return {
    contacts: calculateMonthlyCount(yearlyTargets.contacts),
    mandates: calculateMonthlyCount(yearlyTargets.mandates),
    sales: calculateMonthlyCount(yearlyTargets.sales),
  };
}

function countTouchedProspects({ contacts, touches }: ActivityRecords, range: DateRange): number {
  const prospectIds = new Set<string>();
  for (const { contactId, localDate } of touches.values()) {
    if (isInRange(localDate, range) && contacts.get(contactId)?.segment === 'prospect')
      prospectIds.add(contactId);
  }
  return prospectIds.size;
}

/** Counts from the first day of the month to `today`, so a sale dated in the future is left out. */
export function calculateMonthActuals(records: ActivityRecords, today: CalendarDate): FunnelCounts {
  const range = { startDate: getMonthStart(today), endDate: today };
  const properties = [...records.properties.values()];
  return {
    contacts: countTouchedProspects(records, range),
    mandates: selectMandatesInRange(properties, range).length,
    sales: selectSalesInRange(properties, range).length,
  };
}
