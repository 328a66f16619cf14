import { z } from 'zod';
import { localizedTextSchema, recordIdSchema, sourceIdsSchema } from './common';
import { polygonSchema } from './geography';

export const occupiedAreaSchema = z.strictObject({
  id: recordIdSchema,
  name: localizedTextSchema,
  sourceIds: sourceIdsSchema,
  /** Coarse, and errs outward: the line on the ground is largely unmarked. */
  polygon: polygonSchema,
});

export type OccupiedArea = z.infer<typeof occupiedAreaSchema>;
