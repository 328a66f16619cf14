import { createAtlas } from '@travel-safety/domain/map/atlas';
import { compileMapPack } from '../../content/src/map/compile-map-pack';
import { EMPTY_MAP_DATA } from '../../content/src/map/map-data';
import { createFeature, SAMPLE_MAP_DATA } from './sample-map-data';

// An invented town. Coordinates are metres east and north of its origin, and a line is `[x0, y0, x1, y1, …]`.
const ORIGIN = { lat: 42, lng: 43 };
const METRES_PER_DEGREE = { lat: 111_319, lng: 82_726 };

export function toPosition(eastM: number, northM: number) {
  return {
    lat: ORIGIN.lat + northM / METRES_PER_DEGREE.lat,
    lng: ORIGIN.lng + eastM / METRES_PER_DEGREE.lng,
  };
}

function toPositions(line: number[]) {
  return line.flatMap((value, index) => (index % 2 === 0 ? [toPosition(value, line[index + 1])] : []));
}

const toGeoJsonLine = (line: number[]) => toPositions(line).map(({ lat, lng }) => [lng, lat]);
const createName = (text: string) => ({ en: text, ka: text, ru: text });

function createRectangle(west: number, south: number, east: number, north: number) {
  return toPositions([west, south, east, south, east, north, west, north]).map(({ lat, lng }) => [lat, lng]);
}

export function createLine(line: number[], properties = {}) {
  return createFeature('LineString', toGeoJsonLine(line), { kind: 'residential', ...properties });
}

export function createPoint(point: number[], properties: object) {
  return createFeature('Point', toGeoJsonLine(point)[0], properties);
}

export function createArea(bounds: number[]) {
  const ring = createRectangle(...bounds).map(([lat, lng]) => [lng, lat]);
  return createFeature('Polygon', [[...ring, ring[0]]]);
}

export function createPlace(category: string, name: string, point: number[]) {
  return { id: name, category, name: createName(name), ...toPosition(...point), sourceIds: [] };
}

export function createZone(name: string, bounds: number[], nightScore = 3) {
  const polygon = createRectangle(...bounds);
  return {
    id: name,
    name: createName(name),
    town: createName('Sampletown'),
    region: 'Imereti',
    dayScore: 4,
    nightScore,
    polygon,
  };
}

/** Compiles `layers` as the build does. The occupied area spans 10 to 12 km east, and 1 km south to 1 km north. */
export function buildAtlas(layers = {}, contentOverrides = {}) {
  const content = {
    zones: [createZone('Centre', [-200, -500, 1200, 500])],
    places: [],
    occupiedAreas: [
      { id: 'abkhazia', name: createName('Abkhazia'), polygon: createRectangle(10_000, -1000, 12_000, 1000) },
    ],
    ...contentOverrides,
  };
  const land = [createArea([-60_000, -60_000, 60_000, 60_000])];
  const data = { ...EMPTY_MAP_DATA, manifest: SAMPLE_MAP_DATA.manifest, land, ...layers };
  return createAtlas(content, compileMapPack(data, content, []));
}

/**
 * No two lines share a vertex. Only Kazbegi Street crosses the river.
 *
 *   330   +---- North Bank ------
 *   300 ~~|~~~~ river ~~~~~~~~~~~~
 *   200   |.... footway ....|
 *         | Kazbegi         | Pushkin
 *     0 --+---- Rustaveli --+--
 *        100               900
 */
export const SAMPLE_TOWN = {
  streets: [
    createLine([0, 0, 1000, 0], { kind: 'primary', name: 'რუსთაველის გამზირი' }),
    createLine([100, -50, 100, 400], { kind: 'secondary', name: 'ყაზბეგის ქუჩა' }),
    createLine([900, -50, 900, 250], { kind: 'secondary', name: 'Pushkin Street' }),
    createLine([102, 200, 898, 200], { kind: 'footway' }),
    createLine([90, 330, 1000, 330], { name: 'North Bank' }),
  ],
  rivers: [createLine([-500, 300, 1500, 300])],
};
