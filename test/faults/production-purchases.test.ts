import { expect, onTestFinished, test } from 'vitest';
import { createCluster } from '../support/cluster';
import { createInstallClient } from '../support/http-client';
import { createSandboxReceipt } from '../support/premium';
import { startLoopbackAppStore } from '../support/stores/loopback-app-store';
import { startTestServer } from '../support/test-server';

async function startProductionInstall() {
  const store = await startLoopbackAppStore();
  const cluster = await createCluster();
  onTestFinished(cluster.close);
  const node = await cluster.startNode(store.settings);
  return { store, install: await createInstallClient(node.url) };
}

test('the built server unlocks Premium for a signed transaction', async () => {
  const { store, install } = await startProductionInstall();
  const transaction = {
    transactionId: '1',
    originalTransactionId: '1',
    productId: '5d',
    purchaseDate: Date.now(),
  };
  const receipt = { store: 'app-store', productId: '5d', token: await store.signData(transaction) };
  expect((await install.post('/v1/purchases', receipt)).body.active).toBe(true);
});

test('the built server refuses a receipt of the development sandbox store', async () => {
  const { install } = await startProductionInstall();
  const devServer = await startTestServer();
  const receipt = await createSandboxReceipt(devServer.anonymous, '5d');
  expect((await install.post('/v1/purchases', receipt)).body.code).toBe('invalid_receipt');
});
