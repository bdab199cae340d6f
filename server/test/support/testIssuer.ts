import { once } from 'node:events';
import { createServer } from 'node:http';
import { OAuth2Issuer, OAuth2Service } from 'oauth2-mock-server';
import { afterAll, beforeEach } from 'vitest';

export const TEST_CLIENT_ID = 'keyfolk-app';

/** Starts an OpenID Connect issuer on loopback for one test file. It is reachable again before each test. */
export async function startTestIssuer() {
  const issuer = new OAuth2Issuer();
  const service = new OAuth2Service(issuer);
  // A provider publishes two keys during a key rotation.
  const [signingKey] = await Promise.all([issuer.keys.generate('RS256'), issuer.keys.generate('RS256')]);

  let isReachable = true;
  const httpServer = createServer((request, response) => {
    if (isReachable) service.requestHandler(request, response);
    else request.socket.destroy();
  }).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  issuer.url = `http://127.0.0.1:${httpServer.address().port}`;

  beforeEach(() => {
    isReachable = true;
  });
  afterAll(() => {
    httpServer.close();
  });

  return {
    url: issuer.url,
    keyId: signingKey.kid,
    setReachable: (value) => {
      isReachable = value;
    },
    createIdToken: (claims = {}, headerFields = {}) =>
      issuer.buildToken({
        kid: signingKey.kid,
        scopesOrTransform: (header, payload) => {
          Object.assign(header, headerFields);
          Object.assign(payload, { sub: 'camille', aud: TEST_CLIENT_ID }, claims);
        },
      }),
  };
}
