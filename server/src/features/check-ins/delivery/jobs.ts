import type { FastifyInstance } from 'fastify';
import { Socket } from 'node:net';
import type { ServerContext } from '../../../context';
import { createDatabase, type Database } from '../../../db/database';
import { schedulePeriodicJob } from '../../../periodic-job';
import type { SmsSender } from '../../../ports';
import { createDispatcher } from './dispatcher';
import { expireDueCheckIns } from './queue-queries';

const SWEEP_INTERVAL_MS = 100;
const LEASE_RENEWAL_INTERVAL_MS = 1000;
/** One connection each to expire, claim, save and renew. */
const POOL_SIZE = 4;
const INACTIVITY_TIMEOUT_MS = 5000;

/** A connection whose packets are silently dropped would otherwise block its job until TCP gives up. */
function createSocketWithTimeout(): Socket {
  const socket = new Socket();
  return socket.setTimeout(INACTIVITY_TIMEOUT_MS, () => socket.destroy());
}

/** Alerts have their own pool, so that a flood of requests cannot delay them. */
function createAlertDatabase({ config, log }: ServerContext): Database {
  return createDatabase(
    {
      connectionString: config.DATABASE_URL,
      max: POOL_SIZE,
      stream: createSocketWithTimeout,
      // The pool closes an idle connection before its socket times out.
      idleTimeoutMillis: INACTIVITY_TIMEOUT_MS / 2,
      statement_timeout: INACTIVITY_TIMEOUT_MS,
    },
    (err) => log.warn({ err }, 'alert database connection lost'),
  );
}

export function scheduleDeliveryJobs(
  app: FastifyInstance,
  context: ServerContext,
  smsSender: SmsSender,
): void {
  const db = createAlertDatabase(context);
  const dispatcher = createDispatcher({ ...context, db }, smsSender);

  schedulePeriodicJob(app, {
    name: 'alert-sweep',
    intervalMs: SWEEP_INTERVAL_MS,
    async run() {
      try {
        while (await expireDueCheckIns(db, context.clock.now())) dispatcher.dispatchDue();
      } finally {
        dispatcher.dispatchDue();
      }
    },
  });
  schedulePeriodicJob(app, {
    name: 'lease-renewal',
    intervalMs: LEASE_RENEWAL_INTERVAL_MS,
    run: dispatcher.maintainLeases,
  });
  app.addHook('onClose', async () => {
    await dispatcher.drainDeliveries();
    await db.destroy();
  });
}
