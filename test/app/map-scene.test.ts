import { mapPack } from '@travel-safety/content/map-pack';
import { pack } from '@travel-safety/content/pack';
import { createAtlas } from '@travel-safety/domain/map/atlas';
import { toPosition } from '@travel-safety/domain/map/camera';
import { EMPTY_MAP_PACK } from '@travel-safety/domain/map/empty-map-pack';
import { getPointDistance } from '@travel-safety/domain/map/planar';
import { findPinAt, PIN_RADIUS } from '@travel-safety/domain/map/scene/pins';
import { buildScene } from '@travel-safety/domain/map/scene/scene';
import { expect, test } from 'vitest';
import { MAX_OVERLAY_COUNT, planOverlays } from '../../app/src/device/google-map/overlay-plan';
import { compileBasemap } from '../../content/src/map/compile-basemap';
import { createFeature, SAMPLE_MAP_DATA } from '../support/sample-map-data';

const atlas = createAtlas(pack, mapPack);
const COUNTRY = { lat: 42.3, lng: 43.4, zoom: 6 };

function buildTestScene(sceneAtlas, camera, request = {}) {
  const viewport = { lat: 41.7, lng: 44.8, width: 390, height: 700, ...camera };
  return buildScene(sceneAtlas, { viewport, margin: 0, lang: 'en', categories: null, ...request });
}

function createSampleAtlas(data = SAMPLE_MAP_DATA) {
  return createAtlas(
    { zones: pack.zones.slice(0, 1), places: [], occupiedAreas: pack.occupiedAreas },
    { ...EMPTY_MAP_PACK, ...compileBasemap(data) },
  );
}

function listPairs(items) {
  return items.flatMap((first, index) => items.slice(index + 1).map((second) => [first, second]));
}

/** The separating axis test for two rotated rectangles. */
function doRectanglesOverlap(first, second) {
  return [first.angle, first.angle + 90, second.angle, second.angle + 90].every((axisAngle) => {
    const projectLength = (length, angle) => length * Math.cos(((angle - axisAngle) * Math.PI) / 180);
    const getRadius = ({ width, height, angle }) =>
      Math.abs(projectLength(width / 2, angle)) + Math.abs(projectLength(height / 2, angle + 90));
    const centreDistance = Math.abs(
      projectLength(first.x - second.x, 0) + projectLength(first.y - second.y, 90),
    );
    return centreDistance < getRadius(first) + getRadius(second);
  });
}

test.each([6, 9, 12, 14.5, 16])('no label overlaps another label or a pin at zoom %d', (zoom) => {
  const { labels, pins } = buildTestScene(atlas, { zoom }, { lang: 'ka', margin: 400 });
  const pinBoxes = pins.map(({ x, y }) => ({
    x,
    y,
    angle: 0,
    width: 2 * PIN_RADIUS,
    height: 2 * PIN_RADIUS,
  }));
  const collisions = listPairs([...labels, ...pinBoxes]).filter(
    ([first, second]) => first.key && doRectanglesOverlap(first, second),
  );
  expect(collisions).toEqual([]);
});

test('no label lies under a control', () => {
  const control = { x: 195, y: 150, width: 390, height: 300, angle: 0 };
  const { labels } = buildTestScene(atlas, { zoom: 14 }, { coveredBoxes: [control] });
  expect(labels).not.toEqual([]);
  expect(labels.filter((label) => doRectanglesOverlap(label, control))).toEqual([]);
});

// prettier-ignore
const LARGE_ZONE = { ...pack.zones[0], polygon: [[41.69, 44.79], [41.75, 44.79], [41.75, 44.85], [41.69, 44.85]] };
const largeZoneAtlas = createAtlas(
  { zones: [LARGE_ZONE], places: [], occupiedAreas: pack.occupiedAreas },
  EMPTY_MAP_PACK,
);

test('a zone shows its score when its middle is off screen', () => {
  expect(buildTestScene(largeZoneAtlas, { zoom: 18 }).labels.map((label) => label.zone)).toEqual([
    LARGE_ZONE,
  ]);
});

test('the label of a partly visible zone keeps its position after a short pan', () => {
  const [before, after] = [44.803, 44.806].map((lng) => {
    const { viewport, labels } = buildTestScene(largeZoneAtlas, { lng, zoom: 14.5 });
    return toPosition(viewport, labels[0]);
  });
  expect(after.lng).toBeCloseTo(before.lng, 7);
});

test('pins never overlap', () => {
  const { pins } = buildTestScene(atlas, { zoom: 15 });
  const distances = listPairs(pins).map(([first, second]) => getPointDistance(first, second));
  expect(distances).not.toEqual([]);
  expect(Math.min(...distances)).toBeGreaterThan(2 * PIN_RADIUS);
});

test('a filter shows every place of its category exactly once, even for the whole country', () => {
  const { pins } = buildTestScene(atlas, COUNTRY, { categories: ['hospital'] });
  const listIds = (places) => places.map(({ id }) => id).sort();
  expect(listIds(pins.flatMap(({ places }) => places))).toEqual(
    listIds(atlas.places.filter(({ category }) => category === 'hospital')),
  );
});

test('an extra pin survives a filter and can be tapped', () => {
  const hotel = { id: 'hotel', symbol: 'ownPlace', name: 'Hotel', lat: 41.7, lng: 44.8 };
  const { pins } = buildTestScene(atlas, { zoom: 12 }, { categories: ['police'], extraPins: [hotel] });
  expect(findPinAt(pins, { x: 195, y: 350 }).extraPin).toBe(hotel);
});

test('without map data the scene has zones and pins', () => {
  const scene = buildTestScene(createAtlas(pack, EMPTY_MAP_PACK), { zoom: 14.5 });
  expect(scene.layers).toEqual({});
  expect(scene.zones.map(({ area }) => area.id)).toContain('tbilisi-rustaveli');
  expect(scene.pins).not.toEqual([]);
});

test('a street is labelled on its line, in her language', () => {
  const { labels } = buildTestScene(createSampleAtlas(), { zoom: 16 }, { lang: 'ru' });
  expect(labels[0].lines).toEqual(['ул. Беридзе']);
  expect(Math.abs(labels[0].y - 350)).toBeLessThan(1);
});

test('a street label follows a change of language', () => {
  const sampleAtlas = createSampleAtlas();
  buildTestScene(sampleAtlas, { zoom: 16 }, { lang: 'en' });
  expect(buildTestScene(sampleAtlas, { zoom: 16 }, { lang: 'ru' }).labels[0].lines).toEqual(['ул. Беридзе']);
});

test("Google's view gets an island as a hole in its lake", () => {
  const { baseOverlays } = planOverlays(buildTestScene(createSampleAtlas(), { zoom: 16 }));
  expect(baseOverlays.water.map(({ holes }) => holes.length)).toEqual([1]);
});

test("Google's view keeps the main road when streets exceed its overlay cap", () => {
  // prettier-ignore
  const createStreet = (lat, kind) => createFeature('LineString', [[44.799, lat], [44.801, lat]], { kind });
  const streets = Array.from({ length: 600 }, (_, index) =>
    createStreet(41.697 + index / 1e5, 'residential'),
  );
  const denseAtlas = createSampleAtlas({
    ...SAMPLE_MAP_DATA,
    streets: [...streets, createStreet(41.7, 'primary')],
  });
  const { baseOverlays } = planOverlays(buildTestScene(denseAtlas, { zoom: 15 }));
  expect(Object.values(baseOverlays).flat().length).toBeLessThanOrEqual(MAX_OVERLAY_COUNT);
  expect(baseOverlays.mainRoad).toHaveLength(1);
});
