import type { Viewport } from '@travel-safety/domain/map/camera';
import { getMetresPerPixel } from '@travel-safety/domain/map/projection';
import { formatDistance } from '@travel-safety/domain/text/format';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useLang } from '../i18n/language-context';
import { Text } from '../ui/text';
import { createStyleHook, radii, spacing } from '../ui/theme';
import { addOpacity } from './map-style';

const MAX_BAR_WIDTH = 56;

/** Returns the largest of 1, 2 or 5 times a power of ten that does not exceed `value`. */
function roundDownToStep(value: number): number {
  const power = 10 ** Math.floor(Math.log10(value));
  return ([5, 2].find((step) => step * power <= value) ?? 1) * power;
}

const Footnote = memo(function Footnote({
  distanceM,
  barWidth,
}: {
  distanceM: number;
  barWidth: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.footnote}>
      <View style={[styles.bar, { width: barWidth }]} />
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1}>
        {formatDistance(distanceM, useLang())} · © OpenStreetMap
      </Text>
    </View>
  );
});

/** The scale bar, and the credit that OpenStreetMap's licence requires on every map. */
export function MapFootnote({ viewport }: { viewport: Viewport }): ReactElement {
  const metresPerPixel = getMetresPerPixel(viewport.lat, viewport.zoom);
  const distanceM = roundDownToStep(MAX_BAR_WIDTH * metresPerPixel);
  return <Footnote distanceM={distanceM} barWidth={Math.round(distanceM / metresPerPixel)} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  footnote: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: addOpacity(colors.surface, 0.85),
    pointerEvents: 'none',
  },
  bar: { height: 5, borderWidth: 1, borderTopWidth: 0, borderColor: colors.textMuted },
}));
