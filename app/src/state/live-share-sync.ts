import type { Unsubscribe } from '../ports';
import type { AppContext } from './app-context';
import { createLiveShareStore } from './live-share-store';
import { createNetworkStore } from './network-store';

const TICK_INTERVAL_MS = 1000;
const UPDATE_INTERVAL_MS = 15_000;
const RETRY_INTERVAL_MS = 5000;

/** Updates the live link while the app is in the foreground. */
export function startLiveShareSync({ clock, getStore }: AppContext): Unsubscribe {
  const shareStore = getStore(createLiveShareStore);
  let lastSyncAtMs = 0;
  let isSyncing = false;

  async function runTick(): Promise<void> {
    const { shares, syncShares } = shareStore.getState();
    const intervalMs = shares.every(({ status }) => status === 'live')
      ? UPDATE_INTERVAL_MS
      : RETRY_INTERVAL_MS;
    const nowMs = clock.now().getTime();
    if (shares.length === 0 || isSyncing || Math.abs(nowMs - lastSyncAtMs) < intervalMs) return;
    lastSyncAtMs = nowMs;
    isSyncing = true;
    await syncShares();
    isSyncing = false;
  }

  void runTick();
  const timer = setInterval(runTick, TICK_INTERVAL_MS);
  const unsubscribe = getStore(createNetworkStore).subscribe(({ isOnline }, previous) => {
    if (isOnline !== previous.isOnline) lastSyncAtMs = 0;
  });
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
