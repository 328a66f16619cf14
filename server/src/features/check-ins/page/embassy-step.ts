import { pack } from '@travel-safety/content/pack';
import { findEmbassy, formatLineName, formatMissionName } from '@travel-safety/domain/help/embassy';
import {
  type InternationalLine,
  listInternationalLines,
} from '@travel-safety/domain/help/international-lines';
import { formatSource, listCitedSources } from '@travel-safety/domain/help/sources';
import type { Lang } from '@travel-safety/domain/language';
import { html } from 'ghtml';
import type { Step } from '../../../http/contact-page/steps';
import { alertPageMessages } from './messages';

function renderLine({ line, mission, displayNumber }: InternationalLine, lang: Lang): string {
  const [source] = listCitedSources(pack.sources, line.sourceIds);
  const name = [mission && formatMissionName(mission, lang), formatLineName(line, lang)]
    .filter(Boolean)
    .join(' · ');
  return html`<a class="button figures" href="tel:${line.phone}">${displayNumber}</a>
    <p class="muted">
      ${name}<br />${source && alertPageMessages[lang].source(formatSource(source, lang))}
    </p>`;
}

export function buildEmbassyStep(nationality: string | null, lang: Lang): Step {
  const messages = alertPageMessages[lang];
  const embassy = findEmbassy(pack.embassies, nationality);
  const lines = embassy ? listInternationalLines(embassy) : [];
  return {
    title: messages.embassyTitle,
    detail:
      embassy && lines.length > 0 ? messages.embassyDetail(embassy.countryName[lang]) : messages.noEmbassy,
    actionsHtml: lines.map((line) => renderLine(line, lang)).join(''),
  };
}
