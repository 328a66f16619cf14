import { analyzeMessage, findCues, hasCue, type DangerSign, type MessageAnalysis } from './analyze-message';
import { findAssertedSigns } from './cue-scope';
import { selectDistinctSigns } from './distinct-signs';
import { EMERGENCY_KINDS, type EmergencyKind } from './emergency-kind';
import type { KnownTopic } from './topic';
import { STRENGTHS, type Strength } from './vocabulary/strength';

const EMERGENCY_SCORE = 5;
// A strong sign reaches EMERGENCY_SCORE even in a travel question, a medium sign only in a plain statement.
const SIGN_SCORES: Record<Strength, number> = { strong: 12, medium: 5, weak: 2 };
const MAX_SIGNS_PER_STRENGTH = 2;
const CONTEXT_SCORES = {
  firstPerson: 1,
  actor: 2,
  urgency: 2,
  unexplainedStatement: 1,
  travelTopic: -3,
  question: -4,
  lighthearted: -7,
  recentPast: -9,
  reassurance: -12,
};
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

function scoreSigns(signs: DangerSign[]): number {
  const distinctSigns = selectDistinctSigns(signs);
  return STRENGTHS.reduce((score, strength) => {
    const signCount = distinctSigns.filter(({ id }) => id.strength === strength).length;
    return score + Math.min(signCount, MAX_SIGNS_PER_STRENGTH) * SIGN_SCORES[strength];
  }, 0);
}

/** A reassurance does not hold if a strong sign follows it: "I thought it was nothing serious but I can't breathe". */
function isReassuring(analysis: MessageAnalysis, signs: DangerSign[]): boolean {
  const starts = findCues(analysis, 'reassurance').map(({ start }) => start);
  const lastStart = Math.max(...starts);
  return starts.length > 0 && !signs.some(({ id, start }) => id.strength === 'strong' && start > lastStart);
}

function hasTravelTopic({ topicSigns }: MessageAnalysis): boolean {
  return topicSigns.some(
    ({ id }) =>
      id.strength === 'strong' || (id.strength === 'medium' && !INCIDENTAL_TOPICS.includes(id.topic)),
  );
}

function scoreContext(analysis: MessageAnalysis, signs: DangerSign[]): number {
  let score = 0;
  const isUrgent = hasCue(analysis, 'urgency');
  if (isUrgent) score += CONTEXT_SCORES.urgency;
  if (hasCue(analysis, 'firstPerson')) score += CONTEXT_SCORES.firstPerson;
  if (hasCue(analysis, 'actor')) score += CONTEXT_SCORES.actor;
  const isQuestion = hasCue(analysis, 'question') && !isUrgent;
  if (isQuestion) score += CONTEXT_SCORES.question;
  if (hasTravelTopic(analysis)) score += CONTEXT_SCORES.travelTopic;
  // No vocabulary lists every kind of trouble. In a statement with no everyday purpose, two weak signs suffice.
  else if (!isQuestion && !hasCue(analysis, 'smallTalk') && !hasCue(analysis, 'otherSubject')) {
    score += CONTEXT_SCORES.unexplainedStatement;
  }

  if (signs.some(({ id }) => id.strength === 'strong' && PERSISTENT_KINDS.includes(id.kind))) return score;
  if (hasCue(analysis, 'lighthearted')) score += CONTEXT_SCORES.lighthearted;
  if (hasCue(analysis, 'recentPast') && !hasCue(analysis, 'ongoing')) score += CONTEXT_SCORES.recentPast;
  if (isReassuring(analysis, signs)) score += CONTEXT_SCORES.reassurance;
  return score;
}

/** Selects the kind with the most strong signs, or else medium signs. Weak signs justify no specific steps. */
function selectKind(signs: DangerSign[]): EmergencyKind {
  const kinds = EMERGENCY_KINDS.filter(
    (kind) => kind !== 'general' && signs.some(({ id }) => id.kind === kind && id.strength !== 'weak'),
  );
  const scores = kinds.map((kind) =>
    scoreSigns(signs.filter(({ id }) => id.kind === kind && id.strength === 'strong')),
  );
  return kinds[scores.indexOf(Math.max(...scores))] ?? 'general';
}

/** Returns the kind of emergency that `text` states, or null if it states none. */
export function detectEmergency(text: string): EmergencyKind | null {
  const analysis = analyzeMessage(text);
  const signs = findAssertedSigns(analysis);
  if (signs.length === 0) return null;
  return scoreSigns(signs) + scoreContext(analysis, signs) >= EMERGENCY_SCORE ? selectKind(signs) : null;
}

export function isEmergency(text: string): boolean {
  return detectEmergency(text) !== null;
}
