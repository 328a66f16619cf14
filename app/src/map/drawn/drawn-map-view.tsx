import { MAX_ZOOM, MIN_ZOOM } from '@travel-safety/domain/map/camera';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { MapViewProps } from '../map-view-props';
import { GestureSurface } from './gesture-surface';
import { PositionMarker, SelectionMarker } from './point-markers';
import { SceneDrawing } from './scene-drawing';
import { type LiveCamera, toCamera, toLiveCamera, useLiveCamera } from './use-live-camera';
import { usePressGesture } from './use-press-gesture';

// Android treats a transform with a scale under 2^-8.3 as singular, and hides the view. From the middle of the zoom
// range, neither transform gets that small.
const ANCHOR_ZOOM = (MIN_ZOOM + MAX_ZOOM) / 2;

/** Returns the transform that shows content drawn for `drawn` as `shown` would see it. */
function getCameraStyle(drawn: LiveCamera, shown: LiveCamera): Pick<ViewStyle, 'transform'> {
  'worklet';
  return {
    transform: [
      { translateX: (drawn.x - shown.x) * 2 ** shown.zoom },
      { translateY: (drawn.y - shown.y) * 2 ** shown.zoom },
      { scale: 2 ** (shown.zoom - drawn.zoom) },
    ],
  };
}

/** The map view that needs no key, network or Play services. It transforms during a gesture and redraws after it. */
export function DrawnMapView(props: MapViewProps): ReactElement {
  const { scene, period, route, fix, selectedPoint } = props;
  const { viewport } = scene;
  const { liveCamera, moveGesture } = useLiveCamera(props);
  const pressGesture = usePressGesture(props, () => ({ ...viewport, ...toCamera(liveCamera.get()) }));

  // Two transforms meet at a fixed anchor. React commits the inner one together with each new drawing, and the UI
  // thread owns the outer one, so a redraw never shows a frame in which drawing and transform disagree.
  const [anchorCamera] = useState(() => toLiveCamera({ ...viewport, zoom: ANCHOR_ZOOM }));
  const liveStyle = useAnimatedStyle(() => getCameraStyle(anchorCamera, liveCamera.get()));
  const sceneStyle = getCameraStyle(toLiveCamera(viewport), anchorCamera);

  return (
    <View testID="drawn-map" style={[StyleSheet.absoluteFill, styles.frame]}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.content, liveStyle]}>
        <View style={[StyleSheet.absoluteFill, sceneStyle]}>
          <SceneDrawing scene={scene} period={period} route={route} />
          {fix && <PositionMarker fix={fix} viewport={viewport} />}
          {selectedPoint && <SelectionMarker position={selectedPoint} viewport={viewport} />}
        </View>
      </Animated.View>
      <GestureSurface moveGesture={moveGesture} pressGesture={pressGesture} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  content: { pointerEvents: 'none' },
});
