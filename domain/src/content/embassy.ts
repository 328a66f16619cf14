import { z } from 'zod';
import type { LocalizedText } from '../language';
import { NORTH_WEST_LIMIT, SOUTH_EAST_LIMIT } from '../map/camera';
import { localizedTextSchema, recordIdSchema, sourceIdsSchema } from './common';
import { countryCodeSchema } from './country';
import { validPhoneSchema } from './phone-number';

const phoneLineSchema = z.strictObject({
  /** `emergency` is a mission's own after-hours line; `ministry` is the foreign ministry at home. */
  kind: z.enum(['main', 'consular', 'emergency', 'ministry']),
  phone: validPhoneSchema,
  /** Set only when a source states it. */
  is24h: z.literal(true).optional(),
  sourceIds: sourceIdsSchema,
});

const missionRecordSchema = z.strictObject({
  kind: z.enum(['embassy', 'embassy-office', 'consulate', 'honorary-consulate', 'interests-section']),
  cityId: recordIdSchema,
  address: localizedTextSchema.optional(),
  hours: z.strictObject({ text: localizedTextSchema, sourceIds: sourceIdsSchema }).optional(),
  website: z.url({ protocol: /^https?$/ }).optional(),
  position: z
    .strictObject({
      lat: z.number().min(SOUTH_EAST_LIMIT.lat).max(NORTH_WEST_LIMIT.lat),
      lng: z.number().min(NORTH_WEST_LIMIT.lng).max(SOUTH_EAST_LIMIT.lng),
      sourceIds: sourceIdsSchema,
    })
    .optional(),
  lines: z.array(phoneLineSchema).default([]),
  sourceIds: sourceIdsSchema,
});

export const embassyRecordSchema = z.strictObject({
  countryCode: countryCodeSchema,
  /** The most useful first. Empty when only a ministry line is known. */
  missions: z.array(missionRecordSchema),
  emergencyLines: z.array(phoneLineSchema).default([]),
  note: localizedTextSchema.optional(),
});

export type PhoneLine = z.infer<typeof phoneLineSchema>;
export type MissionRecord = z.infer<typeof missionRecordSchema>;

export interface Mission extends MissionRecord {
  /** The city, followed by the country when that is not Georgia. */
  location: LocalizedText;
  isInGeorgia: boolean;
}

/** All consular contacts of one nationality. */
export interface Embassy extends Omit<z.infer<typeof embassyRecordSchema>, 'missions'> {
  countryName: LocalizedText;
  missions: Mission[];
}
