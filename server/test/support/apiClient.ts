import { randomUUID } from 'node:crypto';
import supertest from 'supertest';

/** Returns a client of the server at `url`. `createIdToken` maps a subject to a token that the server accepts. */
export function createApiClient(url, createIdToken) {
  const anonymousApi = supertest(url);

  function requestSession(fields) {
    return anonymousApi
      .post('/auth/session')
      .send({ timeZone: 'Europe/Paris', locale: 'en', countryCode: 'FR', ...fields });
  }

  function resumeSession({ token, profile }) {
    const api = supertest.agent(url).auth(token, { type: 'bearer' });
    return {
      token,
      profile,
      api,
      pushMutations: async (mutations) =>
        (await api.post('/sync').send({ mutations }).expect(200)).body.results,
      pullChanges: async (since) => (await api.get('/sync').query({ since }).expect(200)).body,
    };
  }

  /** Signs in, as a new account on its trial unless `subject` is reused. */
  async function signIn({ subject = randomUUID(), ...fields } = {}) {
    const { body } = await requestSession({ idToken: await createIdToken(subject), ...fields }).expect(200);
    return { subject, ...resumeSession(body) };
  }

  return { url, anonymousApi, requestSession, resumeSession, signIn };
}
