import type { PlaceCategory } from '../../content/place-category';
import { findEmbassyFacts } from './embassy-findings';
import { findFareFacts } from './fare-findings';
import { findAdviceFacts } from './guide-findings';
import { createFindings, type Findings, type Inquiry, mergeFindings } from './inquiry';
import { mishapMessages } from './messages/mishaps';
import { MISHAP_WORDS } from './mishap-words';
import { findNearestFacts } from './nearest-findings';

type Mishap = keyof typeof MISHAP_WORDS;

/** Lists the nearest places of `category` if her position is known, and offers the phrase to show there. */
function findLocalHelp(inquiry: Inquiry, category: PlaceCategory, phraseId: string): Findings {
  const { content, lang, position } = inquiry;
  const phrase = content.phrases.find(({ id }) => id === phraseId);
  return mergeFindings(
    createFindings([], [phrase && { kind: 'phrase', target: phrase.id, label: phrase[lang] }]),
    position && findNearestFacts({ ...inquiry, locations: [] }, category),
  );
}

/** The facts that follow the advice on a mishap. */
const DETAIL_FINDERS: Partial<Record<Mishap, (inquiry: Inquiry) => Findings>> = {
  lostPassport: (inquiry) =>
    mergeFindings(findEmbassyFacts(inquiry), findLocalHelp(inquiry, 'police', 'lost-passport')),
  lostProperty: (inquiry) => findLocalHelp(inquiry, 'police', 'need-interpreter'),
  fareDispute: findFareFacts,
  contraception: (inquiry) => findLocalHelp(inquiry, 'pharmacy', 'emergency-contraception'),
  minorIllness: (inquiry) => findLocalHelp(inquiry, 'pharmacy', 'need-doctor'),
  staring: (inquiry) => findAdviceFacts(inquiry, 'travelling-alone'),
};

export function findMishapFacts(inquiry: Inquiry): Findings | undefined {
  const mishap = (Object.keys(MISHAP_WORDS) as Mishap[]).find((subject) => inquiry.subjects.has(subject));
  if (!mishap) return undefined;
  return mergeFindings(
    createFindings([mishapMessages[inquiry.lang][mishap]]),
    DETAIL_FINDERS[mishap]?.(inquiry),
  );
}
