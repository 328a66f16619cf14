import { DrawnMapView } from '@travel-safety/app/src/map/drawn/drawn-map-view';
import type { MapViewProps } from '@travel-safety/app/src/map/map-view-props';
import { zoomCameraAt } from '@travel-safety/domain/map/camera';
import type { ReactElement, WheelEvent } from 'react';

const WHEEL_PIXELS_PER_ZOOM_LEVEL = 200;

/** The app's drawn view, with the mouse wheel standing in for a pinch. */
export default function WheelZoomMapView(props: MapViewProps): ReactElement {
  function handleWheel({ currentTarget, clientX, clientY, deltaY }: WheelEvent): void {
    const { left, top } = currentTarget.getBoundingClientRect();
    const pointer = { x: clientX - left, y: clientY - top };
    props.onMoveRequest(zoomCameraAt(props.scene.viewport, pointer, -deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL));
  }
  return (
    <div onWheel={handleWheel} style={{ position: 'absolute', inset: 0 }}>
      <DrawnMapView {...props} />
    </div>
  );
}
