import { configSchema, parseSettings } from './config';
import { connectClient } from './db/connect-client';
import { createDatabase } from './db/database';
import { parseModerationCommand } from './features/contributions/reviews/moderation-command';
import { runEntryPoint } from './run-server';

await runEntryPoint(async () => {
  const runCommand = parseModerationCommand(process.argv.slice(2));
  const { DATABASE_URL } = parseSettings(configSchema.pick({ DATABASE_URL: true }), process.env);
  const probeClient = await connectClient(DATABASE_URL);
  await probeClient.end();

  const db = createDatabase({ connectionString: DATABASE_URL, max: 1 }, (error) =>
    console.error(error.message),
  );
  try {
    for (const line of await runCommand(db)) console.log(line);
  } finally {
    await db.destroy();
  }
});
