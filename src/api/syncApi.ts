import type { AxiosInstance } from 'axios';
import type { ApiSchema } from './types';

export interface SyncApi {
  pushMutations: (mutations: ApiSchema<'Mutation'>[]) => Promise<ApiSchema<'PushResult'>[]>;
  pullChanges: (cursor: string | null) => Promise<ApiSchema<'PullResponse'>>;
}

export function createSyncApi(httpClient: AxiosInstance): SyncApi {
  return {
    pushMutations: async (mutations) =>
      (await httpClient.post<ApiSchema<'PushResponse'>>('/sync', { mutations })).data.results,
    pullChanges: async (since) =>
      (await httpClient.get<ApiSchema<'PullResponse'>>('/sync', { params: { since } })).data,
  };
}
