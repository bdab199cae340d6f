import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { HttpError } from '../../http/errors.ts';
import { emailSchema, nameSchema } from '../../http/fieldSchemas.ts';
import type { Identity, IdTokenVerifier } from './idTokenVerifier.ts';

const DISCOVERY_TIMEOUT_MS = 5_000;

const discoverySchema = z.object({ jwks_uri: z.url() });

const claimsSchema = z.object({
  sub: z.string().min(1).max(255),
  email: emailSchema.nullable().catch(null),
  email_verified: z.literal([true, 'true']).nullable().catch(null),
  name: nameSchema.nullable().catch(null),
});

async function discoverKeySet(issuer: string): Promise<JWTVerifyGetKey> {
  const response = await fetch(`${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`, {
    signal: AbortSignal.timeout(DISCOVERY_TIMEOUT_MS),
  });
  return createRemoteJWKSet(new URL(discoverySchema.parse(await response.json()).jwks_uri));
}

/** True when the token's `alg` and `kid` do not select exactly one key, which is no fault of the issuer. */
function isTokenHeaderError(error: unknown): boolean {
  return (
    error instanceof errors.JWKSNoMatchingKey ||
    error instanceof errors.JWKSMultipleMatchingKeys ||
    error instanceof errors.JOSENotSupported
  );
}

export function createOidcVerifier({
  issuer,
  clientId,
}: {
  issuer: string;
  clientId: string;
}): IdTokenVerifier {
  let keySet: JWTVerifyGetKey | undefined;

  const getSigningKey: JWTVerifyGetKey = async (header, token) => {
    try {
      keySet ??= await discoverKeySet(issuer);
      return await keySet(header, token);
    } catch (cause) {
      if (isTokenHeaderError(cause)) throw cause;
      throw new HttpError('service_unavailable', `cannot load the signing keys: issuer=${issuer}`, { cause });
    }
  };

  async function verifyIdToken(idToken: string): Promise<Identity | null> {
    try {
      const { payload } = await jwtVerify(idToken, getSigningKey, {
        issuer,
        audience: clientId,
        maxTokenAge: '10 minutes',
        clockTolerance: '30 seconds',
        requiredClaims: ['exp'],
      });
      const claims = claimsSchema.parse(payload);
      return {
        issuer,
        subject: claims.sub,
        verifiedEmail: claims.email_verified ? claims.email : null,
        name: claims.name,
      };
    } catch (error) {
      if (error instanceof errors.JOSEError || error instanceof z.ZodError) return null;
      throw error;
    }
  }

  return { verifyIdToken };
}
