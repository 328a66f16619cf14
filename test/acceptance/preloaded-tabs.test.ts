import { getAssistantUsageEndpoint } from '@travel-safety/domain/api/assistant';
import { getPinStatusEndpoint } from '@travel-safety/domain/api/check-in-pin';
import { expect, test } from 'vitest';
import { expectUi, openApp } from '../support/open-app';

/** Stays on the Map until Profile, the last tab to be preloaded, is mounted. */
async function openPreloadedApp() {
  const app = await openApp();
  await app.page.getByText('Get Premium').first().waitFor({ state: 'attached' });
  const countRequests = async (path: string) => {
    const urls = await app.page.evaluate(() =>
      performance.getEntriesByType('resource').map(({ name }) => name),
    );
    return urls.filter((url) => url.endsWith(path)).length;
  };
  return { ...app, countRequests };
}

test('a preloaded tab is hidden from screen readers', async () => {
  const { page } = await openPreloadedApp();
  await expectUi(page.getByLabel('Your question')).toBeAttached();
  await expectUi(page.getByRole('textbox', { name: 'Your question' })).toHaveCount(0);
});

test("the Map's controls cannot take keyboard focus from another tab", async () => {
  const { page, openTab } = await openPreloadedApp();
  await openTab('Help');
  const hereReading = page.getByTestId('here-reading');
  await hereReading.focus();
  await expectUi(hereReading).not.toBeFocused();
});

test.each([
  ['Guardian', getAssistantUsageEndpoint.path],
  ['Profile', getPinStatusEndpoint.path],
])('the %s tab requests %s only once it is opened', async (tabName, path) => {
  const { countRequests, openTab } = await openPreloadedApp();
  await openTab('Help');
  expect(await countRequests(path)).toBe(0);
  await openTab(tabName);
  await expectUi.poll(() => countRequests(path)).toBe(1);
});
