import { Router } from 'express';
import type { Dependencies } from '../../dependencies.ts';
import { parseInput } from '../../http/validation.ts';
import { getOwnerId } from '../auth/middleware.ts';
import { coachRequestSchema } from './schemas.ts';
import { ensureCoachTasks } from './service.ts';

export function createCoachRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.post('/ai/coach', async (request, response) => {
    const { localDate } = parseInput(coachRequestSchema, request.body);
    response.json({ tasks: await ensureCoachTasks(dependencies, getOwnerId(response), localDate) });
  });

  return router;
}
