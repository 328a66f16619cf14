import type { PlaceCategory } from '@travel-safety/domain/content/place-category';
import type { LatLng } from '@travel-safety/domain/geo/coordinates';
import { toScreenPoint, type Viewport } from '@travel-safety/domain/map/camera';
import type { LabelBox } from '@travel-safety/domain/map/scene/label-layout';
import { type ExtraPin, findPinAt, type ScenePin } from '@travel-safety/domain/map/scene/pins';
import { buildScene, type SceneRequest } from '@travel-safety/domain/map/scene/scene';
import type { Period } from '@travel-safety/domain/time/period';
import { memo, type ReactElement, Suspense, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLang, useMessages } from '../i18n/language-context';
import { mapMessages } from '../i18n/map';
import { useAtlas } from '../state/atlas-loader';
import { useRecentFix } from '../state/use-recent-fix';
import { useMapPalette } from '../ui/map-theme';
import { Spinner } from '../ui/spinner';
import type { MapViewProps } from './map-view-props';
import { SELECTION_ARTWORK } from './pin-artwork';
import type { MapCamera } from './use-map-camera';
import { useMapView } from './use-map-view';

interface MapCanvasProps extends Pick<
  MapViewProps,
  'route' | 'selectedPoint' | 'onLongPress' | 'onPressCancel'
> {
  camera: MapCamera;
  period: Period;
  /** `null` shows each category from its own zoom. Keep the identity of this and the other arrays stable. */
  categories: readonly PlaceCategory[] | null;
  extraPins?: readonly ExtraPin[];
  coveredBoxes?: SceneRequest['coveredBoxes'];
  onPress?(position: LatLng, pin: ScenePin | undefined): void;
}

const EMPTY_SCENE_CONTENT = { layers: {}, zones: [], occupiedAreas: [], pins: [], labels: [] };

function ignoreEvent(): void {}

function getMarkerBox(viewport: Viewport, position: LatLng): LabelBox {
  const { x, y } = toScreenPoint(viewport, position);
  const { width, height } = SELECTION_ARTWORK;
  return { x, y: y - height / 2, width, height };
}

/** The map with her position, in whichever view suits this phone. It fills its parent and has no controls. */
export const MapCanvas = memo(function MapCanvas({
  camera,
  categories,
  extraPins,
  coveredBoxes,
  onPress,
  ...viewProps
}: MapCanvasProps): ReactElement {
  const t = useMessages(mapMessages);
  const lang = useLang();
  const palette = useMapPalette();
  const atlas = useAtlas();
  const fix = useRecentFix();
  const { MapView, margin, ProbeView, onProbeLoaded } = useMapView();
  const { viewport } = camera;
  const { selectedPoint } = viewProps;
  const scene = useMemo(() => {
    if (!atlas || !viewport) return null;
    const boxes = [...(coveredBoxes ?? [])];
    if (selectedPoint) boxes.push(getMarkerBox(viewport, selectedPoint));
    return buildScene(atlas, { viewport, margin, lang, categories, extraPins, coveredBoxes: boxes });
  }, [atlas, viewport, margin, lang, categories, extraPins, coveredBoxes, selectedPoint]);

  return (
    <View
      accessible
      role="img"
      aria-label={t.mapLabel}
      onLayout={(event) => camera.recordSize(event.nativeEvent.layout)}
      style={[styles.canvas, { backgroundColor: palette.land }]}
    >
      {scene && ProbeView && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.probe]}>
          <Suspense>
            <ProbeView
              scene={{ ...scene, ...EMPTY_SCENE_CONTENT }}
              period={viewProps.period}
              targetCamera={null}
              onCameraChange={ignoreEvent}
              onMoveRequest={ignoreEvent}
              onPress={ignoreEvent}
              onLoaded={onProbeLoaded}
            />
          </Suspense>
          <View style={[StyleSheet.absoluteFill, { backgroundColor: palette.land }]} />
        </View>
      )}
      <Suspense fallback={<Spinner />}>
        {scene ? (
          <MapView
            {...viewProps}
            scene={scene}
            fix={fix}
            targetCamera={camera.targetCamera}
            onCameraChange={camera.recordCamera}
            onMoveRequest={camera.moveTo}
            onPress={(position, drawnPins = scene.pins) =>
              onPress?.(position, findPinAt(drawnPins, toScreenPoint(scene.viewport, position)))
            }
          />
        ) : (
          <Spinner />
        )}
      </Suspense>
    </View>
  );
});

const styles = StyleSheet.create({
  canvas: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  probe: { pointerEvents: 'none' },
});
