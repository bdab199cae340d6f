import { Router } from 'express';
import type { Dependencies } from '../../dependencies.ts';
import { getOwnerId } from '../auth/middleware.ts';
import { deleteAccount, exportAccount } from './service.ts';

export function createAccountRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/export', async (_request, response) => {
    const accountExport = await exportAccount(dependencies, getOwnerId(response));
    // Indented, because the app saves the body unchanged as a file for the agent to read.
    response.type('json').send(JSON.stringify(accountExport, null, 2));
  });

  router.delete('/account', async (_request, response) => {
    await deleteAccount(dependencies, getOwnerId(response));
    response.status(204).end();
  });

  return router;
}
