import { readdirSync } from 'node:fs';
import { test } from 'vitest';
import { expectUi, openApp } from '../support/open-app';
import { REPOSITORY_ROOT } from '../support/run-expo';

const CHUNK_DIRECTORY = `${REPOSITORY_ROOT}dev/browser/dist/_expo/static/js/web`;

test('the browser preloads every chunk, so the Map opens for the first time offline', async () => {
  const { page, openTab } = await openApp({ path: '/help', device: { isOnline: false } });
  const countLoadedChunks = () =>
    page.evaluate(
      () => performance.getEntriesByType('resource').filter(({ name }) => name.endsWith('.js')).length,
    );
  await expectUi.poll(countLoadedChunks).toBe(readdirSync(CHUNK_DIRECTORY).length);

  await page.context().setOffline(true);
  await openTab('Map');
  await expectUi(page.getByTestId('drawn-map')).toBeVisible();
});
