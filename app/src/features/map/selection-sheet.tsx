import type { Atlas } from '@travel-safety/domain/map/atlas';
import type { Period } from '@travel-safety/domain/time/period';
import { Activity, memo, type ReactElement, useCallback, useEffect, useState } from 'react';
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
import { CENTRAL_TBILISI } from './use-home-camera';

const PRERENDERED_SELECTION: MapSelection = { kind: 'point', position: CENTRAL_TBILISI };

interface SelectionSheetProps {
  selection: MapSelection | null;
  period: Period;
  slots: MapSlots;
  onChange(selection: MapSelection | null): void;
  onTopChange(y: number): void;
}

interface SheetPanelProps extends SelectionSheetProps {
  atlas: Atlas;
  selection: MapSelection;
}

function SheetPanel({
  atlas,
  selection,
  period,
  slots,
  onChange,
  onTopChange,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  // The first tap of a double tap can open the sheet under her finger; the second must still reach the map.
  const [isTouchable, setIsTouchable] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsTouchable(true), DOUBLE_TAP_INTERVAL_MS);
    return () => {
      clearTimeout(timer);
      setIsTouchable(false);
    };
  }, []);

  const clearSelection = useCallback(() => onChange(null), [onChange]);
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
          key={selection.position.id}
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

/** While closed, the sheet holds a hidden reading, so that a tap finds its modules, styles and views ready. */
export const SelectionSheet = memo(function SelectionSheet({
  selection,
  ...panelProps
}: SelectionSheetProps): ReactElement | null {
  // Read here, because a hidden Activity has no subscriptions and would not notice the atlas loading.
  const atlas = useAtlas();
  if (!atlas) return null;
  return (
    <Activity mode={selection ? 'visible' : 'hidden'}>
      <SheetPanel {...panelProps} atlas={atlas} selection={selection ?? PRERENDERED_SELECTION} />
    </Activity>
  );
});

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
