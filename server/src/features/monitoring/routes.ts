import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';

export function registerMonitoringRoutes(app: FastifyInstance, { db }: ServerContext): void {
  app.get('/health', { schema: { summary: 'Readiness' } }, async (request, reply) => {
    try {
      await sql`SELECT 1`.execute(db);
      return { status: 'ok' };
    } catch (err) {
      request.log.error({ err }, 'health check cannot query the database');
      return reply.status(503).send({ status: 'database-unreachable' });
    }
  });
}
