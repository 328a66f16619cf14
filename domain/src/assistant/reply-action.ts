import { z } from 'zod';

/** A button under a reply. `target` is a record id, a screen name or a phone number, depending on `kind`. */
export const replyActionSchema = z.object({
  kind: z.enum(['zone', 'place', 'scam', 'advice', 'phrase', 'screen', 'dial']),
  target: z.string(),
  label: z.string(),
});

export type ReplyAction = z.infer<typeof replyActionSchema>;
