import { pack } from '@travel-safety/content/pack';
import type { Polygon } from '@travel-safety/domain/content/geography';
import { PLACE_CATEGORIES } from '@travel-safety/domain/content/place-category';
import { REGION_NAMES } from '@travel-safety/domain/content/region';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { describe, expect, test } from 'vitest';
import { toGeoJsonPolygon } from './geojson';

function findIdAt(areas: { id: string; polygon: Polygon }[], lat: number, lng: number) {
  return areas.find(({ polygon }) => booleanPointInPolygon([lng, lat], toGeoJsonPolygon(polygon)))?.id;
}

describe('zones', () => {
  test.each([
    ['Freedom Square', 41.6934, 44.8015, 'tbilisi-freedom-square'],
    ['Parliament', 41.6967, 44.798, 'tbilisi-rustaveli'],
    ['Narikala', 41.6878, 44.8088, 'tbilisi-narikala'],
    ['Sioni Cathedral', 41.6913, 44.8075, 'tbilisi-old-town'],
    ['Metekhi Church, across the river', 41.6901, 44.8112, 'tbilisi-rike'],
    ['Station Square', 41.7225, 44.7978, 'tbilisi-station-square'],
    ['Tbilisi Airport', 41.6694, 44.9646, 'tbilisi-airport'],
    ['Kutaisi Airport', 42.182, 42.4657, 'kutaisi-airport'],
    ['Batumi Airport', 41.6068, 41.6108, 'batumi-airport'],
    ['Batumi Piazza', 41.6495, 41.6411, 'batumi-old-town'],
    ['the Colchis Fountain', 42.2715, 42.7055, 'kutaisi-centre'],
    ['the centre of Mestia', 43.0439, 42.7253, 'mestia'],
  ])('%s is in the expected zone', (_name, lat, lng, expectedId) => {
    expect(findIdAt(pack.zones, lat, lng)).toBe(expectedId);
  });

  test('central Tbilisi has no gap', () => {
    const unratedPoints = [];
    for (let lat = 41.685; lat < 41.74; lat += 0.001) {
      for (let lng = 44.78; lng < 44.83; lng += 0.001) {
        if (!findIdAt(pack.zones, lat, lng)) unratedPoints.push([lat, lng]);
      }
    }
    expect(unratedPoints).toEqual([]);
  });

  test('every region has a zone', () => {
    expect(new Set(pack.zones.map(({ region }) => region))).toEqual(new Set(Object.keys(REGION_NAMES)));
  });

  test('no two zones share their notes', () => {
    expect(new Set(pack.zones.map(({ notes }) => notes.en)).size).toBe(pack.zones.length);
  });
});

describe('places', () => {
  test('every category has a place without map data', () => {
    expect(new Set(pack.places.map(({ category }) => category))).toEqual(new Set(PLACE_CATEGORIES));
  });

  test('every region has a sight', () => {
    const regions = pack.places.flatMap(({ sight }) => sight?.region ?? []);
    expect(new Set(regions)).toEqual(new Set(Object.keys(REGION_NAMES)));
  });

  test('every sight has details', () => {
    expect(pack.places.filter(({ sight, details }) => sight && !details)).toEqual([]);
  });
});

describe('occupied areas', () => {
  test.each([
    ['Sukhumi', 43.0, 41.02, 'abkhazia'],
    ['Gali', 42.63, 41.74, 'abkhazia'],
    ['Tskhinvali', 42.225, 43.97, 'south-ossetia'],
    ['Akhalgori', 42.125, 44.485, 'south-ossetia'],
  ])('%s is inside', (_name, lat, lng, expectedId) => {
    expect(findIdAt(pack.occupiedAreas, lat, lng)).toBe(expectedId);
  });

  test('the E60 is outside where it passes closest', () => {
    expect(findIdAt(pack.occupiedAreas, 42.0208, 44.3019)).toBeUndefined();
  });
});
