import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { REPOSITORY_ROOT, runExpo } from './run-expo';

/** Exports an Expo project for the web and serves it. `REUSE_BROWSER_BUILD=1` serves the previous export. */
export async function serveBrowserBuild(projectDirectory = 'dev/browser') {
  if (!process.env.REUSE_BROWSER_BUILD) await runExpo(projectDirectory, ['export', '--platform', 'web']);
  const outputDirectory = `${REPOSITORY_ROOT}${projectDirectory}/dist`;
  const server = createServer(sirv(outputDirectory, { single: true })).listen(0, '127.0.0.1');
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
