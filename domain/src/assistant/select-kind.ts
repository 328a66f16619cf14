import type { DangerSign } from './analyze-message';
import { selectDistinctSigns } from './distinct-signs';
import { EMERGENCY_KINDS, type EmergencyKind } from './emergency-kind';
import { createMatcher, type Matcher } from './matching/matcher';
import type { Token } from './matching/tokenize';
import { KIND_HINTS } from './vocabulary/kind-hints';
import { STRENGTHS, type Strength } from './vocabulary/strength';

/** One weak sign justifies no specific first steps. */
const MIN_SIGN_COUNTS: Record<Strength, number> = { strong: 1, medium: 1, weak: 2 };

let hintMatcher: Matcher<EmergencyKind> | undefined;

function findHintedKind(tokens: Token[]): EmergencyKind | undefined {
  hintMatcher ??= createMatcher({
    concepts: Object.entries(KIND_HINTS).map(([kind, phrases]) => ({ id: kind as EmergencyKind, phrases })),
  });
  const hints = hintMatcher(tokens).filter(({ isExact }) => isExact);
  return EMERGENCY_KINDS.find((kind) => hints.some(({ id }) => id === kind));
}

/** Selects the kind with the most strong signs, or else medium signs, or else weak signs, or else a hint. */
export function selectKind(signs: DangerSign[], tokens: Token[]): EmergencyKind {
  for (const strength of STRENGTHS) {
    const candidates = signs.filter(({ id }) => id.strength === strength && id.kind !== 'general');
    const kinds = EMERGENCY_KINDS.filter((kind) => candidates.some(({ id }) => id.kind === kind));
    const counts = kinds.map(
      (kind) => selectDistinctSigns(candidates.filter(({ id }) => id.kind === kind)).length,
    );
    const kind = kinds[counts.indexOf(Math.max(...counts, MIN_SIGN_COUNTS[strength]))];
    if (kind) return kind;
  }
  return findHintedKind(tokens) ?? 'general';
}
