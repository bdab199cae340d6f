import express, { Router } from 'express';
import { z } from 'zod';
import { timestampSchema } from '../src/http/fieldSchemas.ts';
import { parseInput } from '../src/http/validation.ts';
import { signIn } from '../src/modules/auth/service.ts';
import { editableProfileSchema } from '../src/modules/profile/schemas.ts';
import type { DevDependencies } from './dependencies.ts';
import { overrideProfile } from './profileOverrides.ts';
import { listAccounts } from './seed/listAccounts.ts';

const profileOverridesSchema = editableProfileSchema
  .extend({
    trialEndsAt: timestampSchema.nullable(),
    proUntil: timestampSchema.nullable(),
    unlimitedUntil: timestampSchema.nullable(),
    aiUsesMonth: z.int().min(0),
    emailsMonth: z.int().min(0),
  })
  .partial();

const accountRequestSchema = z.object({ profile: profileOverridesSchema.default({}) });

/** Routes for the test-login list and the end-to-end tests. */
export function createDevRouter(dependencies: DevDependencies): Router {
  const router = Router();

  router.put('/accounts/:subject', express.json(), async (request, response) => {
    const { profile: overrides } = parseInput(accountRequestSchema, request.body);
    const session = await signIn(dependencies, {
      idToken: `dev:${request.params.subject}`,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      locale: 'en',
      countryCode: 'FR',
    });
    await overrideProfile(dependencies, session.profile.id, overrides);
    response.json(session);
  });

  router.get('/accounts', async (_request, response) => {
    response.json(await listAccounts(dependencies.pool));
  });

  router.get('/push-messages/:pushToken', (request, response) => {
    response.json(
      dependencies.pushSender.sentMessages.filter(({ pushToken }) => pushToken === request.params.pushToken),
    );
  });

  return router;
}
