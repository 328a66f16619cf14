import { isValidPhoneNumber } from 'libphonenumber-js/max';
import { z } from 'zod';

/** Stricter than `parsePhone`: the number must lie in an allocated range. */
export const validPhoneSchema = z
  .string()
  .regex(/^\+\d+$/, { error: 'must be + and digits with no spaces, such as +995322600600', abort: true })
  .refine((phone) => isValidPhoneNumber(phone), 'is not a valid phone number');

/** A number dialled inside Georgia. libphonenumber-js has no metadata for short codes. */
export const domesticPhoneSchema = z
  .string()
  .regex(/^\d{3,}$/, { error: 'must be digits with no spaces, such as 116006', abort: true })
  .refine(
    (phone) => phone.length <= 6 || isValidPhoneNumber(phone, 'GE'),
    'is neither a short code nor a valid Georgian number',
  );
