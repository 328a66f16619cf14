import { analyzeMessage } from './analyze-message';
import { findAssertedSigns } from './cue-scope';
import type { EmergencyKind } from './emergency-kind';
import { countEvidence, type Evidence } from './evidence';
import { selectKind } from './select-kind';

const EMERGENCY_SCORE = 10;
// A strong sign reaches EMERGENCY_SCORE even in a travel question, a medium sign only in a plain statement.
const EVIDENCE_SCORES: Record<Evidence, number> = {
  strongSign: 24,
  mediumSign: 13,
  weakSign: 5,
  alarmingWording: 4,
  harmlessWording: -3,
  setting: 1,
  firstPerson: 1,
  actor: 2,
  urgency: 4,
  unexplainedStatement: 2,
  everydayWord: -6,
  travelTopic: -5,
  question: -6,
  mildness: -8,
  lighthearted: -14,
  recentPast: -18,
  reassurance: -24,
};

/** Returns the kind of emergency that `text` states, or null if it states none. */
export function detectEmergency(text: string): EmergencyKind | null {
  const analysis = analyzeMessage(text);
  const signs = findAssertedSigns(analysis);
  const counts = Object.entries(countEvidence(analysis, signs)) as [Evidence, number][];
  const score = counts.reduce((sum, [evidence, count]) => sum + count * EVIDENCE_SCORES[evidence], 0);
  return score >= EMERGENCY_SCORE ? selectKind(signs, analysis.tokens) : null;
}

export function isEmergency(text: string): boolean {
  return detectEmergency(text) !== null;
}
