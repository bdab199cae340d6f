import { z } from 'zod';
import { FULL_RATE, LIMITS } from '../../domain/limits.ts';
import { PLANS, type Profile } from '../../domain/records.ts';
import {
  amountSchema,
  countryCodeSchema,
  createTextSchema,
  idSchema,
  localeSchema,
  nameSchema,
  timestampSchema,
  timeZoneSchema,
} from '../../http/fieldSchemas.ts';

const MAX_PUSH_TOKEN_LENGTH = 4096;

const rateSchema = z.int().min(1).max(FULL_RATE).describe('In basis points');

export const editableProfileSchema = z.strictObject({
  displayName: nameSchema,
  yearlyTarget: amountSchema.min(1),
  avgCommission: amountSchema.min(1),
  mandateToSaleRate: rateSchema,
  contactToMandateRate: rateSchema,
  pushToken: createTextSchema(MAX_PUSH_TOKEN_LENGTH).nullable(),
  timeZone: timeZoneSchema,
  locale: localeSchema,
  countryCode: countryCodeSchema,
  emailSignature: createTextSchema(LIMITS.signatureLength).nullable(),
  onboardedAt: timestampSchema.nullable(),
});

export const profileSchema = z
  .object({
    id: idSchema,
    ...editableProfileSchema.shape,
    displayName: z.string().describe('Can be empty before onboarding'),
    email: z.string().nullable(),
    plan: z.enum(PLANS),
    trialEndsAt: timestampSchema.nullable(),
    proUntil: timestampSchema.nullable(),
    unlimitedUntil: timestampSchema.nullable(),
    referralCode: z.string(),
    referredBy: idSchema.nullable(),
    usageMonth: z.string(),
    aiUsesMonth: z.int(),
    emailsMonth: z.int(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Profile' }) satisfies z.ZodType<Profile>;
