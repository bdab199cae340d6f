import { createHash } from 'node:crypto';
import escapeHtml from 'escape-html';
import type { Locale } from '../../domain/records.ts';
import type { UnsubscribeLink } from './queries.ts';

type PageState = 'confirmation' | 'unsubscribed' | 'unknownLink';

interface PageTexts extends Record<
  PageState,
  { title: string; formatMessage: (senderName: string) => string }
> {
  buttonLabel: string;
  footer: string;
}

const PAGE_TEXTS: Record<Locale, PageTexts> = {
  en: {
    confirmation: {
      title: 'Unsubscribe from these emails?',
      formatMessage: (senderName) => `You will no longer receive group emails from ${senderName}.`,
    },
    unsubscribed: {
      title: 'You are unsubscribed',
      formatMessage: (senderName) =>
        `${senderName} will send you no more group emails. You can close this page.`,
    },
    unknownLink: {
      title: 'This link does not work',
      formatMessage: () =>
        'It may be incomplete, or the sender may have closed their account. Try the link in the latest email, or reply to that email.',
    },
    buttonLabel: 'Unsubscribe',
    footer: 'Sent with Keyfolk',
  },
  fr: {
    confirmation: {
      title: 'Ne plus recevoir ces messages\u00a0?',
      formatMessage: (senderName) => `${senderName} ne vous enverra plus d’e-mails groupés.`,
    },
    unsubscribed: {
      title: 'Désinscription confirmée',
      formatMessage: (senderName) =>
        `${senderName} ne vous enverra plus d’e-mails groupés. Vous pouvez fermer cette page.`,
    },
    unknownLink: {
      title: 'Ce lien ne fonctionne pas',
      formatMessage: () =>
        'Il est peut-être incomplet, ou le compte qui vous a écrit a été fermé. Essayez le lien du dernier e-mail reçu, ou répondez à cet e-mail.',
    },
    buttonLabel: 'Me désinscrire',
    footer: 'Envoyé avec Keyfolk',
  },
};

const ICON_PATHS: Record<PageState, string> = {
  confirmation: 'M5 5h14a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zm1.5 4 5.5 4 5.5-4',
  unsubscribed: 'm5 13 4.5 4.5L19 7',
  unknownLink: 'M8.5 8.5a3.5 3.5 0 1 1 5.5 2.9c-1.2.8-2 1.5-2 3.1M12 19h.01',
};

const STYLES = `
:root { color-scheme: light dark; --page: #f8fafc; --card: #fff; --border: #e2e8f0; --text: #0f172a;
  --secondary: #556377; --primary: #047857; --on-primary: #fff; --tile: #d7f7e8; }
@media (prefers-color-scheme: dark) {
  :root { --page: #000; --card: #111113; --border: #27272a; --text: #fafafa;
    --secondary: #a1a1aa; --primary: #34d399; --on-primary: #022c22; --tile: #0b2e23; }
}
* { box-sizing: border-box; margin: 0; }
body { display: flex; flex-direction: column; align-items: center; justify-content: center; gap: 20px;
  min-height: 100vh; padding: 16px; background: var(--page); color: var(--secondary);
  font: 16px/1.45 system-ui, sans-serif; text-align: center; overflow-wrap: anywhere; }
main { width: 100%; max-width: 420px; padding: 32px 24px 28px; border: 1px solid var(--border);
  border-radius: 20px; background: var(--card); }
svg { width: 72px; height: 72px; padding: 18px; border-radius: 22px; background: var(--tile); fill: none;
  stroke: var(--primary); stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
h1 { margin: 14px 0 8px; color: var(--text); font-size: 24px; line-height: 1.25; letter-spacing: -0.4px; }
button { width: 100%; min-height: 52px; margin-top: 24px; border: 0; border-radius: 16px;
  background: var(--primary); color: var(--on-primary); font: inherit; font-weight: 600; cursor: pointer; }
button:active { opacity: 0.7; }
footer { font-size: 13px; }
`;

/** Allows the inline style sheet and the form, and nothing else. */
export const PAGE_CSP_DIRECTIVES = {
  defaultSrc: ["'none'"],
  styleSrc: [`'sha256-${createHash('sha256').update(STYLES).digest('base64')}'`],
  formAction: ["'self'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

function getPageState(link: UnsubscribeLink | undefined): PageState {
  if (!link) return 'unknownLink';
  return link.isUnsubscribed ? 'unsubscribed' : 'confirmation';
}

export function renderUnsubscribePage(link: UnsubscribeLink | undefined, locale: Locale): string {
  const state = getPageState(link);
  const texts = PAGE_TEXTS[locale];
  const { title, formatMessage } = texts[state];
  const form = `<form method="post"><button name="List-Unsubscribe" value="One-Click">${texts.buttonLabel}</button></form>`;
  return `<!doctype html>
<html lang="${locale}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${title}</title>
<style>${STYLES}</style>
</head>
<body>
<main>
<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${ICON_PATHS[state]}"/></svg>
<h1>${title}</h1>
<p>${escapeHtml(formatMessage(link?.senderName ?? ''))}</p>
${state === 'confirmation' ? form : ''}
</main>
<footer>${texts.footer}</footer>
</body>
</html>`;
}
