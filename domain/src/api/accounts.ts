import { z } from 'zod';
import { langSchema } from '../input/schemas';
import { CODE_LENGTH, parseSignInAddress } from '../input/sign-in';
import { PIN_ERRORS, pinSchema } from './check-in-pin';
import { defineEndpoint } from './endpoint';

export const MAX_ADDRESS_INPUT_LENGTH = 300;

const addressSchema = z
  .string()
  .max(MAX_ADDRESS_INPUT_LENGTH)
  .transform((text, context) => {
    const address = parseSignInAddress(text);
    if (address.ok) return address.value;
    context.addIssue(`must be an e-mail address or an international phone number (${address.reason})`);
    return z.NEVER;
  });

export const accountSchema = z.object({
  userId: z.guid(),
  /** An e-mail address or an E.164 number. */
  address: z.string(),
  otherSessionCount: z.int(),
});

export type Account = z.infer<typeof accountSchema>;

/** `account` is `null` for an anonymous user. */
const accountResource = {
  auth: 'install',
  response: z.object({ account: accountSchema.nullable() }),
} as const;

export const getAccountEndpoint = defineEndpoint({
  ...accountResource,
  method: 'GET',
  path: '/v1/account',
  summary: 'Get the account that this install is signed in to',
});

export const sendSignInCodeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/account/codes',
  summary: 'Send a sign-in code that only this install can use',
  auth: 'install',
  body: z.object({ address: addressSchema, lang: langSchema }),
  response: z.object({}),
  errors: { address_unreachable: 422, unavailable: 503 },
});

export const signInEndpoint = defineEndpoint({
  ...accountResource,
  method: 'POST',
  path: '/v1/account/sign-in',
  summary: 'Sign this install in, creating the account if needed. Its token becomes the session',
  body: z.object({
    address: addressSchema,
    code: z.string().regex(/^\d*$/, 'must contain only digits').length(CODE_LENGTH),
  }),
  errors: { code_incorrect: 403, already_signed_in: 409, code_expired: 410 },
});

export const signOutEndpoint = defineEndpoint({
  ...accountResource,
  method: 'POST',
  path: '/v1/account/sign-out',
  summary: 'Revoke the session of this install, which continues with a new anonymous user',
  body: z.object({}),
  errors: { check_in_running: 409 },
});

export const signOutOthersEndpoint = defineEndpoint({
  ...accountResource,
  method: 'POST',
  path: '/v1/account/sign-out-others',
  summary: 'Revoke the sessions of all other installs. Their check-ins keep running',
  body: z.object({}),
});

export const deleteAccountEndpoint = defineEndpoint({
  ...accountResource,
  method: 'POST',
  path: '/v1/account/delete',
  summary: "Erase the caller's data, whether signed in or anonymous",
  body: z.object({ pin: pinSchema.optional() }),
  errors: { ...PIN_ERRORS, check_in_running: 409 },
});
