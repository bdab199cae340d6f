import { Router } from 'express';
import type { Dependencies } from '../../dependencies.ts';
import { parseInput } from '../../http/validation.ts';
import { getOwnerId } from '../auth/middleware.ts';
import { receiptRequestSchema } from './schemas.ts';
import { redeemReceipt } from './service.ts';

export function createBillingRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.post('/billing/receipt', async (request, response) => {
    const { receipt } = parseInput(receiptRequestSchema, request.body);
    response.json(await redeemReceipt(dependencies, getOwnerId(response), receipt));
  });

  return router;
}
