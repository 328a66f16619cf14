import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { REPOSITORY_ROOT, runExpo } from './run-expo';

const OUTPUT_DIRECTORY = `${REPOSITORY_ROOT}dev/browser/dist`;

/** Exports the browser entry and serves it. `REUSE_BROWSER_BUILD=1` serves the previous export instead. */
export async function serveBrowserBuild() {
  if (!process.env.REUSE_BROWSER_BUILD) await runExpo('dev/browser', ['export', '--platform', 'web']);
  const server = createServer(sirv(OUTPUT_DIRECTORY, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => void server.close().closeAllConnections(),
  };
}

export default async function setUpAcceptanceProject(project) {
  const { url, close } = await serveBrowserBuild();
  project.provide('appUrl', url);
  return close;
}
