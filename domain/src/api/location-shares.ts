import { z } from 'zod';
import { langSchema } from '../input/schemas';
import { deviceReportSchema } from './device-report';
import { defineEndpoint } from './endpoint';
import { travellerNameSchema } from './traveller-name';

export const LOCATION_SHARE_MINUTES = 60;

/** The phone generates `token`, so it can write the link into an SMS before the server has answered. */
export function buildLocationShareUrl(serverUrl: string, token: string): string {
  return `${serverUrl}/l/${token}`;
}

const shareResource = {
  path: '/v1/location-shares/:token',
  auth: 'install',
  params: z.object({ token: z.string().regex(/^[0-9a-f]{32}$/, 'must be 32 random hexadecimal digits') }),
} as const;

export const updateLocationShareEndpoint = defineEndpoint({
  ...shareResource,
  method: 'PUT',
  summary: 'Start or update a location share. It ends one hour after the first request',
  body: deviceReportSchema.extend({
    travellerName: travellerNameSchema.nullish(),
    /** The contact's language. */
    lang: langSchema,
  }),
  response: z.object({ endsAt: z.iso.datetime(), serverNow: z.iso.datetime() }),
  errors: { share_ended: 410 },
});

export const stopLocationShareEndpoint = defineEndpoint({
  ...shareResource,
  method: 'DELETE',
  summary: 'Stop a location share and erase its position. A delayed update cannot restart it',
  response: z.object({}),
});
