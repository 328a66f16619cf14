import { type Contribution, contributionSchema } from '@travel-safety/domain/contributions/contribution';
import { z } from 'zod';

/** The refusals that repeating the same request cannot overcome. */
export const syncFailureSchema = z.enum([
  'premium_required',
  'deleted',
  'limit_reached',
  'author_banned',
  'invalid_photo',
  'invalid_request',
]);

/** A contribution on this phone. The pending entries, in list order, are the upload queue. */
export const entrySchema = contributionSchema.extend({
  syncState: z.enum(['pending', 'synced', 'failed']),
  failure: syncFailureSchema.optional(),
  /** She deleted it, and the server has not confirmed that. */
  isDeleted: z.boolean().optional(),
});

export type Entry = z.infer<typeof entrySchema>;

/** Takes the server's list, except where this phone has a change that the server has not accepted. */
export function mergeEntries(entries: Entry[], serverContributions: Contribution[]): Entry[] {
  const unsyncedEntries = entries.filter(({ syncState }) => syncState !== 'synced');
  const unsyncedIds = new Set(unsyncedEntries.map(({ id }) => id));
  const syncedEntries = serverContributions
    .filter(({ id }) => !unsyncedIds.has(id))
    .map((contribution): Entry => ({ ...contribution, syncState: 'synced' }));
  return [...syncedEntries, ...unsyncedEntries];
}
