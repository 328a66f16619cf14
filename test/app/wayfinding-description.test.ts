import { deviceReportSchema } from '@travel-safety/domain/api/device-report';
import { describePosition } from '@travel-safety/domain/wayfinding/describe-position';
import { localizeDescription } from '@travel-safety/domain/wayfinding/description-text';
import { expect, test } from 'vitest';
import {
  buildAtlas,
  createLine,
  createPlace,
  createPoint,
  createZone,
  SAMPLE_TOWN,
  toPosition,
} from '../support/sample-town';

const places = [createPlace('landmark', 'Clock Tower', [500, -200])];
const settlements = [
  createPoint([5000, 1000], { kind: 'village', name: 'Hillside' }),
  createPoint([10_500, 0], { kind: 'village', name: 'Occupied Village' }),
  createPoint([12_500, 0], { kind: 'village', name: 'Far Side' }),
];
const townAtlas = buildAtlas({ ...SAMPLE_TOWN, settlements }, { places });

function describePoint(point: number[], accuracyM: number | null = 10, atlas = townAtlas) {
  return localizeDescription(describePosition(atlas, { ...toPosition(...point), accuracyM }));
}

test('names the street, neighbourhood, town and landmark in three languages', () => {
  expect(describePoint([500, 0])).toEqual({
    en: 'Rustaveli Avenue, Centre, Sampletown. Clock Tower: 200 m south of here',
    ka: 'რუსთაველის გამზირი, Centre, Sampletown. Clock Tower: აქედან 200 მ სამხრეთით',
    ru: 'проспект Руставели, Centre, Sampletown. Clock Tower: 200 м на юг отсюда',
  });
});

test.each([
  ['a poor fix', [500, 0], 120],
  ['a fix of unknown accuracy', [500, 0], null],
  ['a position 80 m from the street', [500, 80], 10],
])('says "near" for %s', (_, point, accuracyM) => {
  expect(describePoint(point, accuracyM).en).toMatch(/^Near Rustaveli Avenue/);
});

test('a fix that is good to 1,500 m names no street and no landmark', () => {
  expect(describePoint([500, 0], 1500).en).toBe('Near Centre, Sampletown');
});

test('omits a neighbourhood that is named after another street', () => {
  const atlas = buildAtlas(SAMPLE_TOWN, { zones: [createZone('სადგურის მოედანი', [-200, -500, 1200, 500])] });
  expect(describePoint([500, 0], 10, atlas).en).toBe('Rustaveli Avenue, Sampletown');
});

test('without streets, gives the zone and the nearest sight', () => {
  expect(describePoint([500, 0], 10, buildAtlas({}, { places })).en).toBe(
    'Centre, Sampletown. Clock Tower: 200 m south of here',
  );
});

test('outside a town, gives the nearest village and the nearest town', () => {
  expect(describePoint([5000, 0]).en).toBe('Hillside: 1 km north of here. Sampletown: 4.5 km west of here');
});

test('outside a town, a sight that is nearer than the village comes first', () => {
  const atlas = buildAtlas({ settlements }, { places: [createPlace('landmark', 'Glacier', [5000, 8000])] });
  expect(describePoint([5000, 7500], 10, atlas).en).toBe(
    'Glacier: 500 m north of here. Hillside: 6.5 km south of here',
  );
});

test('skips nearer villages inside and beyond an occupied area', () => {
  expect(describePoint([9800, 0]).en).toMatch(/^Hillside: 4.9 km west of here/);
});

test('inside an occupied area, gives no direction', () => {
  expect(describePoint([11_000, 0]).en).toBe('Abkhazia, Occupied territory');
});

test('names an airport once, without its town', () => {
  const zones = [createZone('Sampletown Airport', [-500, -500, 500, 500])];
  const atlas = buildAtlas({}, { zones, places: [createPlace('landmark', 'Sampletown Airport', [0, 20])] });
  expect(describePoint([0, 0], 10, atlas).en).toBe('Sampletown Airport');
});

test.each([10, 840])('%i km beyond the border, names no Georgian place', (distanceKm) => {
  expect(describePoint([-60_000 - distanceKm * 1000, 0]).en).toBe('Outside Georgia');
});

test('the server accepts the description of a street with a very long name', () => {
  const atlas = buildAtlas(
    { streets: [createLine([0, 0, 1000, 0], { name: 'Long '.repeat(60) })] },
    { places },
  );
  const location = { ...toPosition(500, 0), description: describePoint([500, 0], 10, atlas) };
  expect(deviceReportSchema.safeParse({ location }).error).toBeUndefined();
});

test('map data without an outline of the land does not put her abroad', () => {
  expect(describePoint([5000, 0], 10, buildAtlas({ land: [] })).en).toBe('Sampletown: 4.5 km west of here');
});
