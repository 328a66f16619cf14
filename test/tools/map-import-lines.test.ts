import { expect, test } from 'vitest';
import { VERTEX_BUDGETS } from '../../content/src/import/vertex-budget';
import { getTbilisiPosition, importExtract } from '../support/map-import';

type Tags = Record<string, string>;

const TOWN_LINE = [getTbilisiPosition(0), getTbilisiPosition(20)];
const RURAL_LINE = [
  [46.2, 41.3],
  [46.21, 41.3],
];

function getZigzag(vertexCount: number, amplitudeUnits: number) {
  return Array.from({ length: vertexCount }, (_, index) =>
    getTbilisiPosition(index * 2, (index % 2) * amplitudeUnits),
  );
}

test.each<[Tags, object]>([
  [
    { highway: 'residential', name: 'ქუჩა', 'name:en': 'Street', 'name:ru': 'Улица' },
    { kind: 'residential', name: 'ქუჩა', name_en: 'Street', name_ru: 'Улица' },
  ],
  [
    { highway: 'primary_link', bridge: 'viaduct' },
    { kind: 'primary', bridge: true },
  ],
  [
    { highway: 'footway', tunnel: 'yes', bridge: 'no' },
    { kind: 'footway', tunnel: true },
  ],
  [{ highway: 'service', access: 'private', foot: 'yes' }, { kind: 'service' }],
])('a town way tagged %j is the street %j', async (tags, expected) => {
  const { streets } = await importExtract((extract) => extract.addWay(TOWN_LINE, tags));
  expect(streets.map(({ properties }) => properties)).toEqual([expected]);
});

test.each<Tags>([
  { highway: 'residential', access: 'private' },
  { highway: 'primary', foot: 'no' },
  { highway: 'footway', foot: 'private' },
  { highway: 'service', access: 'military' },
  { highway: 'motorway' },
  { highway: 'trunk', motorroad: 'yes' },
  { highway: 'path', sac_scale: 'alpine_hiking' },
  { highway: 'construction' },
])('a town way tagged %j is not a street', async (tags) => {
  const { streets } = await importExtract((extract) => extract.addWay(TOWN_LINE, tags));
  expect(streets).toEqual([]);
});

test('outside towns only public national roads are kept', async () => {
  const { streets, roads } = await importExtract((extract) => {
    extract.addWay(RURAL_LINE, { highway: 'residential' });
    extract.addWay(RURAL_LINE, { highway: 'tertiary', access: 'private' });
    extract.addWay(RURAL_LINE, { highway: 'secondary', name: 'გზა', bridge: 'yes' });
  });
  expect(streets).toEqual([]);
  expect(roads.map(({ properties }) => properties)).toEqual([
    { kind: 'secondary', name: 'გზა', bridge: true },
  ]);
});

test('simplification drops a collinear vertex unless it is a junction', async () => {
  const { streets } = await importExtract((extract) => {
    const junctionId = extract.addNode(getTbilisiPosition(20));
    extract.addWay([getTbilisiPosition(0), getTbilisiPosition(10), junctionId, getTbilisiPosition(30)], {
      highway: 'primary',
    });
    extract.addWay([junctionId, getTbilisiPosition(20, 10)], { highway: 'steps' });
  });
  expect(streets[0]?.geometry.coordinates).toEqual([0, 20, 30].map((east) => getTbilisiPosition(east)));
});

test('a way is split where the extract lacks one of its nodes', async () => {
  const missingNodeId = 7;
  const secondPart = [getTbilisiPosition(40), getTbilisiPosition(50)];
  const { streets } = await importExtract((extract) =>
    extract.addWay([...TOWN_LINE, missingNodeId, ...secondPart], { highway: 'residential' }),
  );
  expect(streets.map(({ geometry }) => geometry.coordinates)).toEqual([TOWN_LINE, secondPart]);
});

test.each<[Tags, number]>([
  [{ barrier: 'gate', access: 'private' }, 20],
  [{ barrier: 'gate', locked: 'yes' }, 20],
  [{ barrier: 'lift_gate', access: 'private', foot: 'yes' }, 40],
  [{ barrier: 'bollard' }, 40],
])('a street with %j at unit 30 ends at unit %i', async (tags, endUnits) => {
  const { streets } = await importExtract((extract) => {
    const barrierId = extract.addNode(getTbilisiPosition(30), tags);
    extract.addWay([...TOWN_LINE, barrierId, getTbilisiPosition(40)], { highway: 'residential' });
  });
  expect(streets[0]?.geometry.coordinates.at(-1)).toEqual(getTbilisiPosition(endUnits));
});

test('over the vertex budget, service roads are dropped before residential streets', async () => {
  const line = getZigzag(20, 2);
  const maxStreetCount = VERTEX_BUDGETS.streets / line.length;
  const { streets } = await importExtract((extract) => {
    for (let index = 0; index < maxStreetCount; index++) extract.addWay(line, { highway: 'service' });
    extract.addWay(line, { highway: 'residential' });
  });
  expect(streets).toHaveLength(maxStreetCount);
  expect(streets.filter(({ properties }) => properties.kind === 'residential')).toHaveLength(1);
});

test('over the vertex budget, railways are simplified further and none is dropped', async () => {
  const wayCount = VERTEX_BUDGETS.railways / 10;
  const { railways } = await importExtract((extract) => {
    for (let index = 0; index < wayCount; index++) extract.addWay(getZigzag(20, 1), { railway: 'rail' });
  });
  expect(railways.map(({ geometry }) => geometry.coordinates.length)).toEqual(Array(wayCount).fill(2));
});
