import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { DataReader } from '../check/data-reader';
import { formatProblem } from '../check/problem';
import { compileGeography } from './compile-geography';

const text = { en: 'Vera', ka: 'ვერა', ru: 'Вера' };

function createBox(south: number, west: number, north: number, east: number) {
  return [
    [south, west],
    [south, east],
    [north, east],
    [north, west],
  ];
}

const zone = {
  id: 'vera',
  name: text,
  town: text,
  region: 'Tbilisi',
  dayScore: 4,
  nightScore: 3,
  evidence: 'indicators',
  notes: text,
  basis: text,
  assessedOn: '2027-01-08',
  sourceIds: ['osm21'],
  polygon: createBox(41.7, 44.78, 41.71, 44.79),
};
const place = { id: 'cash', category: 'atm', name: text, lat: 41.7, lng: 44.8, sourceIds: ['osm21'] };
const occupiedArea = {
  id: 'abkhazia',
  name: text,
  sourceIds: ['uk'],
  polygon: createBox(42.9, 41, 43.1, 41.5),
};

function listProblems({ zones = [], places = [] }: { zones?: object[]; places?: object[] }) {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'content-'));
  onTestFinished(() => rmSync(dataDirectory, { recursive: true }));
  const files = { 'zones/a.json': zones, 'places/b.json': places, 'occupied-areas.json': [occupiedArea] };
  for (const [file, records] of Object.entries(files)) {
    mkdirSync(path.join(dataDirectory, path.dirname(file)), { recursive: true });
    writeFileSync(path.join(dataDirectory, file), JSON.stringify(records));
  }
  const reader = new DataReader(dataDirectory);
  compileGeography(reader);
  return reader.problems.map(formatProblem);
}

const listZoneProblems = (changes: object) => listProblems({ zones: [{ ...zone, ...changes }] });
const listPlaceProblems = (changes: object) => listProblems({ places: [{ ...place, ...changes }] });
const listNeighbourProblems = (polygon: number[][]) =>
  listProblems({ zones: [zone, { ...zone, id: 'vake', polygon }] });

describe('records', () => {
  test('accepts a valid zone and place', () => {
    expect(listProblems({ zones: [zone], places: [place] })).toEqual([]);
  });

  test.each([undefined, ' '])('reports the translation %j as missing', (ka) => {
    expect(listZoneProblems({ notes: { ...text, ka } })).toEqual([
      'zones/a.json: record vera: notes.ka: missing translation',
    ]);
  });

  test.each([[undefined], [[]]])('reports sourceIds %j as a missing source', (sourceIds) => {
    expect(listPlaceProblems({ sourceIds })).toEqual([
      'places/b.json: record cash: sourceIds: missing source',
    ]);
  });

  test('reports a repeated id', () => {
    expect(listProblems({ places: [place, place] })).toEqual([
      'places/b.json: record cash: repeated id, first used in places/b.json',
    ]);
  });
});

describe('scores', () => {
  test.each([0, 6, 3.5, '4'])('reports the score %j as out of range', (dayScore) => {
    expect(listZoneProblems({ dayScore })).toEqual([
      'zones/a.json: record vera: dayScore: score out of range, must be an integer from 1 to 5',
    ]);
  });

  const strongClaims = [
    ['dayScore', 5],
    ['dayScore', 2],
    ['nightScore', 4],
    ['nightScore', 1],
  ] as const;

  test.each(strongClaims)('rejects %s %i on indicators alone', (field, score) => {
    expect(listZoneProblems({ [field]: score })).toEqual([
      expect.stringContaining(`zones/a.json: record vera: ${field}: ${score} needs stronger evidence`),
    ]);
  });

  test.each(strongClaims)('accepts %s %i on named evidence', (field, score) => {
    expect(listZoneProblems({ [field]: score, evidence: 'named-evidence' })).toEqual([]);
  });

  test('rejects a safe score on little information', () => {
    expect(listZoneProblems({ evidence: 'little-information' })).toEqual([
      'zones/a.json: record vera: dayScore: 4 needs stronger evidence; evidence "little-information" allows only 3',
    ]);
  });
});

