import { z } from 'zod';
import { MAX_CHECK_IN_MINUTES, MIN_CHECK_IN_MINUTES } from '../check-in/duration';
import { CHECK_IN_STATES } from '../check-in/state';
import { MAX_CONTACT_COUNT } from '../contacts/trusted-contact';
import { MAX_NAME_LENGTH } from '../input/person-name';
import { createUserTextSchema, langSchema, latLngSchema, phoneE164Schema } from '../input/schemas';
import { PIN_ERRORS, pinSchema } from './check-in-pin';
import { deviceReportSchema } from './device-report';
import { defineEndpoint } from './endpoint';
import { travellerNameSchema } from './traveller-name';

export const MAX_CHECK_IN_NOTE_LENGTH = 500;

const contactSchema = z.object({
  name: createUserTextSchema(MAX_NAME_LENGTH).min(1),
  phoneE164: phoneE164Schema,
  lang: langSchema,
});

export type CheckInContact = z.infer<typeof contactSchema>;

/** `waiting`: no alert is due. `sent`: the provider accepted it. `delivered`: the provider reported its arrival. */
const contactStatusSchema = z.enum(['waiting', 'sending', 'sent', 'delivered', 'not-delivered', 'opted-out']);

export type ContactStatus = z.infer<typeof contactStatusSchema>;

/** After a check-in ends, `travellerName`, `note` and `location` are `null` and `contacts` is empty. */
export const checkInSchema = z.object({
  id: z.guid(),
  state: z.enum(CHECK_IN_STATES),
  startedAt: z.iso.datetime(),
  deadline: z.iso.datetime(),
  serverNow: z.iso.datetime(),
  travellerName: z.string().nullable(),
  note: z.string().nullable(),
  location: latLngSchema.extend({ accuracyM: z.number().nullable(), timestampMs: z.number() }).nullable(),
  /** `isRetrying`: the status is `not-delivered`, and the server tries again every 10 min. */
  contacts: z.array(contactSchema.extend({ status: contactStatusSchema, isRetrying: z.boolean() })),
  hasPin: z.boolean(),
  /** Whether "I'm safe" came after an alert had been attempted. */
  isAllClearQueued: z.boolean(),
});

export type CheckIn = z.infer<typeof checkInSchema>;

const contactsSchema = z.array(contactSchema).max(MAX_CONTACT_COUNT);
const nationalitySchema = z
  .string()
  .regex(/^[A-Za-z]{2}$/, 'must be an ISO 3166-1 alpha-2 code')
  .toUpperCase()
  .nullish();

const checkInResource = {
  auth: 'install',
  params: z.object({ id: z.guid().toLowerCase() }),
  response: checkInSchema,
} as const;

export const startCheckInEndpoint = defineEndpoint({
  ...checkInResource,
  method: 'PUT',
  path: '/v1/check-ins/:id',
  summary: 'Start a check-in. Repeating the request changes nothing, and no other check-in is affected',
  body: deviceReportSchema.extend({
    travellerName: travellerNameSchema,
    minutes: z.int().min(MIN_CHECK_IN_MINUTES).max(MAX_CHECK_IN_MINUTES),
    contacts: contactsSchema.min(1),
    nationality: nationalitySchema,
    note: createUserTextSchema(MAX_CHECK_IN_NOTE_LENGTH).nullish(),
    /** Refuses with `check_in_running` instead of starting a second check-in beside a running one. */
    isExclusive: z.boolean().optional(),
  }),
  errors: { check_in_running: 409, contacts_opted_out: 422, spending_cap_reached: 503 },
});

export const getCheckInEndpoint = defineEndpoint({
  ...checkInResource,
  method: 'GET',
  path: '/v1/check-ins/:id',
  summary: 'Get a check-in with the status of each contact',
});

export const getCurrentCheckInEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/check-ins/current',
  summary: "Get this install's running check-in with the earliest deadline",
  auth: 'install',
  response: z.object({ checkIn: checkInSchema.nullable(), serverNow: z.iso.datetime() }),
});

export const confirmCheckInEndpoint = defineEndpoint({
  ...checkInResource,
  method: 'POST',
  path: '/v1/check-ins/:id/confirm',
  summary: 'Confirm being safe. After an alert, this queues the all-clear',
  body: z.object({ pin: pinSchema.optional() }),
  errors: PIN_ERRORS,
});

export const extendCheckInEndpoint = defineEndpoint({
  ...checkInResource,
  method: 'POST',
  path: '/v1/check-ins/:id/extend',
  summary: 'Add 30 min, up to 12 h in total, once for each extensionId',
  body: z.object({ extensionId: z.guid().toLowerCase(), pin: pinSchema.optional() }),
  errors: { ...PIN_ERRORS, check_in_not_active: 409, max_duration_reached: 409 },
});

export const refreshCheckInEndpoint = defineEndpoint({
  ...checkInResource,
  method: 'POST',
  path: '/v1/check-ins/:id/refresh',
  summary: 'Report position, battery level and nationality. With a PIN set, a known nationality is kept',
  body: deviceReportSchema.extend({ nationality: nationalitySchema }),
});

export const replaceCheckInContactsEndpoint = defineEndpoint({
  ...checkInResource,
  method: 'PUT',
  path: '/v1/check-ins/:id/contacts',
  summary: 'Replace the contacts of a running check-in. An empty list cancels it',
  body: z.object({ contacts: contactsSchema, pin: pinSchema.optional() }),
  errors: PIN_ERRORS,
});

export const findOptOutsEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/opt-outs/lookup',
  summary: 'List which of these numbers have stopped our messages',
  auth: 'install',
  body: z.object({ phones: z.array(phoneE164Schema).min(1).max(MAX_CONTACT_COUNT) }),
  response: z.object({ optedOutPhones: z.array(z.string()) }),
});
