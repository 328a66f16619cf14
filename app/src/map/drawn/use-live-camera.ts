import {
  type Camera,
  MAX_ZOOM,
  MIN_ZOOM,
  NORTH_WEST_LIMIT,
  SOUTH_EAST_LIMIT,
} from '@travel-safety/domain/map/camera';
import { interpolatePoint } from '@travel-safety/domain/map/planar';
import { projectPoint, unprojectPoint } from '@travel-safety/domain/map/projection';
import type { Scene } from '@travel-safety/domain/map/scene/scene';
import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { MapViewProps } from '../map-view-props';
import { useTargetCamera } from '../use-target-camera';

const MOVE_DURATION_MS = 220;
const FLING_DURATION_MS = 400;
const FLING_DISTANCE_PER_VELOCITY = 0.13;
const MIN_FLING_VELOCITY = 250;
const MAX_FLING_DISTANCE = 200;
const REDRAW_ZOOM_DELTA = 0.7;

/** The centre of the map in world pixels at zoom 0, and the zoom. */
export type LiveCamera = Record<'x' | 'y' | 'zoom', number>;

export function toLiveCamera(camera: Camera): LiveCamera {
  return { ...projectPoint(camera, 0), zoom: camera.zoom };
}

export function toCamera(live: LiveCamera): Camera {
  return { ...unprojectPoint(live, 0), zoom: live.zoom };
}

const MIN_CENTRE = projectPoint(NORTH_WEST_LIMIT, 0);
const MAX_CENTRE = projectPoint(SOUTH_EAST_LIMIT, 0);

/** Moves the map's content by `deltaX` and `deltaY` screen pixels. */
function panCamera({ x, y, zoom }: LiveCamera, deltaX: number, deltaY: number): LiveCamera {
  'worklet';
  return {
    x: Math.min(MAX_CENTRE.x, Math.max(MIN_CENTRE.x, x - deltaX / 2 ** zoom)),
    y: Math.min(MAX_CENTRE.y, Math.max(MIN_CENTRE.y, y - deltaY / 2 ** zoom)),
    zoom,
  };
}

function getScreenDistance(first: LiveCamera, second: LiveCamera): number {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y) * 2 ** second.zoom;
}

/** Returns the camera nearest to `current`, on the way to `target`, whose screen the scene for `target` fills. */
function getAnimationStart(current: LiveCamera, target: LiveCamera, { margin, viewport }: Scene): LiveCamera {
  const zoomDelta = current.zoom - target.zoom;
  const edgeDisplacement =
    getScreenDistance(current, target) + (Math.max(0, -zoomDelta) * viewport.height) / 2;
  const fraction = Math.min(1, margin / edgeDisplacement);
  return { ...interpolatePoint(target, current, fraction), zoom: target.zoom + fraction * zoomDelta };
}

/** Owns the camera that gestures move on the UI thread, and asks for a new scene when it leaves the drawn area. */
export function useLiveCamera({ scene, targetCamera, onCameraChange }: MapViewProps): {
  liveCamera: SharedValue<LiveCamera>;
  moveGesture: ComposedGesture;
} {
  const {
    margin,
    viewport: { width, height },
  } = scene;
  const liveCamera = useSharedValue(toLiveCamera(scene.viewport));
  const reportedCamera = useSharedValue(toLiveCamera(scene.viewport));

  useTargetCamera(targetCamera, (camera) => {
    const target = toLiveCamera(camera);
    const current = liveCamera.get();
    const isNear = getScreenDistance(current, target) < height && Math.abs(current.zoom - target.zoom) <= 2;
    liveCamera.set(isNear ? getAnimationStart(current, target, scene) : target);
    if (isNear)
      liveCamera.set(withTiming(target, { duration: MOVE_DURATION_MS, easing: Easing.out(Easing.cubic) }));
    reportedCamera.set(target);
  });

  const moveGesture = useMemo(() => {
    const notifyChange = (camera: LiveCamera): void => onCameraChange(toCamera(camera));

    const reportCamera = (camera: LiveCamera): void => {
      'worklet';
      reportedCamera.set(camera);
      scheduleOnRN(notifyChange, camera);
    };

    const updateCamera = (camera: LiveCamera): void => {
      'worklet';
      liveCamera.set(camera);
      const reported = reportedCamera.get();
      if (
        getScreenDistance(reported, camera) > margin ||
        Math.abs(reported.zoom - camera.zoom) > REDRAW_ZOOM_DELTA
      )
        reportCamera(camera);
    };

    const pan = Gesture.Pan()
      .averageTouches(true)
      .onStart(() => cancelAnimation(liveCamera))
      .onChange(({ changeX, changeY }) => updateCamera(panCamera(liveCamera.get(), changeX, changeY)))
      .onEnd(({ velocityX, velocityY }) => {
        const velocity = Math.hypot(velocityX, velocityY);
        const ratio =
          velocity < MIN_FLING_VELOCITY
            ? 0
            : Math.min(FLING_DISTANCE_PER_VELOCITY, MAX_FLING_DISTANCE / velocity);
        const target = panCamera(liveCamera.get(), velocityX * ratio, velocityY * ratio);
        if (ratio > 0)
          liveCamera.set(
            withTiming(target, { duration: FLING_DURATION_MS, easing: Easing.out(Easing.cubic) }),
          );
        reportCamera(target);
      });

    const pinch = Gesture.Pinch()
      .onChange(({ scaleChange, focalX, focalY }) => {
        const camera = liveCamera.get();
        const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, camera.zoom + Math.log2(scaleChange)));
        // Zooming about the centre displaces the focal point; the pan puts it back under the fingers.
        const displacement = 1 - 2 ** (zoom - camera.zoom);
        updateCamera(
          panCamera(
            { x: camera.x, y: camera.y, zoom },
            (focalX - width / 2) * displacement,
            (focalY - height / 2) * displacement,
          ),
        );
      })
      .onEnd(() => reportCamera(liveCamera.get()));

    return Gesture.Simultaneous(pan, pinch);
  }, [liveCamera, reportedCamera, onCameraChange, margin, width, height]);

  return { liveCamera, moveGesture };
}
