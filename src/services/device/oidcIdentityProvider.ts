import {
  AuthRequest,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  makeRedirectUri,
  Prompt,
} from 'expo-auth-session';
import type { IdentityProvider } from '../interfaces/identityProvider';
import type { AppConfig } from './appConfig';

/** Signs in with the authorization code flow and PKCE, against any standard OpenID Connect provider. */
export function createOidcIdentityProvider({
  oidcIssuer,
  oidcClientId: clientId,
  oidcButtonLabel,
}: AppConfig): IdentityProvider {
  async function requestIdToken(): Promise<string | null> {
    const discovery = await fetchDiscoveryAsync(oidcIssuer.replace(/\/$/, ''));
    // The router also receives the redirect on Android, so it names the screen that is already open.
    const redirectUri = makeRedirectUri({ native: 'keyfolk://sign-in' });
    const request = new AuthRequest({
      clientId,
      redirectUri,
      scopes: ['openid', 'email', 'profile'],
      prompt: Prompt.Login,
      usePKCE: true,
    });
    const result = await request.promptAsync(discovery);
    if (result.type === 'error') throw new Error(`OIDC authorization failed: code=${result.error?.code}`);
    if (result.type !== 'success') return null;

    const { idToken } = await exchangeCodeAsync(
      {
        clientId,
        redirectUri,
        code: result.params.code ?? '',
        extraParams: { code_verifier: request.codeVerifier ?? '' },
      },
      discovery,
    );
    if (!idToken) throw new Error(`OIDC token response has no id_token: issuer=${oidcIssuer}`);
    return idToken;
  }

  return { buttonLabel: oidcButtonLabel ?? null, requestIdToken };
}
