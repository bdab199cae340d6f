import type { AxiosInstance } from 'axios';
import type { ApiSchema } from '@/api/types';

export async function requestCoachTasks(
  httpClient: AxiosInstance,
  request: ApiSchema<'CoachRequest'>,
): Promise<ApiSchema<'CoachResponse'>> {
  const response = await httpClient.post<ApiSchema<'CoachResponse'>>('/ai/coach', request);
  return response.data;
}
