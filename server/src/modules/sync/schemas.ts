import { z } from 'zod';
import { LIMITS } from '../../domain/limits.ts';
import { STATUS_BY_REJECTION_CODE } from '../../domain/mutations/result.ts';
import { COLLECTIONS } from '../../domain/recordSet.ts';
import { idSchema } from '../../http/fieldSchemas.ts';
import { describeJsonBody, describeJsonResponse, type ApiPath } from '../../http/openApiContent.ts';
import { profileSchema } from '../profile/schemas.ts';
import { mutationSchema } from './mutationSchemas.ts';
import { recordListsSchema } from './recordSchemas.ts';

/** Each mutation is validated separately afterwards, so that an invalid one does not block the others. */
export const pushEnvelopeSchema = z.object({
  mutations: z.array(z.unknown()).max(LIMITS.mutationsPerRequest),
});

const pushRequestSchema = z
  .object({ mutations: z.array(mutationSchema).max(LIMITS.mutationsPerRequest) })
  .meta({ id: 'PushRequest' });

const pushResultSchema = z
  .object({
    id: z.string(),
    status: z
      .int()
      .describe('200 applied, 409 already applied, 400 invalid, 403 outside the plan, 404 missing record'),
    code: z.enum(Object.keys(STATUS_BY_REJECTION_CODE)).optional(),
  })
  .meta({ id: 'PushResult' });

const pushResponseSchema = z.object({ results: z.array(pushResultSchema) }).meta({ id: 'PushResponse' });

export const pullQuerySchema = z.object({ since: z.string().optional() });

const pullResponseSchema = z
  .object({
    profile: profileSchema,
    records: recordListsSchema,
    deletions: z.array(z.object({ collection: z.enum(COLLECTIONS), id: idSchema })),
    cursor: z.string(),
    hasMore: z.boolean(),
    resetRequired: z.boolean().describe('True when `since` is unusable and this page starts a full pull'),
  })
  .meta({ id: 'PullResponse' });

export type PushResult = z.infer<typeof pushResultSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;

export const syncPaths: ApiPath[] = [
  {
    method: 'post',
    path: '/sync',
    summary: 'Apply a batch of mutations in order',
    request: { body: describeJsonBody(pushRequestSchema) },
    responses: { 200: describeJsonResponse('One result for each mutation', pushResponseSchema) },
  },
  {
    method: 'get',
    path: '/sync',
    summary: 'Read one page of the changes after a cursor, or of all records when `since` is omitted',
    request: { query: pullQuerySchema },
    responses: { 200: describeJsonResponse('One page', pullResponseSchema) },
  },
];
