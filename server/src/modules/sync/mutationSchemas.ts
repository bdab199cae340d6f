import { z } from 'zod';
import type { Mutation, MutationType } from '../../domain/mutations/types.ts';
import { CHANNELS, CLOSE_REASONS, STAGES } from '../../domain/records.ts';
import { POST_SALE_STEP_TITLES, PROSPECTING_STEPS } from '../../domain/sequences.ts';
import { amountSchema, dateSchema, idSchema, notesSchema, timestampSchema } from '../../http/fieldSchemas.ts';
import { editableProfileSchema } from '../profile/schemas.ts';
import {
  buyerCriteriaSchema,
  contactSchema,
  listingShape,
  propertyDetailsShape,
  touchSchema,
} from './recordSchemas.ts';

const metadataShape = { id: idSchema, occurredAt: timestampSchema, localDate: dateSchema };

type MutationSchema<Type extends MutationType, Shape extends z.ZodRawShape> = z.ZodObject<
  typeof metadataShape & { type: z.ZodLiteral<Type>; input: z.ZodObject<Shape, z.core.$strict> }
>;

function defineMutation<Type extends MutationType, Shape extends z.ZodRawShape>(
  type: Type,
  inputShape: Shape,
): MutationSchema<Type, Shape> {
  return z.object({
    ...metadataShape,
    type: z.literal(type),
    input: z.strictObject(inputShape),
  }) as MutationSchema<Type, Shape>;
}

const id = idSchema;
const sellerId = idSchema.nullable();
const unsoldStageSchema = z.enum(STAGES).exclude(['sold']);
const snoozeShape = { id, dueAt: dateSchema };
const completionShape = {
  id,
  contactId: idSchema.nullable(),
  touchId: idSchema,
  channel: z.enum(CHANNELS),
  note: notesSchema.optional(),
};

const contactChangesSchema = contactSchema
  .omit({ id: true, ownerId: true, source: true, lastTouchAt: true, lastTouchDate: true, createdAt: true })
  .partial()
  .strict();
const requiredContactSchema = contactSchema.pick({
  id: true,
  name: true,
  segment: true,
  source: true,
  nextDueAt: true,
});
const newTouchSchema = touchSchema.omit({ ownerId: true }).partial({ note: true, taskKind: true });
const touchChangesSchema = touchSchema
  .pick({ channel: true, note: true, at: true, localDate: true })
  .partial()
  .strict();
const propertyChangesSchema = z
  .strictObject({ ...propertyDetailsShape, sellerId, commissionAmount: amountSchema.nullable() })
  .partial();
const buyerChangesSchema = buyerCriteriaSchema.extend({ archivedAt: timestampSchema.nullable() }).partial();

export const mutationSchema = z
  .discriminatedUnion('type', [
    defineMutation('profile.update', { changes: editableProfileSchema.partial() }),
    defineMutation('contact.create', { ...contactChangesSchema.shape, ...requiredContactSchema.shape }),
    defineMutation('contact.update', { id, changes: contactChangesSchema }),
    defineMutation('contact.snooze', snoozeShape),
    defineMutation('contact.delete', { id }),
    defineMutation('touch.create', newTouchSchema.shape),
    defineMutation('touch.update', { id, changes: touchChangesSchema }),
    defineMutation('touch.delete', { id }),
    defineMutation('property.create', { id, sellerId, ...propertyDetailsShape, stage: unsoldStageSchema }),
    defineMutation('property.update', { id, changes: propertyChangesSchema }),
    defineMutation('property.changeStage', { id, stage: unsoldStageSchema }),
    defineMutation('property.markSold', {
      id,
      soldAt: dateSchema,
      commissionAmount: amountSchema,
      sequenceId: idSchema,
      taskIds: createTaskIdsSchema(POST_SALE_STEP_TITLES.length),
    }),
    defineMutation('property.snooze', snoozeShape),
    defineMutation('property.completeFollowUp', completionShape),
    defineMutation('property.delete', { id }),
    defineMutation('lead.create', {
      id,
      contactId: idSchema,
      ...listingShape,
      startAt: dateSchema.optional(),
      sequenceId: idSchema,
      taskIds: createTaskIdsSchema(PROSPECTING_STEPS.length),
    }),
    defineMutation('lead.update', { id, changes: z.strictObject(listingShape).partial() }),
    defineMutation('lead.convert', { id, propertyId: idSchema, ...propertyDetailsShape }),
    defineMutation('lead.close', { id, closeReason: z.enum(CLOSE_REASONS) }),
    defineMutation('lead.delete', { id }),
    defineMutation('task.complete', completionShape),
    defineMutation('task.snooze', snoozeShape),
    defineMutation('task.skip', { id }),
    defineMutation('buyer.create', { id, contactId: idSchema, ...buyerCriteriaSchema.partial().shape }),
    defineMutation('buyer.update', { id, changes: buyerChangesSchema }),
    defineMutation('buyer.delete', { id }),
    defineMutation('match.setDismissed', {
      id,
      buyerId: idSchema,
      propertyId: idSchema,
      dismissed: z.boolean(),
    }),
  ])
  .meta({ id: 'Mutation' }) satisfies z.ZodType<Mutation>;

function createTaskIdsSchema(stepCount: number): z.ZodType<string[]> {
  return z
    .array(idSchema)
    .length(stepCount)
    .refine((ids) => new Set(ids).size === ids.length, 'expected distinct ids');
}
