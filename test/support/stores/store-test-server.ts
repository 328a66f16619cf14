import { DAY_MS } from '@travel-safety/domain/time/units';
import { createPurchaseVerifiers } from '@travel-safety/server/providers/stores/create-purchase-verifiers';
import { startTestServer } from '../test-server';

const START_TIME = '2027-01-08T10:00:00Z';

/** Day 0 is the test server's start time. */
export const getDayMs = (day: number) => Date.parse(START_TIME) + day * DAY_MS;
export const getDayIso = (day: number) => new Date(getDayMs(day)).toISOString();

/** Starts a test server with the verifiers that the production entry point builds from `storeSettings`. */
export async function startStoreTestServer(storeSettings: Record<string, string>) {
  const purchaseVerifiers = createPurchaseVerifiers(storeSettings, { now: () => server.clock.now() });
  const server = await startTestServer({ startTime: START_TIME, purchaseVerifiers });
  return { server, install: await server.createInstall() };
}