describe('positions', () => {
  test.each([
    ['Tbilisi', 44.8, 41.7],
    ['Borjomi', 43.38, 41.84],
  ])('reports swapped coordinates of a place in %s', (_town, lat, lng) => {
    expect(listPlaceProblems({ lat, lng })).toEqual([
      `places/b.json: record cash: latitude ${lat} and longitude ${lng} are swapped`,
    ]);
  });

  test('reports a polygon in [lng, lat] order once', () => {
    expect(listZoneProblems({ polygon: zone.polygon.map(([lat, lng]) => [lng, lat]) })).toEqual([
      'zones/a.json: record vera: polygon[0]: latitude 44.78 and longitude 41.7 are swapped',
    ]);
  });

  test('reports swapped coordinates that are still in Georgia but outside the region', () => {
    expect(listZoneProblems({ region: 'Imereti', polygon: createBox(42.7, 42.26, 42.71, 42.27) })).toEqual([
      'zones/a.json: record vera: polygon[0]: latitude 42.7 and longitude 42.26 are swapped',
    ]);
  });

  test('reports a zone outside its region', () => {
    expect(listZoneProblems({ region: 'Adjara' })).toEqual([
      'zones/a.json: record vera: polygon[0]: latitude 41.7, longitude 44.78 is outside Adjara',
    ]);
  });

  test('reports a place outside Georgia', () => {
    expect(listPlaceProblems({ lat: 33.75, lng: -84.39 })).toEqual([
      'places/b.json: record cash: latitude 33.75, longitude -84.39 is outside Georgia',
    ]);
  });

  test('reports a place in an occupied area', () => {
    expect(listPlaceProblems({ lat: 43, lng: 41.02 })).toEqual([
      'places/b.json: record cash: the position is inside the occupied area abkhazia',
    ]);
  });
});

describe('outlines', () => {
  test('accepts a ring that repeats its first vertex', () => {
    expect(listZoneProblems({ polygon: [...zone.polygon, zone.polygon[0]] })).toEqual([]);
  });

  test('reports a ring of two distinct vertices', () => {
    const [first, second] = zone.polygon;
    expect(listZoneProblems({ polygon: [first, second, first] })).toEqual([
      'zones/a.json: record vera: polygon: needs at least 3 distinct vertices',
    ]);
  });

  test('reports where an outline crosses itself', () => {
    const [first, second, third, fourth] = zone.polygon;
    expect(listZoneProblems({ polygon: [first, third, second, fourth] })).toEqual([
      'zones/a.json: record vera: polygon: the outline crosses itself at 41.70500, 44.78500',
    ]);
  });

  test('accepts zones that share an edge', () => {
    expect(listNeighbourProblems(createBox(41.7, 44.79, 41.71, 44.8))).toEqual([]);
  });

  test.each([
    ['a partial overlap', createBox(41.705, 44.785, 41.72, 44.8)],
    ['a zone inside another', createBox(41.702, 44.782, 41.704, 44.784)],
    ['a zone that crosses another with no vertex inside it', createBox(41.704, 44.77, 41.706, 44.8)],
    ['an identical outline', zone.polygon],
  ])('reports %s', (_description, polygon) => {
    expect(listNeighbourProblems(polygon)).toEqual([
      expect.stringContaining(
        'zones/a.json: record vake: polygon: the outline overlaps vera (zones/a.json) by',
      ),
    ]);
  });

  test('reports a zone that reaches into an occupied area', () => {
    const changes = { region: 'Samegrelo-Zemo Svaneti', polygon: createBox(43, 41.49, 43.01, 41.51) };
    expect(listZoneProblems(changes)).toEqual([
      expect.stringContaining('record vera: polygon: the outline overlaps abkhazia (occupied-areas.json)'),
    ]);
  });
});
