import { commonMessages } from '@travel-safety/app/src/i18n/common';
import { guardianMessages } from '@travel-safety/app/src/i18n/guardian';
import { sosMessages } from '@travel-safety/app/src/i18n/sos';
import { LANGUAGES, type Lang } from '@travel-safety/domain/language';
import axe from 'axe-core';
import { describe, expect, test } from 'vitest';
import { expectUi, openApp, type TestApp } from '../support/open-app';
import { findRoute, listRoutes } from '../support/routes';
import { SCENARIO_BUILDERS } from '../support/screens/catalogue';
import {
  applyDisplay,
  type Display,
  formatDisplay,
  listDisplays,
  SMALLEST_DISPLAY,
} from '../support/screens/displays';
import { inspectPage } from '../support/screens/inspect-page';
import { enterState } from '../support/screens/screen-state';
import { listUntranslatedTexts } from '../support/screens/untranslated-text';

const SCENARIO_TIMEOUT_MS = 600_000;
const { SCREENSHOT_DIRECTORY } = process.env;

async function listAxeViolations({ page }: TestApp) {
  const violations = await page.evaluate(async () => {
    const results = await window.axe.run({ resultTypes: ['violations'], iframes: false, preload: false });
    return results.violations;
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `axe ${id}: ${nodes[0].html}`);
}

async function listDefects(app: TestApp, lang: Lang, stateName: string, display: Display) {
  const { defects, texts, hasSosButton } = await app.page.evaluate(inspectPage);
  // The SOS sheet replaces the button.
  if (!hasSosButton && !stateName.startsWith('sos')) defects.push('SOS is missing');
  if (lang !== 'en') defects.push(...listUntranslatedTexts(texts).map((text) => `untranslated: "${text}"`));
  // Contrast rules are strictest for small text.
  if (display.fontScale === 1) defects.push(...(await listAxeViolations(app)));
  return defects;
}

test('the catalogue opens every route', () => {
  const routes = listRoutes();
  const openedRoutes = Object.values(SCENARIO_BUILDERS)
    .flatMap((buildScenario) => buildScenario('en').states)
    .map(({ path }) => path && findRoute(routes, path));
  expect(routes.filter((route) => !openedRoutes.includes(route))).toEqual([]);
});

test('the simulated text size scales font size and line height up to maxFontSizeMultiplier', async () => {
  const { page } = await openApp({ path: '/profile', device: { fontScale: 2 } });
  await expectUi(page.getByText('Add a contact')).toHaveCSS('font', /32px \/ 46px/);
  await expectUi(page.getByRole('heading', { name: 'Profile' })).toHaveCSS('font', /36.4px \/ 46.8px/);
});

test.each(LANGUAGES)(
  'in %s at double text size, both SOS actions are on the smallest screen',
  async (lang) => {
    const app = await openApp({ path: '/guides', lang });
    await applyDisplay(app, SMALLEST_DISPLAY);
    await app.pressSos();
    for (const title of [commonMessages[lang].call112, sosMessages[lang].share])
      await expectUi(app.page.getByRole('dialog').getByText(title)).toBeInViewport({ ratio: 1 });
  },
);

test('at 200% in Georgian, an emergency reply has Call 112 on the smallest screen', async () => {
  const app = await openApp({ path: '/guardian', lang: 'ka', stored: { 'guardian.freeQuestionsUsed': 5 } });
  await applyDisplay(app, SMALLEST_DISPLAY);
  await app.pressButton(guardianMessages.ka.inDanger);
  await expectUi(app.page.getByRole('button', { name: commonMessages.ka.call112 })).toBeInViewport({
    ratio: 1,
  });
});

describe.each(LANGUAGES)('in %s', (lang) => {
  test.each(Object.entries(SCENARIO_BUILDERS))(
    'the %s screens have no layout, accessibility or translation defect',
    async (_name, buildScenario) => {
      const { options, states } = buildScenario(lang);
      const displays = listDisplays(lang);
      const app = await openApp({ ...options, lang, colorScheme: displays[0].colorScheme });
      await app.page.evaluate(axe.source);
      // SOS is drawn before the navigator mounts.
      await app.page.getByRole('heading').or(app.page.getByRole('tab')).first().waitFor();

      for (const state of states) {
        await enterState(app, state);
        for (const display of displays) {
          const label = `${lang}-${formatDisplay(display)}/${state.name}`;
          await applyDisplay(app, display);
          const defects = await listDefects(app, lang, state.name, display);
          expect.soft(defects, `${label}: ${defects[0]}`).toEqual([]);
          if (SCREENSHOT_DIRECTORY)
            await app.page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${label}.png` });
        }
        await state.tearDown?.(app);
      }
    },
    SCENARIO_TIMEOUT_MS,
  );
});
