import { EMPTY_MAP_DATA, type MapData } from '../../content/src/map/map-data';

export function createFeature(type: string, coordinates: unknown[], properties = {}) {
  return { type: 'Feature', properties, geometry: { type, coordinates } };
}

function createSquare(west: number, south: number, side: number) {
  const [east, north] = [west + side, south + side];
  // prettier-ignore
  return [[west, south], [east, south], [east, north], [west, north], [west, south]];
}

// prettier-ignore
const STREET_HALVES = [[[44.79, 41.7], [44.8, 41.7]], [[44.81, 41.7], [44.8, 41.7]]];

/** Invented data around 41.7, 44.8: a street in two halves, a lake with an island, and a pharmacy. */
export const SAMPLE_MAP_DATA = {
  ...EMPTY_MAP_DATA,
  manifest: { attribution: 'Sample', licenceUrls: [], asOf: '2021-08' },
  land: [createFeature('Polygon', [createSquare(44.7, 41.6, 0.2)])],
  water: [createFeature('Polygon', [createSquare(44.799, 41.701, 0.003), createSquare(44.8, 41.702, 0.001)])],
  streets: STREET_HALVES.map((line) =>
    createFeature('LineString', line, { kind: 'residential', name: 'ბერიძის ქუჩა' }),
  ),
  places: [
    createFeature('Point', [44.80012, 41.69903], {
      kind: 'pharmacy',
      name: 'აფთიაქი ავერსი',
      as_of: '2026-07',
    }),
  ],
  occupied: [createFeature('Polygon', [createSquare(43.9, 42.3, 0.1)])],
} as MapData;
