import { readFileSync, writeFileSync } from 'node:fs';
import { createOpenApiDocument } from './openApiDocument.ts';

const outputUrl = new URL('../openapi.json', import.meta.url);
const content = `${JSON.stringify(createOpenApiDocument(), null, 2)}\n`;

if (!process.argv.includes('--check')) {
  writeFileSync(outputUrl, content);
} else if (readFileSync(outputUrl, 'utf8') !== content) {
  console.error('server/openapi.json is stale. Run `npm run generate` in the repository root.');
  process.exitCode = 1;
}
