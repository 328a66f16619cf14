import type { Question } from '@travel-safety/domain/api/assistant';
import type { Briefing } from '@travel-safety/domain/assistant/briefing/briefing';
import type { Result } from '@travel-safety/domain/result';

export interface AssistantEngine {
  /** Never rejects. A failure's `reason` is logged, so it must not quote the question or the reply. */
  generateReply(question: Question, briefing: Briefing, signal: AbortSignal): Promise<Result<string, string>>;
}
