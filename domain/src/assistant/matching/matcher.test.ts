import { expect, test } from 'vitest';
import { createMatcher } from './matcher';
import { tokenizeText } from './tokenize';

function isMatch(phrases, text) {
  const findMatches = createMatcher({
    concepts: [{ id: 'concept', phrases: { en: '', ka: '', ru: '', ...phrases } }],
    wordClasses: { VEHICLE: { en: 'car taxi', ka: '', ru: '' } },
    knownWords: { en: 'cooking', ka: '', ru: '' },
  });
  return findMatches(tokenizeText(text)).length > 0;
}

test.each([
  ['old town|city', 'the old city', 'the old market'],
  ['follow*', 'following', 'unfollow'],
  ['*follow*', 'unfollowed', 'fallow'],
  ['lost .. bag', 'lost my red bag', 'lost it. my bag'],
  ['door + locked', 'he locked the door', 'the door'],
  ['^ help $', 'oh, help!', 'help me plan'],
  ['VEHICLE stopped', 'the taxi stopped', 'the rain stopped'],
  ['# lari', '50lari', 'some lari'],
])('the phrase "%s" matches "%s" and not "%s"', (phrase, matchingText, otherText) => {
  expect(isMatch({ en: phrase }, matchingText)).toBe(true);
  expect(isMatch({ en: phrase }, otherText)).toBe(false);
});

test.each(['chokign', 'chking', 'chokling', 'choling', 'CHOOOOKING'])('"%s" matches "choking"', (text) => {
  expect(isMatch({ en: 'choking' }, text)).toBe(true);
});

test('a known word is not corrected', () => {
  expect(isMatch({ en: 'choking' }, 'cooking')).toBe(false);
});

test.each(['ᲬᲧᲐᲚᲨᲘ', 'tsqalshi', 'wyalSi', 'cyalshi', "ts'q'alshi"])('"%s" matches წყალში', (text) => {
  expect(isMatch({ ka: 'წყალში' }, text)).toBe(true);
});

test.each(['muzhchina', 'mujchina', 'muj4ina', 'МУЖЧИНА'])('"%s" matches мужчина', (text) => {
  expect(isMatch({ ru: 'мужчина' }, text)).toBe(true);
});

test.each([
  [{ ka: 'ვსუნთქავ' }, 'ვსუნტკავ'],
  [{ ru: 'помогите' }, 'памагити'],
  [{ ru: 'ограбили' }, 'agrabili'],
])('%o matches "%s", which differs in confusable letters only', (phrases, text) => {
  expect(isMatch(phrases, text)).toBe(true);
});

test('a corrected word matches a stem that is too short for correction', () => {
  expect(isMatch({ en: 'bad driv*, the driver' }, 'bad dirver')).toBe(true);
});
