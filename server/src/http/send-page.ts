import type { Lang } from '@travel-safety/domain/language';
import type { FastifyReply } from 'fastify';
import { html } from 'ghtml';
import { createHash } from 'node:crypto';
import { PAGE_STYLES } from './page-styles';

const STYLE_HASH = createHash('sha256').update(PAGE_STYLES).digest('base64');
// Built outside the `html` template: reformatting would add whitespace and invalidate STYLE_HASH.
const STYLE_ELEMENT = `<style>${PAGE_STYLES}</style>`;

const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': `default-src 'none'; style-src 'sha256-${STYLE_HASH}'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'`,
  // A page's URL can be its credential.
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex',
};

interface Page {
  lang: Lang;
  title: string;
  /** Markup from ghtml's `html` tag, which escapes every `${}` that is not written `!${}`. */
  bodyHtml: string;
  refreshSeconds?: number;
}

/** Sends a complete page that needs no JavaScript. */
export function sendPage(reply: FastifyReply, { lang, title, bodyHtml, refreshSeconds }: Page): FastifyReply {
  if (refreshSeconds) reply.header('refresh', refreshSeconds);
  return reply.headers(PAGE_HEADERS).send(
    html`<!doctype html>
      <html lang="${lang}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${title}</title>
          !${STYLE_ELEMENT}
        </head>
        <body>
          <main>!${bodyHtml}</main>
        </body>
      </html>`,
  );
}
