import { estimateTripDistance } from '@travel-safety/domain/wayfinding/road-distance';
import { findNextTurn } from '@travel-safety/domain/wayfinding/route-steps';
import { createWalkPlanner, getWalkCheckInMinutes } from '@travel-safety/domain/wayfinding/walk';
import { selectWalkingProfile } from '@travel-safety/domain/wayfinding/walking-costs';
import { describe, expect, test } from 'vitest';
import {
  buildAtlas,
  createArea,
  createLine,
  createZone,
  SAMPLE_TOWN,
  toPosition,
} from '../support/sample-town';
import { createSeededRandom } from '../support/seeded-random';

const townAtlas = buildAtlas(SAMPLE_TOWN);

function planWalk(atlas, from: number[], to: number[], profile = 'direct') {
  return createWalkPlanner(atlas, toPosition(...from))(toPosition(...to), profile);
}

const listSteps = (route) => route.steps.map(({ turn, name, surface }) => `${turn} ${name?.en ?? surface}`);

describe('a walk', () => {
  test('lists the streets and the turns in order', () => {
    expect(listSteps(planWalk(townAtlas, [100, 60], [900, 60]))).toEqual([
      'start Kazbegi Street',
      'left Rustaveli Avenue',
      'left Pushkin Street',
    ]);
  });

  test('gives the distance to the next turn', () => {
    const { steps, approachM } = planWalk(townAtlas, [100, 60], [900, 60]);
    expect(findNextTurn(steps, approachM)).toMatchObject({
      turn: 'left',
      distanceM: expect.closeTo(60, -1),
    });
  });

  test('announces no turn 80 m before the first street', () => {
    const { steps, approachM } = planWalk(townAtlas, [500, -80], [900, 60]);
    expect(steps.map(({ turn }) => turn)).toContain('left');
    expect(findNextTurn(steps, approachM)).toBeUndefined();
  });

  test('between two points of one edge stays on that edge', () => {
    expect(planWalk(townAtlas, [460, 0], [400, 0]).distanceM).toBeCloseTo(60, -1);
  });

  test('to a door 20 m away in the same courtyard does not go out to the street', () => {
    expect(planWalk(townAtlas, [500, -80], [500, -100])).toMatchObject({ kind: 'route', distanceM: 20 });
  });

  test('to a door 40 m away across a river goes over the bridge', () => {
    const atlas = buildAtlas({
      streets: [createLine([0, -500, 0, 500])],
      rivers: [createLine([-500, 0, 500, 0])],
    });
    expect(planWalk(atlas, [100, -20], [100, 20]).distanceM).toBeCloseTo(240, -1);
  });

  test('uses a line that ends 2 m short of its junctions', () => {
    expect(listSteps(planWalk(townAtlas, [100, 150], [900, 150]))).toContain('right path');
  });

  test('on a grid over several tiles has the Manhattan distance', () => {
    const offsetsM = Array.from({ length: 16 }, (_, index) => index * 200);
    const atlas = buildAtlas({
      streets: offsetsM.flatMap((offsetM) => [
        createLine([-50, offsetM, 3050, offsetM]),
        createLine([offsetM, -50, offsetM, 3050]),
      ]),
    });
    const getRandom = createSeededRandom(7);
    for (let pairIndex = 0; pairIndex < 50; pairIndex++) {
      const [x0, y0, x1, y1] = [0, 1, 2, 3].map(() => offsetsM[Math.floor(getRandom() * offsetsM.length)]);
      const expectedM = Math.abs(x1 - x0) + Math.abs(y1 - y0);
      expect(planWalk(atlas, [x0, y0], [x1, y1]).distanceM).toBeCloseTo(expectedM, -1.5);
    }
  });

  test('does not start from a nearer street across a river', () => {
    expect(listSteps(planWalk(townAtlas, [600, 280], [600, 330]))).toEqual([
      'start path',
      'right Kazbegi Street',
      'right North Bank',
    ]);
  });

  test('does not start from a street across a pond', () => {
    const atlas = buildAtlas({
      streets: [createLine([0, 0, 1000, 0])],
      water: [createArea([0, 20, 1000, 80])],
    });
    expect(planWalk(atlas, [500, 100], [900, 0]).kind).toBe('straight');
  });

  test('never uses a motorway', () => {
    const atlas = buildAtlas({ streets: [createLine([0, 0, 1000, 0], { kind: 'motorway' })] });
    expect(planWalk(atlas, [0, 0], [1000, 0])).toMatchObject({ kind: 'straight', headingDegrees: 90 });
  });

  test.each(['bridge', 'tunnel'])('does not turn from a street on to a %s that crosses it', (flag) => {
    const streets = [createLine([0, 0, 1000, 0]), createLine([500, -400, 500, 400], { [flag]: true })];
    expect(planWalk(buildAtlas({ streets }), [0, 0], [500, 400]).kind).toBe('straight');
  });

  test('enters a bridge at its end', () => {
    const streets = [createLine([0, 0, 1000, 0]), createLine([500, 0, 500, 400], { bridge: true })];
    expect(planWalk(buildAtlas({ streets }), [0, 0], [500, 400]).distanceM).toBeCloseTo(900, -1);
  });
});

