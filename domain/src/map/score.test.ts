import { expect, test } from 'vitest';
import { getScoreWord } from './score';

test.each([
  ['named-evidence', 'Very safe'],
  ['little-information', 'Little information'],
])('a 5 that rests on %s reads "%s"', (evidence, expected) => {
  expect(getScoreWord({ dayScore: 5, evidence }, 'day', 'en')).toBe(expected);
});
