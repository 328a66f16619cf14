import { z } from 'zod';
import { localizedTextSchema, recordIdSchema, sourceIdsSchema } from './common';
import { domesticPhoneSchema } from './phone-number';

export const emergencyNumberSchema = z.strictObject({
  id: recordIdSchema,
  number: domesticPhoneSchema,
  label: localizedTextSchema,
  detail: localizedTextSchema,
  /** Set only when a source states it. */
  is24h: z.literal(true).optional(),
  sourceIds: sourceIdsSchema,
});

export type EmergencyNumber = z.infer<typeof emergencyNumberSchema>;
