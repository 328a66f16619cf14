import { expect, test } from 'vitest';
import { readFigures } from './figures';

test.each([
  ['50 lari for 7 km', { quoteGel: 50, km: 7 }],
  ['25₾ за 4,5 км', { quoteGel: 25, km: 4.5 }],
  ['10 კმ-ში 15 ლარს მთხოვს', { quoteGel: 15, km: 10 }],
  ['GEL 1,200 for 10 miles', { quoteGel: 1200, km: 16.09 }],
  ['сто двадцать лари за пять км', { quoteGel: 120, km: 5 }],
  ['two hundred and fifty lari', { quoteGel: 250 }],
  ['he says 80 for 2 people', { quoteGel: 80 }],
  ['a taxi at 11pm', { quoteGel: null, hour: 23 }],
  ['такси в 3 ночи', { quoteGel: null, hour: 3 }],
  ['he wants $30', { quoteGel: null, hasForeignCurrency: true }],
])('reads %j', (text, expected) => {
  expect(readFigures(text)).toMatchObject(expected);
});
