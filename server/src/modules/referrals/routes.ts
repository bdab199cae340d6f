import { Router } from 'express';
import type { Dependencies } from '../../dependencies.ts';
import { getOwnerId } from '../auth/middleware.ts';
import { listReferrals } from './service.ts';

export function createReferralsRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/referrals', async (_request, response) => {
    response.json(await listReferrals(dependencies, getOwnerId(response)));
  });

  return router;
}
