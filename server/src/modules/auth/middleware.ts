import type { Request, RequestHandler, Response } from 'express';
import type { Dependencies } from '../../dependencies.ts';
import { HttpError } from '../../http/errors.ts';
import { authenticateToken } from './sessions.ts';

export function getBearerToken(request: Request): string {
  const token = /^Bearer (\S+)$/i.exec(request.get('authorization') ?? '')?.[1];
  if (!token) throw new HttpError('unauthorized', 'the Authorization header has no bearer token');
  return token;
}

export function requireSession(dependencies: Dependencies): RequestHandler {
  return async (request, response, next) => {
    const ownerId = await authenticateToken(dependencies, getBearerToken(request));
    if (!ownerId) throw new HttpError('unauthorized', 'the session token is unknown or expired');
    response.locals.ownerId = ownerId;
    next();
  };
}

/** Returns the signed-in user's id in a handler that runs after `requireSession`. */
export function getOwnerId(response: Response): string {
  return response.locals.ownerId;
}
