import type { Score, Zone } from '@travel-safety/domain/content/zone';
import type { LocatedRecord } from './data-reader';
import type { Problem } from './problem';

const SCORE_FIELDS = ['dayScore', 'nightScore'] as const;

// The rubric of docs/safety-scores.md.
const ALLOWED_SCORES: Record<Zone['evidence'], Record<(typeof SCORE_FIELDS)[number], Score[]>> = {
  'named-evidence': { dayScore: [1, 2, 3, 4, 5], nightScore: [1, 2, 3, 4, 5] },
  indicators: { dayScore: [3, 4], nightScore: [3] },
  'little-information': { dayScore: [3], nightScore: [3] },
};

export function checkScoreEvidence(zones: LocatedRecord<Zone>[]): Problem[] {
  return zones.flatMap(({ file, record, value: zone }) =>
    SCORE_FIELDS.flatMap((field) => {
      const allowedScores = ALLOWED_SCORES[zone.evidence][field];
      if (allowedScores.includes(zone[field])) return [];
      const limit = `evidence "${zone.evidence}" allows only ${allowedScores.join(' or ')}`;
      return [{ file, record, cause: `${field}: ${zone[field]} needs stronger evidence; ${limit}` }];
    }),
  );
}
