import { expect, test } from 'vitest';
import { transliterateText, transliterateForPronunciation } from './transliterate';

test.each([
  ['მცხეთა', 'mtskheta', 'мцхета'],
  ['ყაზბეგი', 'kazbegi', 'казбеги'],
  ['სიღნაღი', 'sighnaghi', 'сигнаги'],
  ['ერეკლე II', 'erekle II', 'эрекле II'],
  ['ბორჯომი', 'borjomi', 'борджоми'],
])('spells %s as road signs do', (georgian, latin, cyrillic) => {
  expect(transliterateText(georgian, 'latin')).toBe(latin);
  expect(transliterateText(georgian, 'cyrillic')).toBe(cyrillic);
});

test('treats Mtavruli as ordinary letters', () => {
  expect(transliterateText('თბილისი'.toUpperCase(), 'latin')).toBe('tbilisi');
});

test('marks ejectives for pronunciation', () => {
  expect(transliterateForPronunciation('წყალი, გთხოვთ', 'latin')).toBe('ts’q’ali, gtkhovt');
  expect(transliterateForPronunciation('პოლიცია', 'cyrillic')).toBe('п’олициа');
});
