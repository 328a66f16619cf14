import type { DangerSign } from './analyze-message';
import { selectDistinctSigns } from './distinct-signs';
import { EMERGENCY_KINDS, type EmergencyKind } from './emergency-kind';
import { STRENGTHS, type Strength } from './vocabulary/strength';

/** One weak sign justifies no specific first steps. */
const MIN_SIGN_COUNTS: Record<Strength, number> = { strong: 1, medium: 1, weak: 2 };

/** Selects the kind with the most strong signs, or else medium signs, or else weak signs. */
export function selectKind(signs: DangerSign[]): EmergencyKind {
  for (const strength of STRENGTHS) {
    const candidates = signs.filter(({ id }) => id.strength === strength && id.kind !== 'general');
    const kinds = EMERGENCY_KINDS.filter((kind) => candidates.some(({ id }) => id.kind === kind));
    const counts = kinds.map(
      (kind) => selectDistinctSigns(candidates.filter(({ id }) => id.kind === kind)).length,
    );
    const kind = kinds[counts.indexOf(Math.max(...counts, MIN_SIGN_COUNTS[strength]))];
    if (kind) return kind;
  }
  return 'general';
}
