import { z } from 'zod';
import { createUserTextSchema, latLngSchema } from '../input/schemas';
import { isWithinMapLimits } from '../map/camera';

// The forms and the server both validate with these schemas.

export const MAX_PLACE_NAME_LENGTH = 80;
export const MAX_TEXT_LENGTH = 500;
export const MAX_RATING = 5;
export const MAX_CONTRIBUTION_COUNT = 500;
export const MAX_PHOTO_COUNT = 3;
export const MAX_PHOTO_BYTES = 6 * 1024 * 1024;
/** The longer side of a stored photo, in pixels. */
export const MAX_PHOTO_SIDE = 1600;

export const USER_PLACE_CATEGORIES = [
  'stay',
  'food',
  'landmark',
  'pharmacy',
  'atm',
  'toilet',
  'hospital',
  'clinic24',
  'police',
  'other',
] as const;

export type UserPlaceCategory = (typeof USER_PLACE_CATEGORIES)[number];

// Narrow on purpose: a missing space after a full stop must not make a review invalid.
const LINK_PATTERN = /:\/\/|www\.[a-z\d]|[a-z\d]\.(com|net|org|ge|ru|me)\/|@[a-z\d-]+\.[a-z]{2}/i;
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cf}\p{Cc}]/u;

export const uuidSchema = z.guid().toLowerCase();

/** Only the format is checked, because a phone's map data can differ from the server's. */
export const poiIdSchema = z
  .string()
  .max(80)
  .regex(/^[a-z0-9][a-z0-9-]*$/, 'must be the id of a place on the map');

const sharedFields = {
  rating: z.int().min(1).max(MAX_RATING),
  photoIds: z
    .array(uuidSchema)
    .max(MAX_PHOTO_COUNT)
    .refine((ids) => new Set(ids).size === ids.length, 'must not repeat an id'),
};

const userPlaceSchema = z.object({
  kind: z.literal('place'),
  name: createUserTextSchema(MAX_PLACE_NAME_LENGTH)
    .overwrite((name) => name.replace(/\s+/g, ' '))
    .refine((name) => VISIBLE_CHARACTER_PATTERN.test(name), 'must not be empty'),
  category: z.enum(USER_PLACE_CATEGORIES),
  position: latLngSchema.refine(isWithinMapLimits, 'must be within the map of Georgia'),
  /** Her private note. */
  text: createUserTextSchema(MAX_TEXT_LENGTH),
  ...sharedFields,
});

const reviewSchema = z.object({
  kind: z.literal('review'),
  poiId: poiIdSchema,
  text: createUserTextSchema(MAX_TEXT_LENGTH).refine(
    (text) => !LINK_PATTERN.test(text),
    'must not contain a link or an e-mail address',
  ),
  ...sharedFields,
});

export const contributionContentSchema = z.discriminatedUnion('kind', [userPlaceSchema, reviewSchema]);

export type ContributionContent = z.infer<typeof contributionContentSchema>;

/** A place or a review, as its owner sees it. */
export const contributionSchema = z.object({
  id: uuidSchema,
  content: contributionContentSchema,
  /** The phone raises it with each edit, so that a delayed request cannot undo a later one. */
  revision: z.int32().min(1),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type Contribution = z.infer<typeof contributionSchema>;
