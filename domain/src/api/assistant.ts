import { z } from 'zod';
import { replyActionSchema } from '../assistant/reply-action';
import { createUserTextSchema, langSchema, latLngSchema } from '../input/schemas';
import { positionDescriptionSchema } from './device-report';
import { defineEndpoint } from './endpoint';

export const FREE_QUESTION_COUNT = 5;
export const MAX_QUESTION_LENGTH = 1000;
export const MAX_REPLY_LENGTH = 3000;
export const MAX_HISTORY_TURNS = 6;
export const ENGINE_TIMEOUT_MS = 30_000;

const replyTextSchema = createUserTextSchema(MAX_REPLY_LENGTH).min(1);
/** `null` with Premium, which has no limit. */
const questionsLeftSchema = z.int().min(0).max(FREE_QUESTION_COUNT).nullable();

export const questionSchema = z
  .object({
    text: createUserTextSchema(MAX_QUESTION_LENGTH).min(1, 'must not be empty'),
    lang: langSchema,
    /** Requests with the same `questionId` and `text` count as one question. */
    questionId: z.uuid().optional(),
    lat: latLngSchema.shape.lat.nullish(),
    lng: latLngSchema.shape.lng.nullish(),
    description: positionDescriptionSchema.optional(),
    nationality: z
      .string()
      .regex(/^[A-Z]{2}$/, 'must be an ISO 3166-1 alpha-2 code')
      .nullish(),
    /** Earlier turns, oldest first. */
    history: z
      .array(z.object({ role: z.enum(['user', 'assistant']), text: replyTextSchema }))
      .max(MAX_HISTORY_TURNS)
      .default([]),
  })
  .refine(
    ({ lat, lng }) => (typeof lat === 'number') === (typeof lng === 'number'),
    'lat and lng must be given together',
  );

export type Question = z.infer<typeof questionSchema>;

export const askQuestionEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/assistant/questions',
  summary: 'Ask the assistant. An emergency always gets fixed guidance and is not counted',
  auth: 'install',
  body: questionSchema,
  response: z.object({
    reply: z.string(),
    questionsLeft: questionsLeftSchema,
    emergency: z.boolean(),
    actions: z.array(replyActionSchema),
  }),
  errors: { question_limit_reached: 402, questions_reserved: 402, unavailable: 503 },
});

export const getAssistantUsageEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/assistant/usage',
  summary: "Get the install's count of free questions",
  auth: 'install',
  response: z.object({ questionsLeft: questionsLeftSchema }),
});

export const reportReplyEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/assistant/reports',
  summary: 'Report a wrong or offensive reply to the operator',
  auth: 'install',
  body: z.object({ reply: replyTextSchema, lang: langSchema }),
  response: z.object({}),
});
