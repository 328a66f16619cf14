import { expect, test } from 'vitest';
import { startCheckIn, startCheckInServer } from '../../support/check-ins';
import { grantLapsedPremium } from '../../support/premium';

test('a check-in alerts the contact of a lapsed, signed-out user', async () => {
  const { install, advanceAndSend, listMessages } = await startCheckInServer();
  await grantLapsedPremium(install);
  await startCheckIn(install);
  await advanceAndSend(15);
  expect(listMessages()).toEqual([expect.stringContaining("hasn't checked in")]);
});
