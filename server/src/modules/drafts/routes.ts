import { Router } from 'express';
import type { Dependencies } from '../../dependencies.ts';
import { parseInput } from '../../http/validation.ts';
import { getOwnerId } from '../auth/middleware.ts';
import { draftRequestSchema } from './schemas.ts';
import { createDraft } from './service.ts';

export function createDraftsRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.post('/ai/draft', async (request, response) => {
    const draftRequest = parseInput(draftRequestSchema, request.body);
    response.json(await createDraft(dependencies, getOwnerId(response), draftRequest));
  });

  return router;
}
