import { MAX_RATING } from '@travel-safety/domain/contributions/contribution';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { contributionFormMessages } from '../../i18n/contribution-form';
import { useMessages } from '../../i18n/language-context';
import { useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

// Slate stars, so that a rating is never mistaken for a safety score and its colours.
function RatingStar({ isFilled, size }: { isFilled: boolean; size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Star
      size={size}
      strokeWidth={1.5}
      color={isFilled ? colors.primary : colors.outline}
      fill={isFilled ? colors.primary : 'none'}
    />
  );
}

export function Rating({ rating, size = 16 }: { rating: number; size?: number }): ReactElement {
  const t = useMessages(contributionFormMessages);
  return (
    <View accessible role="img" aria-label={t.stars(rating)} style={styles.row}>
      {RATINGS.map((value) => (
        <RatingStar key={value} isFilled={value <= rating} size={size} />
      ))}
    </View>
  );
}

export function RatingInput({
  rating = 0,
  onChange,
}: {
  rating?: number;
  onChange(rating: number): void;
}): ReactElement {
  const t = useMessages(contributionFormMessages);
  return (
    <View role="radiogroup" aria-label={t.rating} style={styles.row}>
      {RATINGS.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-label={t.stars(value)}
          aria-checked={value === rating}
          onPress={() => onChange(value)}
          style={styles.option}
        >
          <RatingStar isFilled={value <= rating} size={36} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
  option: { alignItems: 'center', justifyContent: 'center' },
});
