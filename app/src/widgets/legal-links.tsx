import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLang, useMessages } from '../i18n/language-context';
import { paywallMessages } from '../i18n/paywall';
import { useAppContext } from '../state/app-context';
import { Text } from '../ui/text';
import { spacing } from '../ui/theme';
import { showToast } from '../ui/toast';
import { Touchable } from '../ui/touchable';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

export function LegalLinks(): ReactElement {
  const t = useMessages(paywallMessages);
  const lang = useLang();
  const { http, system } = useAppContext();

  function openPage(page: string): void {
    system.openUrl(`${http.baseUrl}/${page}?lang=${lang}`).catch(() => showToast(t.linkFailed, 'error'));
  }

  return (
    <View style={styles.links}>
      {LEGAL_PAGES.map((page) => (
        <Touchable key={page} role="link" onPress={() => openPage(page)} style={styles.link}>
          <Text variant="label" color="primary" style={styles.linkText}>
            {t[page]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, marginTop: -spacing.md },
  link: { justifyContent: 'center', maxWidth: '100%' },
  linkText: { textDecorationLine: 'underline' },
});
