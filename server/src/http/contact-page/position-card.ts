import { formatEventTime } from '@travel-safety/domain/check-in/alert-message';
import type { DeviceStatus, Position } from '@travel-safety/domain/check-in/position';
import { formatCoordinates } from '@travel-safety/domain/geo/coordinates';
import { mapLink } from '@travel-safety/domain/geo/map-link';
import type { Lang } from '@travel-safety/domain/language';
import { formatDistance, formatDuration } from '@travel-safety/domain/text/format';
import { MINUTE_MS } from '@travel-safety/domain/time/units';
import { html } from 'ghtml';
import { contactPageMessages } from './messages';

function formatAge(timestampMs: number, now: Date, lang: Lang): string {
  const messages = contactPageMessages[lang];
  const ageMs = now.getTime() - timestampMs;
  return ageMs < MINUTE_MS ? messages.justNow : messages.ago(formatDuration(ageMs, lang));
}

function listFacts(
  { position, battery }: DeviceStatus,
  now: Date,
  lang: Lang,
): [label: string, value: string][] {
  const messages = contactPageMessages[lang];
  const facts: [string, string][] = [];
  if (position) {
    facts.push([messages.age, formatAge(position.timestampMs, now, lang)]);
    facts.push([messages.recorded, formatEventTime(new Date(position.timestampMs), now, lang)]);
  }
  if (position?.accuracyM)
    facts.push([messages.accuracy, messages.within(formatDistance(position.accuracyM, lang))]);
  if (battery)
    facts.push([messages.battery, `${battery.percent}%, ${formatAge(battery.timestampMs, now, lang)}`]);
  return facts;
}

function renderPosition(position: Position | null, lang: Lang): string {
  const messages = contactPageMessages[lang];
  if (!position)
    return html`<p class="headline">${messages.noPosition}</p>
      <p>${messages.noPositionDetail}</p>`;
  const description = position.description?.[lang];
  return html`!${description && html`<p class="headline">${description}</p>`}
    <p class="${description ? 'figures' : 'figures headline'}">${formatCoordinates(position)}</p>
    <a class="button" href="${mapLink(position)}">${messages.openMap}</a>`;
}

export function renderPositionCard(status: DeviceStatus, now: Date, lang: Lang): string {
  const facts = listFacts(status, now, lang).map(
    ([label, value]) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`<section class="card">
    <h2>${contactPageMessages[lang].positionTitle}</h2>
    !${renderPosition(status.position, lang)}
    !${facts.length > 0 ? html`<dl class="facts figures">!${facts}</dl>` : ''}
  </section>`;
}
