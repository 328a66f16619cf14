import { parseSettings } from '@travel-safety/server/config';
import { runEntryPoint } from '@travel-safety/server/run-server';
import { StartupError } from '@travel-safety/server/startup-error';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { z } from 'zod';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expo-command';
import { startDevServer } from './server/start-dev-server';

const settingsSchema = z.object({ APP_PORT: z.coerce.number().int().min(1).max(65_535).default(8081) });

/** On a busy port, Expo prompts for another one instead of failing. */
async function assertAppPortIsFree(port: number): Promise<void> {
  const probe = createServer().listen(port);
  try {
    await once(probe, 'listening');
  } catch (error) {
    throw new StartupError(`Port ${port} is already in use. Stop the other process or set APP_PORT.`, {
      cause: error,
    });
  }
  await once(probe.close(), 'close');
}

await runEntryPoint(async () => {
  const { APP_PORT } = parseSettings(settingsSchema, process.env);
  await assertAppPortIsFree(APP_PORT);
  const config = await startDevServer();

  const expo = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--web', '--localhost', '--port', String(APP_PORT)],
    {
      cwd: new URL('browser', import.meta.url),
      env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: config.PUBLIC_URL },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  // Each process stops with the other.
  process.on('exit', () => expo.kill());
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  console.log(`App:    http://localhost:${APP_PORT}`);
});
