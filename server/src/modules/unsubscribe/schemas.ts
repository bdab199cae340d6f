import { z } from 'zod';
import { idSchema } from '../../http/fieldSchemas.ts';
import type { ApiPath } from '../../http/openApiContent.ts';

export const unsubscribeParamsSchema = z.object({ token: idSchema });

const HTML_CONTENT = { 'text/html': { schema: z.string() } };

const PAGE_PATH = {
  path: '/unsubscribe/{token}',
  security: [],
  request: { params: unsubscribeParamsSchema },
  responses: {
    200: { description: 'The page', content: HTML_CONTENT },
    404: { description: 'The page for an unknown token', content: HTML_CONTENT },
  },
};

export const unsubscribePaths: ApiPath[] = [
  { ...PAGE_PATH, method: 'get', summary: 'Ask a recipient to confirm. It changes nothing.' },
  {
    ...PAGE_PATH,
    method: 'post',
    summary: 'Unsubscribe a recipient, from the page or by RFC 8058 one-click',
  },
];
