import { z } from 'zod';
import { defineEndpoint } from './endpoint';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 8;

export const pinSchema = z
  .string()
  .regex(/^\d*$/, 'must contain only digits')
  .min(MIN_PIN_LENGTH)
  .max(MAX_PIN_LENGTH);

/** The errors of every endpoint that the PIN guards. `pin_locked` has `retryAfterSeconds`. */
export const PIN_ERRORS = { pin_required: 403, pin_incorrect: 403, pin_locked: 429 } as const;

export type PinErrorCode = keyof typeof PIN_ERRORS;

// Whether a duress PIN exists is never disclosed: someone else may be holding the phone.
const pinStatusSchema = z.object({ hasPin: z.boolean() });

export const getPinStatusEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/check-in-pin',
  summary: 'Get whether this install has a PIN',
  auth: 'install',
  response: pinStatusSchema,
});

export const setPinEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/check-in-pin',
  summary: 'Replace or remove the PIN and the duress PIN',
  auth: 'install',
  body: z
    .object({
      /** The current PIN. Required only while a check-in is running. */
      pin: pinSchema.optional(),
      /** `null` removes both PINs. */
      newPin: pinSchema.nullable(),
      newDuressPin: pinSchema.optional(),
    })
    .refine(({ newPin, newDuressPin }) => !newDuressPin || (newPin !== null && newPin !== newDuressPin), {
      path: ['newDuressPin'],
      error: 'requires a newPin that differs from it',
    }),
  response: pinStatusSchema,
  errors: PIN_ERRORS,
});

export const resetPinEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/check-in-pin/reset',
  summary: 'Remove a forgotten PIN. Alerts already raised stay raised and can no longer get an all-clear',
  auth: 'install',
  body: z.object({}),
  response: pinStatusSchema,
  errors: { check_in_active: 409 },
});
