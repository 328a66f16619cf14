import { runEntryPoint } from '@travel-safety/server/run-server';
import { startDevServer } from './start-dev-server';

await runEntryPoint(async () => {
  await startDevServer();
});
