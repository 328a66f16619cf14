import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, vi } from 'vitest';
import { EMERGENCY_TEXT } from '../support/assistant';
import { expectUi, openApp, type OpenAppOptions } from '../support/open-app';
import { NINO } from '../support/sample-contacts';

async function openGuardian({ stored, ...options }: OpenAppOptions = {}) {
  const app = await openApp({
    path: '/guardian',
    stored: { 'guardian.hasConsent': true, ...stored },
    ...options,
  });
  const input = app.page.getByRole('textbox', { name: 'Your question' });
  async function sendMessage(text: string) {
    await input.fill(text);
    await app.pressButton(/^Send$/);
  }
  return { ...app, input, sendMessage };
}

test('acceptance 8: after 5 free questions the input is disabled and Upgrade opens the paywall', async () => {
  const { page, input, sendMessage, expectText, pressButton } = await openGuardian();
  for (const questionsLeft of [4, 3, 2, 1, 0]) {
    await sendMessage('Is Vake safe?');
    await expectText(`${questionsLeft} free question`);
  }
  await expectUi(input).toBeDisabled();
  await expectUi(input).not.toBeEditable();
  await pressButton('Upgrade');
  await expectUi(page).toHaveURL('/paywall');
});

test('offline and without consent, an emergency gets 112 and highlights SOS', async () => {
  const { page, sendMessage, pressButton, waitForDeviceEvent } = await openGuardian({
    stored: { 'guardian.hasConsent': false },
    device: { isOnline: false },
  });
  await sendMessage(EMERGENCY_TEXT);
  await expectUi(page.getByTestId('sos-button-highlighted')).toBeVisible();
  await pressButton('Call 112');
  expect(await waitForDeviceEvent('dialler')).toMatchObject({ target: '112' });
});

test('offline, the empty chat offers the guides in place of questions that would fail', async () => {
  const { page, expectText, pressButton } = await openGuardian({ device: { isOnline: false } });
  await expectText('Questions need internet');
  await expectUi(page.getByText('Try asking')).toHaveCount(0);
  await pressButton('Open the guides');
  await expectText('Check a taxi fare');
});

test("with no questions left, I'm in danger leads to sharing her location", async () => {
  const { pressButton, waitForDeviceEvent } = await openGuardian({
    stored: { 'guardian.freeQuestionsUsed': 5, contacts: [NINO] },
  });
  await pressButton("I'm in danger");
  await pressButton('Share location');
  expect(await waitForDeviceEvent('sms-composer')).toMatchObject({ target: NINO.phoneE164 });
});

test('after consent is withdrawn in Profile, a question waits for it again', async () => {
  const generateReply = vi.fn(async () => ({ ok: true, value: 'A reply.' }));
  const { page, input, openTab, sendMessage, pressButton, expectText } = await openGuardian({
    path: '/profile',
    serverOptions: { assistantEngine: { generateReply } },
  });
  await page.getByRole('switch', { name: 'Use the AI service' }).click();
  await openTab('Guardian');
  await sendMessage('Is Vake safe?');
  await pressButton('Cancel');
  await expectUi(input).toHaveValue('Is Vake safe?');

  await pressButton(/^Send$/);
  await pressButton('Agree and send');
  await expectText('A reply.');
  expect(generateReply).toHaveBeenCalledTimes(1);
});

test('a question whose response was lost outlives a restart and counts once', async () => {
  const { page, sendMessage, expectText, pressButton } = await openGuardian();
  await page.route('**/v1/assistant/questions', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await sendMessage('Is Vake safe?');
  await expectText('Assistant unavailable');
  await page.reload();
  await pressButton('Try again');
  await expectText('Vake: our estimate');
  await expectText('4 free questions left');
});

test("a reply's button opens the zone on the map", async () => {
  const { sendMessage, pressButton, expectText } = await openGuardian();
  await sendMessage('Is Vake safe?');
  await pressButton(/^Vake$/);
  await expectText('Why this score?');
});

test('a reply can be reported', async () => {
  const { server, sendMessage, pressButton, expectText } = await openGuardian();
  await sendMessage('Is Vake safe?');
  await pressButton('Report this reply');
  await pressButton('Send report');
  await expectText('· Reported');
  expect(await server.queryRows('SELECT reply FROM assistant_reports')).toHaveLength(1);
});

test('a cleared chat stays empty after a restart', async () => {
  const { page, pressButton, expectText } = await openGuardian();
  await pressButton('Which scams');
  await pressButton('Clear chat');
  await page.getByRole('dialog').getByRole('button', { name: 'Clear chat' }).click();
  await expectText('Try asking');
  await page.reload();
  await expectText('Try asking');
});

test('after a long chat, Call 112 is on screen and axe finds nothing serious', async () => {
  const { page, sendMessage, expectText } = await openGuardian({
    premium: 'active',
    viewport: { width: 320, height: 568 },
  });
  for (let km = 1; km <= 7; km++) {
    await sendMessage(`90 lari for ${km} km`);
    await expectText(`For ${km} km by day`);
  }
  await sendMessage(EMERGENCY_TEXT);
  await expectUi(page.getByRole('button', { name: 'Call 112' })).toBeInViewport({ ratio: 1 });
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);
});
