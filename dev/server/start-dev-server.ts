import type { Config } from '@travel-safety/server/config';
import { warmUpAssistant } from '@travel-safety/server/features/assistant/briefing-builder';
import { listenUntilSignal } from '@travel-safety/server/run-server';
import { createDevServer } from './create-dev-server';
import { createDevClock } from './dev-clock';
import { loadDevConfig } from './dev-config';
import { createDatabaseIfMissing } from './dev-database';

// Scripts that exercise this server send everything from one address, often with one install or one contact.
const RAISED_LIMITS = {
  MAX_INSTALLS_PER_ADDRESS_PER_HOUR: '2000',
  MAX_ALERTS_PER_ADDRESS_PER_DAY: '2000',
  MAX_ALERTS_PER_RECIPIENT_PER_DAY: '500',
  MAX_ALERTS_PER_ADDRESS_AND_RECIPIENT_PER_DAY: '500',
  MAX_ALERTS_PER_INSTALL_PER_DAY: '400',
};

export async function startDevServer(): Promise<Config> {
  const config = loadDevConfig({ ...RAISED_LIMITS, ...process.env });
  await createDatabaseIfMissing(config.DATABASE_URL);
  const { app } = await createDevServer({ config, clock: createDevClock() });
  warmUpAssistant(new Date());
  await listenUntilSignal(app, config);
  console.log(`Server: ${config.PUBLIC_URL} (outbox and clock at ${config.PUBLIC_URL}/dev)`);
  return config;
}
