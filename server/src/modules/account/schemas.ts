import { z } from 'zod';
import { timestampSchema } from '../../http/fieldSchemas.ts';
import { describeJsonResponse, type ApiPath } from '../../http/openApiContent.ts';
import { profileSchema } from '../profile/schemas.ts';
import { recordListsSchema } from '../sync/recordSchemas.ts';

const tableRowsSchema = z.array(z.record(z.string(), z.unknown()));

const accountExportSchema = z
  .object({
    exportedAt: timestampSchema,
    identity: z.object({ issuer: z.string(), subject: z.string() }),
    profile: profileSchema,
    ...recordListsSchema.shape,
    campaigns: tableRowsSchema,
    campaignRecipients: tableRowsSchema.describe('Without the unsubscribe tokens'),
    unsubscribes: tableRowsSchema,
    referrals: tableRowsSchema.describe('Without any data of the invitees'),
    receipts: tableRowsSchema,
    sessions: tableRowsSchema.describe('Dates only'),
    deletions: tableRowsSchema,
    appliedMutations: tableRowsSchema,
  })
  .meta({ id: 'AccountExport' });

export type TableRows = z.infer<typeof tableRowsSchema>;
export type AccountExport = z.infer<typeof accountExportSchema>;

export const accountPaths: ApiPath[] = [
  {
    method: 'get',
    path: '/export',
    summary: 'Read every record of the account from one snapshot',
    responses: { 200: describeJsonResponse('The export', accountExportSchema) },
  },
  {
    method: 'delete',
    path: '/account',
    summary:
      'Revoke every session, refuse sign-in and stop queued campaigns. A job erases the rows after 7 days.',
    responses: { 204: { description: 'Deleted' } },
  },
];
