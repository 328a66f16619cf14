import type { Database } from '../../db/database';
import type { AssistantTables, AttemptRow } from '../../db/tables/assistant';
import { REPLY_REPORT_RETENTION_MS } from '../../retention-periods';

export async function getUsedCount(db: Database, installId: string): Promise<number> {
  const usage = await db
    .selectFrom('assistant_usage')
    .select('used_count')
    .where('install_id', '=', installId)
    .executeTakeFirst();
  return usage?.used_count ?? 0;
}

/** Returns the install's count. The row lock serialises its reservations across nodes. */
export async function lockUsedCount(transaction: Database, installId: string): Promise<number> {
  const usage = await transaction
    .insertInto('assistant_usage')
    .values({ install_id: installId, used_count: 0 })
    .onConflict((conflict) => conflict.column('install_id').doUpdateSet({ install_id: installId }))
    .returning('used_count')
    .executeTakeFirstOrThrow();
  return usage.used_count;
}

export async function setUsedCount(db: Database, installId: string, usedCount: number): Promise<void> {
  await db
    .updateTable('assistant_usage')
    .set({ used_count: usedCount })
    .where('install_id', '=', installId)
    .execute();
}

export function listAttempts(db: Database, installId: string, now: Date): Promise<AttemptRow[]> {
  return db
    .selectFrom('assistant_attempts')
    .selectAll()
    .where('install_id', '=', installId)
    .where('expires_at', '>', now)
    .execute();
}

export async function saveAttempt(db: Database, attempt: AttemptRow): Promise<void> {
  await db
    .insertInto('assistant_attempts')
    .values(attempt)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(attempt))
    .execute();
}

export async function deleteAttempt(db: Database, attemptId: string): Promise<void> {
  await db.deleteFrom('assistant_attempts').where('id', '=', attemptId).execute();
}

export async function insertReport(
  db: Database,
  report: AssistantTables['assistant_reports'],
): Promise<void> {
  await db.insertInto('assistant_reports').values(report).execute();
}

export async function transferReplyReports(
  db: Database,
  fromUserId: string,
  toUserId: string,
): Promise<void> {
  await db
    .updateTable('assistant_reports')
    .set({ user_id: toUserId })
    .where('user_id', '=', fromUserId)
    .execute();
}

/** Erases the hashes of her answered questions. The count and the reservations in progress stay. */
export async function eraseUserAttempts(db: Database, userId: string): Promise<void> {
  await db
    .deleteFrom('assistant_attempts')
    .where('install_id', 'in', db.selectFrom('installs').select('id').where('user_id', '=', userId))
    .where('is_answered', '=', true)
    .execute();
}

export async function deleteExpiredRows(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('assistant_attempts').where('expires_at', '<=', now).execute();
  await db
    .deleteFrom('assistant_reports')
    .where('created_at', '<=', new Date(now.getTime() - REPLY_REPORT_RETENTION_MS))
    .execute();
}
