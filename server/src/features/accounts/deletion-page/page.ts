import { MAX_ADDRESS_INPUT_LENGTH } from '@travel-safety/domain/api/accounts';
import type { Lang } from '@travel-safety/domain/language';
import { html } from 'ghtml';
import { renderBanner } from '../../../http/contact-page/banner';
import { renderLanguageLinks } from '../../../http/contact-page/register-contact-page';
import { deletionPageMessages } from './messages';
import type { DeletionStep } from './service';

type FormStep = Exclude<DeletionStep, { kind: 'deleted' }>;

function renderFields(step: FormStep, lang: Lang): string {
  const messages = deletionPageMessages[lang];
  if (step.kind === 'address') {
    return html`<label for="address">${messages.addressLabel}</label>
      <input
        id="address"
        name="address"
        value="${step.address}"
        maxlength="${MAX_ADDRESS_INPUT_LENGTH}"
        autocomplete="username"
        autocapitalize="none"
        required
      />
      <button>${messages.sendCode}</button>`;
  }
  return html`<p>${messages.codeSent(step.address)}</p>
    <input type="hidden" name="address" value="${step.address}" />
    <input type="hidden" name="formToken" value="${step.formToken}" />
    <label for="code">${messages.codeLabel}</label>
    <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" maxlength="20" required />
    <button class="danger">${messages.confirm}</button>`;
}

function renderForm(step: FormStep, lang: Lang): string {
  const { errors, notes } = deletionPageMessages[lang];
  return html`!${step.error ? html`<p class="notice" role="alert">${errors[step.error]}</p>` : ''}
    <section><form method="post" action="?lang=${lang}">!${renderFields(step, lang)}</form></section>
    !${notes.map((note) => html`<p class="muted">${note}</p>`)}`;
}

export function buildDeletionPage(
  step: DeletionStep,
  lang: Lang,
): { lang: Lang; title: string; bodyHtml: string } {
  const messages = deletionPageMessages[lang];
  const isDeleted = step.kind === 'deleted';
  const title = isDeleted ? messages.deletedTitle : messages.title;
  const summary = isDeleted ? messages.deletedSummary : messages.summary;
  const bodyHtml = html`!${renderBanner({ tone: 'neutral', badge: 'Travel Safety Companion', title, summary })}
    !${isDeleted ? '' : renderForm(step, lang)}
    <footer class="muted">!${renderLanguageLinks(lang)}</footer>`;
  return { lang, title, bodyHtml };
}
