import { expect, test } from 'vitest';
import { hyphenateText } from './hyphenate';

test.each([
  ['საავადმყოფო', 'საა-ვად-მყოფო'],
  ['უსაფრთხოების', 'უსაფ-რთხო-ე-ბის'],
  ['Безопасности', 'Безо-пас-ности'],
  ['Tsinamdzghvrishvili', 'Tsinamdzghvri-shvili'],
  ['консульство', 'кон-суль-ство'],
  ['полицейский', 'поли-цей-ский'],
])('%s breaks as %s', (word, expected) => {
  expect(hyphenateText(word).replaceAll('\u00AD', '-')).toBe(expected);
});

test.each(['პოლიცია', 'больница', 'accommodation', '+995555123456'])('%s stays whole', (text) => {
  expect(hyphenateText(text)).toBe(text);
});
