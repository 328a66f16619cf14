import type { PlaceCategory } from '@travel-safety/domain/content/place-category';
import type { LatLng } from '@travel-safety/domain/geo/coordinates';
import { type ReactElement, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MapCanvas } from '../../map/map-canvas';
import { HerePanel } from './here-panel';
import { listControlBoxes, MapControls } from './map-controls';
import type { MapSlots } from './map-slots';
import { SelectionSheet } from './selection-sheet';
import { TOP_CONTROLS_HEIGHT, TopControls } from './top-controls';
import { useHomeCamera } from './use-home-camera';
import { useMapSelection } from './use-map-selection';
import { useShownPeriod } from './use-shown-period';

export function MapScreen(slots: MapSlots): ReactElement {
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
  // Labels make room for the marker. The sheet does not wait for their new layout.
  const markedPoint = useDeferredValue(selection?.position);
  const clearSelection = useCallback(() => setSelection(null), [setSelection]);
  const openLegend = useCallback(() => setSelection({ kind: 'legend' }), [setSelection]);
  const openReading = useCallback(
    (position: LatLng) => setSelection({ kind: 'point', position }),
    [setSelection],
  );

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        <MapCanvas
          camera={camera}
          period={period}
          categories={categories.length > 0 ? categories : null}
          extraPins={slots.extraPins}
          coveredBoxes={coveredBoxes}
          selectedPoint={markedPoint}
          onPress={handleMapPress}
          onPressCancel={clearSelection}
          onLongPress={slots.onLongPress}
        />
        <TopControls
          searchEntry={slots.searchEntry}
          period={period}
          categories={categories}
          onPeriodChange={setPeriod}
          onCategoriesChange={setCategories}
        />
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
      <SelectionSheet
        selection={selection}
        period={period}
        slots={slots}
        onChange={setSelection}
        onTopChange={recordSheetTop}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
