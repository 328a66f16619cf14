import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { expect, onTestFinished } from 'vitest';
import { waitUntil } from '../support/check-ins';
import { type Cluster, createCluster } from '../support/cluster';

export async function createTestCluster() {
  const cluster = await createCluster();
  onTestFinished(cluster.close);
  return cluster;
}

/** The `From` field of a message tells which node sent it. */
export function startTwoNodes(cluster: Cluster, settings = {}) {
  return Promise.all(['NodeA', 'NodeB'].map((name) => cluster.startNode({ ...settings, TWILIO_FROM: name })));
}

export function listPhones(checkIns: { phone: string }[]) {
  return checkIns.map(({ phone }) => phone);
}

/** Waits until every check-in is confirmed or alerted and no message is pending. */
export function waitForEmptyQueue({ client }: Cluster) {
  return waitUntil(async () => {
    const { rowCount } = await client.query(`
      SELECT FROM check_ins WHERE state IN ('active', 'expired')
      UNION ALL SELECT FROM deliveries WHERE status = 'pending'`);
    expect(rowCount).toBe(0);
  }, 60_000);
}

/** Starts a loopback proxy to the cluster's database. */
export async function startDatabaseProxy({ client: { host, port }, databaseUrl }: Cluster) {
  const sockets: Socket[] = [];
  const proxy = createServer((downstream) => {
    const upstream = host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
    for (const socket of [downstream, upstream]) sockets.push(socket.on('error', () => undefined));
    downstream.pipe(upstream).pipe(downstream);
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  onTestFinished(() => {
    proxy.close();
    for (const socket of sockets) socket.destroy();
  });

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  url.searchParams.delete('host');
  return {
    url: url.href,
    /** Stops forwarding on the open connections without closing them. New connections still work. */
    stallConnections: () => sockets.forEach((socket) => socket.unpipe()),
  };
}
