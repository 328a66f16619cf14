import { test } from 'vitest';
import { expectUi, openApp } from '../support/open-app';

async function openFareChecker(kmText: string) {
  const app = await openApp({ path: '/guides' });
  await app.pressButton('Check a taxi fare');
  await app.page.getByRole('radio', { name: 'Day' }).click();
  await app.page.getByLabel('Distance, km').fill(kmText);
  return { ...app, enterQuote: (text: string) => app.page.getByLabel('Price asked').fill(text) };
}

test('acceptance 11: a quote at 3 times the expected fare for 20 km is flagged too high', async () => {
  const app = await openFareChecker('20');
  const expectedGel = parseFloat(await app.page.getByTestId('expected-fare').innerText());
  await app.enterQuote((3 * expectedGel).toFixed(2));
  await expectUi(app.page.getByRole('alert')).toContainText('Too high');
});

test('an amount is accepted with a comma, a lari sign or a currency code', async () => {
  // The limit for 4.15 km is 12.51 GEL.
  const app = await openFareChecker('4,15');
  for (const text of ['12,5', '12.50 ₾', ' 12.5 GEL ']) {
    await app.enterQuote('12.52');
    await app.expectText('Too high');
    await app.enterQuote(text);
    await app.expectText('Looks reasonable');
  }
});

test('an invalid amount is refused with its cause', async () => {
  const app = await openFareChecker('20');
  for (const [text, expected] of [
    ['abc', 'Use digits'],
    ['-5', 'cannot be negative'],
    ['', 'Enter a number'],
  ]) {
    await app.enterQuote(text);
    await app.pressButton('Check the fare');
    await app.expectText(expected);
  }
});
