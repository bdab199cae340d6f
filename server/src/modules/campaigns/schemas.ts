import { z } from 'zod';
import { BLOCK_REASONS } from '../../domain/campaignAudience.ts';
import { LIMITS } from '../../domain/limits.ts';
import { SEGMENTS } from '../../domain/records.ts';
import { createTextSchema, idSchema, notesSchema, timestampSchema } from '../../http/fieldSchemas.ts';
import { describeJsonBody, describeJsonResponse, type ApiPath } from '../../http/openApiContent.ts';

/** The message was not delivered. A retry sends it again. */
const FAILURE_REASONS = ['rejected', 'deferred', 'smtp_unavailable'] as const;
/** The message is never sent again. `interrupted` means that a worker died before recording the result. */
const SKIP_REASONS = [...BLOCK_REASONS, 'contact_deleted', 'interrupted'] as const;

export type FailureReason = (typeof FAILURE_REASONS)[number];
export type SkipReason = (typeof SKIP_REASONS)[number];

export type DeliveryResult =
  | { status: 'sent'; reason: null }
  | { status: 'failed'; reason: FailureReason }
  | { status: 'skipped'; reason: SkipReason };

const subjectSchema = createTextSchema(LIMITS.nameLength);

export const campaignParamsSchema = z.object({ id: idSchema });

export const campaignContentSchema = z
  .object({
    segment: z.enum(SEGMENTS),
    subject: subjectSchema,
    body: notesSchema,
    excludedContactIds: z.array(idSchema).max(LIMITS.contactsPerAccount).default([]),
  })
  .meta({ id: 'CampaignContent' });

export const sendCampaignRequestSchema = z
  .object({
    id: idSchema,
    ...campaignContentSchema.shape,
    subject: subjectSchema.min(1),
    body: notesSchema.min(1),
    consentConfirmed: z.literal(true),
  })
  .meta({ id: 'SendCampaignRequest' });

const campaignSchema = z
  .object({
    id: idSchema,
    ownerId: idSchema,
    segment: z.enum(SEGMENTS),
    subject: z.string(),
    body: z.string(),
    status: z.enum(['draft', 'sending', 'sent', 'failed']),
    recipientCount: z.int(),
    sent: z.int(),
    failed: z.int(),
    skipped: z.int(),
    queuedAt: timestampSchema.nullable(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Campaign' });

const recipientSchema = z
  .object({
    position: z.int(),
    contactId: idSchema.nullable().describe('Null after the contact is deleted'),
    status: z.enum(['queued', 'sending', 'sent', 'failed', 'skipped']),
    reason: z.enum([...FAILURE_REASONS, ...SKIP_REASONS]).nullable(),
  })
  .meta({ id: 'CampaignRecipient' });

const campaignDetailSchema = z
  .object({
    ...campaignSchema.shape,
    excludedContactIds: z.array(idSchema),
    recipients: z.array(recipientSchema),
  })
  .meta({ id: 'CampaignDetail' });

const campaignListSchema = z.object({ campaigns: z.array(campaignSchema) }).meta({ id: 'CampaignList' });

const unsubscribedEmailsSchema = z.object({ emails: z.array(z.string()) }).meta({ id: 'UnsubscribedEmails' });

export type CampaignContent = z.infer<typeof campaignContentSchema>;
export type Campaign = z.infer<typeof campaignSchema>;
export type CampaignRecipient = z.infer<typeof recipientSchema>;
export type CampaignDetail = z.infer<typeof campaignDetailSchema>;

const DETAIL_RESPONSES = { 200: describeJsonResponse('The campaign', campaignDetailSchema) };

export const campaignsPaths: ApiPath[] = [
  {
    method: 'get',
    path: '/campaigns',
    summary: 'List the campaigns, newest first',
    responses: { 200: describeJsonResponse('The campaigns', campaignListSchema) },
  },
  {
    method: 'post',
    path: '/campaigns',
    summary: 'Queue a new campaign or a draft. An id that is already queued changes nothing.',
    request: { body: describeJsonBody(sendCampaignRequestSchema) },
    responses: DETAIL_RESPONSES,
  },
  {
    method: 'get',
    path: '/campaigns/{id}',
    summary: 'Read a campaign with the result for each recipient',
    request: { params: campaignParamsSchema },
    responses: DETAIL_RESPONSES,
  },
  {
    method: 'put',
    path: '/campaigns/{id}',
    summary: 'Create or replace a draft',
    request: { params: campaignParamsSchema, body: describeJsonBody(campaignContentSchema) },
    responses: DETAIL_RESPONSES,
  },
  {
    method: 'delete',
    path: '/campaigns/{id}',
    summary: 'Delete a draft',
    request: { params: campaignParamsSchema },
    responses: { 204: { description: 'The draft no longer exists' } },
  },
  {
    method: 'post',
    path: '/campaigns/{id}/retry',
    summary: 'Queue the failed recipients of a finished campaign again',
    request: { params: campaignParamsSchema },
    responses: DETAIL_RESPONSES,
  },
  {
    method: 'get',
    path: '/unsubscribed-emails',
    summary: 'List the addresses of current contacts that have unsubscribed, in lowercase',
    responses: { 200: describeJsonResponse('The addresses', unsubscribedEmailsSchema) },
  },
];
