import { useAppStore } from '../../state/app-context';
import { createEntitlementStore } from '../../state/entitlement-store';
import { createQuotaStore } from '../../state/guardian/quota-store';
import { useIsPremiumVerified } from '../../state/use-premium';

/** `unconfirmed`: she has paid and has no free questions left, but the server has not confirmed Premium now. */
type GuardianAccess = 'unlimited' | 'free' | 'exhausted' | 'unconfirmed';

export function useGuardianAccess(): GuardianAccess {
  const isVerified = useIsPremiumVerified();
  const hasPaid = useAppStore(
    createEntitlementStore,
    ({ status }) => status === 'cached' || status === 'stale',
  );
  const questionsLeft = useAppStore(createQuotaStore, (quota) => quota.questionsLeft);
  if (isVerified) return 'unlimited';
  if (questionsLeft > 0) return 'free';
  return hasPaid ? 'unconfirmed' : 'exhausted';
}
