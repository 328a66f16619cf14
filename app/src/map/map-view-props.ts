import type { Fix, LatLng } from '@travel-safety/domain/geo/coordinates';
import type { Camera } from '@travel-safety/domain/map/camera';
import type { Scene } from '@travel-safety/domain/map/scene/scene';
import type { Period } from '@travel-safety/domain/time/period';

/** The longest time between the two taps of a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 300;

/** Drawn above the scene. They are not part of it, so changing them does not rebuild it. */
export interface MapOverlays {
  route?: readonly LatLng[];
  selectedPoint?: LatLng | null;
  fix?: Fix | null;
}

/** The contract of both map views. A view starts at the camera of `scene.viewport` and fills its parent. */
export interface MapViewProps extends MapOverlays {
  scene: Scene;
  /** Selects which score colours each zone. */
  period: Period;
  /** The view moves to it whenever the object changes. */
  targetCamera: Camera | null;
  /** The view has moved by itself and needs a scene for `camera`. */
  onCameraChange(camera: Camera): void;
  /** Asks for `camera` to become the `targetCamera`. */
  onMoveRequest(camera: Camera): void;
  /** A view that draws only some of the scene's pins passes them, so that a hidden pin takes no tap. */
  onPress(position: LatLng, drawnPins?: Scene['pins']): void;
  onLongPress?(position: LatLng): void;
  /** The last `onPress` turned out to be the first half of a double tap. */
  onPressCancel?(): void;
  onLoaded?(): void;
}
