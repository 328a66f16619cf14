import type { Config } from '@travel-safety/server/config';
import { listenUntilSignal } from '@travel-safety/server/run-server';
import { createDevServer } from './create-dev-server';
import { createDevClock } from './dev-clock';
import { loadDevConfig } from './dev-config';
import { createDatabaseIfMissing } from './dev-database';

export async function startDevServer(): Promise<Config> {
  const config = loadDevConfig(process.env);
  await createDatabaseIfMissing(config.DATABASE_URL);
  const { app } = await createDevServer({ config, clock: createDevClock() });
  await listenUntilSignal(app, config);
  console.log(`Server: ${config.PUBLIC_URL} (outbox and clock at ${config.PUBLIC_URL}/dev)`);
  return config;
}
