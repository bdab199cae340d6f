import { z } from 'zod';
import { DRAFT_PURPOSES, DRAFT_TONES } from '../../domain/drafts.ts';
import { SEGMENTS } from '../../domain/records.ts';
import { idSchema, localeSchema, notesSchema } from '../../http/fieldSchemas.ts';
import { describeJsonBody, describeJsonResponse, type ApiPath } from '../../http/openApiContent.ts';

export const draftRequestSchema = z
  .object({
    purpose: z.enum(DRAFT_PURPOSES),
    tone: z.enum(DRAFT_TONES),
    contactId: idSchema.optional().describe('Requests a signed message to this contact'),
    segment: z
      .enum(SEGMENTS)
      .optional()
      .describe(
        'Requests an unsigned email with a literal {firstName}, for check_in, thanks, meeting or referral_request',
      ),
    propertyId: idSchema.optional().describe('The property of a seller_update or property_match'),
    taskId: idSchema.optional().describe('The task of a sequence_step'),
    locale: localeSchema.optional().describe('Defaults to the locale of the profile'),
    previousBody: notesSchema.optional().describe('A body that the response must differ from'),
  })
  .refine(
    ({ contactId, segment }) => (contactId === undefined) !== (segment === undefined),
    'expected exactly one of contactId and segment',
  )
  .meta({ id: 'DraftRequest' });

const draftResponseSchema = z
  .object({ body: z.string(), subject: z.string().optional().describe('Only for a segment') })
  .meta({ id: 'DraftResponse' });

export type DraftRequest = z.infer<typeof draftRequestSchema>;
export type DraftResponse = z.infer<typeof draftResponseSchema>;

export const draftsPaths: ApiPath[] = [
  {
    method: 'post',
    path: '/ai/draft',
    summary: 'Write a message to a contact or an email to a segment, for one AI use',
    request: { body: describeJsonBody(draftRequestSchema) },
    responses: { 200: describeJsonResponse('The draft', draftResponseSchema) },
  },
];
