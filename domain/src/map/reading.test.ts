import { computeDestinationPoint } from 'geolib';
import { expect, test } from 'vitest';
import { createAreaReader } from './reading';

function createSquare(south: number, west: number) {
  // prettier-ignore
  return [[south, west], [south, west + 0.1], [south + 0.1, west + 0.1], [south + 0.1, west]];
}

function moveSouth(lat: number, lng: number, distanceM: number) {
  return { lat: computeDestinationPoint({ lat, lng }, distanceM, 180).latitude, lng };
}

const zone = { id: 'town', dayScore: 4, nightScore: 2, polygon: createSquare(42, 44) };
const borderZone = { id: 'border-town', dayScore: 3, nightScore: 3, polygon: createSquare(41.9, 42) };
const readArea = createAreaReader([zone, borderZone], [{ id: 'occupied', polygon: createSquare(42, 42) }]);

test("a point inside a zone gets the period's score", () => {
  expect(readArea({ lat: 42.05, lng: 44.05 }, 'night')).toEqual({
    kind: 'inside',
    zone,
    score: 2,
    occupied: null,
  });
});

test('a point 1 km from an edge is approximate, although far from every vertex', () => {
  expect(readArea(moveSouth(42, 44.05, 995), 'day')).toMatchObject({ kind: 'approximate', zone, score: 4 });
});

test('a point beyond 1 km is unrated', () => {
  expect(readArea(moveSouth(42, 44.05, 1005), 'day').kind).toBe('unrated');
});

test('an occupied territory is never rated, even beside a zone', () => {
  expect(readArea({ lat: 42.001, lng: 42.05 }, 'day')).toMatchObject({
    kind: 'unrated',
    occupied: { kind: 'inside' },
  });
});

test('within 5 km of an occupied territory, the usual reading comes with a warning', () => {
  expect(readArea(moveSouth(42, 42.05, 4990), 'day')).toMatchObject({
    zone: borderZone,
    occupied: { kind: 'near' },
  });
});

test('beyond 5 km there is no warning', () => {
  expect(readArea(moveSouth(42, 42.05, 5010), 'day').occupied).toBeNull();
});
