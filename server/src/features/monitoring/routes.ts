import type { FastifyInstance } from 'fastify';
import { Gauge, Histogram, Registry } from 'prom-client';
import type { AlertBacklog } from '../../alert-backlog';
import type { ServerContext } from '../../context';

const MAX_HEALTHY_ALERT_AGE_SECONDS = 30;

const BACKLOG_METRICS: { key: keyof AlertBacklog; name: string; help: string }[] = [
  {
    key: 'oldestUnsentAlertAgeSeconds',
    name: 'oldest_unsent_alert_age_seconds',
    help: 'Time since the oldest unsent alert became due.',
  },
  { key: 'pendingCount', name: 'sms_pending', help: 'Messages waiting to be sent or retried.' },
  {
    key: 'undeliveredCount',
    name: 'sms_undelivered',
    help: 'Messages of the last 24 h that were not delivered.',
  },
  { key: 'dailySentCount', name: 'sms_sent_last_day', help: 'Messages counted against MAX_ALERTS_PER_DAY.' },
];

function registerMetricsRoute(app: FastifyInstance, getAlertBacklog: () => Promise<AlertBacklog>): void {
  const registry = new Registry();
  const gauges = BACKLOG_METRICS.map(({ key, ...metric }) => ({
    key,
    gauge: new Gauge({ ...metric, registers: [registry] }),
  }));
  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Response time of this node.',
    labelNames: ['status'],
    registers: [registry],
  });
  app.addHook('onResponse', async (_request, reply) => {
    requestDuration.observe({ status: reply.statusCode }, reply.elapsedTime / 1000);
  });

  app.get('/metrics', { schema: { summary: 'Prometheus metrics' } }, async (_request, reply) => {
    const backlog = await getAlertBacklog();
    for (const { key, gauge } of gauges) gauge.set(backlog[key]);
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}

export function registerMonitoringRoutes(
  app: FastifyInstance,
  { config }: ServerContext,
  getAlertBacklog: () => Promise<AlertBacklog>,
): void {
  registerMetricsRoute(app, getAlertBacklog);

  app.get('/health', { schema: { summary: 'Readiness' } }, async (request, reply) => {
    try {
      const { oldestUnsentAlertAgeSeconds, undeliveredCount, dailySentCount } = await getAlertBacklog();
      const isDegraded =
        oldestUnsentAlertAgeSeconds > MAX_HEALTHY_ALERT_AGE_SECONDS ||
        undeliveredCount > 0 ||
        dailySentCount >= config.MAX_ALERTS_PER_DAY;
      // Status 200 even when degraded: a proxy that dropped the node would also block "I'm safe".
      return { status: isDegraded ? 'degraded' : 'ok', oldestUnsentAlertAgeSeconds, undeliveredCount };
    } catch (err) {
      request.log.error({ err }, 'health check cannot query the database');
      return reply.status(503).send({ status: 'database-unreachable' });
    }
  });
}
