import { expect, test } from 'vitest';
import { listInternationalLines } from './international-lines';

test('a toll-free number is not offered to a contact abroad', () => {
  const emergencyLines = [{ phone: '+448081570123' }, { phone: '+442079460123' }];
  const lines = listInternationalLines({ missions: [], emergencyLines });
  expect(lines.map(({ displayNumber }) => displayNumber)).toEqual(['+44 20 7946 0123']);
});
