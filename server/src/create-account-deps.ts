import type { ServerContext } from './context';
import type { AccountDeps } from './features/accounts/account-context';
import { eraseUserAttempts, transferReplyReports } from './features/assistant/queries';
import { hasRunningCheckIn } from './features/check-ins/check-in-queries';
import { verifyPin } from './features/check-ins/pin/service';
import { eraseUserCheckIns } from './features/check-ins/retention-queries';
import { copyReportsAndBlocks } from './features/contributions/reviews/moderation-queries';
import { eraseUserLocationShares } from './features/location-shares/queries';
import type { PremiumService } from './features/premium/service';

/** Connects sign-in and account deletion to each feature that stores something about a user. */
export function createAccountDeps(context: ServerContext, premium: PremiumService): AccountDeps {
  return {
    hasRunningCheckIn,
    verifyPin: (installId, pin) => verifyPin(context, installId, pin),
    async transferUserData(transaction, fromUserId, toUserId) {
      await premium.transferPurchases(transaction, fromUserId, toUserId);
      await transferReplyReports(transaction, fromUserId, toUserId);
      await copyReportsAndBlocks(transaction, fromUserId, toUserId);
    },
    async eraseUserData(transaction, userId) {
      await premium.unlinkPurchases(transaction, userId);
      await eraseUserCheckIns(transaction, userId);
      await eraseUserLocationShares(transaction, userId);
      await eraseUserAttempts(transaction, userId);
    },
  };
}
