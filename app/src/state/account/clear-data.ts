import type { AppContext } from '../app-context';
import { createContributionStore } from '../contributions/contribution-store';
import { createPhotoStore } from '../contributions/photo-store';
import { createReviewStore } from '../contributions/review-store';
import { createEntitlementStore } from '../entitlement-store';
import { USED_COUNT_KEY } from '../guardian/quota-store';
import { SETTING_KEYS } from '../settings-store';

/** Removes what belongs to the account. Contacts, settings and the chat belong to the phone and stay. */
export function clearAccountData({ getStore }: AppContext): void {
  getStore(createContributionStore).getState().clearContributions();
  getStore(createPhotoStore).getState().clearPhotos();
  getStore(createReviewStore).getState().clearReviews();
  getStore(createEntitlementStore).getState().clearEntitlement();
}

/** Leaves only her language, the free-question counter and the install's token, which keys that counter. */
export async function clearPhone(context: AppContext): Promise<void> {
  clearAccountData(context);
  context.deviceStore.eraseAndClose([SETTING_KEYS.lang, USED_COUNT_KEY]);
  context.resetStores();
  await context.notifications.cancelAllNotifications();
}
