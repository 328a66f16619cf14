import { z } from 'zod';
import { localizedTextSchema, recordIdSchema, sourceIdsSchema } from './common';
import { SCAM_CATEGORIES } from './guide-category';
import { keywordsSchema } from './keywords';

const articleSchema = z.strictObject({
  id: recordIdSchema,
  title: localizedTextSchema,
  sourceIds: sourceIdsSchema,
});
const textListSchema = z.array(localizedTextSchema).min(1);

export const scamSchema = articleSchema.extend({
  category: z.enum(SCAM_CATEGORIES),
  /** How the scam starts. */
  body: localizedTextSchema,
  signs: textListSchema,
  /** What to do while it is happening, in order. */
  steps: textListSchema,
  phraseId: recordIdSchema,
  keywords: keywordsSchema,
});

export const adviceSchema = articleSchema.extend({
  icon: z.enum([
    'night',
    'person',
    'protest',
    'restricted',
    'medicine',
    'insurance',
    'dog',
    'mountain',
    'road',
  ]),
  summary: localizedTextSchema,
  points: textListSchema,
  phraseId: recordIdSchema.optional(),
  keywords: keywordsSchema,
});

/** A short sourced note on one screen. */
export const tipSchema = articleSchema.extend({
  screen: z.enum(['emergency-numbers', 'clinics', 'eu-embassies', 'fares', 'transport-apps']),
  body: localizedTextSchema,
});

export type ScamArticle = z.infer<typeof scamSchema>;
export type AdviceArticle = z.infer<typeof adviceSchema>;
export type Tip = z.infer<typeof tipSchema>;
