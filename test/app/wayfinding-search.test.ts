import { mapPack } from '@travel-safety/content/map-pack';
import { pack } from '@travel-safety/content/pack';
import { createAtlas } from '@travel-safety/domain/map/atlas';
import { findHouseNumber, searchLocations } from '@travel-safety/domain/wayfinding/search/search-locations';
import { expect, test } from 'vitest';
import { buildAtlas, createLine, createPoint, SAMPLE_TOWN, toPosition } from '../support/sample-town';

const countryAtlas = createAtlas(pack, mapPack);
const sampleAtlas = buildAtlas({
  streets: [...SAMPLE_TOWN.streets, createLine([0, 50_000, 900, 50_000], { name: 'Pushkin Street' })],
  settlements: [
    createPoint([0, 0], { kind: 'town', name: 'Sampletown' }),
    createPoint([0, 50_000], { kind: 'town', name: 'Farville' }),
  ],
  places: [
    createPoint([900, 0], { kind: 'pharmacy', name: 'Second' }),
    createPoint([50, 0], { kind: 'pharmacy', name: 'First' }),
  ],
});

const searchSample = (query: string) => searchLocations(sampleAtlas, query, toPosition(0, 0));

test.each([
  ['Kazbegi', 'Stepantsminda (Kazbegi)'],
  ['Stepantsminda', 'Stepantsminda (Kazbegi)'],
  ['Казбеги', 'Stepantsminda (Kazbegi)'],
  ['ᲧᲐᲖᲑᲔᲒᲘ', 'Stepantsminda (Kazbegi)'],
  ['qazbegi', 'Stepantsminda (Kazbegi)'],
  ['stepansmimda', 'Stepantsminda (Kazbegi)'],
  ['Signagi', 'Sighnaghi'],
  ['mcxeta', 'Mtskheta'],
  ['metsia', 'Mestia'],
  ['Vardsia', 'Vardzia'],
  ['borj', 'Borjomi'],
  ['  narikala   fortress! ', 'Narikala Fortress'],
])('%j finds %s first', (query, expected) => {
  expect(searchLocations(countryAtlas, query, null)[0].name.en).toBe(expected);
});

test.each([
  'rustaveli',
  'რუსთაველის გამზირი',
  'ул. Руставели',
  '12 Rustaveli St, Sampletown, Georgia',
  'ustaveli',
  'Hotel Iveria, 12 Rustaveli Ave, Sampletown 4600',
  'гостиница, пр. Руставели, д. 12, кв. 3',
])('%j finds the street', (query) => {
  expect(searchSample(query)[0].name.en).toBe('Rustaveli Avenue');
});

test.each([
  ['улица Пушкина', 'Sampletown'],
  ['pushkin farville', 'Farville'],
])('%j finds the street in %s first', (query, expected) => {
  expect(searchSample(query)[0].surroundings.en).toBe(expected);
});

test('a category lists its places, nearest first', () => {
  expect(searchSample('аптека').map(({ name }) => name.en)).toEqual(['First', 'Second']);
});

test('a result that matches every word hides those that match only some', () => {
  expect(searchSample('pushkin farville')).toHaveLength(1);
});

test.each([
  ['rustaveli 37a, 0108', 'Rustaveli Avenue', '37a'],
  ['ул. Руставели, д.15, кв. 3', 'Rustaveli Avenue', '15'],
  ['9 april street 4/6', '9 April Street', '4/6'],
  ['rustaveli 0108', 'Rustaveli Avenue', ''],
])('the house number of %j on %s is %j', (query, streetName, expected) => {
  expect(findHouseNumber(query, { name: { en: streetName } })).toBe(expected);
});

test.each(['Сухуми', 'Гагры', 'Новый Афон', 'Рица'])(
  '%s finds the warning for its occupied area',
  (query) => {
    expect(searchLocations(countryAtlas, query, null)[0]).toMatchObject({
      name: { en: 'Abkhazia' },
      isOccupied: true,
    });
  },
);

test.each(
  ['', ' ', '(*[', '東京', '__proto__', 'lmnop'.repeat(10_000)].map((query) => [query.slice(0, 10), query]),
)('%j finds nothing', (_, query) => {
  expect(searchSample(query)).toEqual([]);
});
