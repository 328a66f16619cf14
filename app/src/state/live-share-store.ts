import {
  buildLocationShareUrl,
  LOCATION_SHARE_MINUTES,
  stopLocationShareEndpoint,
  updateLocationShareEndpoint,
} from '@travel-safety/domain/api/location-shares';
import { langSchema } from '@travel-safety/domain/input/schemas';
import type { Lang } from '@travel-safety/domain/language';
import { MINUTE_MS } from '@travel-safety/domain/time/units';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { AppContext } from './app-context';
import { buildDeviceReport } from './device-report';
import { defineStoredKey } from './device-store';
import { createNetworkStore } from './network-store';
import { createServerClockStore } from './server-clock-store';
import { createSettingsStore } from './settings-store';

const shareSchema = z.object({
  token: z.string(),
  lang: langSchema,
  /** By the server's clock. */
  endsAtMs: z.number(),
  /**
   * `unregistered`: every update has failed, so the link may show nothing. `interrupted`: the latest update
   * failed. `stopping` and `stop-failed`: she stopped it, and the server has not confirmed that.
   */
  status: z.enum(['starting', 'unregistered', 'live', 'interrupted', 'stopping', 'stop-failed']),
});

export type LiveShare = z.infer<typeof shareSchema>;

const SHARES_KEY = defineStoredKey({ name: 'live-shares', version: 1, schema: shareSchema.array() });

interface LiveShareState {
  /** Oldest first. All but the last are stopped and wait for the server's confirmation. */
  shares: LiveShare[];
  /** Returns the link without waiting for the server, or `null` offline or with no server address. Reuses a running share. */
  startShare(lang: Lang): string | null;
  stopShare(): Promise<void>;
  /** Sends the position of the running share and each outstanding stop. */
  syncShares(): Promise<void>;
}

export function isShareStopped({ status }: LiveShare): boolean {
  return status === 'stopping' || status === 'stop-failed';
}

export function createLiveShareStore(context: AppContext): StoreApi<LiveShareState> {
  const { api, clock, deviceStore, random, getStore } = context;
  const { getServerNowMs, recordServerTime } = getStore(createServerClockStore).getState();

  return createStore<LiveShareState>()((set, get) => {
    function storeShares(shares: LiveShare[]): void {
      deviceStore.write(SHARES_KEY, shares);
      set({ shares });
    }

    function updateShare(token: string, changes: Partial<LiveShare>): void {
      storeShares(get().shares.map((share) => (share.token === token ? { ...share, ...changes } : share)));
    }

    function removeShare(token: string): void {
      storeShares(get().shares.filter((share) => share.token !== token));
    }

    function findRunningShare(): LiveShare | undefined {
      return get().shares.find((share) => !isShareStopped(share) && share.endsAtMs > getServerNowMs());
    }

    async function sendStop({ token, endsAtMs }: LiveShare): Promise<void> {
      // The server also ends a share by itself, so an expired one needs no confirmation.
      if (endsAtMs <= getServerNowMs()) removeShare(token);
      const result = await api.request(stopLocationShareEndpoint, { params: { token } });
      if (result.ok) removeShare(token);
      else updateShare(token, { status: 'stop-failed' });
    }

    async function sendUpdate({ token, lang, endsAtMs, status }: LiveShare): Promise<void> {
      const { travellerName } = getStore(createSettingsStore).getState();
      const body = { ...(await buildDeviceReport(context)), travellerName, lang };
      const remainingMs = endsAtMs - getServerNowMs();
      const sentAtMs = clock.now().getTime();
      const result = await api.request(updateLocationShareEndpoint, { params: { token }, body });
      if (get().shares.some((share) => share.token === token && isShareStopped(share))) return;

      const wasRegistered = status === 'live' || status === 'interrupted';
      if (result.ok) {
        recordServerTime(result.value.serverNow, sentAtMs);
        // Until the first response, `endsAtMs` rested on an unmeasured clock offset.
        const measuredEndMs = Date.parse(result.value.serverNow) + remainingMs;
        updateShare(token, { status: 'live', endsAtMs: wasRegistered ? endsAtMs : measuredEndMs });
      } else if (result.code === 'share_ended') removeShare(token);
      else updateShare(token, { status: wasRegistered ? 'interrupted' : 'unregistered' });
    }

    return {
      shares: deviceStore.read(SHARES_KEY) ?? [],

      startShare(lang) {
        if (!context.http.baseUrl || !getStore(createNetworkStore).getState().isOnline) return null;
        let share = findRunningShare();
        if (!share) {
          const endsAtMs = getServerNowMs() + LOCATION_SHARE_MINUTES * MINUTE_MS;
          share = { token: random.createUuid().replaceAll('-', ''), lang, endsAtMs, status: 'starting' };
          storeShares([...get().shares, share]);
        }
        void sendUpdate(share);
        return buildLocationShareUrl(context.http.baseUrl, share.token);
      },

      stopShare() {
        storeShares(get().shares.map((share) => ({ ...share, status: 'stopping' })));
        return get().syncShares();
      },

      async syncShares() {
        const running = findRunningShare();
        await Promise.all(
          get().shares.map((share) => (share === running ? sendUpdate(share) : sendStop(share))),
        );
      },
    };
  });
}
