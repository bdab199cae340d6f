import { z } from 'zod';
import {
  createAmountSchema,
  createWholeNumberSchema,
  makeOptional,
  nameSchema,
} from '@/components/forms/fieldSchemas';
import type { ContactSelection } from '@/features/contacts/contactSelection';
import { getFormatters } from '@/i18n/formatters';
import { LIMITS } from '@domain/limits';
import { PROPERTY_TYPES, type Property } from '@domain/records';

export const OPEN_STAGES = ['prospect', 'valuation', 'mandate', 'offer', 'agreement'] as const;

export const propertyFormSchema = z
  .object({
    title: nameSchema,
    city: nameSchema,
    type: z.enum(PROPERTY_TYPES),
    rooms: makeOptional(createWholeNumberSchema(0, LIMITS.roomCount)),
    price: createAmountSchema(),
    seller: z.custom<ContactSelection | null>(),
    stage: z.enum(OPEN_STAGES),
  })
  .transform(({ seller, stage, rooms, ...details }) => ({
    seller,
    stage,
    details: { ...details, rooms: rooms ?? 0 },
  }));

type PropertyFormInput = z.input<typeof propertyFormSchema>;
export type PropertyFormOutput = z.output<typeof propertyFormSchema>;

export function buildPropertyFormInput(property: Partial<Property>): PropertyFormInput {
  return {
    title: property.title ?? '',
    city: property.city ?? '',
    type: property.type ?? 'flat',
    rooms: property.rooms ? String(property.rooms) : '',
    price: property.price ? getFormatters().formatNumber(property.price) : '',
    seller: property.sellerId ? { id: property.sellerId } : null,
    stage: OPEN_STAGES.find((stage) => stage === property.stage) ?? 'prospect',
  };
}
