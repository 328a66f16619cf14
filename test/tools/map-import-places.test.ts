import { describe, expect, test } from 'vitest';
import { getTbilisiPosition, getTbilisiSquare, importExtract } from '../support/map-import';

describe('places', () => {
  test('keep their phone, hours and three names', async () => {
    const { places } = await importExtract((extract) =>
      extract.addNode([44.8012345, 41.6954321], {
        amenity: 'pharmacy',
        name: 'აფთიაქი',
        'name:en': 'Pharmacy',
        'name:ru': 'Аптека',
        phone: '+995 32 200 00 00',
        opening_hours: '24/7',
      }),
    );
    expect(places).toEqual([
      {
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [44.80123, 41.69543] },
        properties: {
          kind: 'pharmacy',
          name: 'აფთიაქი',
          name_en: 'Pharmacy',
          name_ru: 'Аптека',
          phone: '+995 32 200 00 00',
          opening_hours: '24/7',
          as_of: '2026-11',
        },
      },
    ]);
  });

  test.each<[Record<string, string>, object]>([
    [
      { amenity: 'police', 'contact:phone': '112', name: ' ' },
      { kind: 'police', phone: '112' },
    ],
    [
      { amenity: 'atm', name: 'Bank', 'name:ka': 'ბანკი' },
      { kind: 'atm', name: 'ბანკი', name_en: 'Bank' },
    ],
    [
      { tourism: 'museum', 'name:en': 'Museum' },
      { kind: 'landmark', name: 'Museum', name_en: 'Museum' },
    ],
    [{ railway: 'station', station: 'subway' }, { kind: 'metro' }],
    [{ amenity: 'toilets' }, { kind: 'toilet' }],
  ])('tagged %j become %j', async (tags, expected) => {
    const { places } = await importExtract((extract) => extract.addNode(getTbilisiPosition(), tags));
    expect(places[0]?.properties).toEqual({ ...expected, as_of: '2026-11' });
  });

  test.each<Record<string, string>>([
    { amenity: 'hospital', disused: 'yes' },
    { amenity: 'toilets', access: 'private' },
    { amenity: 'veterinary', healthcare: 'hospital' },
    { tourism: 'viewpoint' },
  ])('tagged %j are left out', async (tags) => {
    const { places } = await importExtract((extract) => extract.addNode(getTbilisiPosition(), tags));
    expect(places).toEqual([]);
  });

  test('mapped as a building lie at its centre', async () => {
    const { places } = await importExtract((extract) =>
      extract.addClosedWay(getTbilisiSquare(0, 2), { amenity: 'police' }),
    );
    expect(places[0]?.geometry.coordinates).toEqual(getTbilisiPosition(1, 1));
  });

  test('mapped as a multipolygon lie in its largest part', async () => {
    const { places } = await importExtract((extract) => {
      const wayIds = [getTbilisiSquare(0, 2), getTbilisiSquare(10, 20)].map((ring) =>
        extract.addClosedWay(ring),
      );
      extract.addRelation(
        wayIds.map((id) => [id, 'outer']),
        { type: 'multipolygon', amenity: 'hospital' },
      );
    });
    expect(places.map(({ geometry }) => geometry.coordinates)).toEqual([getTbilisiPosition(15, 15)]);
  });

  test('mapped as both a node and a building are merged', async () => {
    const { places } = await importExtract((extract) => {
      extract.addNode(getTbilisiPosition(1, 1), { amenity: 'police', phone: '112' });
      extract.addClosedWay(getTbilisiSquare(0, 4), { amenity: 'police', name: 'პოლიცია' });
    });
    expect(places).toMatchObject([{ properties: { name: 'პოლიცია', phone: '112' } }]);
  });

  test('next door to each other stay apart when their names differ', async () => {
    const { places } = await importExtract((extract) => {
      extract.addNode(getTbilisiPosition(0), { amenity: 'pharmacy', name: 'First' });
      extract.addNode(getTbilisiPosition(1), { amenity: 'pharmacy', name: 'Second' });
    });
    expect(places).toHaveLength(2);
  });
});

test('a population with thousands separators becomes a number', async () => {
  const { settlements } = await importExtract(() => {});
  expect(settlements[0]?.properties).toEqual({ kind: 'city', name: 'თბილისი', population: 1_118_035 });
});

test.each([
  { headerDate: '2026-11-30', nodeDate: '2019-05-01', asOf: '2026-11' },
  { headerDate: null, nodeDate: '2019-05-01', asOf: '2019-05' },
  { headerDate: null, nodeDate: null, asOf: 'undated' },
])('the manifest says $asOf for header $headerDate and nodes $nodeDate', async ({ asOf, ...dates }) => {
  const { manifest } = await importExtract((extract) => Object.assign(extract, dates));
  expect(manifest).toMatchObject({ asOf, attribution: '© OpenStreetMap contributors (ODbL)' });
});
