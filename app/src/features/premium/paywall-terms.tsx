import { memo, type ReactElement } from 'react';
import { useMessages } from '../../i18n/language-context';
import { paywallMessages } from '../../i18n/paywall';
import { premiumMessages } from '../../i18n/premium';
import { useAppStore } from '../../state/app-context';
import { createPurchaseStore } from '../../state/purchase-store';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { LegalLinks } from '../../widgets/legal-links';
import { usePurchaseActions } from './use-purchase-actions';

/** Restore, the renewal terms and the legal links, which both stores require on a paywall. */
export const PaywallTerms = memo(function PaywallTerms(): ReactElement {
  const t = useMessages(paywallMessages);
  const premium = useMessages(premiumMessages);
  const runningOperation = useAppStore(createPurchaseStore, (state) => state.runningOperation);
  const actions = usePurchaseActions();

  return (
    <>
      <Button
        label={premium.restore}
        variant="secondary"
        isBusy={runningOperation === 'restore'}
        isDisabled={runningOperation !== null}
        onPress={actions.restorePurchases}
      />
      <Text variant="detail" color="textMuted">
        {t.passTerms}
      </Text>
      <Text variant="detail" color="textMuted">
        {t.monthlyTerms}
      </Text>
      <LegalLinks />
    </>
  );
});
