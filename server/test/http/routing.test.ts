import { expect, it } from 'vitest';
import { createApp } from '../../src/app.ts';
import { DOCUMENTED_ROUTES } from '../support/openApiRoutes.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function listRoutes(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (!route) return handle.stack ? listRoutes(handle) : [];
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    return route.stack.flatMap(({ method }) => (method ? `${method.toUpperCase()} ${path}` : []));
  });
}

it('openapi.json lists exactly the routes of the Express app', () => {
  const app = createApp(server.dependencies);

  expect(new Set(DOCUMENTED_ROUTES)).toEqual(new Set(listRoutes(app.router)));
});

it('answers GET /health without a token', async () => {
  expect((await server.anonymousApi.get('/health').expect(200)).body).toEqual({ status: 'ok' });
});

it('answers an unknown path with a JSON 404', async () => {
  const { api } = await server.signIn();

  expect((await api.get('/unknown').expect(404)).body.code).toBe('not_found');
});

it('forbids caching of records', async () => {
  const { api } = await server.signIn();

  expect((await api.get('/sync')).headers['cache-control']).toBe('no-store');
});
