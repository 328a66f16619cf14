import { findNearbyHelp } from '@travel-safety/domain/wayfinding/nearby-help';
import { expect, test } from 'vitest';
import {
  buildAtlas,
  createArea,
  createPlace,
  createPoint,
  SAMPLE_TOWN,
  toPosition,
} from '../support/sample-town';

function findHelp(places, { layers = {}, origin = [900, 240], time = '14:00' } = {}) {
  const atlas = buildAtlas({ ...SAMPLE_TOWN, ...layers }, { places });
  return findNearbyHelp(atlas, toPosition(...origin), new Date(`2027-01-08T${time}+04:00`));
}

const listNames = (options) => options.map(({ place }) => place.name.en);

test('kinds of help are ranked by walking distance, not by the straight line', () => {
  const help = findHelp([
    createPlace('police', 'Across the river', [900, 335]),
    createPlace('pharmacy', 'Same bank', [900, 0]),
  ]);
  expect(listNames(help.editorOptions)).toEqual(['Same bank', 'Across the river']);
});

test('of one kind, the place with the shortest walk is listed', () => {
  const help = findHelp([
    createPlace('police', 'Across the river', [900, 335]),
    createPlace('police', 'Same bank', [900, 0]),
  ]);
  expect(listNames(help.editorOptions)).toEqual(['Same bank']);
});

test("a nearer place from the map data does not displace the editor's", () => {
  const layers = { places: [createPoint([900, 100], { kind: 'police', name: 'Mapped' })] };
  const help = findHelp([createPlace('police', 'Chosen', [200, 0])], { layers });
  expect([help.editorOptions, help.unconfirmedOptions].map(listNames)).toEqual([['Chosen'], ['Mapped']]);
});

test.each([
  ['23:30', 1],
  ['23:55', 0],
  ['02:00', 0],
  ['05:59', 0],
  ['06:00', 1],
])('at %s, a metro 13 minutes away is listed %i times', (time, expectedCount) => {
  expect(findHelp([createPlace('metro', 'Metro', [200, 0])], { time }).editorOptions).toHaveLength(
    expectedCount,
  );
});

test('outside a town, help is a direction and a straight distance', () => {
  expect(findHelp([createPlace('police', 'Police', [500, 0])], { origin: [500, 8000] })).toMatchObject({
    isRemote: true,
    editorOptions: [
      { guidance: { kind: 'straight', headingDegrees: 180, distanceM: expect.closeTo(8000, -2) } },
    ],
    fallbackLandmark: { name: { en: 'Sampletown' } },
  });
});

test('nearer help beyond an occupied area is passed over', () => {
  const places = [
    createPlace('police', 'Beyond', [13_000, 0]),
    createPlace('police', 'Behind her', [500, 0]),
  ];
  expect(listNames(findHelp(places, { origin: [9000, 0] }).editorOptions)).toEqual(['Behind her']);
});

test('without streets, a metro that closes during the walk is not listed', () => {
  const help = findHelp([createPlace('metro', 'Metro', [200, 0])], {
    layers: { streets: [] },
    time: '23:55',
  });
  expect(help.editorOptions).toEqual([]);
});

test('inside a zone with no help nearby, she is not directed to a village', () => {
  const layers = { settlements: [createPoint([3000, 0], { kind: 'village', name: 'Hillside' })] };
  const { currentZone, fallbackLandmark } = findHelp([], { layers });
  expect([currentZone.id, fallbackLandmark]).toEqual(['Centre', undefined]);
});

test('a village across a lake is not the nearest known place', () => {
  const layers = {
    settlements: [createPoint([500, 10_000], { kind: 'village', name: 'Far Shore' })],
    water: [createArea([-1000, 8500, 2000, 9500])],
  };
  expect(findHelp([], { layers, origin: [500, 8000] }).fallbackLandmark.name.en).toBe('Sampletown');
});
