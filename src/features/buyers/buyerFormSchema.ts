import { t } from 'i18next';
import { z } from 'zod';
import {
  createAmountSchema,
  createWholeNumberSchema,
  makeOptional,
  nameSchema,
} from '@/components/forms/fieldSchemas';
import type { ContactSelection } from '@/features/contacts/contactSelection';
import { getFormatters } from '@/i18n/formatters';
import { calculateBuyerScore, isBudgetRangeValid } from '@domain/buyerScore';
import { LIMITS } from '@domain/limits';
import { FINANCING_STATUSES, PROPERTY_TYPES, URGENCIES, type Buyer } from '@domain/records';

const fieldSchemas = {
  contact: z.custom<ContactSelection | null>().transform((selection, context) => {
    if (selection === null) context.addIssue(t('buyers.form.contactRequired'));
    return selection ?? z.NEVER;
  }),
  budgetMin: makeOptional(createAmountSchema(0)),
  budgetMax: makeOptional(createAmountSchema()),
  city: makeOptional(nameSchema),
  type: z.enum(PROPERTY_TYPES).nullable(),
  roomsMin: makeOptional(createWholeNumberSchema(0, LIMITS.roomCount)),
  financing: z.enum(FINANCING_STATUSES).nullable(),
  urgency: z.enum(URGENCIES).nullable(),
};

export const buyerFormSchema = z.object(fieldSchemas).refine(isBudgetRangeValid, {
  path: ['budgetMin'],
  error: () => t('buyers.form.budgetRangeError'),
  // By default zod skips this check while any other field is invalid.
  when: ({ issues }) => !issues.some(({ path }) => path?.[0] === 'budgetMin' || path?.[0] === 'budgetMax'),
});

export type BuyerFormValues = z.input<typeof buyerFormSchema>;
export type BuyerFormOutput = z.output<typeof buyerFormSchema>;

function formatOptionalNumber(value: number | null = null): string {
  return value === null ? '' : getFormatters().formatNumber(value);
}

export function getBuyerFormValues(buyer: Partial<Buyer>): BuyerFormValues {
  return {
    contact: buyer.contactId ? { id: buyer.contactId } : null,
    budgetMin: formatOptionalNumber(buyer.budgetMin),
    budgetMax: formatOptionalNumber(buyer.budgetMax),
    city: buyer.city ?? '',
    type: buyer.type ?? null,
    roomsMin: formatOptionalNumber(buyer.roomsMin),
    financing: buyer.financing ?? null,
    urgency: buyer.urgency ?? null,
  };
}

/** Scores a form that is still being filled in. An invalid field counts as blank. */
export function calculateFormScore(values: Partial<Omit<BuyerFormValues, 'contact'>>): number {
  return calculateBuyerScore({
    budgetMin: fieldSchemas.budgetMin.safeParse(values.budgetMin).data ?? null,
    budgetMax: fieldSchemas.budgetMax.safeParse(values.budgetMax).data ?? null,
    city: fieldSchemas.city.safeParse(values.city).data ?? null,
    type: values.type ?? null,
    roomsMin: fieldSchemas.roomsMin.safeParse(values.roomsMin).data ?? null,
    financing: values.financing ?? null,
    urgency: values.urgency ?? null,
  });
}
