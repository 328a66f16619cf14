import { pack } from '@travel-safety/content/pack';
import { readdirSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { buildMapPack } from '../../content/src/map/build-map-pack';
import {
  createScratchDirectory,
  getTbilisiPosition,
  getTbilisiSquare,
  importExtract,
} from '../support/map-import';
import type { ExtractBuilder } from '../support/osm-extract';

const GEORGIA_ID = 28699;
const ABKHAZIA_ID = 1152720;
const BOUNDARY_TAGS = { type: 'boundary', boundary: 'administrative' };
const WATER_TAGS = { type: 'multipolygon', natural: 'water' };
const SUKHUMI = [41.02, 43.005];
const TSKHINVALI = [43.97, 42.23];
const COUNTRY_WITH_WATERS = [
  [39, 41.55],
  [46, 41.55],
  [46, 43.3],
  [39, 43.3],
];
const COASTLINE = [
  [41, 43.5],
  [41, 41.4],
];

function getAbkhaziaRing() {
  return pack.occupiedAreas.find(({ id }) => id === 'abkhazia')!.polygon.map(([lat, lng]) => [lng, lat]);
}

function addBoundary(extract: ExtractBuilder, id: number, ring: number[][]) {
  extract.addRelation([[extract.addClosedWay(ring), 'outer']], BOUNDARY_TAGS, id);
}

function addEveryLayer(extract: ExtractBuilder) {
  addBoundary(extract, GEORGIA_ID, COUNTRY_WITH_WATERS);
  addBoundary(extract, ABKHAZIA_ID, getAbkhaziaRing());
  extract.addWay(COASTLINE, { natural: 'coastline' });
  extract.addNode(getTbilisiPosition(), { amenity: 'pharmacy', name: 'აფთიაქი' });
  extract.addWay(getTbilisiSquare(0, 90), { highway: 'primary', name: 'ქუჩა' });
  extract.addWay(getTbilisiSquare(5, 80), { railway: 'rail' });
  extract.addWay(getTbilisiSquare(10, 70), { waterway: 'river', name: 'მტკვარი' });
  extract.addClosedWay(getTbilisiSquare(20, 30), { natural: 'water' });
  extract.addClosedWay(getTbilisiSquare(40, 50), { leisure: 'park' });
}

describe('multipolygons', () => {
  test('are joined from ways of any direction and keep their holes', async () => {
    const { water } = await importExtract((extract) => {
      const cornerIds = getTbilisiSquare(0, 30).map((position) => extract.addNode(position));
      const addSide = (indexes: number[]) => extract.addWay(indexes.map((index) => cornerIds[index]!));
      extract.addRelation(
        [
          [extract.addClosedWay(getTbilisiSquare(10, 20)), 'inner'],
          [addSide([0, 1, 2]), 'outer'],
          [addSide([0, 3, 2]), 'outer'],
        ],
        WATER_TAGS,
      );
    });
    expect(water.map(({ geometry }) => geometry.coordinates)).toEqual([
      [expect.arrayContaining(getTbilisiSquare(0, 30)), expect.arrayContaining(getTbilisiSquare(10, 20))],
    ]);
  });

  test('become one polygon for each outer ring, with each hole in its own ring', async () => {
    const { parks } = await importExtract((extract) =>
      extract.addRelation(
        [
          [extract.addClosedWay(getTbilisiSquare(0, 50)), 'outer'],
          [extract.addClosedWay(getTbilisiSquare(60, 90)), 'outer'],
          [extract.addClosedWay(getTbilisiSquare(70, 80)), 'inner'],
        ],
        { type: 'multipolygon', leisure: 'park' },
      ),
    );
    expect(parks.map(({ geometry }) => geometry.coordinates.length)).toEqual([1, 2]);
  });

  test('are left out when their ring is incomplete', async () => {
    const missingWayId = 999;
    const { water } = await importExtract((extract) =>
      extract.addRelation(
        [
          [extract.addWay(getTbilisiSquare(0, 30)), 'outer'],
          [missingWayId, 'outer'],
        ],
        WATER_TAGS,
      ),
    );
    expect(water).toEqual([]);
  });
});

describe('the country', () => {
  test('ends at the coastline, without its territorial waters', async () => {
    const { land } = await importExtract(addEveryLayer);
    const ring = land[0]?.geometry.coordinates[0] as number[][];
    expect(new Set(ring.map(([lng]) => lng))).toEqual(new Set([41, 46]));
  });

  test('has no outline, with a warning, when the coastline is broken', async () => {
    const { land, log } = await importExtract((extract) => {
      addBoundary(extract, GEORGIA_ID, COUNTRY_WITH_WATERS);
      extract.addWay([COASTLINE[0]!, [41, 42]], { natural: 'coastline' });
    });
    expect(land).toEqual([]);
    expect(log).toContain('Warning: The coastline is missing or incomplete');
  });

  test('excludes a place just across its border', async () => {
    const { places } = await importExtract((extract) => {
      addBoundary(extract, GEORGIA_ID, COUNTRY_WITH_WATERS);
      extract.addNode([44.8, 41.549], { amenity: 'police', name: 'Outside' });
      extract.addNode([44.8, 41.551], { amenity: 'police', name: 'Inside' });
    });
    expect(places.map(({ properties }) => properties.name)).toEqual(['Inside']);
  });
});

describe('an occupied territory', () => {
  test('takes its outline from its relation', async () => {
    const { occupied } = await importExtract(addEveryLayer);
    expect(occupied).toMatchObject([{ properties: { name_en: 'Abkhazia' }, geometry: { type: 'Polygon' } }]);
  });

  test('has no places or streets, with or without its relation', async () => {
    const { places, streets } = await importExtract((extract) => {
      addBoundary(extract, ABKHAZIA_ID, getAbkhaziaRing());
      for (const position of [SUKHUMI, TSKHINVALI]) {
        extract.addNode(position, { place: 'city', name: 'ქალაქი' });
        extract.addNode(position, { amenity: 'police' });
        extract.addWay([position, position.map((degrees) => degrees + 0.001)], { highway: 'residential' });
      }
    });
    expect({ places, streets }).toEqual({ places: [], streets: [] });
  });

  test('keeps its coarse outline when the relation is incomplete', async () => {
    const { occupied, log } = await importExtract((extract) =>
      extract.addRelation([[extract.addWay(getAbkhaziaRing()), 'outer']], BOUNDARY_TAGS, ABKHAZIA_ID),
    );
    expect(occupied).toEqual([]);
    expect(log).toContain('Warning: The boundary of Abkhazia is missing or incomplete');
  });

  test('keeps its coarse outline when the relation covers only part of it', async () => {
    const westernPart = getAbkhaziaRing().filter(([lng]) => lng! < 41.3);
    const { occupied, log } = await importExtract((extract) =>
      addBoundary(extract, ABKHAZIA_ID, westernPart),
    );
    expect(occupied).toEqual([]);
    expect(log).toContain('Warning: The boundary of Abkhazia differs too much');
  });
});

test.each([
  ['every layer', addEveryLayer],
  ['one settlement and nine empty layers', () => {}],
])('the content build compiles an import with %s', async (_, fillExtract) => {
  const imported = await importExtract(fillExtract);
  const outputDirectory = createScratchDirectory();
  await buildMapPack({
    mapDataDirectory: imported.outputDirectory,
    outputDirectory,
    content: pack,
    excludedPlaces: [],
    isMapDataRequired: true,
  });
  expect(readdirSync(outputDirectory)).toEqual(expect.arrayContaining(['index.cjs', 'fingerprint.txt']));
});
