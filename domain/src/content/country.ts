import { z } from 'zod';
import type { LocalizedText } from '../language';
import { localizedTextSchema, recordIdSchema } from './common';

export const countryCodeSchema = z
  .string()
  .regex(/^[A-Z]{2}$/, 'must be an upper-case ISO 3166-1 alpha-2 code');

/** A city that other records refer to by id, so its name is translated once. */
export const citySchema = z.strictObject({
  id: recordIdSchema,
  countryCode: countryCodeSchema,
  name: localizedTextSchema,
});

export type City = z.infer<typeof citySchema>;

export interface Country {
  code: string;
  name: LocalizedText;
  /** The code and every name that a search should match, folded with `foldText` at build time. */
  searchNames: string[];
}
