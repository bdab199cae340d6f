import { Router } from 'express';
import type { Dependencies } from '../../dependencies.ts';
import { createAddressRateLimiter } from '../../http/rateLimits.ts';
import { parseInput, parseJsonBody } from '../../http/validation.ts';
import { getBearerToken, getOwnerId, requireSession } from './middleware.ts';
import { signInRequestSchema } from './schemas.ts';
import { signIn } from './service.ts';
import { revokeSession } from './sessions.ts';

export function createAuthRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.post(
    '/auth/session',
    createAddressRateLimiter(dependencies.rateLimits),
    parseJsonBody,
    async (request, response) => {
      response.json(await signIn(dependencies, parseInput(signInRequestSchema, request.body)));
    },
  );

  router.delete('/auth/session', requireSession(dependencies), async (request, response) => {
    await revokeSession(dependencies, getOwnerId(response), getBearerToken(request));
    response.status(204).end();
  });

  return router;
}
