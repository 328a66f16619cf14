import { z } from 'zod';

// The app imports only types from `domain/src/content`; these schemas run in `content:check` and the build.

export const recordIdSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'must be lower-case kebab-case');

const translationSchema = z
  .string('missing translation')
  .trim()
  .normalize('NFC')
  .min(1, 'missing translation');

export const localizedTextSchema = z.strictObject({
  en: translationSchema,
  ka: translationSchema,
  ru: translationSchema,
});

export const sourceIdsSchema = z.array(z.string(), 'missing source').min(1, 'missing source');
