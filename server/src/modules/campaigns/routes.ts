import { Router, type Response } from 'express';
import { runOwnerSnapshot, runOwnerTransaction } from '../../db/transactions.ts';
import type { Dependencies } from '../../dependencies.ts';
import { parseInput } from '../../http/validation.ts';
import { getOwnerId } from '../auth/middleware.ts';
import { listUnsubscribedEmails } from '../unsubscribe/service.ts';
import { selectCampaigns } from './queries.ts';
import { campaignContentSchema, campaignParamsSchema, sendCampaignRequestSchema } from './schemas.ts';
import { deleteDraft, queueCampaign, readCampaignDetail, retryCampaign, saveDraft } from './service.ts';

export function createCampaignsRouter({ pool, getCurrentTime }: Dependencies): Router {
  const router = Router();

  async function respondWithCampaign(response: Response, id: string): Promise<void> {
    response.json(
      await runOwnerSnapshot(pool, getOwnerId(response), (transaction) =>
        readCampaignDetail(transaction, id),
      ),
    );
  }

  router.get('/campaigns', async (_request, response) => {
    response.json({ campaigns: await runOwnerSnapshot(pool, getOwnerId(response), selectCampaigns) });
  });

  router.post('/campaigns', async (request, response) => {
    const { id, ...content } = parseInput(sendCampaignRequestSchema, request.body);
    await runOwnerTransaction(pool, getOwnerId(response), (transaction) =>
      queueCampaign(transaction, id, content, getCurrentTime()),
    );
    await respondWithCampaign(response, id);
  });

  router.get('/campaigns/:id', async (request, response) => {
    await respondWithCampaign(response, parseInput(campaignParamsSchema, request.params).id);
  });

  router.put('/campaigns/:id', async (request, response) => {
    const { id } = parseInput(campaignParamsSchema, request.params);
    const content = parseInput(campaignContentSchema, request.body);
    await runOwnerTransaction(pool, getOwnerId(response), (transaction) =>
      saveDraft(transaction, id, content, getCurrentTime()),
    );
    await respondWithCampaign(response, id);
  });

  router.delete('/campaigns/:id', async (request, response) => {
    const { id } = parseInput(campaignParamsSchema, request.params);
    await runOwnerTransaction(pool, getOwnerId(response), (transaction) =>
      deleteDraft(transaction, id, getCurrentTime()),
    );
    response.status(204).end();
  });

  router.post('/campaigns/:id/retry', async (request, response) => {
    const { id } = parseInput(campaignParamsSchema, request.params);
    await runOwnerTransaction(pool, getOwnerId(response), (transaction) =>
      retryCampaign(transaction, id, getCurrentTime()),
    );
    await respondWithCampaign(response, id);
  });

  router.get('/unsubscribed-emails', async (_request, response) => {
    response.json({ emails: await runOwnerSnapshot(pool, getOwnerId(response), listUnsubscribedEmails) });
  });

  return router;
}
