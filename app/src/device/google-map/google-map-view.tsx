import type { LatLng } from '@travel-safety/domain/geo/coordinates';
import {
  type Camera,
  isWithinMapLimits,
  MAX_ZOOM,
  MIN_ZOOM,
  toScreenPoint,
} from '@travel-safety/domain/map/camera';
import { getPointDistance, type Point } from '@travel-safety/domain/map/planar';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, {
  type Camera as GoogleCamera,
  Circle,
  type LatLng as Coordinate,
  Marker,
  type MarkerPressEvent,
  Polyline,
} from 'react-native-maps';
import { addOpacity } from '../../map/map-style';
import type { MapOverlays, MapViewProps } from '../../map/map-view-props';
import { MARKER_INK, POSITION_COLOR } from '../../map/pin-artwork';
import { useTargetCamera } from '../../map/use-target-camera';
import { MARKER_IMAGES } from './marker-images';
import { planOverlays, toCoordinate } from './overlay-plan';
import { ShapeOverlays, TOP_Z_INDEX } from './shape-overlays';
import { CENTRE_ANCHOR, SymbolMarkers } from './symbol-markers';

const MOVE_DURATION_MS = 250;

// Lifts Google's logo clear of the legend. Equal at the top, so that the camera stays centred on the view.
const MAP_PADDING = { top: 76, right: 0, bottom: 76, left: 0 };

function toGoogleCamera(camera: Camera): GoogleCamera {
  return { center: toCoordinate(camera), zoom: camera.zoom, heading: 0, pitch: 0 };
}

function toLatLng({ latitude, longitude }: Coordinate): LatLng {
  return { lat: latitude, lng: longitude };
}

function UserOverlays({ route, fix, selectedPoint }: MapOverlays): ReactElement {
  const routeCoordinates = useMemo(() => route?.map(toCoordinate), [route]);
  return (
    <>
      {routeCoordinates && (
        <>
          <Polyline
            coordinates={routeCoordinates}
            strokeColor={MARKER_INK}
            strokeWidth={9}
            zIndex={TOP_Z_INDEX}
            tappable={false}
          />
          <Polyline
            testID="map-route"
            coordinates={routeCoordinates}
            strokeColor={POSITION_COLOR}
            strokeWidth={5.5}
            zIndex={TOP_Z_INDEX + 1}
            tappable={false}
          />
        </>
      )}
      {fix && (
        <>
          <Circle
            center={toCoordinate(fix)}
            radius={fix.accuracyM ?? 0}
            fillColor={addOpacity(POSITION_COLOR, 0.16)}
            strokeColor="transparent"
            zIndex={TOP_Z_INDEX}
          />
          <Marker
            coordinate={toCoordinate(fix)}
            image={MARKER_IMAGES.position}
            anchor={CENTRE_ANCHOR}
            zIndex={4}
            tappable={false}
            tracksViewChanges={false}
          />
        </>
      )}
      {selectedPoint && (
        <Marker
          coordinate={toCoordinate(selectedPoint)}
          image={MARKER_IMAGES.selection}
          zIndex={5}
          tappable={false}
          tracksViewChanges={false}
        />
      )}
    </>
  );
}

/** Draws the scene as overlays on Google's map view, with Google's own tiles switched off. */
export function GoogleMapView(props: MapViewProps): ReactElement {
  const { scene, period } = props;
  const { viewport } = scene;
  const mapRef = useRef<MapView>(null);
  const lastTouchRef = useRef<Point | null>(null);
  const [initialCamera] = useState(() => toGoogleCamera(viewport));
  const [isReady, setIsReady] = useState(false);
  const plan = useMemo(() => planOverlays(scene), [scene]);

  useTargetCamera(props.targetCamera, (camera) => {
    if (isReady) mapRef.current?.animateCamera(toGoogleCamera(camera), { duration: MOVE_DURATION_MS });
  });

  function reportPress(position: LatLng): void {
    props.onPress(position, plan.pins);
  }

  function handleMapReady(): void {
    // The target may have changed while the native map was starting.
    mapRef.current?.setCamera(toGoogleCamera(viewport));
    setIsReady(true);
  }

  async function reportCamera(): Promise<void> {
    const googleCamera = await mapRef.current?.getCamera();
    if (!googleCamera || !isReady) return;
    const camera = { ...toLatLng(googleCamera.center), zoom: googleCamera.zoom ?? viewport.zoom };
    const displacement = getPointDistance(toScreenPoint(viewport, camera), toScreenPoint(viewport, viewport));
    // Google also reports its arrival at a camera that the scene already has.
    if (displacement < 1 && Math.abs(camera.zoom - viewport.zoom) < 0.01) return;
    if (isWithinMapLimits(camera)) props.onCameraChange(camera);
    else props.onMoveRequest(camera);
  }

  /** On Android every marker takes a tap, even a label. The reading must still be for the point touched. */
  async function handleMarkerPress({ nativeEvent }: MarkerPressEvent): Promise<void> {
    const pin = plan.pins.find(({ id }) => id === nativeEvent.id);
    if (pin) return reportPress(pin.position);
    const touched = lastTouchRef.current && (await mapRef.current?.coordinateForPoint(lastTouchRef.current));
    reportPress(toLatLng(touched ?? nativeEvent.coordinate));
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onTouchStart={({ nativeEvent }) =>
        (lastTouchRef.current = { x: nativeEvent.locationX, y: nativeEvent.locationY })
      }
    >
      <MapView
        ref={mapRef}
        testID="google-map"
        provider="google"
        mapType="none"
        style={StyleSheet.absoluteFill}
        initialCamera={initialCamera}
        mapPadding={isReady ? MAP_PADDING : undefined}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={handleMapReady}
        onMapLoaded={() => props.onLoaded?.()}
        onRegionChangeComplete={reportCamera}
        onMarkerPress={handleMarkerPress}
        onPress={({ nativeEvent }) =>
          nativeEvent.action !== 'marker-press' && reportPress(toLatLng(nativeEvent.coordinate))
        }
        onLongPress={({ nativeEvent }) =>
          (props.onLongPress ?? reportPress)(toLatLng(nativeEvent.coordinate))
        }
      >
        <ShapeOverlays scene={scene} plan={plan} period={period} />
        <SymbolMarkers plan={plan} viewport={viewport} period={period} />
        <UserOverlays route={props.route} fix={props.fix} selectedPoint={props.selectedPoint} />
      </MapView>
    </View>
  );
}
