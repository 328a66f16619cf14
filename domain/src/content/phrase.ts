import { z } from 'zod';
import { localizedTextSchema, recordIdSchema, sourceIdsSchema } from './common';
import { PHRASE_CATEGORIES } from './guide-category';
import { keywordsSchema } from './keywords';

export const phraseSchema = localizedTextSchema.extend({
  id: recordIdSchema,
  category: z.enum(PHRASE_CATEGORIES),
  keywords: keywordsSchema,
  /** Where the Georgian wording is attested. Absent when it is model-translated. */
  sourceIds: sourceIdsSchema.optional(),
});

export type Phrase = z.infer<typeof phraseSchema>;
