import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';
import { schedulePeriodicJob } from '../../periodic-job';
import type { SmsSender } from '../../ports';
import { scheduleDeliveryJobs } from './delivery/jobs';
import { registerSmsStatusRoute } from './delivery/routes';
import { registerAlertPageRoutes } from './page/routes';
import { registerPinRoutes } from './pin/routes';
import { eraseExpiredData } from './retention-queries';
import { registerCheckInRoutes } from './routes';

const RETENTION_INTERVAL_MS = 2000;

export function registerCheckIns(app: FastifyInstance, context: ServerContext, smsSender: SmsSender): void {
  registerCheckInRoutes(app, context);
  registerPinRoutes(app, context);
  registerAlertPageRoutes(app, context);
  registerSmsStatusRoute(app, context, smsSender);
  scheduleDeliveryJobs(app, context, smsSender);
  schedulePeriodicJob(app, {
    name: 'check-in-retention',
    intervalMs: RETENTION_INTERVAL_MS,
    run: () => eraseExpiredData(context.db, context.clock.now()),
  });
}
