import { expect, test } from 'vitest';
import { mapLink } from './map-link';

test('the link has decimal points and an encoded comma', () => {
  expect(mapLink({ lat: 41.6934, lng: 44.8015 })).toBe(
    'https://www.google.com/maps/search/?api=1&query=41.6934%2C44.8015',
  );
});

test('a coordinate near zero is not written in exponent notation', () => {
  expect(mapLink({ lat: 51.47780000001, lng: -1e-9 })).toMatch(/query=51\.4778%2C0$/);
});
