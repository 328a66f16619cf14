import { expect, test } from 'vitest';
import { foldText } from './normalize';

test.each([
  ['Mtavruli', 'ᲗᲑᲘᲚᲘᲡᲘ', 'თბილისი'],
  ['Cyrillic', 'Чёрный', 'черный'],
  ['accented Latin', 'Türkiye', 'turkiye'],
])('%s input folds to ordinary lower-case letters', (_script, text, expected) => {
  expect(foldText(text)).toBe(expected);
});
