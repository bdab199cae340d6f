import type { AxiosInstance } from 'axios';
import type { ApiSchema } from '@/api/types';

export type DraftRequest = ApiSchema<'DraftRequest'>;
export type DraftResponse = ApiSchema<'DraftResponse'>;

export async function requestDraft(httpClient: AxiosInstance, request: DraftRequest): Promise<DraftResponse> {
  const response = await httpClient.post<DraftResponse>('/ai/draft', request);
  return response.data;
}
