import type { Phrase } from '../../content/phrase';
import { type Lang, LANGUAGES } from '../../language';
import { transliterateForPronunciation } from '../../text/transliterate';
import { createScreenAction } from './actions';
import { createFindings, type Findings, formatList, type Inquiry } from './inquiry';
import { guideMessages } from './messages/guides';
import { createKeywordScorer, findBestMatch, listStems } from './relevance';

const DEFAULT_PHRASE_IDS = ['help', 'call-police', 'leave-me-alone', 'thank-you'];
const REFUSAL_PHRASE_ID = 'do-not-want';
const TAXI_PHRASE_IDS = ['stop-here', 'ride-price', 'agreed-price'];
/** Words of the request itself, and words too common to identify a phrase. */
const IGNORED_WORDS = `how do i you say tell in georgian the a an to is am my me it this please have can what for
  как сказать по грузински я мне меня у на в это пожалуйста вы როგორ ვთქვა ვუთხრა ქართულად მე ეს არის`;
const KEYWORD_WEIGHT = 0.5;
const MIN_SCORE = 0.6;

function getPronunciation({ ka }: Phrase, lang: Lang): string {
  return transliterateForPronunciation(ka, lang === 'ru' ? 'cyrillic' : 'latin');
}

function findMatchingPhrase({ content, text, subjects }: Inquiry): Phrase | undefined {
  // By shared words, "no thanks" would get "Thank you", which accepts the offer.
  if (subjects.has('refusal')) return content.phrases.find(({ id }) => id === REFUSAL_PHRASE_ID);
  const ignoredStems = listStems(IGNORED_WORDS);
  const askedStems = listStems(text);
  const scoreKeywords = createKeywordScorer(text);

  /** Returns the share of the words of `wording` that the question has. A longer match wins a tie. */
  function scoreWording(wording: string): number {
    const stems = listStems(wording).filter((stem) => !ignoredStems.includes(stem));
    const matchCount = stems.filter((stem) => askedStems.includes(stem)).length;
    return matchCount && matchCount / stems.length + matchCount / 100;
  }

  return findBestMatch(content.phrases, (phrase) => {
    const keywordScore = scoreKeywords(phrase.keywords);
    const wordingScore = Math.max(...LANGUAGES.map((lang) => scoreWording(phrase[lang])));
    if (keywordScore > 0) return wordingScore + KEYWORD_WEIGHT;
    return wordingScore >= MIN_SCORE ? wordingScore : 0;
  });
}

export function findPhraseFacts(inquiry: Inquiry): Findings {
  const { content, lang, subjects } = inquiry;
  const t = guideMessages[lang];
  const phrase = findMatchingPhrase(inquiry);
  if (phrase) {
    return createFindings(
      [
        t.phrase(phrase[lang], phrase.ka, getPronunciation(phrase, lang)),
        lang === 'ka' && `ინგლისურად: ${phrase.en}\nრუსულად: ${phrase.ru}`,
        t.showPhrase,
      ],
      [{ kind: 'phrase', target: phrase.id, label: phrase[lang] }],
    );
  }
  const ids = subjects.has('taxi') ? TAXI_PHRASE_IDS : DEFAULT_PHRASE_IDS;
  const lines = content.phrases
    .filter(({ id }) => ids.includes(id))
    .map((each) =>
      lang === 'ka'
        ? `${each.ka} — ${each.en}`
        : `${each[lang]} — ${each.ka} (${getPronunciation(each, lang)})`,
    );
  return createFindings([formatList(t.otherPhrases, lines)], [createScreenAction('phrases', lang)]);
}
