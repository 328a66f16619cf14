import type { PlaceCategory } from '@travel-safety/domain/content/place-category';
import type { LatLng } from '@travel-safety/domain/geo/coordinates';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MapCanvas } from '../../map/map-canvas';
import { FixedArea } from '../../ui/large-text';
import { createStyleHook, sizes, spacing, useTheme } from '../../ui/theme';
import { CategoryChips } from './category-chips';
import { HerePanel } from './here-panel';
import { listControlBoxes, MapControls } from './map-controls';
import type { MapSlots } from './map-slots';
import { PeriodToggle } from './period-toggle';
import { SelectionSheet } from './selection-sheet';
import { useHomeCamera } from './use-home-camera';
import { useMapSelection } from './use-map-selection';
import { useShownPeriod } from './use-shown-period';

const TOP_CONTROLS_HEIGHT = spacing.sm + 2 * sizes.touchTarget;

/** The map runs under the status bar, unlike the dark header of every other screen. */
function MapStatusBar(): ReactElement | null {
  const { isDark } = useTheme();
  return useIsFocused() ? <StatusBar style={isDark ? 'light' : 'dark'} /> : null;
}

export function MapScreen(slots: MapSlots): ReactElement {
  const styles = useStyles();
  const { top: statusBarHeight } = useSafeAreaInsets();
  const [period, setPeriod] = useShownPeriod();
  const [categories, setCategories] = useState<PlaceCategory[]>([]);
  const { camera, showMyLocation } = useHomeCamera();
  const topInset = statusBarHeight + TOP_CONTROLS_HEIGHT;
  const { width = 0, height = 0 } = camera.viewport ?? {};
  const coveredBoxes = useMemo(
    () => listControlBoxes({ width, height }, topInset),
    [width, height, topInset],
  );
  const { selection, setSelection, handleMapPress, recordSheetTop } = useMapSelection(
    camera,
    topInset,
    slots.onExtraPinPress,
  );
  const openLegend = useCallback(() => setSelection({ kind: 'legend' }), [setSelection]);
  const openReading = useCallback(
    (position: LatLng) => setSelection({ kind: 'point', position }),
    [setSelection],
  );

  return (
    <View style={styles.fill}>
      <MapStatusBar />
      <View style={styles.fill}>
        <MapCanvas
          camera={camera}
          period={period}
          categories={categories.length > 0 ? categories : null}
          extraPins={slots.extraPins}
          coveredBoxes={coveredBoxes}
          selectedPoint={selection?.position}
          onPress={handleMapPress}
          onPressCancel={() => setSelection(null)}
          onLongPress={slots.onLongPress}
        />
        <View style={styles.topControls}>
          <View style={[styles.statusBarBackdrop, { height: statusBarHeight }]} />
          <View style={styles.topRow}>
            {slots.searchEntry !== undefined && <View style={styles.fill}>{slots.searchEntry}</View>}
            <FixedArea>
              <PeriodToggle period={period} onChange={setPeriod} />
            </FixedArea>
          </View>
          <FixedArea>
            <CategoryChips selectedCategories={categories} onChange={setCategories} />
          </FixedArea>
        </View>
        <MapControls
          viewport={camera.viewport}
          getViewport={camera.getViewport}
          moveTo={camera.moveTo}
          onLocate={showMyLocation}
          onOpenLegend={openLegend}
        />
      </View>
      <HerePanel getMapCentre={camera.getViewport} onLocate={showMyLocation} onOpenReading={openReading}>
        {slots.quickActions}
      </HerePanel>
      {selection && (
        <SelectionSheet
          selection={selection}
          period={period}
          slots={slots}
          onChange={setSelection}
          onTopChange={recordSheetTop}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  fill: { flex: 1 },
  topControls: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  statusBarBackdrop: { backgroundColor: colors.background, opacity: 0.8 },
  topRow: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    pointerEvents: 'box-none',
  },
}));