describe('in map data without bridge marks', () => {
  const embankment = createLine([0, 0, 1000, 0]);
  const river = { rivers: [createLine([0, 100, 1000, 100])], water: [createArea([0, 20, 1000, 180])] };
  const createCrossingLine = (properties = {}) => createLine([500, -50, 500, 350], properties);
  const planCrossing = (layers) => planWalk(buildAtlas(layers), [0, 0], [500, 350]);

  test('a line over a river does not join the embankment below it', () => {
    expect(planCrossing({ streets: [embankment, createCrossingLine()], ...river }).kind).toBe('straight');
  });

  test('a line named as a bridge does not join the street below it', () => {
    const streets = [embankment, createCrossingLine({ name: 'მშრალი ხიდი' })];
    expect(planCrossing({ streets }).kind).toBe('straight');
  });

  test('a street over a culvert keeps its junctions', () => {
    const streets = [embankment, createCrossingLine()];
    expect(planCrossing({ streets, rivers: river.rivers }).kind).toBe('route');
  });

  test('a route takes the steps that end on a bridge', () => {
    const steps = createLine([400, 0, 400, -30, 499, -30], { kind: 'steps' });
    const route = planCrossing({ streets: [embankment, createCrossingLine(), steps], ...river });
    expect(listSteps(route)).toContain('right steps');
  });
});

describe('the night route', () => {
  const parallelStreets = [
    createLine([0, 0, 1000, 0], { name: 'Direct' }),
    createLine([0, 0, 0, 150, 1000, 150, 1000, 0], { name: 'Detour' }),
  ];

  test('takes main streets instead of a shorter footway', () => {
    expect(listSteps(planWalk(townAtlas, [100, 150], [900, 150], 'night'))).toContain(
      'left Rustaveli Avenue',
    );
  });

  test.each([
    ['nothing', {}, {}, 'Direct'],
    ['a park', { parks: [createArea([50, -50, 950, 50])] }, {}, 'Detour'],
    ['a zone scored 1', {}, { zones: [createZone('Risky', [50, -50, 950, 50], 1)] }, 'Detour'],
  ])('with %s on the direct street', (_, layers, content, expectedStreet) => {
    const atlas = buildAtlas({ streets: parallelStreets, ...layers }, content);
    expect(listSteps(planWalk(atlas, [0, 0], [1000, 0], 'night'))).toEqual([`start ${expectedStreet}`]);
  });

  test.each([
    ['14:00', 'direct'],
    ['19:30', 'night'],
    ['02:00', 'night'],
  ])('at %s in January the profile is %s', (time, expected) => {
    expect(selectWalkingProfile(toPosition(0, 0), new Date(`2027-01-08T${time}+04:00`))).toBe(expected);
  });
});

describe('a footway beside a street', () => {
  function buildFootwayAtlas({ offsetM = 12, streetKind = 'primary', properties = {}, layers = {} } = {}) {
    const streets = [
      createLine([-100, 0, 700, 0], { kind: streetKind, name: 'Main' }),
      createLine([0, 0, 0, offsetM]),
      createLine([600, 0, 600, offsetM]),
      createLine([0, offsetM, 600, offsetM], { kind: 'footway', ...properties }),
      createLine([400, offsetM, 400, 100], { kind: 'footway' }),
    ];
    return buildAtlas({ streets, ...layers });
  }

  test('does not make the night route start backwards', () => {
    expect(planWalk(buildFootwayAtlas(), [40, 12], [700, 0], 'night').steps).toMatchObject([
      { name: { en: 'Main' }, headingDegrees: expect.closeTo(90, 0) },
    ]);
  });

  test('does not make the night route pass its destination', () => {
    expect(planWalk(buildFootwayAtlas(), [0, 0], [540, 12], 'night').distanceM).toBeCloseTo(552, -1);
  });

  test('is taken at night to a path that branches from it', () => {
    expect(planWalk(buildFootwayAtlas(), [0, 0], [400, 100], 'night').distanceM).toBeCloseTo(500, -1);
  });

  test('is not counted as secluded', () => {
    expect(planWalk(buildFootwayAtlas(), [0, 0], [400, 100]).secludedM).toBeCloseTo(88, -1);
  });

  test.each([
    ['in a park', { offsetM: 12, layers: { parks: [createArea([5, 5, 595, 200])] } }],
    ['in a tunnel', { offsetM: 12, properties: { tunnel: true } }],
    ['as steps', { offsetM: 12, properties: { kind: 'steps' } }],
    ['30 m from a main street', { offsetM: 30 }],
    ['15 m from a side street', { offsetM: 15, streetKind: 'residential' }],
  ])('is counted as secluded %s', (_, options) => {
    const route = planWalk(buildFootwayAtlas(options), [100, options.offsetM], [300, options.offsetM]);
    expect(route.secludedM).toBeCloseTo(200, -1);
  });
});

