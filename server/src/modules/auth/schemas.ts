import { z } from 'zod';
import {
  countryCodeSchema,
  createTextSchema,
  localeSchema,
  timeZoneSchema,
} from '../../http/fieldSchemas.ts';
import { describeJsonBody, describeJsonResponse, type ApiPath } from '../../http/openApiContent.ts';
import { profileSchema } from '../profile/schemas.ts';

export const signInRequestSchema = z
  .object({
    idToken: z.string().min(1).max(16_384),
    referralCode: createTextSchema(64).nullish(),
    timeZone: timeZoneSchema,
    locale: localeSchema,
    countryCode: countryCodeSchema,
  })
  .meta({ id: 'SignInRequest' });

const signInResponseSchema = z
  .object({ token: z.string(), profile: profileSchema })
  .meta({ id: 'SignInResponse' });

export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type SignInResponse = z.infer<typeof signInResponseSchema>;

export const authPaths: ApiPath[] = [
  {
    method: 'post',
    path: '/auth/session',
    summary:
      'Exchange an OpenID Connect ID token for a session token. The first sign-in creates the account.',
    security: [],
    request: { body: describeJsonBody(signInRequestSchema) },
    responses: { 200: describeJsonResponse('The session', signInResponseSchema) },
  },
  {
    method: 'delete',
    path: '/auth/session',
    summary: 'Revoke the session token',
    responses: { 204: { description: 'Revoked' } },
  },
];
