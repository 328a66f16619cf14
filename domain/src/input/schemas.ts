import { z } from 'zod';
import { LANGUAGES } from '../language';

export const langSchema = z.enum(LANGUAGES);

export const latLngSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export const phoneE164Schema = z
  .string()
  .regex(/^\+[1-9]\d{6,14}$/, 'must be an E.164 number with its country code')
  .refine(
    (phone) => !phone.startsWith('+995') || /^\+995\d{9}$/.test(phone),
    'must have 9 digits after +995',
  );

/** Free text from a user. PostgreSQL cannot store NUL or an unpaired surrogate. */
export function createUserTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      (text) => !text.includes('\0') && !/\p{Cs}/u.test(text),
      'must not contain NUL or unpaired surrogates',
    );
}
