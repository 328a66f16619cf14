import { z } from 'zod';
import { localizedTextSchema, recordIdSchema, sourceIdsSchema } from './common';
import { TRANSPORT_TYPES } from './guide-category';

export const fareRuleSchema = z.strictObject({
  id: recordIdSchema,
  name: localizedTextSchema,
  /** The circle in which the checker starts with this rule. Absent on the rule for everywhere else. */
  area: z
    .strictObject({
      lat: z.number(),
      lng: z.number(),
      radiusKm: z.number().positive(),
      sourceIds: sourceIdsSchema,
    })
    .optional(),
  baseGel: z.number().nonnegative(),
  perKmGel: z.number().positive(),
  nightMultiplier: z.number().min(1),
  /** Fills in the checker's distance when the rule is chosen. */
  typicalKm: z.number().positive().optional(),
  /** True unless the rule is fitted to an operator's own tariff for this place. */
  isEstimate: z.boolean(),
  isNightEstimate: z.boolean(),
  /** How the numbers were derived; shown with every result. */
  basis: localizedTextSchema,
  sourceIds: sourceIdsSchema,
});

/** A reported price for one car. It is shown with its date and never flags a quote. */
export const routePriceSchema = z
  .strictObject({
    id: recordIdSchema,
    name: localizedTextSchema,
    minGel: z.int().positive().optional(),
    maxGel: z.int().positive().optional(),
    sourceIds: sourceIdsSchema,
  })
  .refine(({ minGel, maxGel }) => minGel ?? maxGel, 'needs minGel, maxGel or both')
  .refine(({ minGel = 0, maxGel = Infinity }) => minGel <= maxGel, 'minGel is greater than maxGel');

export const transportAppSchema = z.strictObject({
  id: recordIdSchema,
  name: z.string().trim().min(1),
  type: z.enum(TRANSPORT_TYPES),
  /** The cities that a source names. Service in any other city is unknown. */
  cityIds: z.array(recordIdSchema),
  /** Absent when unknown. */
  works: z.boolean().optional(),
  note: localizedTextSchema,
  sourceIds: sourceIdsSchema,
});

export type FareRule = z.infer<typeof fareRuleSchema>;
export type RoutePrice = z.infer<typeof routePriceSchema>;
export type TransportApp = z.infer<typeof transportAppSchema>;
