import { getApiErrorCode, type ApiErrorCode } from '@/api/errors';
import { MutationRejectedError } from './replay';
import { StorageError } from './UserStorage';

/** Each code has a translation under `errors`. */
export type ErrorCode = ApiErrorCode | 'storage_error' | 'unreadable_entry' | 'unknown_error';

export function getErrorCode(error: unknown): ErrorCode {
  if (error instanceof MutationRejectedError) return error.code;
  if (error instanceof StorageError) return 'storage_error';
  return getApiErrorCode(error) ?? 'unknown_error';
}
