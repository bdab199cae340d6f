import { create, type AxiosInstance } from 'axios';
import { getApiErrorCode } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient(apiUrl: string): AxiosInstance {
  return create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
}

/** Returns a client bound to one session, so that a late request can never carry another user's token. */
export function createAuthenticatedClient(
  baseClient: AxiosInstance,
  token: string,
  onUnauthorized: (isAccountDeleted: boolean) => void,
): AxiosInstance {
  const client = baseClient.create({ headers: { Authorization: `Bearer ${token}` } });
  client.interceptors.response.use(undefined, (error: unknown) => {
    const code = getApiErrorCode(error);
    const isAccountDeleted = code === 'deleted_account_session';
    if (isAccountDeleted || code === 'unauthorized') onUnauthorized(isAccountDeleted);
    throw error;
  });
  return client;
}
