import Constants from 'expo-constants';
import { z } from 'zod';

const appConfigSchema = z.object({
  apiUrl: z.url('API_URL').transform((url) => url.replace(/\/$/, '')),
  oidcIssuer: z.url('OIDC_ISSUER'),
  oidcClientId: z.string('OIDC_CLIENT_ID').min(1),
  oidcButtonLabel: z.string().optional(),
});

export type AppConfig = z.infer<typeof appConfigSchema>;

/** Reads the values that `app.config.js` took from the environment at build time. */
export function readAppConfig(): AppConfig {
  const result = appConfigSchema.safeParse(Constants.expoConfig?.extra);
  if (result.success) return result.data;
  const variableNames = result.error.issues.map((issue) => issue.message).join(', ');
  throw new Error(`The app was built with missing or invalid environment variables: ${variableNames}`);
}
