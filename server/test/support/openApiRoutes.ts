import { readFileSync } from 'node:fs';

const { paths } = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

/** Each route of openapi.json, such as `GET /campaigns/{id}`. */
export const DOCUMENTED_ROUTES = Object.entries(paths).flatMap(([path, operations]) =>
  Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
);
