import { expect, it } from 'vitest';
import { createApp } from '../../src/app.ts';
import { DEFAULT_RATE_LIMITS } from '../../src/http/rateLimits.ts';
import { DOCUMENTED_ROUTES } from './openApiRoutes.ts';

function listRoutes(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (!route) return handle.stack ? listRoutes(handle) : [];
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    return route.stack.flatMap(({ method }) => (method ? `${method.toUpperCase()} ${path}` : []));
  });
}

it('openapi.json lists exactly the routes of the Express app', () => {
  const app = createApp({ trustedProxyCount: 0, rateLimits: DEFAULT_RATE_LIMITS });

  expect(new Set(DOCUMENTED_ROUTES)).toEqual(new Set(listRoutes(app.router)));
});
