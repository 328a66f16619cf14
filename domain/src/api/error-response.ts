import { z } from 'zod';

export const errorResponseSchema = z.object({
  code: z.string(),
  /** Technical English for developers. The app selects its own text by `code`. */
  message: z.string(),
  retryAfterSeconds: z.number().optional(),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
