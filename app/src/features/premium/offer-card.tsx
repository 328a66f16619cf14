import { PASS_DAY_COUNTS } from '@travel-safety/domain/premium/products';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useMessages } from '../../i18n/language-context';
import { paywallMessages } from '../../i18n/paywall';
import { premiumMessages } from '../../i18n/premium';
import type { Offer } from '../../purchase-service';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createStyleHook, radii, spacing, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const SCALE_DAY_COUNT = 30;
const SCALE_HEIGHT = 6;
// The share of a day's width that its mark fills.
const MARK_WIDTH_RATIO = 0.78;

/** Builds one mark for each of the first `dayCount` days. A day is one unit wide. */
function buildMarkPath(dayCount: number, height: number): string {
  const top = Math.floor((SCALE_HEIGHT - height) / 2);
  return Array.from(
    { length: dayCount },
    (_, dayIndex) => `M${dayIndex} ${top}h${MARK_WIDTH_RATIO}v${height}H${dayIndex}z`,
  ).join('');
}

function DayScale({ dayCount }: { dayCount: number }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const viewBox = `0 0 ${SCALE_DAY_COUNT - 1 + MARK_WIDTH_RATIO} ${SCALE_HEIGHT}`;
  return (
    <View aria-hidden style={styles.scale}>
      <Svg width="100%" height={SCALE_HEIGHT} viewBox={viewBox} preserveAspectRatio="none">
        <Path d={buildMarkPath(SCALE_DAY_COUNT, 1)} fill={colors.outline} />
        <Path d={buildMarkPath(dayCount, SCALE_HEIGHT)} fill={colors.primary} />
      </Svg>
    </View>
  );
}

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
        <DayScale dayCount={dayCount} />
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
  scale: { marginTop: spacing.sm },
}));
