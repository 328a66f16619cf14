import { z } from 'zod';
import { localizedTextSchema, recordIdSchema, sourceIdsSchema } from './common';
import { polygonSchema, regionSchema } from './geography';

const scoreSchema = z.literal([1, 2, 3, 4, 5], 'score out of range, must be an integer from 1 to 5');

export const zoneSchema = z.strictObject({
  id: recordIdSchema,
  name: localizedTextSchema,
  /** Equal to `name` when the zone is a whole town. */
  town: localizedTextSchema,
  region: regionSchema,
  dayScore: scoreSchema,
  nightScore: scoreSchema,
  /** What the scores rest on; see docs/safety-scores.md. */
  evidence: z.enum(['named-evidence', 'indicators', 'little-information']),
  /** Reached by a road on which a fare can include a 4×4 or a long detour, so the city rate does not apply. */
  hasMountainRoad: z.literal(true).optional(),
  notes: localizedTextSchema,
  basis: localizedTextSchema,
  assessedOn: z.iso.date(),
  sourceIds: sourceIdsSchema,
  polygon: polygonSchema,
});

export type Score = z.infer<typeof scoreSchema>;
export type Zone = z.infer<typeof zoneSchema>;
