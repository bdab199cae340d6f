import { t } from 'i18next';
import { getFormatters } from '@/i18n/formatters';
import type { FunnelCounts } from '@domain/simulator';

export const FUNNEL_STEPS = ['contacts', 'mandates', 'sales'] as const;

export type FunnelStep = (typeof FUNNEL_STEPS)[number];

const UNKNOWN_COUNT_TEXT = '–';
/** Selects the plural unit for a count that is unknown. */
const PLURAL_COUNT = 2;

/** `counts` is null while an input is invalid. */
export function formatStepCount(counts: FunnelCounts | null, step: FunnelStep): string {
  return counts ? getFormatters().formatNumber(counts[step]) : UNKNOWN_COUNT_TEXT;
}

export function getStepUnit(counts: FunnelCounts | null, step: FunnelStep): string {
  return t(`simulator.unit.${step}`, { count: counts?.[step] ?? PLURAL_COUNT });
}

/** Such as `240 contacts, 24 mandates, 12 sales`. */
export function describeFunnelCounts(counts: FunnelCounts | null): string {
  return FUNNEL_STEPS.map((step) => `${formatStepCount(counts, step)} ${getStepUnit(counts, step)}`).join(
    ', ',
  );
}
