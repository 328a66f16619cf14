import { findCues, hasCue, type Cue, type DangerSign, type MessageAnalysis } from './analyze-message';
import type { Match } from './matching/matcher';

/** Unpunctuated text is one long sentence, so a cue's scope also has a maximum length. */
const MAX_SCOPE_WORDS = 14;

type Unit = 'clauseIndex' | 'sentenceIndex';

/** Lists token indexes from `start` to the end of its clause or sentence, or to the first of `stopIndexes`. */
function listScope(
  { tokens }: MessageAnalysis,
  start: number,
  direction: 'forward' | 'backward',
  unit: Unit,
  stopIndexes?: Set<number>,
): number[] {
  const step = direction === 'forward' ? 1 : -1;
  const indexes = [start];
  for (let index = start + step; indexes.length <= MAX_SCOPE_WORDS; index += step) {
    if (tokens[index]?.[unit] !== tokens[start]?.[unit] || stopIndexes?.has(index)) break;
    indexes.push(index);
  }
  return indexes;
}

function findCueStarts(analysis: MessageAnalysis, cue: Cue): Set<number> {
  return new Set(findCues(analysis, cue).map((match) => match.start));
}

/** The words to translate: a quotation, or the words between "how do I say" and "in Georgian". */
function listTranslatedIndexes(analysis: MessageAnalysis): number[] {
  const { tokens } = analysis;
  const requests = findCues(analysis, 'translation');
  const languageNames = findCues(analysis, 'languageName');
  if (requests.length === 0 && languageNames.length === 0) return [];
  const quotedIndexes = tokens.flatMap((token, index) => (token.isQuoted ? [index] : []));
  if (quotedIndexes.length > 0) return quotedIndexes;
  if (requests.length === 0) {
    return languageNames.flatMap(({ start }) => [
      ...listScope(analysis, start, 'backward', 'clauseIndex'),
      ...listScope(analysis, start, 'forward', 'clauseIndex'),
    ]);
  }
  const requestEnds = new Set(requests.map(({ end }) => end));
  const closingIndexes = new Set(
    languageNames.map(({ start }) => start).filter((start) => !requestEnds.has(start)),
  );
  return requests.flatMap(({ end }) => {
    const endsSentence = end === tokens.length || tokens[end]?.text === '?';
    return endsSentence
      ? listScope(analysis, end - 1, 'backward', 'sentenceIndex')
      : listScope(analysis, end - 1, 'forward', 'sentenceIndex', closingIndexes);
  });
}

/** "What if …" covers the rest of its sentence, and "is it common" covers its clause. */
function listHypotheticalIndexes(analysis: MessageAnalysis): number[] {
  if (hasCue(analysis, 'happeningNow')) return [];
  const stopIndexes = findCueStarts(analysis, 'contrast');
  const isQuestion = hasCue(analysis, 'question');
  const findQuestionCues = (cue: Cue): Match<Cue>[] => (isQuestion ? findCues(analysis, cue) : []);
  return [
    ...[...findCues(analysis, 'hypothetical'), ...findQuestionCues('conditional')].flatMap(({ start }) =>
      listScope(analysis, start, 'forward', 'sentenceIndex', stopIndexes),
    ),
    ...findQuestionCues('informational').flatMap(({ start }) => [
      ...listScope(analysis, start, 'backward', 'clauseIndex', stopIndexes),
      ...listScope(analysis, start, 'forward', 'clauseIndex', stopIndexes),
    ]),
  ];
}

/** "Last year" covers its sentence, up to a word that returns to the present. */
function listLongPastIndexes(analysis: MessageAnalysis): number[] {
  if (hasCue(analysis, 'happeningNow')) return [];
  const stopIndexes = findCueStarts(analysis, 'ongoing');
  return findCues(analysis, 'longPast').flatMap(({ start }) => [
    ...listScope(analysis, start, 'backward', 'clauseIndex', stopIndexes),
    ...listScope(analysis, start, 'forward', 'sentenceIndex', stopIndexes),
  ]);
}

/** The words of `sign` that follow a negation, unless the negation is its own, as in "not breathing". */
function listNegatedIndexes({ tokenIndexes }: DangerSign, negationEnds: Set<number>): number[] {
  const start = tokenIndexes.find((index) => negationEnds.has(index) && !tokenIndexes.includes(index - 1));
  return start === undefined ? [] : tokenIndexes.filter((index) => index >= start);
}

/** Returns the danger signs that the message states as fact: not translated, supposed, long past or negated. */
export function findAssertedSigns(analysis: MessageAnalysis): DangerSign[] {
  const { tokens, dangerSigns } = analysis;
  const negationEnds = new Set(
    findCues(analysis, 'negation')
      .map(({ end }) => end)
      .filter((end) => tokens[end]?.clauseIndex === tokens[end - 1]?.clauseIndex),
  );
  const unassertedIndexes = new Set([
    ...listTranslatedIndexes(analysis),
    ...dangerSigns.flatMap((sign) => listNegatedIndexes(sign, negationEnds)),
  ]);
  const nonPresentIndexes = new Set([...listHypotheticalIndexes(analysis), ...listLongPastIndexes(analysis)]);
  return dangerSigns.filter((sign) => {
    if (listNegatedIndexes(sign, negationEnds).length > 0) return false;
    // Thoughts of self-harm count in any tense: "I often think about killing myself".
    const isSelfHarm = sign.id.kind === 'selfHarm' && sign.id.strength === 'strong';
    return sign.tokenIndexes.some(
      (index) => !unassertedIndexes.has(index) && (isSelfHarm || !nonPresentIndexes.has(index)),
    );
  });
}
