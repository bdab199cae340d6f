import type { components } from './generated';

/** A named schema of `server/openapi.json`, such as `ApiSchema<'PullResponse'>`. */
export type ApiSchema<Name extends keyof components['schemas']> = components['schemas'][Name];
