import { z } from 'zod';
import { idSchema, timestampSchema } from '../../http/fieldSchemas.ts';
import { describeJsonResponse, type ApiPath } from '../../http/openApiContent.ts';

const referralSchema = z
  .object({
    id: idSchema,
    inviteeName: z.string().nullable().describe('First name and initial. Null when unknown or deleted.'),
    status: z.enum(['trial', 'free', 'converted', 'deleted']),
    createdAt: timestampSchema,
    convertedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Referral' });

const referralListSchema = z.object({ referrals: z.array(referralSchema) }).meta({ id: 'ReferralList' });

export type Referral = z.infer<typeof referralSchema>;
export type ReferralList = z.infer<typeof referralListSchema>;

export const referralsPaths: ApiPath[] = [
  {
    method: 'get',
    path: '/referrals',
    summary: 'List the agents who signed up with the referral code, latest sign-up or conversion first',
    responses: { 200: describeJsonResponse('The referrals', referralListSchema) },
  },
];
