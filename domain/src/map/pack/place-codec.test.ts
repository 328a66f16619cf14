import { expect, test } from 'vitest';
import { decodePlaces, encodePlaces } from './place-codec';

test('places survive a round trip', () => {
  const places = [
    [41.83181, 46.27525, 724, { category: 'landmark', asOf: '2021-08' }],
    [41.7188, 44.80026, -1, { category: 'police', asOf: '2021-08', hours: '24/7' }],
    [42.27228, 42.70484, 0, { category: 'landmark', asOf: '2021-08' }],
  ];
  expect(decodePlaces(encodePlaces(places))).toEqual(places);
});
