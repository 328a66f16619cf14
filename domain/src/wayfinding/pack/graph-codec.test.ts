import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeGraphTile, encodeGraphTile, WAY_KINDS } from './graph-codec';
import { toGridPoint } from './grid';

const origin = toGridPoint({ lat: 41.7, lng: 44.8 });
// Few distinct values, so that edges share nodes and attributes.
const offset = fc.constantFrom(0, 5, 700);
const edge = fc.record({
  kind: fc.constantFrom(WAY_KINDS[0], WAY_KINDS.at(-1)),
  isSecluded: fc.boolean(),
  nightScore: fc.constantFrom(1, 5),
  nameIndex: fc.constantFrom(-1, 0, 8000),
  componentId: fc.constantFrom(-1, 0),
  lengthM: fc.nat(5000),
  coordinates: fc
    .array(fc.tuple(offset, offset), { minLength: 2 })
    .map((points) => points.flatMap(([x, y]) => [origin.x + x, origin.y + y])),
});

test('any edges survive a round trip', () => {
  const property = fc.property(fc.array(edge), (edges) => {
    expect(decodeGraphTile(encodeGraphTile(edges, origin), origin)).toEqual(edges);
  });
  fc.assert(property, { seed: 112 });
});
