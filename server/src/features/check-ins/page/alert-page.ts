import { formatEventTime } from '@travel-safety/domain/check-in/alert-message';
import type { Lang } from '@travel-safety/domain/language';
import { html } from 'ghtml';
import type { Banner } from '../../../http/contact-page/banner';
import { renderPositionCard } from '../../../http/contact-page/position-card';
import type { ContactPage } from '../../../http/contact-page/register-contact-page';
import { buildCallStep, buildPoliceStep, renderSteps, type Step } from '../../../http/contact-page/steps';
import { buildEmbassyStep } from './embassy-step';
import { alertPageMessages } from './messages';
import type { AlertRecord } from './queries';

function renderOptOutForm(isOptedOut: boolean, lang: Lang): string {
  const choice = isOptedOut ? 'resume' : 'stop';
  const { title, detail, button } = alertPageMessages[lang].optOut[choice];
  return html`<section class="card">
    <h2>${title}</h2>
    <p class="muted">${detail}</p>
    <form method="post">
      <input type="hidden" name="messages" value="${choice}" />
      <button class="button secondary">${button}</button>
    </form>
  </section>`;
}

function renderNote(note: string | null, lang: Lang): string {
  if (!note) return '';
  return html`<section class="card">
    <h2>${alertPageMessages[lang].noteTitle}</h2>
    <p class="user-text" dir="auto">${note}</p>
  </section>`;
}

function buildGuidance(record: AlertRecord, now: Date, lang: Lang): { banner: Banner; firstSteps: Step[] } {
  const messages = alertPageMessages[lang];
  // A contact added after the duress PIN was entered gets the ordinary page.
  const duressAt = record.kinds.includes('duress') ? record.duressAt : null;
  const { badge, title, summary } = duressAt ? messages.duress : messages.missed;
  const time = formatEventTime(duressAt ?? record.deadline, now, lang);
  return {
    banner: { tone: 'alert', badge, title: title(record.travellerName), summary: summary(time) },
    firstSteps: duressAt
      ? [messages.doNotCallStep, { ...buildPoliceStep(lang), title: messages.policeNowTitle }]
      : [buildCallStep(lang), messages.askAroundStep, buildPoliceStep(lang)],
  };
}

function buildActiveAlertPage(record: AlertRecord, now: Date, lang: Lang): ContactPage {
  const { banner, firstSteps } = buildGuidance(record, now, lang);
  const steps = [
    ...firstSteps,
    buildEmbassyStep(record.nationality, lang),
    alertPageMessages[lang].detailsStep,
  ];
  const contentHtml =
    renderPositionCard(record, now, lang) + renderNote(record.note, lang) + renderSteps(steps, lang);
  const formHtml = renderOptOutForm(record.isOptedOut, lang);
  // After opting out, the form comes first: it confirms the change and offers to undo it.
  return {
    status: 200,
    isLive: true,
    banner,
    bodyHtml: record.isOptedOut ? formHtml + contentHtml : contentHtml + formHtml,
  };
}

export function buildAlertPage(record: AlertRecord | undefined, now: Date, lang: Lang): ContactPage {
  const { inactive, inactiveAdvice, safe, unresolved } = alertPageMessages[lang];
  if (!record) {
    return {
      status: 404,
      isLive: false,
      banner: { tone: 'neutral', ...inactive },
      bodyHtml: html`<p>${inactiveAdvice}</p>`,
    };
  }
  if (!record.kinds.includes('all-clear')) return buildActiveAlertPage(record, now, lang);
  if (record.hasUnresolvedAlert) {
    return {
      status: 200,
      isLive: false,
      banner: { tone: 'alert', badge: inactive.badge, ...unresolved },
      bodyHtml: renderOptOutForm(record.isOptedOut, lang),
    };
  }
  return {
    status: 200,
    isLive: false,
    banner: {
      tone: 'safe',
      badge: safe.badge,
      title: safe.title(record.travellerName),
      summary: safe.summary,
    },
    bodyHtml: html`<p>${safe.advice}</p>
      !${renderOptOutForm(record.isOptedOut, lang)}`,
  };
}
