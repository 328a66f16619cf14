import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LANGUAGES } from '../../language';
import { decodeName, encodeName } from './name-codec';

test.each(LANGUAGES)('any name survives a round trip through ASCII in %s', (lang) => {
  const names = fc.string({ unit: fc.constantFrom(...' !%09?@AZaz\\АЯяёაჰჷ№–😀') });
  const property = fc.property(names, (name) => {
    const text = encodeName(name, lang);
    expect(text).toMatch(/^\p{ASCII}*$/u);
    expect(decodeName(text, lang)).toBe(name);
  });
  fc.assert(property, { seed: 112 });
});

test.each([
  ['ka', '9 აპრილის ქუჩა'],
  ['ru', 'улица 9 Апреля'],
] as const)('a name in the alphabet of %s takes one character for each letter', (lang, name) => {
  expect(encodeName(name, lang)).toHaveLength(name.length);
});
