import { isAxiosError } from 'axios';
import type { ApiSchema } from './types';

export type ApiErrorCode = ApiSchema<'Error'>['code'] | 'network_error';

/** Returns null when `error` does not come from an API call. A timeout is a `network_error`. */
export function getApiErrorCode(error: unknown): ApiErrorCode | null {
  if (!isAxiosError<Partial<ApiSchema<'Error'>> | null>(error)) return null;
  if (!error.response) return 'network_error';
  return error.response.data?.code ?? 'internal_error';
}
