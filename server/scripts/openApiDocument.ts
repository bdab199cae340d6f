import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { STATUS_BY_ERROR_CODE } from '../src/http/errors.ts';
import { describeJsonResponse, type ApiPath } from '../src/http/openApiContent.ts';
import { accountPaths } from '../src/modules/account/schemas.ts';
import { authPaths } from '../src/modules/auth/schemas.ts';
import { billingPaths } from '../src/modules/billing/schemas.ts';
import { campaignsPaths } from '../src/modules/campaigns/schemas.ts';
import { coachPaths } from '../src/modules/coach/schemas.ts';
import { draftsPaths } from '../src/modules/drafts/schemas.ts';
import { referralsPaths } from '../src/modules/referrals/schemas.ts';
import { syncPaths } from '../src/modules/sync/schemas.ts';
import { unsubscribePaths } from '../src/modules/unsubscribe/schemas.ts';

const errorSchema = z
  .object({ code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)), message: z.string() })
  .meta({ id: 'Error' });

const healthPath: ApiPath = {
  method: 'get',
  path: '/health',
  summary: 'Check that the server is reachable',
  security: [],
  responses: { 200: describeJsonResponse('The server is up', z.object({ status: z.literal('ok') })) },
};

const API_PATHS = [
  healthPath,
  ...authPaths,
  ...syncPaths,
  ...coachPaths,
  ...draftsPaths,
  ...campaignsPaths,
  ...unsubscribePaths,
  ...billingPaths,
  ...referralsPaths,
  ...accountPaths,
];

export function createOpenApiDocument(): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });
  for (const path of API_PATHS) {
    registry.registerPath({
      ...path,
      responses: { ...path.responses, default: describeJsonResponse('An error', errorSchema) },
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Keyfolk API', version: '1.0.0' },
    security: [{ sessionToken: [] }],
  });
}
