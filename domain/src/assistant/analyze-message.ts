import type { PlaceCategory } from '../content/place-category';
import type { LocalizedText } from '../language';
import { EMERGENCY_KINDS, type EmergencyKind } from './emergency-kind';
import { createMatcher, type Match, type Matcher } from './matching/matcher';
import type { Concept } from './matching/phrase-index';
import { tokenizeText, type Token } from './matching/tokenize';
import { KNOWN_TOPICS, type KnownTopic } from './topic';
import { CONTEXT_CUES } from './vocabulary/context-cues';
import { DANGER_PATTERNS } from './vocabulary/danger-patterns';
import { DANGER_SIGNS } from './vocabulary/danger-signs';
import { IDIOMS } from './vocabulary/idioms';
import { KNOWN_WORDS } from './vocabulary/known-words';
import { PLACE_CATEGORY_WORDS } from './vocabulary/place-categories';
import { SCOPE_CUES } from './vocabulary/scope-cues';
import type { Strength } from './vocabulary/strength';
import { TOPIC_SIGNS } from './vocabulary/topic-signs';
import { WORD_CLASSES } from './vocabulary/word-classes';

export type Cue = keyof typeof CONTEXT_CUES | keyof typeof SCOPE_CUES | 'idiom';

export type DangerSign = Match<{ kind: EmergencyKind; strength: Strength }>;

export interface MessageAnalysis {
  tokens: Token[];
  dangerSigns: DangerSign[];
  topicSigns: Match<{ topic: KnownTopic; strength: Strength }>[];
  categories: Match<PlaceCategory>[];
  cues: Match<Cue>[];
  wordClasses: Match<string>[];
}

type ConceptId =
  | { kind: EmergencyKind; strength: Strength }
  | { topic: KnownTopic; strength: Strength }
  | { category: PlaceCategory }
  | { wordClass: string }
  | { cue: Cue };

let matcher: Matcher<ConceptId> | undefined;

function listConcepts<Key extends string>(
  phrasesByKey: Record<Key, LocalizedText>,
  createId: (key: Key) => ConceptId,
): Concept<ConceptId>[] {
  return (Object.keys(phrasesByKey) as Key[]).map((key) => ({
    id: createId(key),
    phrases: phrasesByKey[key],
  }));
}

function getMatcher(): Matcher<ConceptId> {
  matcher ??= createMatcher({
    concepts: [
      ...EMERGENCY_KINDS.flatMap((kind) =>
        listConcepts(DANGER_SIGNS[kind], (strength) => ({ kind, strength })),
      ),
      ...DANGER_PATTERNS.map(([kind, strength, pattern]) => ({
        id: { kind, strength },
        phrases: { en: pattern, ka: pattern, ru: pattern },
      })),
      ...KNOWN_TOPICS.flatMap((topic) =>
        listConcepts(TOPIC_SIGNS[topic], (strength) => ({ topic, strength })),
      ),
      ...listConcepts(PLACE_CATEGORY_WORDS, (category) => ({ category })),
      ...listConcepts({ ...CONTEXT_CUES, ...SCOPE_CUES, idiom: IDIOMS }, (cue) => ({ cue })),
      ...Object.keys(WORD_CLASSES).map((wordClass) => ({
        id: { wordClass },
        phrases: { en: wordClass, ka: wordClass, ru: wordClass },
      })),
    ],
    wordClasses: WORD_CLASSES,
    knownWords: KNOWN_WORDS,
  });
  return matcher;
}

/** An unknown word is often a real word and no typo, so a match that rests on correction alone counts less. */
function weakenConcept(id: ConceptId): ConceptId | null {
  if (!('strength' in id) || id.strength === 'weak') return null;
  return { ...id, strength: id.strength === 'strong' ? 'medium' : 'weak' };
}

function removeOverlapping<Id>(matches: Match<Id>[], masks: Match<Cue>[]): Match<Id>[] {
  const maskedIndexes = new Set(masks.flatMap((mask) => mask.tokenIndexes));
  return matches.filter((match) => !match.tokenIndexes.some((index) => maskedIndexes.has(index)));
}

export function findCues({ cues }: MessageAnalysis, cue: Cue): Match<Cue>[] {
  return cues.filter((match) => match.id === cue);
}

export function hasCue({ cues }: MessageAnalysis, cue: Cue): boolean {
  return cues.some((match) => match.id === cue);
}

/** Finds the vocabulary's concepts in `text`, except those whose words belong to a harmless expression. */
export function analyzeMessage(text: string): MessageAnalysis {
  const tokens = tokenizeText(text);
  const analysis: MessageAnalysis = {
    tokens,
    dangerSigns: [],
    topicSigns: [],
    categories: [],
    cues: [],
    wordClasses: [],
  };
  for (const match of getMatcher()(tokens)) {
    const id = match.isCorrected ? weakenConcept(match.id) : match.id;
    if (!id) continue;
    if ('kind' in id) analysis.dangerSigns.push({ ...match, id });
    else if ('topic' in id) analysis.topicSigns.push({ ...match, id });
    else if ('category' in id) analysis.categories.push({ ...match, id: id.category });
    else if ('wordClass' in id) analysis.wordClasses.push({ ...match, id: id.wordClass });
    else analysis.cues.push({ ...match, id: id.cue });
  }
  return {
    ...analysis,
    dangerSigns: removeOverlapping(analysis.dangerSigns, findCues(analysis, 'idiom')),
    cues: removeOverlapping(analysis.cues, findCues(analysis, 'cueException')),
  };
}
