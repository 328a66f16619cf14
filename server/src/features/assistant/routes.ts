import {
  askQuestionEndpoint,
  getAssistantUsageEndpoint,
  reportReplyEndpoint,
} from '@travel-safety/domain/api/assistant';
import { DAY_MS, MINUTE_MS } from '@travel-safety/domain/time/units';
import type { FastifyInstance } from 'fastify';
import { randomUUID } from 'node:crypto';
import { getInstallUserId } from '../../db/install-user';
import type { RateLimit } from '../../db/rate-limiter';
import { registerEndpoint } from '../../http/register-endpoint';
import { schedulePeriodicJob } from '../../periodic-job';
import { deleteExpiredRows, insertReport } from './queries';
import { answerQuestion, type AssistantContext, getQuestionsLeft } from './service';

const REPORTS_PER_INSTALL: RateLimit = { name: 'reply-reports-per-install', maxCount: 20, windowMs: DAY_MS };
/** Fits a question and a full history in Georgian, at 3 bytes a letter. */
const MAX_QUESTION_BODY_BYTES = 64 * 1024;

export function registerAssistant(app: FastifyInstance, context: AssistantContext): void {
  const { db, clock, log, rateLimiter } = context;
  registerEndpoint(app, askQuestionEndpoint, (request) => answerQuestion(context, request), {
    bodyLimit: MAX_QUESTION_BODY_BYTES,
  });

  registerEndpoint(app, getAssistantUsageEndpoint, async ({ caller }) => ({
    ok: true,
    value: { questionsLeft: await getQuestionsLeft(context, caller) },
  }));

  registerEndpoint(app, reportReplyEndpoint, async ({ caller, body }) => {
    const limit = await rateLimiter.consumeQuota(db, REPORTS_PER_INSTALL, caller.installId);
    if (!limit.ok) return limit;
    const id = randomUUID();
    const userId = await getInstallUserId(db, caller.installId);
    await insertReport(db, { id, user_id: userId, created_at: clock.now(), ...body });
    log.warn({ reportId: id }, 'assistant reply reported');
    return { ok: true, value: {} };
  });

  schedulePeriodicJob(app, {
    name: 'assistant-retention',
    intervalMs: MINUTE_MS,
    run: () => deleteExpiredRows(db, clock.now()),
  });
}
