import { analyzeMessage } from './analyze-message';
import { findAssertedSigns } from './cue-scope';
import type { EmergencyKind } from './emergency-kind';
import { countEvidence, type Evidence } from './evidence';
import { selectKind } from './select-kind';

// Scores are log-odds, chosen by cross-validation on sets that the vocabulary was not tuned on.
const EMERGENCY_SCORE = 0.75;
const EVIDENCE_SCORES: Record<Evidence, number> = {
  classifierLogOdds: 1,
  strongSign: 3,
  mediumSign: 1.75,
  weakSign: 1,
  noSign: -0.25,
  setting: 0.5,
  actor: 0.5,
  urgency: 1,
  question: -1.5,
  mildness: -1,
  lighthearted: -2,
  recentPast: -3,
  reassurance: -4,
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
