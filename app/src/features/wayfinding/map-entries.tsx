import { router } from 'expo-router';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Footprints from 'lucide-react-native/icons/footprints';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLang } from '../../i18n/language-context';
import { searchMessages } from '../../i18n/search';
import { walkMessages } from '../../i18n/walk';
import { wayBackMessages } from '../../i18n/way-back';
import { Icon } from '../../ui/icon';
import { useIsLargeText } from '../../ui/large-text';
import { Text } from '../../ui/text';
import { createStyleHook, FLOATING_SHADOW, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { SlateLink } from './slate-link';

export function SearchEntry(): ReactElement {
  const { title } = searchMessages[useLang()];
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={title}
      onPress={() => router.push('/search')}
      style={[styles.search, isLargeText && styles.iconOnly]}
    >
      <Icon glyph={Search} size={20} color="primary" />
      {!isLargeText && (
        <Text color="textMuted" numberOfLines={1} style={styles.label}>
          {title}
        </Text>
      )}
    </Touchable>
  );
}

export function WayfindingActions(): ReactElement {
  const lang = useLang();
  const styles = useStyles();
  return (
    <View style={styles.actions}>
      <SlateLink
        style={styles.action}
        icon={Footprints}
        label={walkMessages[lang].helpTitle}
        route="/walk-to-help"
      />
      <SlateLink
        style={styles.action}
        icon={BedDouble}
        label={wayBackMessages[lang].title}
        route="/way-back"
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  search: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.md,
    paddingHorizontal: spacing.md,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  iconOnly: { justifyContent: 'center' },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flexGrow: 1 },
  label: { flexShrink: 1 },
}));
