import { z } from 'zod';
import { describeJsonBody, describeJsonResponse, type ApiPath } from '../../http/openApiContent.ts';
import { profileSchema } from '../profile/schemas.ts';

const MAX_RECEIPT_LENGTH = 262_144;

export const receiptRequestSchema = z
  .object({ receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH) })
  .meta({ id: 'ReceiptRequest' });

const receiptResponseSchema = z.object({ profile: profileSchema }).meta({ id: 'ReceiptResponse' });

export type ReceiptResponse = z.infer<typeof receiptResponseSchema>;

export const billingPaths: ApiPath[] = [
  {
    method: 'post',
    path: '/billing/receipt',
    summary:
      'Apply a store receipt, and reward the inviter on a first purchase. Posting it again changes nothing.',
    request: { body: describeJsonBody(receiptRequestSchema) },
    responses: { 200: describeJsonResponse('The profile with its plan dates', receiptResponseSchema) },
  },
];
