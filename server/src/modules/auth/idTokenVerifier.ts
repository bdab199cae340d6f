export interface Identity {
  issuer: string;
  subject: string;
  verifiedEmail: string | null;
  name: string | null;
}

export interface IdTokenVerifier {
  /** Returns null when the token is invalid. Rejects when the provider cannot be reached. */
  verifyIdToken: (idToken: string) => Promise<Identity | null>;
}
