import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isConnectionError } from '../connectionErrors.ts';
import { LIMITS } from '../domain/limits.ts';
import { STATUS_BY_REJECTION_CODE } from '../domain/mutations/result.ts';

/** Every error code of the API. The app translates the code; the message is for developers. */
export const STATUS_BY_ERROR_CODE = {
  ...STATUS_BY_REJECTION_CODE,
  unauthorized: 401,
  deleted_account_session: 401,
  invalid_id_token: 401,
  account_deleted: 403,
  campaign_not_editable: 409,
  receipt_already_used: 409,
  request_too_large: 413,
  unknown_referral_code: 422,
  self_referral: 422,
  invalid_receipt: 422,
  no_recipients: 422,
  contact_refused: 422,
  rate_limited: 429,
  ai_cap_reached: 429,
  email_cap_reached: 429,
  internal_error: 500,
  billing_unavailable: 503,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** `message` is sent to the client, and must not quote contact data. */
export class HttpError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

/** Express and its body parser mark a malformed request with a 4xx `status`. */
function convertToHttpError(error: Error & { status?: number; type?: string }): HttpError {
  if (error instanceof HttpError) return error;
  if (error.status === 413)
    return new HttpError('request_too_large', `request body too large: limitBytes=${LIMITS.requestBytes}`);
  if (error.status !== undefined && error.status < 500)
    return new HttpError('invalid_input', `malformed request: type=${error.type ?? error.name}`);
  if (isConnectionError(error)) return new HttpError('service_unavailable', 'an upstream connection failed');
  return new HttpError('internal_error', 'unexpected server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: Error, request, response, next) => {
    const { code, message } = convertToHttpError(error);
    const status = STATUS_BY_ERROR_CODE[code];
    if (status >= 500)
      logger.error({ err: error, method: request.method, route: request.route?.path }, 'request failed');
    if (response.headersSent) next(error);
    else response.status(status).json({ code, message });
  };
}
