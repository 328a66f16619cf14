import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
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
import { Text } from '../../ui/text';
import { createStyleHook, FLOATING_SHADOW, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

export function SearchEntry(): ReactElement {
  const { title } = searchMessages[useLang()];
  const styles = useStyles();
  return (
    <Touchable
      aria-label={title}
      onPress={() => router.push('/search')}
      style={[styles.control, styles.search]}
    >
      <Icon glyph={Search} size={20} color="primary" />
      <Text color="textMuted" numberOfLines={1} style={styles.label}>
        {title}
      </Text>
    </Touchable>
  );
}

function QuickAction({
  icon,
  label,
  route,
}: {
  icon: LucideIcon;
  label: string;
  route: string;
}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={() => router.push(route)} style={[styles.control, styles.action]}>
      <Icon glyph={icon} size={18} color="onHeader" />
      <Text variant="label" color="onHeader" maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function WayfindingActions(): ReactElement {
  const lang = useLang();
  return (
    <View style={useStyles().actions}>
      <QuickAction icon={Footprints} label={walkMessages[lang].helpTitle} route="/walk-to-help" />
      <QuickAction icon={BedDouble} label={wayBackMessages[lang].title} route="/way-back" />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  control: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  search: {
    paddingHorizontal: spacing.md,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: {
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderColor: colors.outline,
    backgroundColor: colors.header,
  },
  label: { flexShrink: 1 },
}));
