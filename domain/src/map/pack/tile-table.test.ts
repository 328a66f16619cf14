import { expect, test } from 'vitest';
import { createTileTable, getTileText } from './tile-table';
import { encodeIntegers } from './varint';

// The first tile's text equals the encoded column of the second.
const tiles = [
  { column: 7, row: 1, text: encodeIntegers([27_000]) },
  { column: 27_000, row: 1, text: encodeIntegers([1, 2, 3, 4]) },
  { column: 7, row: 2, text: encodeIntegers([5]) },
];
const table = createTileTable(tiles);

test.each(tiles)('returns the text of column $column, row $row', ({ column, row, text }) => {
  expect(getTileText(table, column, row)).toBe(text);
});

test.each([
  { column: 8, row: 1 },
  { column: 7, row: 3 },
])('returns no text for the missing tile at column $column, row $row', ({ column, row }) => {
  expect(getTileText(table, column, row)).toBe('');
});
