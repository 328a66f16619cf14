import { z } from 'zod';
import { recordIdSchema } from './common';

export const sourceSchema = z.strictObject({
  id: recordIdSchema,
  /** A proper name, shown untranslated in every language. */
  publisher: z.string().min(1),
  /** A URL, or a public repository with commit and path. */
  ref: z.string().min(1),
  date: z.union(
    [z.iso.date(), z.string().regex(/^(\d{4}(-(0[1-9]|1[0-2]))?|undated)$/)],
    'must be YYYY, YYYY-MM, YYYY-MM-DD or "undated"',
  ),
});

export type Source = z.infer<typeof sourceSchema>;
