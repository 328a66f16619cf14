import LockOpen from 'lucide-react-native/icons/lock-open';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { guardianMessages } from '../../i18n/guardian';
import { useMessages } from '../../i18n/language-context';
import { premiumMessages } from '../../i18n/premium';
import { useAppStore } from '../../state/app-context';
import { createEntitlementStore } from '../../state/entitlement-store';
import { openPaywall } from '../../state/use-premium';
import { StatusBanner } from '../../ui/status-banner';
import { useGuardianAccess } from './use-guardian-access';

/** Says how to unlock the input while it is locked. */
export function AccessBanner(): ReactElement | null {
  const t = useMessages(guardianMessages);
  const { staleNote } = useMessages(premiumMessages);
  const access = useGuardianAccess();
  const refreshEntitlement = useAppStore(createEntitlementStore, (state) => state.refreshEntitlement);
  if (access === 'unconfirmed') {
    return <StatusBanner tone="warning" icon={WifiOff} title={staleNote} onPress={refreshEntitlement} />;
  }
  if (access !== 'exhausted') return null;
  return (
    <StatusBanner tone="info" icon={LockOpen} title={t.upgrade} detail={t.limitBody} onPress={openPaywall} />
  );
}
