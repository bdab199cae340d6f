import type { KeyValueStorage, TokenStorage } from '@/services/interfaces/storage';

const TOKEN_KEY = 'dev/sessionToken';

export function createFakeTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    readToken: () => storage.getItem(TOKEN_KEY),
    saveToken: (token) => storage.setItem(TOKEN_KEY, token),
    deleteToken: () => storage.removeItem(TOKEN_KEY),
  };
}
