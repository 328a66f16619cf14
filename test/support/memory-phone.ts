import { createAccountStore } from '@travel-safety/app/src/state/account/account-store';
import { startAccountSync } from '@travel-safety/app/src/state/account/account-sync';
import { createContributionStore } from '@travel-safety/app/src/state/contributions/contribution-store';
import { randomUUID } from 'node:crypto';
import { onTestFinished, vi } from 'vitest';
import { ANNA_EMAIL, getSentCode } from './accounts';
import { createMemorySecrets, createMemoryStorage, createTestContext } from './memory-services';
import type { TestServer } from './test-server';

function createMemoryPhotoLibrary() {
  const imageById = new Map<string, Buffer>();
  return {
    imageById,
    addPhoto(image: Buffer) {
      const photoId = randomUUID();
      imageById.set(photoId, image);
      return photoId;
    },
    findUri: (photoId: string) => (imageById.has(photoId) ? `memory:${photoId}` : undefined),
    readBase64: async (photoId: string) => imageById.get(photoId)!.toString('base64'),
    deleteCopiesExcept(photoIds: string[]) {
      for (const photoId of imageById.keys()) if (!photoIds.includes(photoId)) imageById.delete(photoId);
    },
  };
}

/** Runs the app's account and contribution stores against `server`, signed in as Anna. */
export async function startSignedInPhone(server: TestServer) {
  const services = {
    storage: createMemoryStorage(),
    secrets: createMemorySecrets(),
    photoLibrary: createMemoryPhotoLibrary(),
    notifications: { cancelAllNotifications: vi.fn() },
    network: { subscribe: vi.fn() },
    http: { baseUrl: server.url, fetch: vi.fn(fetch) },
  };
  let context = createTestContext(services);
  let stopSync = startAccountSync(context);
  onTestFinished(() => stopSync());

  const phone = {
    ...services,
    getContext: () => context,
    getState: (factory) => context.getStore(factory).getState(),
    getAccounts: () => phone.getState(createAccountStore),
    getContributions: () => phone.getState(createContributionStore),
    /** Saves `content` and resolves to its id when the resulting sync has ended. */
    async saveAndSync(content: object, id = randomUUID()) {
      phone.getContributions().saveContribution(id, content);
      await phone.getContributions().syncContributions();
      return id;
    },
    setOnline(isOnline: boolean) {
      services.http.fetch.mockImplementation(
        isOnline ? fetch : () => Promise.reject(new TypeError('Offline')),
      );
      const [reportNetworkState] = services.network.subscribe.mock.lastCall!;
      reportNetworkState(isOnline);
    },
    /** The server processes the next request. Its response arrives after `intercept`, unless that throws. */
    interceptNextResponse(intercept: () => unknown) {
      services.http.fetch.mockImplementationOnce(async (url, init) => {
        const response = await fetch(url, init);
        await intercept();
        return response;
      });
    },
    restartApp() {
      stopSync();
      context = createTestContext(services);
      stopSync = startAccountSync(context);
    },
  };
  await phone.getAccounts().sendCode(ANNA_EMAIL);
  await phone.getAccounts().signIn(ANNA_EMAIL, getSentCode(server));
  await phone.getContributions().syncContributions();
  return phone;
}
