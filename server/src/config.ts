import { existsSync } from 'node:fs';
import { z } from 'zod';

const ENV_FILE_URL = new URL('../.env', import.meta.url);

export const databaseConfigSchema = z.object({ DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//) });

export const listenerConfigSchema = databaseConfigSchema.extend({
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
});

export const productionConfigSchema = listenerConfigSchema.extend({
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  OIDC_ISSUER: z.url({ protocol: /^https?$/ }),
  OIDC_CLIENT_ID: z.string().min(1),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
});

/** Reads the environment and `server/.env`. The environment takes precedence. */
export function readConfig<T>(schema: z.ZodType<T>): T {
  if (existsSync(ENV_FILE_URL)) process.loadEnvFile(ENV_FILE_URL);
  const result = schema.safeParse(process.env);
  if (result.success) return result.data;
  const variableNames = result.error.issues.map((issue) => issue.path.join('.')).join(', ');
  throw new Error(
    `Missing or invalid ${variableNames}: set it in the environment or in server/.env (see server/.env.example).`,
  );
}
