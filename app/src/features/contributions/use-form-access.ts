import { router } from 'expo-router';
import { useMessages } from '../../i18n/language-context';
import { premiumMessages } from '../../i18n/premium';
import { useIsSignedIn } from '../../state/account/account-store';
import { useAppStore } from '../../state/app-context';
import { createEntitlementStore } from '../../state/entitlement-store';
import { openPaywall } from '../../state/use-premium';
import { showToast } from '../../ui/toast';

interface FormAccess {
  /** True with cached Premium too: the entry waits on the phone, and the server decides when it is uploaded. */
  canContribute: boolean;
  /** Opens `formRoute`, by way of the paywall and sign-in when she needs them. */
  openForm(formRoute: string): void;
}

export function useFormAccess(): FormAccess {
  const { staleNote } = useMessages(premiumMessages);
  const status = useAppStore(createEntitlementStore, (state) => state.status);
  const isSignedIn = useIsSignedIn();
  const hasPremium = status === 'verified' || status === 'cached';
  return {
    canContribute: hasPremium && isSignedIn,
    openForm(formRoute) {
      const nextRoute = isSignedIn ? formRoute : `/sign-in?next=${encodeURIComponent(formRoute)}`;
      if (hasPremium) router.navigate(nextRoute);
      else if (status === 'stale') showToast(staleNote, 'error');
      else openPaywall(nextRoute);
    },
  };
}
