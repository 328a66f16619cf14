import { ATTEMPTS_PER_ROUND } from '@travel-safety/domain/check-in/delivery';
import { DAY_MS, SECOND_MS } from '@travel-safety/domain/time/units';
import { sql } from 'kysely';
import type { AlertBacklog } from '../../../alert-backlog';
import type { Database } from '../../../db/database';
import { countDailySmsUsage } from '../quota/queries';

export async function getAlertBacklog(db: Database, now: Date): Promise<AlertBacklog> {
  const { oldestDueAt, ...counts } = await db
    .selectNoFrom([
      // Includes overdue check-ins that no node has expired, so a stalled sweep also shows.
      sql<Date>`least(
        ${now}::timestamptz,
        (SELECT min(deadline) FROM check_ins WHERE state = 'active'),
        (SELECT min(due_at) FROM deliveries WHERE status = 'pending' AND kind <> 'all-clear')
      )`.as('oldestDueAt'),
      sql<number>`(SELECT count(*)::int FROM deliveries WHERE status = 'pending')`.as('pendingCount'),
      sql<number>`(
        SELECT count(*)::int FROM deliveries
        WHERE (status = 'pending' AND failure_count >= ${ATTEMPTS_PER_ROUND})
          OR (status = 'failed' AND due_at > ${new Date(now.getTime() - DAY_MS)})
      )`.as('undeliveredCount'),
    ])
    .executeTakeFirstOrThrow();
  return {
    ...counts,
    oldestUnsentAlertAgeSeconds: (now.getTime() - oldestDueAt.getTime()) / SECOND_MS,
    dailySentCount: await countDailySmsUsage(db, now),
  };
}
