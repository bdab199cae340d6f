import { Router } from 'express';
import type { Dependencies } from '../../dependencies.ts';
import { parseInput } from '../../http/validation.ts';
import { getOwnerId } from '../auth/middleware.ts';
import { pullChanges } from './pull.ts';
import { pushMutations } from './push.ts';
import { pullQuerySchema, pushEnvelopeSchema } from './schemas.ts';

export function createSyncRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.post('/sync', async (request, response) => {
    const { mutations } = parseInput(pushEnvelopeSchema, request.body);
    response.json({ results: await pushMutations(dependencies, getOwnerId(response), mutations) });
  });

  router.get('/sync', async (request, response) => {
    const { since } = parseInput(pullQuerySchema, request.query);
    response.json(await pullChanges(dependencies, getOwnerId(response), since));
  });

  return router;
}
