import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeIntegers, encodeIntegers } from './varint';

test('any 32-bit integers survive a round trip through printable ASCII', () => {
  const property = fc.property(fc.array(fc.integer()), (values) => {
    const text = encodeIntegers(values);
    expect(text).toMatch(/^[ -~]*$/);
    expect(decodeIntegers(text)).toEqual(values);
  });
  fc.assert(property, { seed: 112 });
});
