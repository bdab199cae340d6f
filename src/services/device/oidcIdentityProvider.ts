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
    // The library parses an error response as a document without endpoints.
    if (!discovery.authorizationEndpoint)
      throw new Error(`OIDC discovery has no authorization_endpoint: issuer=${oidcIssuer}`);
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
    // A provider answers `access_denied` when the user cancels on its own page.
    if (result.type === 'error' && result.error?.code !== 'access_denied')
      throw new Error(`OIDC authorization failed: code=${result.error?.code}`);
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

  return { buttonLabel: oidcButtonLabel || null, requestIdToken };
}
