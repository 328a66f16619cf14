import AxeBuilder from '@axe-core/playwright';
import { expect, onTestFinished, test } from 'vitest';
import { FREEDOM_SQUARE, getPagePath, startCheckIn, startCheckInServer } from '../support/check-ins';
import { launchChromium } from '../support/launch-chromium';

test('the contact and legal pages pass axe and fit 320 px, in light and dark', async () => {
  const server = await startCheckInServer();
  const travellerName = 'W'.repeat(60);
  const shareToken = 'a'.repeat(32);
  await startCheckIn(server.install, { travellerName, nationality: 'GB', note: 'Dinner', batteryPercent: 9 });
  await server.install.put(`/v1/location-shares/${shareToken}`, { lang: 'ru', location: FREEDOM_SQUARE });
  await server.advanceAndSend(15);
  const alertPath = getPagePath(server.listMessages()[0]);

  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  const page = await (await browser.newContext({ viewport: { width: 320, height: 640 } })).newPage();
  const variants = [
    [alertPath, 'light'],
    [`${alertPath}?lang=ka`, 'dark'],
    [`/l/${shareToken}`, 'light'],
    ['/privacy?lang=ka', 'light'],
    ['/terms?lang=ru', 'dark'],
  ] as const;
  for (const [path, colorScheme] of variants) {
    await page.emulateMedia({ colorScheme });
    await page.goto(server.url + path);
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  }
});
