import { toPosition, type Viewport, zoomCameraAt } from '@travel-safety/domain/map/camera';
import { getPointDistance, type Point } from '@travel-safety/domain/map/planar';
import { useMemo, useRef } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { useStableCallback } from '../../ui/use-stable-callback';
import { DOUBLE_TAP_INTERVAL_MS, type MapViewProps } from '../map-view-props';

const MAX_TAP_MOVEMENT = 12;
const MAX_DOUBLE_TAP_DISTANCE = 40;

/** Reports a tap at once instead of waiting for a possible second one, which then cancels it and zooms in. */
export function usePressGesture(props: MapViewProps, getLiveViewport: () => Viewport): ComposedGesture {
  const lastTapRef = useRef<(Point & { timeMs: number }) | null>(null);

  const handleTap = useStableCallback(({ x, y }: Point) => {
    const tap = { x, y, timeMs: performance.now() };
    const lastTap = lastTapRef.current;
    const isDoubleTap =
      lastTap !== null &&
      tap.timeMs - lastTap.timeMs < DOUBLE_TAP_INTERVAL_MS &&
      getPointDistance(tap, lastTap) < MAX_DOUBLE_TAP_DISTANCE;
    lastTapRef.current = isDoubleTap ? null : tap;
    if (!isDoubleTap) return props.onPress(toPosition(getLiveViewport(), tap));
    props.onPressCancel?.();
    props.onMoveRequest(zoomCameraAt(getLiveViewport(), tap, 1));
  });

  // Without a long-press action, a slow tap is still a tap.
  const handleLongPress = useStableCallback((point: Point) =>
    (props.onLongPress ?? props.onPress)(toPosition(getLiveViewport(), point)),
  );

  return useMemo(
    () =>
      Gesture.Race(
        Gesture.Tap().runOnJS(true).maxDistance(MAX_TAP_MOVEMENT).onStart(handleTap),
        Gesture.LongPress().runOnJS(true).onStart(handleLongPress),
      ),
    [handleTap, handleLongPress],
  );
}
