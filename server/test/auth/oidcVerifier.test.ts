import { decodeJwt, UnsecuredJWT } from 'jose';
import { expect, it } from 'vitest';
import { createOidcVerifier } from '../../src/modules/auth/oidcVerifier.ts';
import { startTestIssuer, TEST_CLIENT_ID } from '../support/testIssuer.ts';

const issuer = await startTestIssuer();
const otherIssuer = await startTestIssuer();

function createVerifier() {
  return createOidcVerifier({ issuer: issuer.url, clientId: TEST_CLIENT_ID });
}

async function verifyClaims(claims) {
  return createVerifier().verifyIdToken(await issuer.createIdToken(claims));
}

function getUnixTime(offsetMinutes) {
  return Math.floor(Date.now() / 1000) + offsetMinutes * 60;
}

it('returns the identity of a valid token', async () => {
  const identity = await verifyClaims({
    name: 'Camille Aubert',
    email: 'camille@example.org',
    email_verified: true,
  });

  expect(identity).toEqual({
    issuer: issuer.url,
    subject: 'camille',
    name: 'Camille Aubert',
    verifiedEmail: 'camille@example.org',
  });
});

it('accepts a token without name and email', async () => {
  expect(await verifyClaims({})).toEqual({
    issuer: issuer.url,
    subject: 'camille',
    name: null,
    verifiedEmail: null,
  });
});

it.each([false, 'false', undefined])('ignores the email when email_verified is %j', async (emailVerified) => {
  const identity = await verifyClaims({ email: 'camille@example.org', email_verified: emailVerified });

  expect(identity.verifiedEmail).toBeNull();
});

it.each([
  ['another issuer', { iss: otherIssuer.url }],
  ['another audience', { aud: 'other-app' }],
  ['an age over 10 minutes', { iat: getUnixTime(-11) }],
  ['an issue time in the future', { iat: getUnixTime(60) }],
  ['a past expiry', { exp: getUnixTime(-1) }],
  ['no expiry', { exp: undefined }],
  ['no subject', { sub: undefined }],
])('refuses a token with %s', async (_description, claims) => {
  expect(await verifyClaims(claims)).toBeNull();
});

it.each([
  ['an unknown key id', otherIssuer.keyId],
  ['the key id of the issuer', issuer.keyId],
  ['no key id', undefined],
])('refuses a token signed by another key with %s', async (_description, kid) => {
  const idToken = await otherIssuer.createIdToken({ iss: issuer.url }, { kid });

  expect(await createVerifier().verifyIdToken(idToken)).toBeNull();
});

it('refuses an unsigned token', async () => {
  const idToken = new UnsecuredJWT(decodeJwt(await issuer.createIdToken())).encode();

  expect(await createVerifier().verifyIdToken(idToken)).toBeNull();
});

it('refuses a dev: token', async () => {
  expect(await createVerifier().verifyIdToken('dev:established')).toBeNull();
});

it('reports an unreachable issuer as unavailable', async () => {
  issuer.setReachable(false);

  await expect(verifyClaims({})).rejects.toMatchObject({ code: 'service_unavailable' });
});

it('recovers when the issuer is reachable again', async () => {
  const verifier = createVerifier();
  const idToken = await issuer.createIdToken();
  issuer.setReachable(false);
  await expect(verifier.verifyIdToken(idToken)).rejects.toThrow();

  issuer.setReachable(true);

  expect(await verifier.verifyIdToken(idToken)).toMatchObject({ subject: 'camille' });
});
