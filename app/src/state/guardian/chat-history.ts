import { MAX_HISTORY_TURNS, type Question } from '@travel-safety/domain/api/assistant';
import { replyActionSchema } from '@travel-safety/domain/assistant/reply-action';
import { langSchema } from '@travel-safety/domain/input/schemas';
import { HOUR_MS } from '@travel-safety/domain/time/units';
import { z } from 'zod';
import { defineStoredKey } from '../device-store';

export const MAX_SAVED_EXCHANGES = 50;
/** Older turns describe another place and time. */
const MAX_HISTORY_AGE_MS = HOUR_MS;

const exchangeSchema = z.object({
  id: z.string(),
  text: z.string(),
  lang: langSchema,
  createdAtMs: z.number(),
  /** `null` while the question is being answered, and after a failure. */
  reply: z
    .object({
      text: z.string(),
      isEmergency: z.boolean(),
      actions: z.array(replyActionSchema),
      isReported: z.boolean(),
    })
    .nullable(),
});

/** One question and its reply. */
export type Exchange = z.infer<typeof exchangeSchema>;
export type Reply = NonNullable<Exchange['reply']>;

export const EXCHANGES_KEY = defineStoredKey({
  name: 'guardian.exchanges',
  version: 1,
  schema: z.array(exchangeSchema),
});

/** Omits emergencies: they are answered on the phone, with or without her consent to send anything. */
export function listRecentTurns(exchanges: Exchange[], now: Date): Question['history'] {
  return exchanges
    .filter(({ createdAtMs }) => now.getTime() - createdAtMs <= MAX_HISTORY_AGE_MS)
    .flatMap(({ text, reply }): Question['history'] =>
      reply && !reply.isEmergency
        ? [
            { role: 'user', text },
            { role: 'assistant', text: reply.text },
          ]
        : [],
    )
    .slice(-MAX_HISTORY_TURNS);
}
