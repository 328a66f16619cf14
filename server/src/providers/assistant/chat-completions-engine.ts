import type { Result } from '@travel-safety/domain/result';
import { z } from 'zod';
import type { AssistantEngine } from '../../assistant-engine';
import { baseUrlSchema, type Environment, hasSettingsWithPrefix, parseSettings } from '../../config';
import { buildChatMessages } from './chat-prompt';

const settingsSchema = z.object({
  /** The address up to and including the version, such as `https://llm.example/v1`. */
  ASSISTANT_API_URL: baseUrlSchema,
  ASSISTANT_MODEL: z.string(),
  ASSISTANT_API_KEY: z.string().optional(),
});

const completionSchema = z.object({
  error: z.null().optional(),
  choices: z.array(
    z.object({ finish_reason: z.string(), message: z.object({ content: z.string().nullish() }) }),
  ),
});

/** Some templates open the tag in the prompt, so the content has only the closing tag. */
function stripReasoning(content: string): string {
  return content.replace(/^[\s\S]*<\/think(ing)?>/i, '').replace(/<think(ing)?>[\s\S]*/i, '');
}

function parseCompletion(json: unknown): Result<string, string> {
  const choice = completionSchema.safeParse(json).data?.choices[0];
  if (!choice) return { ok: false, reason: 'invalid_response' };
  // Truncated or filtered safety advice can mean the opposite of the whole.
  if (choice.finish_reason !== 'stop') return { ok: false, reason: 'incomplete_reply' };
  return { ok: true, value: stripReasoning(choice.message.content ?? '').replaceAll('**', '') };
}

/** Returns `undefined` without settings. With only some of them, it throws a start-up error. */
export function createChatCompletionsEngine(environment: Environment): AssistantEngine | undefined {
  if (!hasSettingsWithPrefix(environment, 'ASSISTANT_')) return undefined;
  const { ASSISTANT_API_URL, ASSISTANT_MODEL, ASSISTANT_API_KEY } = parseSettings(
    settingsSchema,
    environment,
  );
  return {
    async generateReply(question, briefing, signal) {
      try {
        const response = await fetch(`${ASSISTANT_API_URL}/chat/completions`, {
          method: 'POST',
          headers: {
            'content-type': 'application/json',
            ...(ASSISTANT_API_KEY && { authorization: `Bearer ${ASSISTANT_API_KEY}` }),
          },
          body: JSON.stringify({
            model: ASSISTANT_MODEL,
            messages: buildChatMessages(question, briefing),
            stream: false,
          }),
          redirect: 'error',
          signal,
        });
        const body = await response.text();
        return response.ok
          ? parseCompletion(JSON.parse(body))
          : { ok: false, reason: `http_${response.status}` };
      } catch {
        return { ok: false, reason: signal.aborted ? 'timeout' : 'request_failed' };
      }
    },
  };
}
