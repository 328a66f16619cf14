import { expect, onTestFinished, test } from 'vitest';
import { launchChromium } from '../support/launch-chromium';
import { inspectPage } from '../support/screens/inspect-page';
import { listUntranslatedTexts } from '../support/screens/untranslated-text';

const DEFECTIVE_PAGE = `
  <div style="width: 20px; overflow: hidden">Clipped</div>
  <div style="width: 30px; overflow-wrap: break-word">Unbreakable</div>
  <div role="button" style="height: 40px">Small</div>
  <div role="button" style="height: 48px"></div>
  <div tabindex="0" style="cursor: pointer">Roleless</div>
  <div style="height: 50px; overflow: auto"><div style="height: 99px">Low</div></div>
  <div style="position: fixed; right: 0; bottom: 0">Hidden</div>
  <div data-testid="sos-button" style="position: fixed; right: 0; bottom: 0; width: 64px; height: 64px"></div>
  <div style="position: fixed; right: 28px; bottom: 28px; width: 8px; height: 8px"></div>`;

test('the page inspection reports each kind of defect', async () => {
  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  const page = await browser.newPage();
  await page.setContent(DEFECTIVE_PAGE);
  expect((await page.evaluate(inspectPage)).defects).toEqual([
    'clipped text: "Clipped"',
    'broken word: "Unbreakable"',
    'small target: "Small"',
    expect.stringMatching(/^no label/),
    'no role: "Roleless"',
    'no room to scroll: "Low"',
    'SOS is covered',
    'under SOS: "Hidden"',
  ]);
});

test('an English word counts as untranslated, and a proper name does not', () => {
  expect(listUntranslatedTexts(['Подключить Premium', 'Нажмите Send'])).toEqual(['Нажмите Send']);
});
