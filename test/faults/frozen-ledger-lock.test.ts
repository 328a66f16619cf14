import { expect, test } from 'vitest';
import { waitUntil } from '../support/check-ins';
import { createInstallClient } from '../support/http-client';
import { startLoopbackAppStore } from '../support/stores/loopback-app-store';
import { createTestCluster, startTwoNodes } from './fault-support';

test('a node that freezes while it holds the ledger lock does not block purchases on another', async () => {
  const store = await startLoopbackAppStore();
  const cluster = await createTestCluster();
  const [frozenNode, healthyNode] = await startTwoNodes(cluster, store.settings);
  const transaction = {
    transactionId: '1',
    originalTransactionId: '1',
    productId: '5d',
    purchaseDate: Date.now(),
  };
  const receipt = { store: 'app-store', productId: '5d', token: await store.signData(transaction) };
  const submitReceipt = async (url: string) =>
    (await createInstallClient(url)).post('/v1/purchases', receipt);

  await cluster.client.query("SELECT pg_advisory_lock(hashtext('purchases'))");
  submitReceipt(frozenNode.url).catch(() => undefined);
  await waitUntil(async () => {
    const { rowCount } = await cluster.client.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'",
    );
    expect(rowCount).toBe(1);
  });
  void frozenNode.kill('SIGSTOP');
  await cluster.client.query('SELECT pg_advisory_unlock_all()');

  expect((await submitReceipt(healthyNode.url)).body.active).toBe(true);
});
