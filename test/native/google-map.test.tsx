import { act, fireEventAsync, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { GoogleMapView } from '@travel-safety/app/src/device/google-map/google-map-view';
import { createMapViews } from '@travel-safety/app/src/device/map-views';
import { MapViewSection } from '@travel-safety/app/src/features/map/map-view-section';
import { MapCanvas } from '@travel-safety/app/src/map/map-canvas';
import { useMapCamera } from '@travel-safety/app/src/map/use-map-camera';
import { SceneDrawing } from '@travel-safety/app/src/map/drawn/scene-drawing';
import { AppContextProvider } from '@travel-safety/app/src/state/app-context';
import { createMemoryStorage, createTestContext } from '../support/memory-services';

const mockMapCommands = {
  getCamera: jest.fn(),
  setCamera: jest.fn(),
  animateCamera: jest.fn(),
  coordinateForPoint: jest.fn(),
};

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockMapCommands);
    return createElement('MapView', props);
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: 'Marker',
    Polygon: 'Polygon',
    Polyline: 'Polyline',
    Circle: 'Circle',
  };
});

const onPress = jest.fn();
// Outside the viewport, so that no pin is near it.
const TOUCHED = { latitude: 41.9, longitude: 44.1 };

function TestMap() {
  const camera = useMapCamera(() => ({ lat: 41.697, lng: 44.8, zoom: 14.5 }));
  return <MapCanvas camera={camera} period="day" categories={null} onPress={onPress} />;
}

const queryGoogleMap = () => screen.UNSAFE_queryByType('MapView');
const queryDrawnZones = () => screen.queryByTestId('zone-fills');
const emitMapEvent = (name: string, nativeEvent = {}) =>
  act(async () => queryGoogleMap().props[name]({ nativeEvent }));

async function renderMap({ isOnline = true, storage = createMemoryStorage() } = {}) {
  const network = { subscribe: (listener) => listener(isOnline) };
  const context = createTestContext({
    storage,
    network,
    mapViews: { drawn: SceneDrawing, google: GoogleMapView },
  });
  await renderAsync(
    <AppContextProvider value={context}>
      <TestMap />
      <MapViewSection />
    </AppContextProvider>,
  );
  await fireEventAsync(screen.getByLabelText('Safety map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
}

async function renderLoadedMap(options = {}) {
  await renderMap(options);
  await emitMapEvent('onMapLoaded');
  await emitMapEvent('onMapReady');
}

describe('the choice of view', () => {
  test("a build without a key never gets Google's view", () => {
    expect(createMapViews().google).toBeUndefined();
  });

  test('a first start offline draws zones and pins without Google', async () => {
    await renderMap({ isOnline: false });
    expect(queryGoogleMap()).toBeNull();
    expect(queryDrawnZones().children).not.toEqual([]);
    expect(screen.getAllByTestId('pin-landmark')).not.toEqual([]);
  });

  test("the drawn view stays while Google's has not loaded", async () => {
    await renderMap();
    await emitMapEvent('onMapReady');
    expect(queryDrawnZones()).not.toBeNull();
  });

  test("once loaded, Google's view is used at the next start, even offline", async () => {
    const storage = createMemoryStorage();
    await renderLoadedMap({ storage });
    await screen.unmountAsync();
    await renderMap({ storage, isOnline: false });
    expect(queryDrawnZones()).toBeNull();
    expect(queryGoogleMap().props).toMatchObject({ provider: 'google', mapType: 'none' });
  });

  test("Profile's switch returns to the drawn view", async () => {
    await renderLoadedMap();
    await userEvent.press(screen.getByRole('switch', { name: 'Use Google Maps view' }));
    expect(queryGoogleMap()).toBeNull();
    expect(queryDrawnZones()).not.toBeNull();
  });
});

describe("Google's view", () => {
  beforeEach(() => renderLoadedMap());

  const listPropValues = (elements, name) => [...new Set(elements.map(({ props }) => props[name]))];

  test('no zone takes a tap', () => {
    expect(listPropValues(screen.getAllByTestId('zone'), 'tappable')).toEqual([false]);
  });

  test('no marker is tappable, because iOS would centre the map on it', () => {
    expect(listPropValues(screen.UNSAFE_getAllByType('Marker'), 'tappable')).toEqual([false]);
  });

  test('no marker tracks view changes', () => {
    expect(listPropValues(screen.UNSAFE_getAllByType('Marker'), 'tracksViewChanges')).toEqual([false]);
  });

  test('a tap reports the point touched', async () => {
    await emitMapEvent('onPress', { coordinate: TOUCHED });
    expect(onPress).toHaveBeenCalledWith({ lat: 41.9, lng: 44.1 }, undefined);
  });

  test('a tap that a label takes still reports the point touched', async () => {
    mockMapCommands.coordinateForPoint.mockResolvedValue(TOUCHED);
    await fireEventAsync(queryGoogleMap(), 'touchStart', { nativeEvent: { locationX: 10, locationY: 20 } });
    await emitMapEvent('onMarkerPress', { coordinate: { latitude: 41.7, longitude: 44.8 } });
    expect(onPress).toHaveBeenCalledWith({ lat: 41.9, lng: 44.1 }, undefined);
  });

  test('a tap on a pin reports that pin once', async () => {
    const { identifier, coordinate } = screen
      .UNSAFE_getAllByType('Marker')
      .find(({ props }) => props.image).props;
    await emitMapEvent('onMarkerPress', { id: identifier, coordinate });
    await emitMapEvent('onPress', { action: 'marker-press', coordinate });
    expect(onPress.mock.calls.map(([, pin]) => pin.id)).toEqual([identifier]);
  });

  test('a pan replaces the overlays', async () => {
    mockMapCommands.getCamera.mockResolvedValue({ center: { latitude: 42, longitude: 41 }, zoom: 14 });
    await emitMapEvent('onRegionChangeComplete');
    expect(screen.queryAllByTestId('zone')).toEqual([]);
  });

  test('a pan out of Georgia is brought back', async () => {
    mockMapCommands.getCamera.mockResolvedValue({ center: { latitude: 42, longitude: 30 }, zoom: 7 });
    await emitMapEvent('onRegionChangeComplete');
    expect(mockMapCommands.animateCamera.mock.lastCall[0].center).toEqual({ latitude: 42, longitude: 40 });
  });
});
