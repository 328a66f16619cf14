import { defineMessages, type Lang } from '@travel-safety/domain/language';
import type { FastifyInstance } from 'fastify';
import { html } from 'ghtml';
import type { Config } from '../../config';
import { renderBanner } from '../../http/contact-page/banner';
import {
  contactPageQuerySchema,
  getBrowserLanguage,
  renderLanguageLinks,
} from '../../http/contact-page/register-contact-page';
import { sendPage } from '../../http/send-page';
import type { LegalDocument } from './legal-document';
import { privacyEn, termsEn } from './messages/en';
import { privacyKa, termsKa } from './messages/ka';
import { privacyRu, termsRu } from './messages/ru';

const DOCUMENTS_BY_PATH: Record<string, Record<Lang, LegalDocument>> = {
  '/privacy': { en: privacyEn, ka: privacyKa, ru: privacyRu },
  '/terms': { en: termsEn, ka: termsKa, ru: termsRu },
};

const footerMessages = defineMessages({
  en: { contact: 'Contact us', deleteAccount: 'Delete your account' },
  ka: { contact: 'დაგვიკავშირდით', deleteAccount: 'ანგარიშის წაშლა' },
  ru: { contact: 'Связаться с нами', deleteAccount: 'Удалить аккаунт' },
});

function renderSection({ title, paragraphs = [], entries }: LegalDocument['sections'][number]): string {
  const rows = entries?.map(
    ({ term, description }) =>
      html`<dt>${term}</dt>
        <dd>${description}</dd>`,
  );
  return html`<h2>${title}</h2>
    !${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)} !${rows ? html`<dl>!${rows}</dl>` : ''}`;
}

function renderDocument(
  { title, summary, sections }: LegalDocument,
  lang: Lang,
  operatorContact?: string,
): string {
  const messages = footerMessages[lang];
  const contactSections = operatorContact ? [{ title: messages.contact, paragraphs: [operatorContact] }] : [];
  const documentLinks = Object.entries(DOCUMENTS_BY_PATH).map(
    ([path, documents]) => html`<a href="${path}?lang=${lang}">${documents[lang].title}</a>`,
  );
  return html`!${renderBanner({ tone: 'neutral', badge: 'Travel Safety Companion', title, summary })}
    <article>!${[...sections, ...contactSections].map(renderSection)}</article>
    <footer class="muted">
      !${documentLinks} <a href="/delete-account?lang=${lang}">${messages.deleteAccount}</a>
      !${renderLanguageLinks(lang)}
    </footer>`;
}

export function registerLegalPages(app: FastifyInstance, { OPERATOR_CONTACT }: Config): void {
  const schema = { hide: true, querystring: contactPageQuerySchema.pick({ lang: true }) };
  for (const [path, documents] of Object.entries(DOCUMENTS_BY_PATH)) {
    app.get<{ Querystring: { lang?: Lang } }>(path, { schema }, async ({ query, headers }, reply) => {
      const lang = query.lang ?? getBrowserLanguage(headers);
      const bodyHtml = renderDocument(documents[lang], lang, OPERATOR_CONTACT);
      return sendPage(reply, { lang, title: documents[lang].title, bodyHtml });
    });
  }
}
