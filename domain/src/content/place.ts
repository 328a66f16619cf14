import { z } from 'zod';
import { localizedTextSchema, recordIdSchema, sourceIdsSchema } from './common';
import { regionSchema } from './geography';
import { validPhoneSchema } from './phone-number';
import { PLACE_CATEGORIES } from './place-category';

const sightSchema = z.strictObject({
  kind: z.enum([
    'worship',
    'fortress',
    'ruins',
    'museum',
    'monument',
    'street',
    'market',
    'park',
    'cave',
    'nature',
    'hike',
    'resort',
    'village',
  ]),
  /** 1: see it on a first visit. 2: worth a stop. 3: for a longer stay. */
  rank: z.literal([1, 2, 3]),
  /** The town that the sight is in, or is usually visited from. */
  town: localizedTextSchema,
  region: regionSchema,
  /** From the centre of `town`: on foot, by a short ride, or as a trip of half a day or more. */
  access: z.enum(['walk', 'ride', 'day-trip']),
  /** True when it is isolated or rough underfoot, so it must not be suggested for after dark. */
  isDaylightOnly: z.boolean(),
  /** As on a zone. */
  hasMountainRoad: z.literal(true).optional(),
});

export const placeSchema = z.strictObject({
  id: recordIdSchema,
  category: z.enum(PLACE_CATEGORIES),
  name: localizedTextSchema,
  /** Other names and spellings that search accepts, in any language. */
  aliases: z.array(z.string().trim().min(1)).optional(),
  lat: z.number(),
  lng: z.number(),
  phone: validPhoneSchema.optional(),
  /** Set when the phone number rests on fewer of the record's sources than the rest does. */
  phoneSource: z.strictObject({ sourceIds: sourceIdsSchema }).optional(),
  address: localizedTextSchema.optional(),
  /** For a clinic or hospital: which urgent care a source states, and when. Shown to everyone. */
  careNote: localizedTextSchema.optional(),
  /** A government's advice against going here. Shown to everyone; day plans exclude the place. */
  travelWarning: localizedTextSchema.optional(),
  /** OpenStreetMap `opening_hours` syntax, such as `24/7`. */
  hours: z.string().trim().min(1).optional(),
  /** Shown with Premium only. */
  details: localizedTextSchema.optional(),
  /** Set on a landmark that a day plan may include. */
  sight: sightSchema.optional(),
  /** Set on a landmark that is an airport or a station. */
  terminal: z.enum(['airport', 'railway-station', 'bus-station']).optional(),
  sourceIds: sourceIdsSchema,
});

export type Place = z.infer<typeof placeSchema>;
