import { connectClient } from '@travel-safety/server/db/connect-client';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { createTestDatabase } from './test-database';
import { startTwilioServer } from './twilio-server';

export const SERVER_BUNDLE_PATH = 'server/dist/main.js';

const SEED_STATEMENT = `
  WITH seed AS (
    SELECT gen_random_uuid() AS id, '+99555' || lpad((ordinality + $2)::text, 7, '0') AS phone, deadline
    FROM unnest($1::timestamptz[]) WITH ORDINALITY AS deadline
  ), new_check_ins AS (
    INSERT INTO check_ins (id, install_id, state, traveller_name, position, started_at, deadline)
    SELECT id, (SELECT id FROM installs LIMIT 1), 'active', 'Anna', $3, now(), deadline FROM seed
  ), new_recipients AS (
    INSERT INTO recipients (id, check_in_id, sort_index, name, phone_e164, phone_hash, lang, page_token_hash)
    SELECT id, id, 0, 'Nino', phone, sha256(phone::bytea), 'en', sha256(id::text::bytea) FROM seed
  )
  SELECT * FROM seed`;

function spawnNode(settings: Record<string, string>) {
  const child = spawn(process.execPath, [SERVER_BUNDLE_PATH], {
    env: settings,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  const listeningUrl = new Promise<string>((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      const url = /Server listening at ([^"]+)/.exec(line)?.[1];
      if (url) resolve(url);
    });
    exitCode.then((code) => reject(new Error(`The server exited with code ${code} before listening.`)));
  });
  function kill(signal: NodeJS.Signals) {
    child.kill(signal);
    return exitCode;
  }
  return { listeningUrl, kill };
}

/** Creates a database and a loopback Twilio server for processes of the built production server. */
export async function createCluster() {
  const database = await createTestDatabase();
  const client = await connectClient(database.url);
  const twilio = await startTwilioServer();
  const nodes: ReturnType<typeof spawnNode>[] = [];
  const nodeSettings = {
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '5',
    PORT: '0',
    PUBLIC_URL: 'https://safety.test',
    SECRET_KEY: 'test-key-with-at-least-32-characters',
    ...twilio.settings,
  };
  let seededCount = 0;

  return {
    twilio,
    client,
    nodeSettings,
    databaseUrl: database.url,
    async startNode(settings: Record<string, string> = {}) {
      const node = spawnNode({ ...nodeSettings, ...settings });
      nodes.push(node);
      return { url: await node.listeningUrl, kill: node.kill };
    },
    /** Inserts check-ins of the first install, each with its own phone number, in ascending order. */
    async seedCheckIns(count: number, getDelayMs = (_index: number) => 0) {
      const nowMs = Date.now();
      const deadlines = Array.from({ length: count }, (_, index) => new Date(nowMs + getDelayMs(index)));
      const position = { lat: 41.6934, lng: 44.8015, accuracyM: 10, timestampMs: nowMs };
      const { rows } = await client.query(SEED_STATEMENT, [deadlines, seededCount, position]);
      seededCount += count;
      return rows as { id: string; phone: string; deadline: Date }[];
    },
    async close() {
      await Promise.all(nodes.map((node) => node.kill('SIGKILL')));
      twilio.close();
      await client.end();
      await database.drop();
    },
  };
}

export type Cluster = Awaited<ReturnType<typeof createCluster>>;
