import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';
import type { Config } from './config';
import { StartupError } from './startup-error';

const SHUTDOWN_TIMEOUT_MS = 35_000;
const STOP_SIGNALS: closeWithGrace.Signals[] = ['SIGINT', 'SIGTERM'];

/** Listens until SIGINT or SIGTERM, then finishes the requests and jobs in progress. */
export async function listenUntilSignal(app: FastifyInstance, { HOST, PORT }: Config): Promise<void> {
  try {
    await app.listen({ host: HOST, port: PORT });
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const message =
      code === 'EADDRINUSE'
        ? `Port ${PORT} is already in use. Stop the other process or set PORT.`
        : `Cannot listen on HOST ${HOST}, PORT ${PORT} (${code}).`;
    throw new StartupError(message, { cause: error });
  }
  const shutdown = closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MS, logger: false, skip: STOP_SIGNALS },
    async ({ err }) => {
      if (err) app.log.fatal({ err }, 'uncaught error');
      app.log.info('shutting down');
      await app.close();
    },
  );
  // Ctrl-C arrives twice, from the terminal and from npm, and close-with-grace exits at once on a second signal.
  const firstSignal = new Promise((resolve) => {
    for (const signal of STOP_SIGNALS) process.on(signal, resolve);
  });
  void firstSignal.then(shutdown.close);
}

/** Runs an entry point. A `StartupError` prints one line and exits with status 1. */
export async function runEntryPoint(start: () => Promise<void>): Promise<void> {
  try {
    await start();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
