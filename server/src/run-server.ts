import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';
import type { Config } from './config';
import { StartupError } from './startup-error';

const SHUTDOWN_TIMEOUT_MS = 35_000;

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
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ err, signal }) => {
    if (err) app.log.fatal({ err }, 'uncaught error');
    app.log.info({ signal }, 'shutting down');
    await app.close();
  });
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
