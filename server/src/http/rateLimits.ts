import type { RequestHandler } from 'express';
import { rateLimit, type Options } from 'express-rate-limit';
import { getOwnerId } from '../modules/auth/middleware.ts';
import { HttpError } from './errors.ts';

export interface RateLimits {
  signInsPerMinute: number;
  requestsPerMinute: number;
}

export const DEFAULT_RATE_LIMITS: RateLimits = { signInsPerMinute: 60, requestsPerMinute: 600 };

function getLimiterOptions(limit: number): Partial<Options> {
  return {
    windowMs: 60_000,
    limit,
    handler: (_request, _response, next) =>
      next(new HttpError('rate_limited', `rate limit exceeded: limitPerMinute=${limit}`)),
  };
}

export function createAddressRateLimiter(limits: RateLimits): RequestHandler {
  return rateLimit(getLimiterOptions(limits.signInsPerMinute));
}

export function createUserRateLimiter(limits: RateLimits): RequestHandler {
  return rateLimit({
    ...getLimiterOptions(limits.requestsPerMinute),
    keyGenerator: (_request, response) => getOwnerId(response),
  });
}
