import type { TransportApp } from '../../content/transport';
import { formatPhone } from '../../help/format-phone';
import { EMERGENCY_NUMBER } from '../../sos/emergency-number';
import { getSoundKey } from '../locations/word-forms';
import { tokenizeText } from '../matching/tokenize';
import { createArticleAction, createDialAction, createScreenAction } from './actions';
import { createFindings, type Findings, formatList, type Inquiry } from './inquiry';
import { guideMessages } from './messages/guides';
import { listStems } from './relevance';

const MAX_POINT_COUNT = 3;
const MAX_OTHER_NUMBERS = 2;
const MIN_SIGNIFICANT_LENGTH = 5;

/** Gives the summary of the article `adviceId` and the points that share most words with the question. */
export function findAdviceFacts({ content, text, lang }: Inquiry, adviceId: string): Findings {
  const article = content.advice.find(({ id }) => id === adviceId);
  if (!article) return createFindings([]);
  const titleStems = listStems(article.title[lang]);
  const askedStems = listStems(text).filter(
    (stem) => stem.length >= MIN_SIGNIFICANT_LENGTH && !titleStems.includes(stem),
  );
  const points = article.points
    .map(({ [lang]: point }) => ({
      point,
      score: listStems(point).filter((stem) => askedStems.includes(stem)).length,
    }))
    .sort((left, right) => right.score - left.score)
    .slice(0, MAX_POINT_COUNT)

    .map(({ point }) => point);
  return createFindings(
    [formatList(article.summary[lang], points)],
    [createArticleAction('advice', article, lang)],
  );
}

/** Gives the advice points whose English text contains `term`. */
export function findAdvicePoints({ content, lang }: Inquiry, term: string): Findings {
  const articles = content.advice.filter(({ points }) => points.some(({ en }) => en.includes(term)));
  return createFindings(
    articles
      .flatMap(({ points }) => points.filter(({ en }) => en.includes(term)))
      .map((point) => point[lang]),
    articles.map((article) => createArticleAction('advice', article, lang)),
  );
}

export function findTaxiSafetyFacts({ content, lang }: Inquiry): Findings {
  const tips = content.tips.filter(({ screen }) => screen === 'fares' || screen === 'transport-apps');
  return createFindings(
    [
      formatList(
        guideMessages[lang].taxiSafety,
        tips.map(({ body }) => body[lang]),
      ),
    ],
    [createScreenAction('transport-apps', lang), createScreenAction('check-in', lang)],
  );
}

export function findNumberFacts({ content, lang, subjects }: Inquiry): Findings {
  const others = content.emergencyNumbers
    .filter(({ number }) => number !== EMERGENCY_NUMBER)
    .slice(0, MAX_OTHER_NUMBERS);
  return createFindings(
    [
      subjects.has('simCard') && guideMessages[lang].callWithoutSim,
      formatList(
        guideMessages[lang].numbers,
        others.map(({ label, number }) => `${label[lang]}: ${formatPhone(number)}`),
      ),
    ],
    [createDialAction(EMERGENCY_NUMBER), createScreenAction('emergency-numbers', lang)],
  );
}

export function findTransportAppFacts(
  { content, lang, text }: Inquiry,
  type: TransportApp['type'],
): Findings {
  const t = guideMessages[lang];
  const askedKeys = tokenizeText(text).map((token) => getSoundKey(token.text));
  const apps = content.transportApps.filter((app) => app.type === type);
  const namedUnavailable = apps.filter(
    ({ name, works }) => !works && askedKeys.some((key) => key.startsWith(getSoundKey(name.toLowerCase()))),
  );
  const lines = apps
    .filter(({ works }) => works)
    .map(({ name, cityIds }) => {
      const cities = content.cities.filter(({ id }) => cityIds.includes(id));
      return `${name}: ${cities.map((city) => city.name[lang]).join(', ')}`;
    });
  return createFindings(
    [
      ...namedUnavailable.map(({ name, note }) => `${name}. ${note[lang]}`),
      `${formatList(t.apps[type], lines)}\n${t.otherTowns}`,
      type === 'ride' && content.tips.find(({ screen }) => screen === 'transport-apps')?.body[lang],
    ],
    [createScreenAction('transport-apps', lang)],
  );
}
