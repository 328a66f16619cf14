import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import { onTestFinished } from 'vitest';

/** Serves `handleRequest` on loopback. A numeric result is an error status, and an exception is a 401. */
export async function startJsonServer(
  handleRequest: (url: URL, request: IncomingMessage) => Promise<object | number>,
  registerCleanup = onTestFinished,
) {
  const server = createServer(async (request, response) => {
    const result = await handleRequest(new URL(request.url, 'http://127.0.0.1'), request).catch(() => 401);
    const isError = typeof result === 'number';
    response.writeHead(isError ? result : 200, { 'content-type': 'application/json' });
    response.end(JSON.stringify(isError ? {} : result));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  registerCleanup(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}
