import { z } from 'zod';
import { LIMITS } from '../../domain/limits.ts';
import {
  CHANNELS,
  CLOSE_REASONS,
  CONSENT_STATUSES,
  CONTACT_SOURCES,
  FINANCING_STATUSES,
  PROPERTY_TYPES,
  SEGMENTS,
  SEQUENCE_KINDS,
  SEQUENCE_STATUSES,
  STAGES,
  STORED_TASK_KINDS,
  TASK_KINDS,
  TASK_STATUSES,
  URGENCIES,
} from '../../domain/records.ts';
import type { RecordLists } from '../../domain/recordSet.ts';
import {
  amountSchema,
  createTextSchema,
  dateSchema,
  emailSchema,
  idSchema,
  nameSchema,
  notesSchema,
  timestampSchema,
} from '../../http/fieldSchemas.ts';

const LEAP_YEAR = 2000;

const birthdaySchema = z
  .string()
  .refine((text) => dateSchema.safeParse(`${LEAP_YEAR}-${text}`).success, 'expected MM-DD');
const roomCountSchema = z.int().min(0).max(LIMITS.roomCount);
const ownedRecordShape = { id: idSchema, ownerId: idSchema };

export const contactSchema = z.object({
  ...ownedRecordShape,
  name: nameSchema,
  phoneE164: z
    .string()
    .regex(/^\+[1-9]\d{5,14}$/)
    .nullable(),
  email: emailSchema.nullable(),
  segment: z.enum(SEGMENTS),
  cadenceDays: z.int().min(1).max(LIMITS.cadenceDays).nullable(),
  lastTouchAt: timestampSchema.nullable(),
  lastTouchDate: dateSchema.nullable(),
  nextDueAt: dateSchema,
  notes: notesSchema,
  source: z.enum(CONTACT_SOURCES),
  referrerContactId: idSchema.nullable(),
  greetingName: nameSchema.nullable(),
  birthday: birthdaySchema.nullable(),
  remindersPaused: z.boolean(),
  consentStatus: z.enum(CONSENT_STATUSES),
  consentAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});

export const touchSchema = z.object({
  ...ownedRecordShape,
  contactId: idSchema,
  channel: z.enum(CHANNELS),
  note: notesSchema,
  at: timestampSchema,
  localDate: dateSchema,
  taskKind: z.enum(TASK_KINDS).nullable(),
});

export const propertyDetailsShape = {
  title: nameSchema,
  city: createTextSchema(LIMITS.nameLength),
  type: z.enum(PROPERTY_TYPES),
  rooms: roomCountSchema,
  price: amountSchema,
};

const propertySchema = z.object({
  ...ownedRecordShape,
  ...propertyDetailsShape,
  sellerId: idSchema.nullable(),
  stage: z.enum(STAGES),
  nextFollowUpAt: dateSchema.nullable(),
  stageChangedAt: timestampSchema,
  stageHistory: z.array(z.object({ stage: z.enum(STAGES), date: dateSchema, mutationId: idSchema })),
  soldAt: dateSchema.nullable(),
  commissionAmount: amountSchema.nullable(),
});

export const listingShape = { listingText: notesSchema, listedPrice: amountSchema };

const leadSchema = z.object({
  ...ownedRecordShape,
  ...listingShape,
  contactId: idSchema,
  sequenceId: idSchema,
  closeReason: z.enum(CLOSE_REASONS).nullable(),
  convertedAt: dateSchema.nullable(),
  propertyId: idSchema.nullable(),
});

const sequenceSchema = z.object({
  ...ownedRecordShape,
  kind: z.enum(SEQUENCE_KINDS),
  contactId: idSchema.nullable(),
  propertyId: idSchema.nullable(),
  startAt: dateSchema,
  status: z.enum(SEQUENCE_STATUSES),
});

export const taskSchema = z.object({
  ...ownedRecordShape,
  kind: z.enum(STORED_TASK_KINDS),
  contactId: idSchema.nullable(),
  sequenceId: idSchema.nullable(),
  propertyId: idSchema.nullable(),
  title: z.string().describe('A translation key'),
  titleParams: z.record(z.string(), z.union([z.string(), z.number()])),
  scheduledAt: dateSchema,
  dueAt: dateSchema,
  status: z.enum(TASK_STATUSES),
  completedAt: dateSchema.nullable(),
});

export const buyerCriteriaSchema = z.strictObject({
  budgetMin: amountSchema.nullable(),
  budgetMax: amountSchema.nullable(),
  city: nameSchema.nullable(),
  type: z.enum(PROPERTY_TYPES).nullable(),
  roomsMin: roomCountSchema.nullable(),
  financing: z.enum(FINANCING_STATUSES).nullable(),
  urgency: z.enum(URGENCIES).nullable(),
});

const buyerSchema = z.object({
  ...ownedRecordShape,
  ...buyerCriteriaSchema.shape,
  contactId: idSchema,
  score: z.int(),
  archivedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});

const matchSchema = z.object({
  ...ownedRecordShape,
  buyerId: idSchema,
  propertyId: idSchema,
  score: z.int(),
  dismissed: z.boolean(),
});

export const recordListsSchema = z
  .object({
    contacts: z.array(contactSchema.meta({ id: 'Contact' })),
    touches: z.array(touchSchema.meta({ id: 'Touch' })),
    properties: z.array(propertySchema.meta({ id: 'Property' })),
    leads: z.array(leadSchema.meta({ id: 'Lead' })),
    sequences: z.array(sequenceSchema.meta({ id: 'Sequence' })),
    tasks: z.array(taskSchema.meta({ id: 'Task' })),
    buyers: z.array(buyerSchema.meta({ id: 'Buyer' })),
    matches: z.array(matchSchema.meta({ id: 'Match' })),
  })
  .meta({ id: 'RecordLists' }) satisfies z.ZodType<RecordLists>;
