import { analyzeMessage, hasCue, type DangerSign, type MessageAnalysis } from './analyze-message';
import { findAssertedSigns } from './cue-scope';
import { selectDistinctSigns } from './distinct-signs';
import { EMERGENCY_KINDS, type EmergencyKind } from './emergency-kind';
import { STRENGTHS, type Strength } from './vocabulary/strength';

const EMERGENCY_SCORE = 5;
// A strong sign reaches EMERGENCY_SCORE even in a travel question, a medium sign only in a plain statement.
const SIGN_SCORES: Record<Strength, number> = { strong: 12, medium: 5, weak: 2 };
const MAX_SIGNS_PER_STRENGTH = 2;
const CONTEXT_SCORES = {
  firstPerson: 1,
  actor: 2,
  urgency: 2,
  travelTopic: -3,
  question: -4,
  lighthearted: -9,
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

function scoreSigns(signs: DangerSign[]): number {
  const distinctSigns = selectDistinctSigns(signs);
  return STRENGTHS.reduce((score, strength) => {
    const signCount = distinctSigns.filter(({ id }) => id.strength === strength).length;
    return score + Math.min(signCount, MAX_SIGNS_PER_STRENGTH) * SIGN_SCORES[strength];
  }, 0);
}

function scoreContext(analysis: MessageAnalysis, signs: DangerSign[]): number {
  let score = 0;
  const isUrgent = hasCue(analysis, 'urgency');
  if (isUrgent) score += CONTEXT_SCORES.urgency;
  if (hasCue(analysis, 'firstPerson')) score += CONTEXT_SCORES.firstPerson;
  if (hasCue(analysis, 'actor')) score += CONTEXT_SCORES.actor;
  if (hasCue(analysis, 'question') && !isUrgent) score += CONTEXT_SCORES.question;
  if (analysis.topicSigns.some(({ id }) => id.strength !== 'weak')) score += CONTEXT_SCORES.travelTopic;

  if (signs.some(({ id }) => id.strength === 'strong' && PERSISTENT_KINDS.includes(id.kind))) return score;
  if (hasCue(analysis, 'lighthearted')) score += CONTEXT_SCORES.lighthearted;
  if (hasCue(analysis, 'recentPast') && !hasCue(analysis, 'ongoing')) score += CONTEXT_SCORES.recentPast;
  if (hasCue(analysis, 'reassurance')) score += CONTEXT_SCORES.reassurance;
  return score;
}

function selectKind(signs: DangerSign[]): EmergencyKind {
  // Weak signs alone do not justify specific first steps.
  const kinds = EMERGENCY_KINDS.filter(
    (kind) => kind !== 'general' && signs.some(({ id }) => id.kind === kind && id.strength !== 'weak'),
  );
  const scores = kinds.map((kind) => scoreSigns(signs.filter(({ id }) => id.kind === kind)));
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
