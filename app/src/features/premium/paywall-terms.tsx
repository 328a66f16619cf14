import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLang, useMessages } from '../../i18n/language-context';
import { paywallMessages } from '../../i18n/paywall';
import { premiumMessages } from '../../i18n/premium';
import { useAppContext, useAppStore } from '../../state/app-context';
import { createPurchaseStore } from '../../state/purchase-store';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { Touchable } from '../../ui/touchable';
import { usePurchaseActions } from './use-purchase-actions';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

/** Restore, the renewal terms and the legal links, which both stores require on a paywall. */
export function PaywallTerms(): ReactElement {
  const t = useMessages(paywallMessages);
  const premium = useMessages(premiumMessages);
  const lang = useLang();
  const { http, system } = useAppContext();
  const runningOperation = useAppStore(createPurchaseStore, (state) => state.runningOperation);
  const actions = usePurchaseActions();

  function openPage(page: string): void {
    system.openUrl(`${http.baseUrl}/${page}?lang=${lang}`).catch(() => showToast(t.linkFailed, 'error'));
  }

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
      <View style={styles.links}>
        {LEGAL_PAGES.map((page) => (
          <Touchable key={page} role="link" onPress={() => openPage(page)} style={styles.link}>
            <Text variant="label" color="primary" style={styles.linkText}>
              {t[page]}
            </Text>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, marginTop: -spacing.md },
  link: { justifyContent: 'center', maxWidth: '100%' },
  linkText: { textDecorationLine: 'underline' },
});
