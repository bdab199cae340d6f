import { z } from 'zod';
import { createAmountSchema, rateSchema } from '@/components/forms/fieldSchemas';
import { getFormatters } from '@/i18n/formatters';
import { FULL_RATE } from '@domain/limits';
import type { SimulatorInputs } from '@domain/simulator';

export const simulatorFormSchema = z.object({
  yearlyTarget: createAmountSchema(),
  avgCommission: createAmountSchema(),
  contactToMandateRate: rateSchema,
  mandateToSaleRate: rateSchema,
});

export type SimulatorFormValues = z.input<typeof simulatorFormSchema>;
export type SimulatorFieldName = keyof SimulatorInputs;

/** The usual values. A typed value can lie outside its slider's range. */
export const SLIDER_RANGES: Record<SimulatorFieldName, { min: number; max: number; step: number }> = {
  yearlyTarget: { min: 10_000, max: 200_000, step: 1_000 },
  avgCommission: { min: 1_000, max: 20_000, step: 100 },
  contactToMandateRate: { min: 100, max: 5_000, step: 50 },
  mandateToSaleRate: { min: 500, max: FULL_RATE, step: 100 },
};

export function formatFieldValue(name: SimulatorFieldName, value: number): string {
  const { formatMoney, formatRate } = getFormatters();
  return name === 'yearlyTarget' || name === 'avgCommission' ? formatMoney(value) : formatRate(value);
}

/** Returns null for invalid text. */
export function parseFieldValue(name: SimulatorFieldName, text: string): number | null {
  return simulatorFormSchema.shape[name].safeParse(text).data ?? null;
}

export function getSimulatorFormValues(inputs: SimulatorInputs): SimulatorFormValues {
  return {
    yearlyTarget: formatFieldValue('yearlyTarget', inputs.yearlyTarget),
    avgCommission: formatFieldValue('avgCommission', inputs.avgCommission),
    contactToMandateRate: formatFieldValue('contactToMandateRate', inputs.contactToMandateRate),
    mandateToSaleRate: formatFieldValue('mandateToSaleRate', inputs.mandateToSaleRate),
  };
}
