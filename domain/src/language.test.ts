import { expect, test } from 'vitest';
import { selectLanguage } from './language';

test.each([
  [['ka-GE'], 'ka'],
  [['uk-UA', 'ru-RU', 'en'], 'ru'],
  [['kab-DZ'], 'en'],
  [[], 'en'],
])('device languages %j select %s', (languageTags, expected) => {
  expect(selectLanguage(languageTags)).toBe(expected);
});
