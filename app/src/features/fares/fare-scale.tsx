import { type FareEstimate, formatTetri } from '@travel-safety/domain/guides/fare';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { fareMessages } from '../../i18n/fares';
import { useLang, useMessages } from '../../i18n/language-context';
import { Text } from '../../ui/text';
import { createStyleHook, radii, spacing } from '../../ui/theme';
import { TitleRow } from '../../ui/title-row';

// The bar spans this multiple of the expected fare; a higher quote is drawn at its end.
const SCALE_RATIO = 2.25;

/** The expected fare and its limit as a scale bar, with a marker at the quote. */
export function FareScale({
  estimate,
  quoteTetri,
}: {
  estimate: FareEstimate;
  quoteTetri?: number;
}): ReactElement {
  const t = useMessages(fareMessages);
  const lang = useLang();
  const styles = useStyles();
  const { expectedTetri, limitTetri } = estimate;
  const maxTetri = expectedTetri * SCALE_RATIO;
  return (
    <View style={styles.scale}>
      <TitleRow>
        <Text testID="expected-fare" variant="display">
          {formatTetri(expectedTetri, lang)}
        </Text>
        <Text variant="label" color="textMuted">
          {t.limit(formatTetri(limitTetri, lang))}
        </Text>
      </TitleRow>
      <View aria-hidden style={styles.bar}>
        <View style={[styles.segment, styles.expected, { flex: expectedTetri }]} />
        <View style={[styles.segment, styles.tolerated, { flex: limitTetri - expectedTetri }]} />
        <View style={[styles.segment, styles.excessive, { flex: maxTetri - limitTetri }]} />
        {quoteTetri !== undefined && (
          <View style={[styles.marker, { left: `${Math.min(1, quoteTetri / maxTetri) * 100}%` }]} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scale: { gap: spacing.xs },
  bar: { flexDirection: 'row', alignItems: 'center', gap: 2, height: 28 },
  segment: { height: 10, borderWidth: 1, borderColor: colors.successText },
  expected: { backgroundColor: colors.successText },
  tolerated: { backgroundColor: colors.successSoft },
  excessive: { backgroundColor: colors.warningSoft, borderColor: colors.warningText },
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 8,
    marginLeft: -4,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.sm,
    backgroundColor: colors.text,
  },
}));
