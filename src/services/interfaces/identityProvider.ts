export interface IdentityProvider {
  /** Replaces the default label of the sign-in button. */
  buttonLabel: string | null;
  /** Returns an OpenID Connect ID token, or null when the user cancels. */
  requestIdToken: () => Promise<string | null>;
}
