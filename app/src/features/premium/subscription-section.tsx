import { hasRenewingSubscription } from '@travel-safety/domain/premium/entitlement';
import Compass from 'lucide-react-native/icons/compass';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useMessages } from '../../i18n/language-context';
import { premiumMessages } from '../../i18n/premium';
import { useAppContext, useAppStore } from '../../state/app-context';
import { createEntitlementStore } from '../../state/entitlement-store';
import { createPurchaseStore } from '../../state/purchase-store';
import { openPaywall } from '../../state/use-premium';
import { ListCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Spinner } from '../../ui/spinner';
import { showToast } from '../../ui/toast';
import { StatusCard } from './status-card';
import { usePurchaseActions } from './use-purchase-actions';

export function SubscriptionSection(): ReactElement {
  const t = useMessages(premiumMessages);
  const { purchases } = useAppContext();
  const entitlement = useAppStore(createEntitlementStore, (state) => state.entitlement);
  const isRestoring = useAppStore(createPurchaseStore, (state) => state.runningOperation === 'restore');
  const actions = usePurchaseActions();

  function openSubscriptionSettings(): void {
    purchases.openSubscriptionSettings().catch(() => showToast(t.manageFailed, 'error'));
  }

  return (
    <Section title={t.sectionTitle}>
      <StatusCard />
      <ListCard>
        {!hasRenewingSubscription(entitlement) && (
          <ListRow
            icon={Compass}
            title={entitlement?.active ? t.extend : t.getPremium}
            onPress={openPaywall}
          />
        )}
        <ListRow
          icon={RotateCcw}
          title={t.restore}
          aria-busy={isRestoring}
          trailing={isRestoring && <Spinner />}
          onPress={actions.restorePurchases}
        />
        <ListRow
          icon={CreditCard}
          title={t.manage}
          trailing={<Icon glyph={ExternalLink} size={20} color="outline" />}
          onPress={openSubscriptionSettings}
        />
      </ListCard>
    </Section>
  );
}
