import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeIntegers, encodeIntegers } from './varint';

test('any 32-bit integers survive a round trip through a UTF-8 file', () => {
  const property = fc.property(fc.array(fc.integer()), (values) => {
    const fileBytes = Buffer.from(encodeIntegers(values), 'utf8');
    expect(decodeIntegers(fileBytes.toString('utf8'))).toEqual(values);
  });
  fc.assert(property, { seed: 112 });
});

test('three small integers take one character', () => {
  expect(encodeIntegers([-14, 0, 14])).toHaveLength(1);
});
