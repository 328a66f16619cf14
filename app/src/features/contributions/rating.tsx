import { MAX_RATING } from '@travel-safety/domain/contributions/contribution';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { contributionFormMessages } from '../../i18n/contribution-form';
import { useMessages } from '../../i18n/language-context';
import { useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

// A star fills a square of STAR_BOX_SIZE. Its outline is relative to the top left corner of that square.
const STAR_BOX_SIZE = 24;
const STAR_PITCH = 27;
const STAR_OUTLINE = 'm12 2l3.1 6.3 6.9 1-5 4.9 1.2 6.8-6.2-3.2-6.2 3.2 1.2-6.8-5-4.9 6.9-1z';

interface StarsProps {
  starCount: number;
  filledCount: number;
  size: number;
}

/** One drawing, because a list shows many. Slate, so that a rating is never mistaken for a safety score. */
function Stars({ starCount, filledCount, size }: StarsProps): ReactElement {
  const { colors } = useTheme();
  const outlines = Array.from({ length: starCount }, (_, index) => `M${index * STAR_PITCH} 0${STAR_OUTLINE}`);
  const boxWidth = (starCount - 1) * STAR_PITCH + STAR_BOX_SIZE;
  return (
    <Svg
      aria-hidden
      width={(size * boxWidth) / STAR_BOX_SIZE}
      height={size}
      viewBox={`0 0 ${boxWidth} ${STAR_BOX_SIZE}`}
      strokeWidth={1.5}
      strokeLinejoin="round"
    >
      {filledCount > 0 && (
        <Path d={outlines.slice(0, filledCount).join('')} stroke={colors.primary} fill={colors.primary} />
      )}
      {filledCount < starCount && (
        <Path d={outlines.slice(filledCount).join('')} stroke={colors.outline} fill="none" />
      )}
    </Svg>
  );
}

export function Rating({ rating, size = 16 }: { rating: number; size?: number }): ReactElement {
  const t = useMessages(contributionFormMessages);
  return (
    <View accessible role="img" aria-label={t.stars(rating)} style={styles.row}>
      <Stars starCount={MAX_RATING} filledCount={Math.floor(rating)} size={size} />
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
          <Stars starCount={1} filledCount={value <= rating ? 1 : 0} size={36} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
  option: { alignItems: 'center', justifyContent: 'center' },
});
