import { PASS_DAY_COUNTS } from '@travel-safety/domain/premium/products';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { paywallMessages } from '../../i18n/paywall';
import { premiumMessages } from '../../i18n/premium';
import type { Offer } from '../../purchase-service';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createStyleHook, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const SCALE_DAY_COUNT = 30;

interface OfferCardProps {
  offer: Offer;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

/** One product, with its length drawn as a scale bar of days. */
export function OfferCard({ offer, isSelected, isDisabled, onPress }: OfferCardProps): ReactElement {
  const t = useMessages(paywallMessages);
  const styles = useStyles();
  const { productId, displayPrice } = offer;
  const name = useMessages(premiumMessages).products[productId];
  const terms = productId === 'monthly' ? t.monthlySummary : t.passSummary;
  const dayCount = productId === 'monthly' ? SCALE_DAY_COUNT : PASS_DAY_COUNTS[productId];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${displayPrice}. ${terms}`}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <Icon glyph={isSelected ? CircleCheck : Circle} size={24} color={isSelected ? 'primary' : 'outline'} />
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <Text variant="heading">{name}</Text>
          <Text variant="heading">{displayPrice}</Text>
        </View>
        <Text variant="detail" color="textMuted">
          {terms}
        </Text>
        <View style={styles.scale}>
          {Array.from({ length: SCALE_DAY_COUNT }, (_, dayIndex) => (
            <View key={dayIndex} style={[styles.day, dayIndex < dayCount && styles.coveredDay]} />
          ))}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.rule,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  content: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  scale: { flexDirection: 'row', alignItems: 'center', gap: 2, marginTop: spacing.sm },
  day: { flex: 1, height: 1, backgroundColor: colors.outline },
  coveredDay: { height: 6, backgroundColor: colors.primary },
}));
