import type { IdTokenVerifier } from '../../src/modules/auth/idTokenVerifier.ts';

export const DEV_ISSUER = 'dev';

/** Accepts `dev:<subject>` as the identity `<subject>@example.org`. */
export const fakeIdTokenVerifier: IdTokenVerifier = {
  verifyIdToken: async (idToken) => {
    const subject = /^dev:([\w.+-]{1,100})$/.exec(idToken)?.[1];
    return subject
      ? { issuer: DEV_ISSUER, subject, verifiedEmail: `${subject}@example.org`, name: null }
      : null;
  },
};
