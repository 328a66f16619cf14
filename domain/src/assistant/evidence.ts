import { findCues, hasCue, type DangerSign, type MessageAnalysis } from './analyze-message';
import { selectDistinctSigns } from './distinct-signs';
import type { EmergencyKind } from './emergency-kind';
import { hasEmergencyService, predictEmergencyLogOdds } from './emergency-log-odds';
import type { Strength } from './vocabulary/strength';

export type Evidence =
  | `${Strength}Sign`
  | 'noSign'
  | 'classifierLogOdds'
  | 'setting'
  | 'actor'
  | 'urgency'
  | 'question'
  | 'mildness'
  | 'lighthearted'
  | 'recentPast'
  | 'reassurance';

/** Counts have a maximum, so that the length of a message does not decide the result. */
const MAX_SIGN_COUNTS: Record<Strength, number> = { strong: 2, medium: 2, weak: 4 };
const MAX_SETTING_COUNT = 2;
/** These stay emergencies a day later, and whatever the tone of the message. */
const PERSISTENT_KINDS: EmergencyKind[] = [
  'selfHarm',
  'sexualAssault',
  'trafficking',
  'missingPerson',
  'drugged',
];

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

/** A question does not weaken a strong sign in another clause, nor one in a request for the police or a hospital. */
function isQuestion(analysis: MessageAnalysis, strongSigns: DangerSign[]): boolean {
  const { tokens } = analysis;
  const questionClauses = new Set(
    findCues(analysis, 'question').map(({ start }) => tokens[start]?.clauseIndex),
  );
  const isHelpRequested = hasEmergencyService(analysis, 0);
  const hasStatedSign = strongSigns.some(
    (sign) =>
      isHelpRequested || isPersistentSign(sign) || !questionClauses.has(tokens[sign.start]?.clauseIndex),
  );
  return questionClauses.size > 0 && !hasStatedSign && !hasCue(analysis, 'urgency');
}

/** Counts each type of evidence for and against an emergency, given the asserted `signs` of a message. */
export function countEvidence(analysis: MessageAnalysis, signs: DangerSign[]): Record<Evidence, number> {
  const distinctSigns = selectDistinctSigns(signs);
  const countSigns = (strength: Strength): number =>
    Math.min(distinctSigns.filter(({ id }) => id.strength === strength).length, MAX_SIGN_COUNTS[strength]);
  const strongSigns = signs.filter(({ id }) => id.strength === 'strong');
  const isDismissible = !signs.some(isPersistentSign);
  const settingStarts = new Set(findCues(analysis, 'setting').map(({ start }) => start));
  return {
    classifierLogOdds: predictEmergencyLogOdds(analysis, signs),
    strongSign: countSigns('strong'),
    mediumSign: countSigns('medium'),
    weakSign: countSigns('weak'),
    noSign: Number(signs.length === 0),
    setting: Math.min(settingStarts.size, MAX_SETTING_COUNT),
    actor: Number(hasCue(analysis, 'actor')),
    urgency: Number(hasCue(analysis, 'urgency')),
    question: Number(isQuestion(analysis, strongSigns)),
    mildness: Number(strongSigns.length === 0 && hasCue(analysis, 'mildness')),
    lighthearted: Number(isDismissible && hasCue(analysis, 'lighthearted')),
    recentPast: Number(isDismissible && hasCue(analysis, 'recentPast') && !hasCue(analysis, 'ongoing')),
    reassurance: Number(isDismissible && isReassuring(analysis, strongSigns)),
  };
}
