import type { Period } from '@travel-safety/domain/time/period';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '../../map/map-view-props';
import { useAtlas } from '../../state/atlas-loader';
import { useIsLargeText } from '../../ui/large-text';
import { createStyleHook, FLOATING_SHADOW, radii } from '../../ui/theme';
import { LegendSheet } from './legend-sheet';
import type { MapSelection } from './map-selection';
import type { MapSlots } from './map-slots';
import { PlaceSheet } from './place-sheet';
import { ReadingSheet } from './reading-sheet';

interface SelectionSheetProps {
  selection: MapSelection;
  period: Period;
  slots: MapSlots;
  onChange(selection: MapSelection | null): void;
  onTopChange(y: number): void;
}

export function SelectionSheet({
  selection,
  period,
  slots,
  onChange,
  onTopChange,
}: SelectionSheetProps): ReactElement | null {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const atlas = useAtlas();
  // The first tap of a double tap can open the sheet under her finger; the second must still reach the map.
  const [isTouchable, setIsTouchable] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsTouchable(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!atlas) return null;

  const clearSelection = (): void => onChange(null);
  return (
    <View
      onLayout={(event) => onTopChange(event.nativeEvent.layout.y)}
      style={[styles.sheet, isLargeText && styles.tallSheet, !isTouchable && styles.untouchable]}
    >
      {selection.kind === 'legend' && (
        <LegendSheet manifest={atlas.mapPack.manifest} onClose={clearSelection} />
      )}
      {selection.kind === 'point' && (
        <ReadingSheet
          position={selection.position}
          reading={atlas.readArea(selection.position, period)}
          period={period}
          onClose={clearSelection}
        />
      )}
      {selection.kind === 'place' && (
        <PlaceSheet
          place={selection.position}
          otherPlaces={selection.otherPlaces}
          reading={atlas.readArea(selection.position, period)}
          period={period}
          slots={slots}
          onChange={onChange}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  sheet: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '66%',
    borderTopWidth: 1,
    borderColor: colors.rule,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  tallSheet: { maxHeight: '88%' },
  untouchable: { pointerEvents: 'none' },
}));
