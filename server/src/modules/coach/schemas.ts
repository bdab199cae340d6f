import { z } from 'zod';
import { dateSchema } from '../../http/fieldSchemas.ts';
import { describeJsonBody, describeJsonResponse, type ApiPath } from '../../http/openApiContent.ts';
import { taskSchema } from '../sync/recordSchemas.ts';

export const coachRequestSchema = z.object({ localDate: dateSchema }).meta({ id: 'CoachRequest' });

const coachResponseSchema = z.object({ tasks: z.array(taskSchema) }).meta({ id: 'CoachResponse' });

export const coachPaths: ApiPath[] = [
  {
    method: 'post',
    path: '/ai/coach',
    summary: 'Create the coach tasks of a day once, without counting an AI use',
    request: { body: describeJsonBody(coachRequestSchema) },
    responses: {
      200: describeJsonResponse(
        'The tasks of that day, which the next pull also returns',
        coachResponseSchema,
      ),
    },
  },
];
