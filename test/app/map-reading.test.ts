import { mapPack } from '@travel-safety/content/map-pack';
import { pack } from '@travel-safety/content/pack';
import { isAbroad } from '@travel-safety/domain/map/abroad';
import { createAtlas } from '@travel-safety/domain/map/atlas';
import { EMPTY_MAP_PACK } from '@travel-safety/domain/map/empty-map-pack';
import { isNearRussianBorder, RUSSIAN_BORDER_SOURCE_ID } from '@travel-safety/domain/map/russian-border';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { resolveMapLink } from '../../app/src/features/map/resolve-map-link';
import { compileBasemap } from '../../content/src/map/compile-basemap';
import { createFeature, SAMPLE_MAP_DATA } from '../support/sample-map-data';
import { createZoneScanner } from '../support/scan-zones';

const atlas = createAtlas(pack, mapPack);

test('the indexed reading equals a plain geolib scan', () => {
  const scanZones = createZoneScanner(pack.zones);
  const vertices = pack.zones.flatMap(({ polygon }) => polygon);
  const offset = fc.integer({ min: -15_000, max: 15_000 }).map((value) => value / 1e6);
  const seenKinds = new Set<string>();
  const property = fc.property(fc.nat(vertices.length - 1), offset, offset, (index, latOffset, lngOffset) => {
    const position = { lat: vertices[index][0] + latOffset, lng: vertices[index][1] + lngOffset };
    const { kind, zone, distanceM, occupied } = atlas.readArea(position, 'day');
    fc.pre(occupied?.kind !== 'inside');
    seenKinds.add(kind);
    expect({ kind, zoneId: zone?.id, distanceM }).toEqual(scanZones(position));
  });
  fc.assert(property, { seed: 112, numRuns: 1000, unbiased: true });
  expect(seenKinds).toEqual(new Set(['inside', 'approximate', 'unrated']));
});

describe.each([
  ['with the built map pack', atlas],
  ['without map data', createAtlas(pack, EMPTY_MAP_PACK)],
])('%s', (_, { readArea, places }) => {
  test('no place is inside an occupied territory', () => {
    expect(places.filter((place) => readArea(place, 'day').occupied?.kind === 'inside')).toEqual([]);
  });

  test.each([
    ['Sukhumi', 43.0, 41.02, 'inside'],
    ['Tskhinvali', 42.228, 43.965, 'inside'],
    ['Rukhi', 42.55, 41.87, 'near'],
    ['Kutaisi', 42.27, 42.7, undefined],
  ])('the occupied-territory warning at %s', (_name, lat, lng, expected) => {
    expect(readArea({ lat, lng }, 'day').occupied?.kind).toBe(expected);
  });
});

test.each([
  ['on the land', 41.9, false],
  ['1 km beyond the border', 42.01, false],
  ['10 km beyond the border', 42.1, true],
  ['150 km beyond the border', 43.4, true],
])('whether a position %s is abroad', (_, lat, expected) => {
  // prettier-ignore
  const land = [createFeature('Polygon', [[[44, 41.5], [45, 41.5], [45, 42], [44, 42], [44, 41.5]]], {})];
  const sampleAtlas = createAtlas(pack, {
    ...EMPTY_MAP_PACK,
    ...compileBasemap({ ...SAMPLE_MAP_DATA, land }),
  });
  expect(isAbroad(sampleAtlas, { lat, lng: 44.5 })).toBe(expected);
});

describe('the warning of the Russian border', () => {
  test('cites a source of the content', () => {
    expect(pack.sources.map(({ id }) => id)).toContain(RUSSIAN_BORDER_SOURCE_ID);
  });

  test.skipIf(!mapPack.manifest).each([
    ['Dariali', 42.7355, 44.6314, true],
    ['Shatili', 42.6587, 45.1574, true],
    ['Stepantsminda', 42.657, 44.643, false],
    ['Lagodekhi, by Azerbaijan', 41.826, 46.276, false],
    ['Poti, on the coast', 42.146, 41.672, false],
  ])('at %s', (_name, lat, lng, expected) => {
    expect(isNearRussianBorder(atlas, { lat, lng })).toBe(expected);
  });

  test.skipIf(!mapPack.manifest)("is on exactly those of the editor's places that cite it", () => {
    const listIds = (isMatch) => pack.places.filter(isMatch).map(({ id }) => id);
    expect(listIds((place) => isNearRussianBorder(atlas, place))).toEqual(
      listIds(({ sourceIds }) => sourceIds.includes(RUSSIAN_BORDER_SOURCE_ID)),
    );
  });
});

test('a link to any zone selects a point inside that zone', () => {
  const linkedIds = pack.zones.map(
    ({ id }) => atlas.readArea(resolveMapLink(atlas, { zoneId: id }).selection.position, 'day').zone?.id,
  );
  expect(linkedIds).toEqual(pack.zones.map(({ id }) => id));
});

test.each([{ placeId: 'unknown' }, { lat: 'abc', lng: '44.8' }, { lat: '41.7' }, { lat: '51.5', lng: '0' }])(
  'the link %o names nothing on the map',
  (params) => expect(resolveMapLink(atlas, params)).toBeNull(),
);
