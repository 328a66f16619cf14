import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';

interface PeriodicJob {
  name: string;
  intervalMs: number;
  run(): Promise<unknown>;
}

/** Runs `job` while the server listens. Runs never overlap, and shutdown waits for the current one. */
export function schedulePeriodicJob(app: FastifyInstance, job: PeriodicJob): void {
  const shutdown = new AbortController();
  let loop: Promise<void> | undefined;

  async function runUntilShutdown(): Promise<void> {
    while (!shutdown.signal.aborted) {
      await job.run().catch((err: unknown) => app.log.error({ err, job: job.name }, 'periodic job failed'));
      // Rejects only when shutdown aborts the wait, which the loop condition handles.
      await sleep(job.intervalMs, undefined, { signal: shutdown.signal }).catch(() => undefined);
    }
  }

  app.addHook('onListen', async () => {
    loop = runUntilShutdown();
  });
  app.addHook('preClose', async () => {
    shutdown.abort();
    await loop;
  });
}
