import { findCues, type DangerSign, type MessageAnalysis } from './analyze-message';
import { extractFeatures } from './classifier/features';
import { predictLogOdds } from './classifier/log-odds';
import type { TokenRange } from './matching/tokenize';

const MIN_DESCRIPTION_WORD_COUNT = 4;
/** The subject of a description stands this many words before its first sign: "a man is following me". */
const SUBJECT_WORD_COUNT = 2;
/** A suffix lacks the context that can make its words harmless. */
const SUFFIX_PENALTY = 2;
/** At this minimum, the classifier cannot outweigh a strong sign in a statement: "fire in the restaurant". */
const MIN_LOG_ODDS_WITH_STRONG_SIGN = -2;
const MAX_LOG_ODDS_WITH_UNASSERTED_SIGN = -0.5;

function isDecisiveSign({ id }: DangerSign): boolean {
  return id.strength !== 'weak';
}

export function hasEmergencyService({ categories }: MessageAnalysis, fromIndex: number): boolean {
  return categories.some(({ id, start }) => (id === 'police' || id === 'hospital') && start >= fromIndex);
}

function scoreRange(analysis: MessageAnalysis, range: TokenRange): number {
  return predictLogOdds(extractFeatures(analysis, range), 'emergency');
}

/** Harmless n-grams must not mask a description: one before a question for the police, or one after other text. */
function scoreDescription(analysis: MessageAnalysis, decisiveSigns: DangerSign[]): number {
  const end = analysis.tokens.length;
  const questionStart = Math.min(...findCues(analysis, 'question').map(({ start }) => start));
  const isHelpRequested =
    questionStart >= MIN_DESCRIPTION_WORD_COUNT && hasEmergencyService(analysis, questionStart);
  const logOdds = scoreRange(analysis, { start: 0, end: isHelpRequested ? questionStart : end });
  const suffixStart = Math.min(...decisiveSigns.map(({ start }) => start)) - SUBJECT_WORD_COUNT;
  if (decisiveSigns.length === 0 || suffixStart < SUBJECT_WORD_COUNT) return logOdds;
  return Math.max(logOdds, scoreRange(analysis, { start: suffixStart, end }) - SUFFIX_PENALTY);
}

/** Returns the classifier's log-odds of an emergency, within the limits that the asserted `signs` set. */
export function predictEmergencyLogOdds(analysis: MessageAnalysis, signs: DangerSign[]): number {
  const decisiveSigns = signs.filter(isDecisiveSign);
  const logOdds = scoreDescription(analysis, decisiveSigns);
  // The classifier knows nothing of scope: "nobody is following me" has the n-grams of an emergency.
  if (decisiveSigns.length === 0 && analysis.dangerSigns.some(isDecisiveSign)) {
    return Math.min(logOdds, MAX_LOG_ODDS_WITH_UNASSERTED_SIGN);
  }
  const exactSigns = decisiveSigns.filter(({ isExact }) => isExact);
  // One alarming word is often all that she can type: "knife".
  if (exactSigns.length > 0 && analysis.tokens.length < MIN_DESCRIPTION_WORD_COUNT)
    return Math.max(logOdds, 0);
  const hasStrongSign = exactSigns.some(({ id }) => id.strength === 'strong');
  return hasStrongSign ? Math.max(logOdds, MIN_LOG_ODDS_WITH_STRONG_SIGN) : logOdds;
}
