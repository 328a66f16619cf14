import { USER_PLACE_CATEGORIES } from '@travel-safety/domain/contributions/contribution';
import { latLngSchema } from '@travel-safety/domain/input/schemas';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { AppContext } from '../app-context';
import { defineStoredKey } from '../device-store';

/** A form's fields as she left them, valid or not. */
const draftSchema = z.object({
  kind: z.enum(['place', 'review']),
  poiId: z.string().optional(),
  name: z.string().optional(),
  category: z.enum(USER_PLACE_CATEGORIES).optional(),
  position: latLngSchema.optional(),
  rating: z.int().optional(),
  text: z.string(),
  photoIds: z.array(z.string()),
});

export type Draft = z.infer<typeof draftSchema>;

const DRAFTS_KEY = defineStoredKey({
  name: 'contribution-drafts',
  version: 1,
  schema: z.record(z.string(), draftSchema),
});

interface DraftState {
  /** Keyed by the path of the form. */
  draftByRoute: Record<string, Draft>;
  saveDraft(formRoute: string, draft: Draft): void;
  discardDraft(formRoute: string): void;
  clearDrafts(): void;
}

/** Stores every change at once, because the system may kill the app while the photo picker is open. */
export function createDraftStore({ deviceStore }: AppContext): StoreApi<DraftState> {
  return createStore<DraftState>()((set, get) => {
    function storeDrafts(draftByRoute: Record<string, Draft>): void {
      deviceStore.write(DRAFTS_KEY, draftByRoute);
      set({ draftByRoute });
    }

    return {
      draftByRoute: deviceStore.read(DRAFTS_KEY) ?? {},
      saveDraft: (formRoute, draft) => storeDrafts({ ...get().draftByRoute, [formRoute]: draft }),
      discardDraft(formRoute) {
        const { [formRoute]: discardedDraft, ...otherDrafts } = get().draftByRoute;
        storeDrafts(otherDrafts);
      },
      clearDrafts: () => storeDrafts({}),
    };
  });
}
