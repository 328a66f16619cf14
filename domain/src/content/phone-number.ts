import { isValidPhoneNumber } from 'libphonenumber-js/max';
import { z } from 'zod';

/** Stricter than `parsePhone`: the number must lie in an allocated range. */
export const validPhoneSchema = z
  .string()
  .regex(/^\+\d+$/, { error: 'must be + and digits with no spaces, such as +995322600600', abort: true })
  .refine((phone) => isValidPhoneNumber(phone), 'is not a valid phone number');

/** A number dialled without a country code, which libphonenumber-js cannot validate. */
export const shortCodeSchema = z.string().regex(/^\d{3,6}$/, 'must be a short code of 3 to 6 digits');
