import type { ResponseBody } from '@travel-safety/domain/api/endpoint';
import {
  blockAuthorEndpoint,
  deleteBlockEndpoint,
  listBlocksEndpoint,
  listReviewsEndpoint,
  type ReportReason,
  reportReviewEndpoint,
} from '@travel-safety/domain/api/reviews';
import { createStore, type StoreApi } from 'zustand';
import type { ApiFailure, ApiResult } from '../../api/send-request';
import type { AppContext } from '../app-context';
import { createEntitlementStore } from '../entitlement-store';

export type ModerationResult = { ok: true } | ApiFailure<string>;

/** The reviews of the one place whose sheet is open. */
interface ReviewState {
  poiId: string | null;
  list: ResponseBody<typeof listReviewsEndpoint> | null;
  status: 'loading' | 'loaded' | 'failed';
  /** Loads the first page, or appends the page after the review `afterId`. */
  loadReviews(poiId: string, afterId?: string): Promise<void>;
  clearReviews(): void;
  reportReview(id: string, reason: ReportReason): Promise<ModerationResult>;
  blockAuthor(reviewId: string): Promise<ModerationResult>;
  listBlocks(): Promise<ApiResult<typeof listBlocksEndpoint>>;
  deleteBlock(id: string): Promise<ModerationResult>;
}

export function createReviewStore({ api, getStore }: AppContext): StoreApi<ReviewState> {
  return createStore<ReviewState>()((set, get) => {
    let lastSequence = 0;

    function clearOnSuccess(result: ModerationResult): ModerationResult {
      if (result.ok) get().clearReviews();
      return result;
    }

    return {
      poiId: null,
      list: null,
      status: 'loading',

      async loadReviews(poiId, afterId) {
        const sequence = ++lastSequence;
        const shownList = get().poiId === poiId ? get().list : null;
        set({ poiId, list: shownList, status: 'loading' });
        const result = await api.request(listReviewsEndpoint, {
          params: { poiId },
          query: afterId ? { afterId } : {},
        });
        if (sequence !== lastSequence) return;
        if (!result.ok) {
          if (result.code === 'premium_required')
            void getStore(createEntitlementStore).getState().refreshEntitlement();
          return set({ status: 'failed' });
        }
        const earlierReviews = afterId && shownList ? shownList.reviews : [];
        set({
          status: 'loaded',
          list: { ...result.value, reviews: [...earlierReviews, ...result.value.reviews] },
        });
      },

      clearReviews() {
        lastSequence++;
        set({ poiId: null, list: null });
      },

      reportReview: (id, reason) =>
        api.request(reportReviewEndpoint, { params: { id }, body: { reason } }).then(clearOnSuccess),
      blockAuthor: (id) =>
        api.request(blockAuthorEndpoint, { params: { id }, body: {} }).then(clearOnSuccess),
      listBlocks: () => api.request(listBlocksEndpoint, {}),
      deleteBlock: (id) => api.request(deleteBlockEndpoint, { params: { id } }),
    };
  });
}
