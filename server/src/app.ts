import { constants as zlibConstants } from 'node:zlib';
import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.ts';
import { createErrorHandler, HttpError } from './http/errors.ts';
import { createUserRateLimiter } from './http/rateLimits.ts';
import { parseJsonBody } from './http/validation.ts';
import { createAccountRouter } from './modules/account/routes.ts';
import { requireSession } from './modules/auth/middleware.ts';
import { createAuthRouter } from './modules/auth/routes.ts';
import { createBillingRouter } from './modules/billing/routes.ts';
import { createCampaignsRouter } from './modules/campaigns/routes.ts';
import { createCoachRouter } from './modules/coach/routes.ts';
import { createDraftsRouter } from './modules/drafts/routes.ts';
import { createReferralsRouter } from './modules/referrals/routes.ts';
import { createSyncRouter } from './modules/sync/routes.ts';
import { createUnsubscribeRouter } from './modules/unsubscribe/routes.ts';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.trustedProxyCount);
  app.set('etag', false);
  app.use(helmet());
  app.use(
    compression({
      level: zlibConstants.Z_BEST_SPEED,
      brotli: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 } },
    }),
  );
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.get('/health', (_request, response) => {
    response.json({ status: 'ok' });
  });
  app.use(createAuthRouter(dependencies));
  app.use(createUnsubscribeRouter(dependencies));

  app.use(requireSession(dependencies), createUserRateLimiter(dependencies.rateLimits), parseJsonBody);
  app.use(createSyncRouter(dependencies));
  app.use(createCoachRouter(dependencies));
  app.use(createDraftsRouter(dependencies));
  app.use(createCampaignsRouter(dependencies));
  app.use(createBillingRouter(dependencies));
  app.use(createReferralsRouter(dependencies));
  app.use(createAccountRouter(dependencies));

  app.use((request) => {
    throw new HttpError('not_found', `no route matches the path: method=${request.method}`);
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
