import type { ScamArticle } from '../../content/article';
import { getFirstSentence } from '../../text/first-sentence';
import { SCAM_CATEGORIES } from '../../content/guide-category';
import { createArticleAction, createScreenAction } from './actions';
import { createFindings, type Findings, formatList, type Inquiry } from './inquiry';
import { guideMessages } from './messages/guides';
import { createKeywordScorer, findBestMatch } from './relevance';

const MAX_LISTED_SCAMS = 4;
const MAX_STEP_COUNT = 3;

function listCandidates({ content, subjects }: Inquiry): ScamArticle[] {
  const inCategory = content.scams.filter(({ category }) => subjects.has(category));
  return inCategory.length > 0 ? inCategory : content.scams;
}

export function findMatchingScam(inquiry: Inquiry): ScamArticle | undefined {
  const { text, subjects } = inquiry;
  const scoreKeywords = createKeywordScorer(subjects.has('invitation') ? `${text} dating` : text);
  return findBestMatch(listCandidates(inquiry), ({ keywords }) => scoreKeywords(keywords));
}

export function findScamFacts(inquiry: Inquiry): Findings {
  const { lang, subjects, content } = inquiry;
  const t = guideMessages[lang];
  const prevention = subjects.has('exchange') && t.exchange;
  const scam = findMatchingScam(inquiry);
  if (scam) {
    const steps = scam.steps.slice(0, MAX_STEP_COUNT).map((step) => step[lang]);
    return createFindings(
      [prevention, t.knownScam(scam.title[lang], scam.body[lang]), formatList(t.scamSteps, steps)],
      [createArticleAction('scam', scam, lang), createScreenAction('scams', lang)],
    );
  }

  const candidates = listCandidates(inquiry);
  const listed =
    candidates === content.scams
      ? SCAM_CATEGORIES.flatMap((category) => candidates.find((each) => each.category === category) ?? [])
      : candidates.slice(0, MAX_LISTED_SCAMS);
  const lines = listed.map(({ title, body }) => `${title[lang]}. ${getFirstSentence(body[lang])}`);
  return createFindings(
    [prevention, formatList(t.scamList, lines)],
    listed.map((each) => createArticleAction('scam', each, lang)),
  );
}
