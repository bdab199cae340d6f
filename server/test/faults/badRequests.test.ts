import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { finished } from 'node:stream/promises';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { DOCUMENTED_ROUTES } from '../support/openApiRoutes.ts';
import { startTestServer } from '../support/testServer.ts';
import {
  BAD_BODY_TEXTS,
  BAD_HEADER_VALUES,
  BAD_JSON_VALUES,
  BAD_URL_PARTS,
  corruptEachField,
  generateAsciiTexts,
  generateJsonValues,
} from './badValues.ts';
import { createRouteAgent, VALID_INPUTS } from './validRequests.ts';

const SEED = Number(process.env.SEED ?? 1);
const FIELD_VALUES = [...BAD_JSON_VALUES, ...generateJsonValues(SEED, 5)];
const BODY_TEXTS = [...BAD_BODY_TEXTS, ...generateJsonValues(SEED, 10).map((value) => JSON.stringify(value))];
const URL_PARTS = [...BAD_URL_PARTS, ...generateAsciiTexts(SEED, 5).map(encodeURIComponent)];
const QUERIES = ['since=a&since=b', 'since[a]=b', '=&&=', ...URL_PARTS.map((part) => `since=${part}`)];
const HEADERS = Object.entries(BAD_HEADER_VALUES).flatMap(([name, values]) =>
  [...values, ...generateAsciiTexts(SEED, 1)].map((value) => ({ [name]: value })),
);

const server = await startTestServer({ trustedProxyCount: 1 });

describe.each(DOCUMENTED_ROUTES)('%s', (route) => {
  const [method, pathTemplate] = route.split(' ');
  const { createBody, getPathParameter, endsSession } = VALID_INPUTS[route] ?? {};
  let agent;

  beforeAll(async () => {
    agent = await createRouteAgent(server);
  });
  // Jobs that are left in the queue end once their account is gone.
  afterAll(() => server.dependencies.pool.query('DELETE FROM keyfolk.profiles'));

  /** Returns the status of a request that is valid apart from the parts given. supertest would normalize them. */
  async function sendRequest({
    pathParameter = getPathParameter?.(agent),
    query = '',
    headers = {},
    bodyText = JSON.stringify(createBody?.(agent)),
  }) {
    const { token } = endsSession ? await server.signIn() : agent;
    const request = httpRequest(server.url, {
      method,
      path: `${pathTemplate.replace(/\{\w+\}/, pathParameter)}?${query}`,
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'application/json',
        'Content-Length': Buffer.byteLength(bodyText ?? ''),
        ...headers,
      },
    });
    const [response] = await once(request.end(bodyText), 'response');
    await finished(response.resume());
    return response.statusCode;
  }

  async function findServerErrors(requests) {
    const failedRequests = [];
    for (const request of requests) {
      if ((await sendRequest(request)) >= 500) failedRequests.push(request);
    }
    return failedRequests;
  }

  it('accepts the valid request from which the bad ones derive', async () => {
    expect(await sendRequest({})).toBeOneOf([200, 204]);
  });

  it('has no server error for a bad query', async () => {
    expect(await findServerErrors(QUERIES.map((query) => ({ query })))).toEqual([]);
  });

  it('has no server error for a bad header', async () => {
    expect(await findServerErrors(HEADERS.map((headers) => ({ headers })))).toEqual([]);
  });

  it('has no server error for an arbitrary body', async () => {
    expect(await findServerErrors(BODY_TEXTS.map((bodyText) => ({ bodyText })))).toEqual([]);
  });

  if (getPathParameter) {
    it('has no server error for a bad path parameter', async () => {
      expect(await findServerErrors(URL_PARTS.map((pathParameter) => ({ pathParameter })))).toEqual([]);
    });
  }

  if (createBody) {
    it('has no server error for a body with one corrupt field', async () => {
      const bodies = corruptEachField(() => createBody(agent), FIELD_VALUES);

      expect(await findServerErrors(bodies.map((body) => ({ bodyText: JSON.stringify(body) })))).toEqual([]);
    });
  }
});
