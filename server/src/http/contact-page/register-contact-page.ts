import { langSchema } from '@travel-safety/domain/input/schemas';
import { type Lang, LANGUAGE_NAMES, LANGUAGES, selectLanguage } from '@travel-safety/domain/language';
import { formatGeorgiaTime } from '@travel-safety/domain/text/format';
import type { Clock } from '@travel-safety/domain/time/clock';
import type { FastifyInstance } from 'fastify';
import { html } from 'ghtml';
import type { IncomingHttpHeaders } from 'node:http';
import { z } from 'zod';
import { sendPage } from '../send-page';
import { type Banner, renderBanner } from './banner';
import { contactPageMessages } from './messages';

const REFRESH_SECONDS = 30;

export const contactPageQuerySchema = z.object({
  lang: langSchema.optional().catch(undefined),
  refresh: z.enum(['on', 'off']).catch('on'),
});

export interface ContactPageRoute {
  Params: { token: string };
  Querystring: z.infer<typeof contactPageQuerySchema>;
}

export interface ContactPage {
  status: 200 | 404 | 410;
  banner: Banner;
  bodyHtml: string;
  /** Whether the content can still change. */
  isLive: boolean;
}

interface ContactPageOptions<PageRecord> {
  path: `/${string}/:token`;
  findRecord(token: string): Promise<PageRecord | undefined>;
  buildPage(record: PageRecord | undefined, now: Date, lang: Lang): ContactPage;
}

function renderRefreshStatus(isRefreshing: boolean, now: Date, lang: Lang): string {
  const messages = contactPageMessages[lang];
  return html`<p>
      ${messages.updated(formatGeorgiaTime(now, lang))} ${isRefreshing ? messages.refreshes : ''}
    </p>
    <a href="?lang=${lang}&amp;refresh=${isRefreshing ? 'off' : 'on'}"
      >${isRefreshing ? messages.pauseRefresh : messages.resumeRefresh}</a
    >`;
}

export function getBrowserLanguage(headers: IncomingHttpHeaders): Lang {
  return selectLanguage(headers['accept-language']?.split(/[\s,;]+/) ?? []);
}

export function renderLanguageLinks(currentLang: Lang): string {
  const links = LANGUAGES.map(
    (lang) =>
      html`<a href="?lang=${lang}" lang="${lang}" aria-current="${lang === currentLang}"
        >${LANGUAGE_NAMES[lang]}</a
      >`,
  );
  return html`<nav aria-label="${contactPageMessages[currentLang].languages}">!${links}</nav>`;
}

/** Serves a page for a trusted contact, who has no app. The token in its URL is the only credential. */
export function registerContactPage<PageRecord extends { lang: Lang | null }>(
  app: FastifyInstance,
  clock: Clock,
  { path, findRecord, buildPage }: ContactPageOptions<PageRecord>,
): void {
  const schema = { hide: true, querystring: contactPageQuerySchema };
  app.get<ContactPageRoute>(path, { schema }, async ({ params, query, headers }, reply) => {
    const record = await findRecord(params.token);
    const lang = query.lang ?? record?.lang ?? getBrowserLanguage(headers);
    const now = clock.now();
    const page = buildPage(record, now, lang);
    const isRefreshing = page.isLive && query.refresh === 'on';
    return sendPage(reply.status(page.status), {
      lang,
      title: page.banner.title,
      refreshSeconds: isRefreshing ? REFRESH_SECONDS : undefined,
      bodyHtml: html`!${renderBanner(page.banner)} !${page.bodyHtml}
        <footer class="muted">
          !${page.isLive ? renderRefreshStatus(isRefreshing, now, lang) : ''} !${renderLanguageLinks(lang)}
          <p lang="en">Travel Safety Companion</p>
        </footer>`,
    });
  });
}
