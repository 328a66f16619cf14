import type { Match } from './matching/matcher';
import { STRENGTHS, type Strength } from './vocabulary/strength';

/** Returns `signs` from strong to weak, without those that reuse a word of an earlier sign. */
export function selectDistinctSigns<Sign extends Match<{ strength: Strength }>>(signs: Sign[]): Sign[] {
  const usedIndexes = new Set<number>();
  const distinctSigns: Sign[] = [];
  for (const strength of STRENGTHS) {
    for (const sign of signs) {
      if (sign.id.strength !== strength || sign.tokenIndexes.some((index) => usedIndexes.has(index)))
        continue;
      sign.tokenIndexes.forEach((index) => usedIndexes.add(index));
      distinctSigns.push(sign);
    }
  }
  return distinctSigns;
}
