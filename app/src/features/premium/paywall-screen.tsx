import { hasRenewingSubscription } from '@travel-safety/domain/premium/entitlement';
import type { ProductId } from '@travel-safety/domain/premium/products';
import { router, useIsFocused } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { commonMessages } from '../../i18n/common';
import { useMessages } from '../../i18n/language-context';
import { paywallMessages } from '../../i18n/paywall';
import { useAppStore } from '../../state/app-context';
import { createEntitlementStore } from '../../state/entitlement-store';
import { createPurchaseStore } from '../../state/purchase-store';
import { useIsPremiumVerified } from '../../state/use-premium';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { navigateBack } from '../../ui/navigate-back';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { spacing } from '../../ui/theme';
import { BenefitList } from './benefit-list';
import { OfferList } from './offer-list';
import { PaywallTerms } from './paywall-terms';
import { StatusCard } from './status-card';
import { usePurchaseActions } from './use-purchase-actions';

export function PaywallScreen({ nextRoute }: { nextRoute?: string }): ReactElement {
  const t = useMessages(paywallMessages);
  const common = useMessages(commonMessages);
  const { offers, loadOffers, runningOperation, unlockCount } = useAppStore(
    createPurchaseStore,
    (state) => state,
  );
  const isVerified = useIsPremiumVerified();
  const entitlement = useAppStore(createEntitlementStore, (state) => state.entitlement);
  const actions = usePurchaseActions();
  const [selectedId, setSelectedId] = useState<ProductId>('5d');
  const [initialUnlockCount] = useState(unlockCount);

  const selectedOffer = offers?.find((offer) => offer.productId === selectedId) ?? offers?.[0];
  const isSubscribed = hasRenewingSubscription(entitlement);

  const leavePaywall = useCallback(() => {
    if (nextRoute) router.dismissTo(nextRoute);
    else navigateBack();
  }, [nextRoute]);

  useEffect(() => void loadOffers(), [loadOffers]);

  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && unlockCount > initialUnlockCount) leavePaywall();
  }, [isFocused, unlockCount, initialUnlockCount, leavePaywall]);

  const continueButton = isVerified && <Button label={t.continue} onPress={leavePaywall} />;
  const buyButton = selectedOffer && (
    <Button
      label={(selectedOffer.productId === 'monthly' ? t.buyMonthly : t.buyPass)(selectedOffer.displayPrice)}
      isBusy={runningOperation === 'buy'}
      isDisabled={runningOperation !== null}
      onPress={() => actions.buyProduct(selectedOffer.productId)}
    />
  );

  return (
    <Screen
      kind="intro"
      title="Premium"
      subtitle={t.subtitle}
      headerAction={
        <IconButton
          icon={X}
          label={common.close}
          color="onHeader"
          onPress={navigateBack}
          style={styles.close}
        />
      }
      footer={isSubscribed ? continueButton : buyButton}
    >
      {entitlement?.active && <StatusCard />}
      <BenefitList />
      {!isSubscribed && (
        <OfferList
          offers={offers}
          selectedId={selectedOffer?.productId}
          isDisabled={runningOperation !== null}
          onSelect={setSelectedId}
          onRetry={loadOffers}
        />
      )}
      <Notice tone="success" icon={ShieldCheck} title={t.alwaysFreeTitle} body={t.alwaysFreeBody} />
      <PaywallTerms />
    </Screen>
  );
}

const styles = StyleSheet.create({
  close: { alignSelf: 'flex-start', marginTop: -spacing.md, marginRight: -spacing.md },
});
