import { findCues, hasCue, type Cue, type DangerSign, type MessageAnalysis } from './analyze-message';
import { selectDistinctSigns } from './distinct-signs';
import type { EmergencyKind } from './emergency-kind';
import type { KnownTopic } from './topic';
import type { Strength } from './vocabulary/strength';
import { listFragments } from './wording/fragments';
import { scoreWording } from './wording/score-wording';

export type Evidence =
  | `${Strength}Sign`
  | 'alarmingWording'
  | 'harmlessWording'
  | 'setting'
  | 'firstPerson'
  | 'actor'
  | 'urgency'
  | 'unexplainedStatement'
  | 'everydayWord'
  | 'travelTopic'
  | 'question'
  | 'mildness'
  | 'lighthearted'
  | 'recentPast'
  | 'reassurance';

/** Counts have a maximum, so that the length of a message does not decide the result. */
const MAX_SIGN_COUNTS: Record<Strength, number> = { strong: 2, medium: 2, weak: 4 };
const MAX_CUE_COUNT = 2;
const MIN_STATEMENT_WORD_COUNT = 4;
/** These stay emergencies a day later, and whatever the tone of the message. */
const PERSISTENT_KINDS: EmergencyKind[] = [
  'selfHarm',
  'sexualAssault',
  'trafficking',
  'missingPerson',
  'drugged',
];
/** The medium signs of these topics (taxi, night) are as frequent in emergencies as in travel questions. */
const INCIDENTAL_TOPICS: KnownTopic[] = ['fare', 'tonight'];

/** A reassurance does not hold if a strong sign follows it: "I thought it was nothing serious but I can't breathe". */
function isReassuring(analysis: MessageAnalysis, strongSigns: DangerSign[]): boolean {
  const starts = findCues(analysis, 'reassurance').map(({ start }) => start);
  const lastStart = Math.max(...starts);
  return starts.length > 0 && !strongSigns.some(({ start }) => start > lastStart);
}

function isPersistentSign({ id, isCorrected }: DangerSign): boolean {
  // A strong sign with a typing error has been weakened to medium.
  return PERSISTENT_KINDS.includes(id.kind) && id.strength === (isCorrected ? 'medium' : 'strong');
}

function isDecisiveSign({ id }: DangerSign): boolean {
  return id.strength !== 'weak';
}

/** A statement may name a sight or the night in passing: "lost on the way down from Gergeti". */
function hasTravelTopic({ topicSigns }: MessageAnalysis, isQuestion: boolean): boolean {
  return topicSigns.some(({ id: { topic, strength } }) => {
    if (!isQuestion) return strength === 'strong' && topic !== 'tonight';
    return strength === 'strong' || (strength === 'medium' && !INCIDENTAL_TOPICS.includes(topic));
  });
}

/** A question for the police or a hospital is worded harmlessly, and must not mask the description before it. */
function scoreDescription(analysis: MessageAnalysis): number {
  const { tokens, categories } = analysis;
  const questionStart = Math.min(...findCues(analysis, 'question').map(({ start }) => start));
  const isHelpRequested =
    questionStart >= MIN_STATEMENT_WORD_COUNT &&
    categories.some(({ id, start }) => (id === 'police' || id === 'hospital') && start > questionStart);
  return scoreWording(listFragments(isHelpRequested ? tokens.slice(0, questionStart) : tokens), 'emergency');
}

function countCues(analysis: MessageAnalysis, ...cues: Cue[]): number {
  const starts = cues.flatMap((cue) => findCues(analysis, cue)).map(({ start }) => start);
  return Math.min(new Set(starts).size, MAX_CUE_COUNT);
}

/** Counts each type of evidence for and against an emergency, given the asserted `signs` of a message. */
export function countEvidence(analysis: MessageAnalysis, signs: DangerSign[]): Record<Evidence, number> {
  const distinctSigns = selectDistinctSigns(signs);
  const countSigns = (strength: Strength): number =>
    Math.min(distinctSigns.filter(({ id }) => id.strength === strength).length, MAX_SIGN_COUNTS[strength]);
  const strongSigns = signs.filter(({ id }) => id.strength === 'strong');
  const isDismissible = !signs.some(isPersistentSign);
  const isUrgent = hasCue(analysis, 'urgency');
  const isQuestion = hasCue(analysis, 'question') && !isUrgent;
  const isStatement = !isQuestion && analysis.tokens.length >= MIN_STATEMENT_WORD_COUNT;
  const isAboutTravel = hasTravelTopic(analysis, isQuestion);
  // Everyday words and wording never count against a correctly typed sign that suffices: "fire in the restaurant".
  const sufficientSigns = isQuestion || isAboutTravel ? strongSigns : signs.filter(isDecisiveSign);
  const hasReliableSign = sufficientSigns.some(({ isExact }) => isExact);
  const everydayWordCount = hasReliableSign ? 0 : countCues(analysis, 'everyday', 'otherSubject');
  const wordingLogOdds = scoreDescription(analysis);
  // The regression knows nothing of scope: "nobody is following me" is worded like an emergency.
  const isUnasserted = analysis.dangerSigns.some(isDecisiveSign) && !signs.some(isDecisiveSign);
  return {
    strongSign: countSigns('strong'),
    mediumSign: countSigns('medium'),
    weakSign: countSigns('weak'),
    alarmingWording: isUnasserted ? 0 : Math.max(wordingLogOdds, 0),
    harmlessWording: hasReliableSign ? 0 : Math.max(-wordingLogOdds, 0),
    setting: countCues(analysis, 'setting'),
    firstPerson: Number(hasCue(analysis, 'firstPerson')),
    actor: Number(hasCue(analysis, 'actor')),
    urgency: Number(isUrgent),
    unexplainedStatement: Number(isStatement && !isAboutTravel && everydayWordCount === 0),
    everydayWord: everydayWordCount,
    travelTopic: Number(isAboutTravel),
    question: Number(isQuestion),
    mildness: Number(strongSigns.length === 0 && hasCue(analysis, 'mildness')),
    lighthearted: Number(isDismissible && hasCue(analysis, 'lighthearted')),
    recentPast: Number(isDismissible && hasCue(analysis, 'recentPast') && !hasCue(analysis, 'ongoing')),
    reassurance: Number(isDismissible && isReassuring(analysis, strongSigns)),
  };
}
