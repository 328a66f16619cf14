import { z } from 'zod';
import { createUserTextSchema, latLngSchema } from '../input/schemas';

export const MAX_POSITION_DESCRIPTION_LENGTH = 200;

const epochMsSchema = z.number().min(0).max(Date.UTC(3000, 0));
const descriptionSchema = createUserTextSchema(MAX_POSITION_DESCRIPTION_LENGTH);

export const positionDescriptionSchema = z.object({
  en: descriptionSchema,
  ka: descriptionSchema,
  ru: descriptionSchema,
});

/** What the phone reports about itself during a check-in or a location share. */
export const deviceReportSchema = z.object({
  location: latLngSchema
    .extend({
      /** When the fix was measured. Defaults to the time of the request. */
      timestampMs: epochMsSchema.optional(),
      accuracyM: z.number().min(0).nullish(),
      /** Street and neighbourhood. Shown on the contact's page, never in an SMS. */
      description: positionDescriptionSchema.optional(),
    })
    .nullish(),
  batteryPercent: z.number().min(0).max(100).nullish(),
  /** The phone's clock when it sent the request. With it, a wrong clock does not distort the age of the fix. */
  deviceNowMs: epochMsSchema.optional(),
});

export type DeviceReport = z.infer<typeof deviceReportSchema>;
