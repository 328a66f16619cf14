import { describe, expect, test } from 'vitest';
import { DURESS_PIN, getPagePath, PIN, startCheckIn, startGuardedCheckIn } from '../support/check-ins';

/** Raises an alert, runs `endFirstCheckIn`, then confirms a second check-in late and without a PIN. */
async function confirmSecondCheckIn(endFirstCheckIn) {
  const { server, checkIn } = await startGuardedCheckIn();
  await server.advanceAndSend(15);
  await endFirstCheckIn({ server, checkIn });
  await server.install.put('/v1/check-in-pin', { newPin: null });
  const secondCheckIn = await startCheckIn(server.install);
  await server.advanceAndSend(0);
  await server.advanceAndSend(15);
  await secondCheckIn.confirm();
  await server.advanceAndSend(0);
  return { server, messages: server.listMessages() };
}

describe.each([
  ['a PIN reset', ({ server }) => server.install.post('/v1/check-in-pin/reset')],
  ['the duress PIN', ({ checkIn }) => checkIn.confirm(DURESS_PIN)],
])('after %s, confirming a second check-in', (_name, endFirstCheckIn) => {
  test('sends the link of the first alert in place of an all-clear', async () => {
    const { server, messages } = await confirmSecondCheckIn(endFirstCheckIn);
    expect(messages.at(-1)).toContain(
      `does not end this other alert: ${server.url}${getPagePath(messages[0])}`,
    );
  });

  test('shows no all-clear on its page', async () => {
    const { server, messages } = await confirmSecondCheckIn(endFirstCheckIn);
    const page = await server.anonymous.get(getPagePath(messages.at(-2)));
    expect(page.body).toContain('Another alert is still active');
  });
});

test('after the real PIN, confirming a second check-in sends an all-clear', async () => {
  const { messages } = await confirmSecondCheckIn(({ checkIn }) => checkIn.confirm(PIN));
  expect(messages.at(-1)).toContain('The alert is over.');
});
