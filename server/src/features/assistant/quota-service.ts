import { ENGINE_TIMEOUT_MS, FREE_QUESTION_COUNT, type Question } from '@travel-safety/domain/api/assistant';
import { SECOND_MS } from '@travel-safety/domain/time/units';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import type { AttemptRow } from '../../db/tables/assistant';
import { createFailure, type Failure } from '../../http/register-endpoint';
import { QUESTION_HASH_RETENTION_MS } from '../../retention-periods';
import { hashWithKey } from '../../secrets';
import { listAttempts, lockUsedCount, saveAttempt, setUsedCount } from './queries';

/** After a crash, the reserved question is free again once this has passed. */
const RESERVATION_MS = ENGINE_TIMEOUT_MS + 5 * SECOND_MS;
/** A retry runs the engine again, because replies are not stored. This bounds the free runs. */
const MAX_ATTEMPTS_PER_QUESTION = 5;

export type QuotaFailure = Failure<'question_limit_reached' | 'questions_reserved' | 'rate_limited'>;

function listQuestionKeys(attempts: AttemptRow[]): Set<string> {
  return new Set(attempts.map((attempt) => attempt.question_hash.toString('hex')));
}

export async function reserveQuestion(
  { config, clock }: ServerContext,
  transaction: Database,
  installId: string,
  { questionId = randomUUID(), text }: Question,
): Promise<{ ok: true; attempt: AttemptRow } | QuotaFailure> {
  const questionHash = hashWithKey(config.SECRET_KEY, 'question', questionId + text);
  const usedCount = await lockUsedCount(transaction, installId);
  const now = clock.now();
  const attempts = await listAttempts(transaction, installId, now);
  const earlierAttemptCount = attempts.filter((attempt) => attempt.question_hash.equals(questionHash)).length;
  const reservedCount =
    listQuestionKeys(attempts).size -
    listQuestionKeys(attempts.filter((attempt) => attempt.is_answered)).size;

  if (earlierAttemptCount >= MAX_ATTEMPTS_PER_QUESTION) {
    return createFailure('rate_limited', `One questionId allows ${MAX_ATTEMPTS_PER_QUESTION} replies.`);
  }
  if (earlierAttemptCount === 0 && usedCount + reservedCount >= FREE_QUESTION_COUNT) {
    return usedCount >= FREE_QUESTION_COUNT
      ? createFailure('question_limit_reached', `All ${FREE_QUESTION_COUNT} free questions are used.`)
      : createFailure('questions_reserved', 'The remaining free questions are still being answered.');
  }

  const attempt = {
    id: randomUUID(),
    install_id: installId,
    question_hash: questionHash,
    is_answered: false,
    expires_at: new Date(now.getTime() + RESERVATION_MS),
  };
  await saveAttempt(transaction, attempt);
  return { ok: true, attempt };
}

/** Counts the question of `attempt`, unless another attempt at it was answered. Returns the questions left. */
export function countAnswer({ db, clock }: ServerContext, attempt: AttemptRow): Promise<number> {
  return db.transaction().execute(async (transaction) => {
    const previousCount = await lockUsedCount(transaction, attempt.install_id);
    const now = clock.now();
    const attempts = await listAttempts(transaction, attempt.install_id, now);
    const isCounted = attempts.some(
      (other) => other.is_answered && other.question_hash.equals(attempt.question_hash),
    );
    const usedCount = Math.min(previousCount + (isCounted ? 0 : 1), FREE_QUESTION_COUNT);
    await saveAttempt(transaction, {
      ...attempt,
      is_answered: true,
      expires_at: new Date(now.getTime() + QUESTION_HASH_RETENTION_MS),
    });
    await setUsedCount(transaction, attempt.install_id, usedCount);
    return FREE_QUESTION_COUNT - usedCount;
  });
}
