import { mapPack } from '@travel-safety/content/map-pack';
import { pack } from '@travel-safety/content/pack';
import { createAtlas } from '@travel-safety/domain/map/atlas';
import { getSegmentDistance, isInRing } from '@travel-safety/domain/map/planar';
import { findNearbyHelp } from '@travel-safety/domain/wayfinding/nearby-help';
import {
  getMetresPerUnit,
  getSegmentBox,
  listLineSegments,
  toLatLng,
} from '@travel-safety/domain/wayfinding/pack/grid';
import { estimateTripDistance } from '@travel-safety/domain/wayfinding/road-distance';
import { searchLocations } from '@travel-safety/domain/wayfinding/search/search-locations';
import { createWalkPlanner } from '@travel-safety/domain/wayfinding/walk';
import { describe, expect, test } from 'vitest';
import { readMapData } from '../../content/src/map/map-data';
import { MAP_DATA_DIRECTORY } from '../../content/src/paths';
import { createBoxSearch } from '../../content/src/wayfinding/box-search';
import { projectPosition } from '../../content/src/wayfinding/way-lines';
import { createSeededRandom } from '../support/seeded-random';

const POINT_COUNT = 500;
const CITY_NAMES = ['Tbilisi', 'Batumi', 'Kutaisi'];
const atlas = createAtlas(pack, mapPack);

/** Uses the raw street lines, so that a street which the graph dropped still counts. */
function createStreetProximityTest(radiusM: number) {
  const segments = readMapData(MAP_DATA_DIRECTORY).streets.flatMap(({ geometry }) =>
    listLineSegments(geometry.coordinates.map(projectPosition)),
  );
  const searchSegments = createBoxSearch(segments, (segment) => getSegmentBox(segment, 0));
  return (point) => {
    const radius = radiusM / getMetresPerUnit(point);
    return searchSegments(getSegmentBox({ start: point, end: point }, radius)).some(
      (segment) => getSegmentDistance(point, segment) <= radius,
    );
  };
}

function sampleCityPositions() {
  const outlines = atlas.zoneOutlines.filter(({ area }) => CITY_NAMES.includes(area.town.en));
  const isNearStreet = createStreetProximityTest(100);
  const getRandom = createSeededRandom(112);
  const positions = [];
  while (positions.length < POINT_COUNT) {
    const { box, segments } = outlines[Math.floor(getRandom() * outlines.length)];
    const point = {
      x: box.minX + getRandom() * (box.maxX - box.minX),
      y: box.minY + getRandom() * (box.maxY - box.minY),
    };
    if (isInRing(point, segments) && isNearStreet(point)) positions.push(toLatLng(point));
  }
  return positions;
}

describe.skipIf(mapPack.manifest === null)('with map data', () => {
  test('at least 95% of 500 points near a street in the three cities get a route to help', async ({
    annotate,
  }) => {
    const now = new Date('2027-01-08T02:00+04:00');
    const routedCount = sampleCityPositions().filter(
      (position) => findNearbyHelp(atlas, position, now).nearestOption?.guidance.kind === 'route',
    ).length;
    await annotate(`${routedCount} of ${POINT_COUNT} routed`);
    expect(routedCount / POINT_COUNT).toBeGreaterThanOrEqual(0.95);
  });

  test('the night route along the pavements of Station Square to its police, 160 m away, is under 200 m', () => {
    const police = pack.places.find(({ id }) => id === 'police-tbilisi-station-square');
    const planWalk = createWalkPlanner(atlas, { lat: 41.7203, lng: 44.7965 });
    expect(planWalk(police, 'night')).toSatisfy(({ kind, distanceM }) => kind === 'route' && distanceM < 200);
  });

  test('Poti to Senaki, which crosses a gap in the supplied roads, is under 50 km', () => {
    expect(
      estimateTripDistance(atlas, { lat: 42.146, lng: 41.672 }, { lat: 42.269, lng: 42.068 }).km,
    ).toBeLessThan(50);
  });

  test('Tiflis finds Tbilisi', () => {
    expect(searchLocations(atlas, 'Тифлис', null)[0].name.en).toBe('Tbilisi');
  });

  test('the distance from Tbilisi airport is at least the sourced one, and at most a quarter more', () => {
    const [airport, city] = ['tbilisi-airport', 'tbilisi'].map((id) =>
      pack.fareRules.find((rule) => rule.id === id),
    );
    const ratio = estimateTripDistance(atlas, airport.area, city.area).km / airport.typicalKm;
    expect(ratio).toBeGreaterThanOrEqual(1);
    expect(ratio).toBeLessThanOrEqual(1.25);
  });
});
