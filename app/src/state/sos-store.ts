import type { TrustedContact } from '@travel-safety/domain/contacts/trusted-contact';
import type { Fix } from '@travel-safety/domain/geo/coordinates';
import { buildLocationMessage } from '@travel-safety/domain/sos/location-message';
import { createStore, type StoreApi } from 'zustand';
import type { ComposerResult } from '../ports';
import type { AppContext } from './app-context';
import { buildReportedPosition } from './device-report';
import { createLiveShareStore } from './live-share-store';
import { createLocationStore } from './location-store';
import { createServerClockStore } from './server-clock-store';
import { createSettingsStore } from './settings-store';

export interface ComposedShare {
  phase: 'composed';
  fix: Fix | null;
  message: string;
  outcome: ComposerResult | 'failed';
}

type ShareProgress = { phase: 'idle' } | { phase: 'locating'; skipWait(): void } | ComposedShare;

interface SosState {
  isSheetOpen: boolean;
  /** Set when an emergency is recognised; cleared when she opens the sheet. */
  isHighlighted: boolean;
  /** Set during a fake call, when a red SOS button would reveal the app. */
  isDiscreet: boolean;
  share: ShareProgress;
  /** The route that `useSosNavigation` has yet to open. */
  pendingRoute: string | null;
  openSheet(): void;
  closeSheet(): void;
  /** Closes the sheet and opens `route` as soon as the router has mounted. */
  openRoute(route: string): void;
  clearPendingRoute(): void;
  setHighlighted(isHighlighted: boolean): void;
  setDiscreet(isDiscreet: boolean): void;
  /** Opens the SMS composer. With `contact` null, she chooses the recipient there. */
  shareLocation(contact: TrustedContact | null): Promise<void>;
}

export function createSosStore(context: AppContext): StoreApi<SosState> {
  const { clock, haptics, smsComposer, getStore } = context;
  return createStore<SosState>()((set, get) => ({
    isSheetOpen: false,
    isHighlighted: false,
    isDiscreet: false,
    share: { phase: 'idle' },
    pendingRoute: null,

    openSheet() {
      const { share } = get();
      set({
        isSheetOpen: true,
        isHighlighted: false,
        share: share.phase === 'locating' ? share : { phase: 'idle' },
      });
      haptics.playImpact();
    },
    closeSheet: () => set({ isSheetOpen: false }),
    openRoute: (pendingRoute) => set({ isSheetOpen: false, pendingRoute }),
    clearPendingRoute: () => set({ pendingRoute: null }),
    setHighlighted: (isHighlighted) => set({ isHighlighted }),
    setDiscreet: (isDiscreet) => set({ isDiscreet }),

    async shareLocation(contact) {
      if (get().share.phase === 'locating') return;
      const wait = new AbortController();
      set({ share: { phase: 'locating', skipWait: () => wait.abort() } });
      await getStore(createLocationStore).getState().acquireFix(wait.signal);
      const fix = buildReportedPosition(context);

      const lang = contact?.lang ?? getStore(createSettingsStore).getState().lang;
      const liveUrl = getStore(createLiveShareStore).getState().startShare(lang);
      const clockOffsetMs = getStore(createServerClockStore).getState().offsetMs;
      const message = buildLocationMessage({ fix, now: clock.now(), clockOffsetMs, lang, liveUrl });
      const share: ComposedShare = { phase: 'composed', fix, message, outcome: 'unknown' };
      set({ share });
      try {
        const outcome = await smsComposer.composeSms(contact ? [contact.phoneE164] : [], message);
        set({ share: { ...share, outcome } });
      } catch {
        // Reopens the sheet in case she closed it during the wait: she must learn that no SMS was composed.
        set({ share: { ...share, outcome: 'failed' }, isSheetOpen: true });
      }
    },
  }));
}
