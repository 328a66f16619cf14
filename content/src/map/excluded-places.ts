import { recordIdSchema } from '@travel-safety/domain/content/common';
import { PLACE_CATEGORIES } from '@travel-safety/domain/content/place-category';
import { z } from 'zod';

/** Places of the map data that an editor has ruled out. Names are matched, because they outlive a new import. */
export const excludedPlacesSchema = z.strictObject({
  id: recordIdSchema,
  category: z.enum(PLACE_CATEGORIES),
  reason: z.string().trim().min(1),
  /** A place is left out when its name contains one of these, in any letter case. */
  nameParts: z.array(z.string().min(3)).min(1),
});

export type ExcludedPlaces = z.infer<typeof excludedPlacesSchema>;
