import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { sosMessages } from '../../i18n/sos';
import { useAppStore } from '../../state/app-context';
import { createLayoutStore } from '../../state/layout-store';
import { createSosStore } from '../../state/sos-store';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createStyleHook, FLOATING_SHADOW, radii, sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useBottomInset } from '../../ui/use-bottom-inset';

const ESTIMATED_TAB_ROW_HEIGHT = 60;

export function SosButton(): ReactElement {
  const t = useMessages(sosMessages);
  const styles = useStyles();
  const { isHighlighted, isDiscreet, openSheet } = useAppStore(createSosStore, (sos) => sos);
  const bottomInset = useBottomInset();
  const tabBarHeight =
    useAppStore(createLayoutStore, (layout) => layout.tabBarHeight) ?? ESTIMATED_TAB_ROW_HEIGHT + bottomInset;
  const isTabScreen = useAppStore(createLayoutStore, (layout) => layout.isTabScreen);
  const hasOpenSheet = useAppStore(createLayoutStore, (layout) => layout.openSheetCount > 0);
  // A sheet or a fake call covers the tab bar, and has controls where the raised SOS button would be.
  const isTabBarVisible = isTabScreen && !isDiscreet && !hasOpenSheet;
  const bottom = (isTabBarVisible ? tabBarHeight : bottomInset) + spacing.md;

  function handlePress(): void {
    Keyboard.dismiss();
    openSheet();
  }

  return (
    <Touchable
      aria-label="SOS"
      accessibilityHint={t.buttonHint}
      testID={isHighlighted ? 'sos-button-highlighted' : 'sos-button'}
      onPress={handlePress}
      style={[styles.button, { bottom }, isHighlighted && styles.highlighted, isDiscreet && styles.discreet]}
    >
      {isDiscreet ? (
        <Icon glyph={Ellipsis} color="onHeader" />
      ) : (
        <Text variant="heading" color="onDanger" maxFontSizeMultiplier={1.2} style={styles.label}>
          SOS
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    position: 'absolute',
    right: spacing.md,
    width: sizes.sosButton,
    height: sizes.sosButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.onDanger,
    backgroundColor: colors.danger,
    boxShadow: FLOATING_SHADOW,
  },
  highlighted: { boxShadow: `0 0 0 4px ${colors.danger}, 0 0 0 11px ${colors.danger}55` },
  discreet: { backgroundColor: 'transparent', borderWidth: 0, boxShadow: 'none' },
  label: { letterSpacing: 0.5 },
}));
