import { listContributionsEndpoint } from '@travel-safety/domain/api/contributions';
import type { ContributionContent } from '@travel-safety/domain/contributions/contribution';
import { createStore, type StoreApi } from 'zustand';
import type { AppContext } from '../app-context';
import { defineStoredKey } from '../device-store';
import { createEntitlementStore } from '../entitlement-store';
import { createDraftStore } from './draft-store';
import { type Entry, entrySchema, mergeEntries, syncFailureSchema } from './entries';
import { pushEntry, type PushResult } from './push-entry';

const ENTRIES_KEY = defineStoredKey({ name: 'contributions', version: 1, schema: entrySchema.array() });

interface ContributionState {
  entries: Entry[];
  /** `interrupted`: the latest sync met a temporary failure and must be repeated. */
  syncStatus: 'idle' | 'running' | 'interrupted';
  /** Saves on the phone and starts a sync. */
  saveContribution(id: string, content: ContributionContent): void;
  deleteContribution(id: string): void;
  retryContribution(id: string): void;
  /** Sends the queue in order, then fetches the server's list. Concurrent callers share one run. */
  syncContributions(): Promise<void>;
  /** Deletes the photo copies that no entry and no draft uses. */
  prunePhotos(): void;
  clearContributions(): void;
}

export function createContributionStore(context: AppContext): StoreApi<ContributionState> {
  const { api, clock, deviceStore, photoLibrary, random, getStore } = context;
  return createStore<ContributionState>()((set, get) => {
    let runningSync: Promise<void> | undefined;
    let clearCount = 0;

    function storeEntries(entries: Entry[]): void {
      deviceStore.write(ENTRIES_KEY, entries);
      set({ entries });
    }

    function findEntry(id: string): Entry | undefined {
      return get().entries.find((entry) => entry.id === id);
    }

    function findNextPending(): Entry | undefined {
      return get().entries.find(({ syncState }) => syncState === 'pending');
    }

    /** Puts `entry` at the end of the queue. It replaces an earlier change of the same record. */
    function enqueueEntry(entry: Omit<Entry, 'syncState'>, replacedId = entry.id): void {
      const otherEntries = get().entries.filter(({ id }) => id !== replacedId);
      storeEntries([...otherEntries, { ...entry, syncState: 'pending', failure: undefined }]);
      void get().syncContributions();
    }

    /** Compares by identity, so it changes nothing if she edited, deleted or signed out during the request. */
    function replaceSentEntry(sentEntry: Entry, replacements: Entry[]): void {
      storeEntries(get().entries.flatMap((entry) => (entry === sentEntry ? replacements : [entry])));
    }

    /** Returns false for a temporary failure, which leaves `entry` at the head of the queue. */
    function recordPushResult(entry: Entry, result: PushResult): boolean {
      if (result.ok) {
        replaceSentEntry(entry, entry.isDeleted ? [] : [{ ...entry, syncState: 'synced' }]);
        return true;
      }
      const failure = syncFailureSchema.safeParse(result.code).data;
      if (!failure) return false;
      if (failure === 'premium_required')
        void getStore(createEntitlementStore).getState().refreshEntitlement();
      replaceSentEntry(entry, [{ ...entry, syncState: 'failed', failure }]);
      return true;
    }

    /** Resolves to whether it finished without a temporary failure. */
    async function pushAndPull(): Promise<boolean> {
      for (let entry = findNextPending(); entry; entry = findNextPending()) {
        if (!recordPushResult(entry, await pushEntry(context, entry))) return false;
      }
      const clearCountAtRequest = clearCount;
      const result = await api.request(listContributionsEndpoint, {});
      // A list that was requested before a sign-out must not return to the phone.
      if (!result.ok || clearCount !== clearCountAtRequest) return false;
      storeEntries(mergeEntries(get().entries, result.value.contributions));
      return findNextPending() ? pushAndPull() : true;
    }

    async function runSync(): Promise<void> {
      set({ syncStatus: 'running' });
      const isComplete = await pushAndPull().finally(() => (runningSync = undefined));
      set({ syncStatus: isComplete ? 'idle' : 'interrupted' });
      get().prunePhotos();
    }

    return {
      entries: deviceStore.read(ENTRIES_KEY) ?? [],
      syncStatus: 'idle',

      saveContribution(id, content) {
        const existing = findEntry(id);
        const updatedAt = clock.now().toISOString();
        const entry = {
          // The server never accepts a deleted id again, so saving such an entry creates a new record.
          id: existing?.failure === 'deleted' ? random.createUuid() : id,
          content,
          revision: (existing?.revision ?? 0) + 1,
          createdAt: existing?.createdAt ?? updatedAt,
          updatedAt,
        };
        enqueueEntry(entry, id);
      },

      deleteContribution(id) {
        const entry = findEntry(id);
        if (entry) enqueueEntry({ ...entry, isDeleted: true });
      },

      retryContribution(id) {
        const entry = findEntry(id);
        if (entry) enqueueEntry(entry);
      },

      syncContributions: () => (runningSync ??= runSync()),

      prunePhotos() {
        const drafts = Object.values(getStore(createDraftStore).getState().draftByRoute);
        const contents = get().entries.flatMap(({ content, isDeleted }) => (isDeleted ? [] : [content]));
        photoLibrary.deleteCopiesExcept([...drafts, ...contents].flatMap(({ photoIds }) => photoIds));
      },

      clearContributions() {
        clearCount++;
        getStore(createDraftStore).getState().clearDrafts();
        storeEntries([]);
        set({ syncStatus: 'idle' });
        get().prunePhotos();
      },
    };
  });
}
