import type { Lang } from '@travel-safety/domain/language';
import { EMERGENCY_NUMBER } from '@travel-safety/domain/sos/emergency-number';
import { html } from 'ghtml';
import { contactPageMessages } from './messages';

export interface Step {
  title: string;
  detail: string;
  actionsHtml?: string;
}

export function buildCallStep(lang: Lang): Step {
  const messages = contactPageMessages[lang];
  return { title: messages.callTitle, detail: messages.callDetail };
}

export function buildPoliceStep(lang: Lang): Step {
  const messages = contactPageMessages[lang];
  return {
    title: messages.policeTitle,
    detail: `${messages.policeInGeorgia} ${messages.policeAbroad}`,
    actionsHtml: html`<a class="button secondary" href="tel:${EMERGENCY_NUMBER}">${messages.call112}</a>`,
  };
}

export function renderSteps(steps: Step[], lang: Lang): string {
  const items = steps.map(
    ({ title, detail, actionsHtml }) =>
      html`<li>
        <h3>${title}</h3>
        <p>${detail}</p>
        !${actionsHtml}
      </li>`,
  );
  return html`<h2 class="steps-title">${contactPageMessages[lang].stepsTitle}</h2>
    <ol class="steps">
      !${items}
    </ol>`;
}
