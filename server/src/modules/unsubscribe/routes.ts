import { Router, type Request, type Response } from 'express';
import { contentSecurityPolicy } from 'helmet';
import { runCrossOwnerTransaction } from '../../db/transactions.ts';
import type { Dependencies } from '../../dependencies.ts';
import { LOCALES, type Locale } from '../../domain/records.ts';
import { PAGE_CSP_DIRECTIVES, renderUnsubscribePage } from './page.ts';
import { insertUnsubscribe, selectUnsubscribeLink, type UnsubscribeLink } from './queries.ts';
import { unsubscribeParamsSchema } from './schemas.ts';

/** Prefers the browser's language to the sender's. */
function negotiateLocale(request: Request, senderLocale: Locale): Locale {
  const acceptedLanguage = request.acceptsLanguages(senderLocale, ...LOCALES);
  return LOCALES.find((locale) => locale === acceptedLanguage) ?? senderLocale;
}

function sendPage(request: Request, response: Response, link: UnsubscribeLink | undefined): void {
  const locale = negotiateLocale(request, link?.senderLocale ?? 'en');
  response.status(link ? 200 : 404).send(renderUnsubscribePage(link, locale));
}

/** Mail scanners follow links, so only POST unsubscribes (RFC 8058). The token is the only credential. */
export function createUnsubscribeRouter({ pool, getCurrentTime }: Dependencies): Router {
  const router = Router();

  router
    .route('/unsubscribe/:token')
    .all(contentSecurityPolicy({ useDefaults: false, directives: PAGE_CSP_DIRECTIVES }))
    .all((request, response, next) => {
      if (unsubscribeParamsSchema.safeParse(request.params).success) next();
      else sendPage(request, response, undefined);
    })
    .get(async (request, response) => {
      const link = await runCrossOwnerTransaction(pool, (client) =>
        selectUnsubscribeLink(client, request.params.token),
      );
      sendPage(request, response, link);
    })
    .post(async (request, response) => {
      const link = await runCrossOwnerTransaction(pool, async (client) => {
        await insertUnsubscribe(client, request.params.token, getCurrentTime());
        return selectUnsubscribeLink(client, request.params.token);
      });
      sendPage(request, response, link);
    });

  return router;
}