test('a footway across a street, such as an unmarked underpass, is counted as secluded', () => {
  const streets = [
    createLine([0, 0, 1000, 0], { kind: 'primary' }),
    createLine([500, -15, 500, 15], { kind: 'footway' }),
  ];
  expect(planWalk(buildAtlas({ streets }), [500, -15], [500, 15]).secludedM).toBeCloseTo(30, -1);
});

describe('an occupied area', () => {
  const atlas = buildAtlas({ streets: [createLine([9000, 0, 13_000, 0])] });

  test.each([
    ['through it, along a street', [9000, 0], [13_000, 0], 'towardsOccupied'],
    ['into it', [9000, 0], [11_000, 0], 'towardsOccupied'],
    ['past it at 100 m', [8000, 1100], [14_000, 1100], 'towardsOccupied'],
    ['out of it', [11_000, 0], [9000, 0], 'insideOccupied'],
  ])('a walk %s is refused', (_, from, to, reason) => {
    expect(planWalk(atlas, from, to)).toEqual({ kind: 'refused', reason });
  });

  test('a direction away from it is given from close by', () => {
    expect(planWalk(atlas, [9900, 500], [5000, 500]).kind).toBe('straight');
  });
});

describe('a straight line', () => {
  const land = [createArea([-5000, -5000, 5000, 5000])];

  test.each([
    ['out of the country', {}, [4000, 0], [6000, 0]],
    ['into the country', {}, [6000, 0], [4000, 0]],
    ['over a lake', { water: [createArea([1000, -500, 2000, 500])] }, [0, 0], [3000, 0]],
  ])('%s is refused', (_, layers, from, to) => {
    expect(planWalk(buildAtlas({ land, ...layers }), from, to)).toEqual({
      kind: 'refused',
      reason: 'acrossBarrier',
    });
  });

  test.each([
    ['from a beach 50 m outside the land', {}, [5050, 0], [4000, 0]],
    ['over a river 100 m wide', { water: [createArea([1000, -3000, 1100, 3000])] }, [0, 0], [3000, 0]],
  ])('%s is given', (_, layers, from, to) => {
    expect(planWalk(buildAtlas({ land, ...layers }), from, to).kind).toBe('straight');
  });

  test('is not given from 20 km beyond the border', () => {
    expect(planWalk(buildAtlas({ land }), [0, 25_000], [0, 0])).toEqual({
      kind: 'refused',
      reason: 'abroad',
    });
  });
});

test.each([
  [2, 15],
  [20, 35],
  [61, 100],
])('a walk of %i minutes gets a check-in of %i', (walkMinutes, expected) => {
  expect(getWalkCheckInMinutes(walkMinutes)).toBe(expected);
});

describe('the distance of a taxi trip', () => {
  const roads = [createLine([0, 0, 0, 10_000, 10_000, 10_000], { kind: 'primary' })];
  const estimateTrip = (layers, from: number[], to: number[]) =>
    estimateTripDistance(buildAtlas(layers), toPosition(...from), toPosition(...to));

  test('of 20 km by road is rounded up with an allowance', () => {
    expect(estimateTrip({ roads }, [0, 0], [10_000, 10_000])).toMatchObject({ kind: 'road', km: 23 });
  });

  test('does not take a long detour around a 350 m gap in a trunk road', () => {
    const brokenRoads = [
      createLine([0, 0, 0, 10_000], { kind: 'trunk' }),
      createLine([0, 10_350, 0, 20_000], { kind: 'trunk' }),
      createLine([0, 0, -15_000, 0, -15_000, 20_000, 0, 20_000], { kind: 'primary' }),
    ];
    expect(estimateTrip({ roads: brokenRoads }, [0, 0], [0, 19_900])).toMatchObject({ kind: 'road', km: 23 });
  });

  test('ignores a shorter footway', () => {
    const withoutFootway = {
      streets: SAMPLE_TOWN.streets.filter(({ properties }) => properties.kind !== 'footway'),
    };
    const distances = [SAMPLE_TOWN, withoutFootway].map(
      (layers) => estimateTrip(layers, [100, 230], [900, 230]).km,
    );
    expect(distances).toEqual([2.5, 2.5]);
  });

  test('is only a straight line without roads', () => {
    expect(estimateTrip({}, [0, 0], [0, 9000]).kind).toBe('straight');
  });

  test('is only a straight line when the destination is far from the road', () => {
    expect(estimateTrip({ roads }, [0, 0], [2000, 3000]).kind).toBe('straight');
  });

  test('is not given into an occupied area', () => {
    expect(estimateTrip({ roads }, [0, 0], [11_000, 0])).toEqual({ kind: 'occupied' });
  });
});
