import Landmark from 'lucide-react-native/icons/landmark';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { paywallMessages } from '../../i18n/paywall';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createStyleHook, radii, spacing } from '../../ui/theme';

const BENEFITS = [
  { name: 'guardian', icon: MessageCircle },
  { name: 'details', icon: Landmark },
  { name: 'contributions', icon: MapPinPlus },
] as const;

/** What Premium adds, drawn as waypoints on a route. */
export const BenefitList = memo(function BenefitList(): ReactElement {
  const t = useMessages(paywallMessages);
  const styles = useStyles();
  return (
    <View role="list">
      {BENEFITS.map(({ name, icon }, index) => {
        const hasNext = index < BENEFITS.length - 1;
        return (
          <View key={name} role="listitem" style={styles.row}>
            <View style={styles.markerColumn}>
              <View style={styles.marker}>
                <Icon glyph={icon} size={20} color="onPrimary" />
              </View>
              {hasNext && <View style={styles.connector} />}
            </View>
            <View style={[styles.texts, hasNext && styles.spaced]}>
              <Text variant="bodyStrong">{t.benefits[name].title}</Text>
              <Text variant="detail" color="textMuted">
                {t.benefits[name].detail}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  markerColumn: { alignItems: 'center' },
  marker: { padding: spacing.sm, borderRadius: radii.full, backgroundColor: colors.primary },
  connector: { flexGrow: 1, width: 2, backgroundColor: colors.primary },
  texts: { flex: 1 },
  spaced: { paddingBottom: spacing.md },
}));
