import { pack } from '@travel-safety/content/pack';
import { expect, test } from 'vitest';
import { countCoveredLabels } from '../support/covered-labels';
import { expectUi, openApp, type OpenAppOptions } from '../support/open-app';

// No pin is within a finger's width of either position while the map shows only the metro.
const IN_SOLOLAKI = { lat: 41.6905, lng: 44.796 };
const IN_THE_STEPPE = { lat: 41.45, lng: 45.7 };
const SCORE_FILLS = { 1: '#C2261F', 2: '#EE8A34', 3: '#F2CB45', 4: '#8CC56B', 5: '#1B7F4E' };

const sololaki = pack.zones.find(({ id }) => id === 'tbilisi-sololaki');

async function openMap(options: OpenAppOptions = {}) {
  const app = await openApp({ ...options, device: { position: IN_SOLOLAKI, ...options.device } });
  const { page } = app;
  await page.getByTestId('drawn-map').waitFor();
  async function getPositionPoint() {
    const { x, y, width, height } = await page.getByTestId('map-position').boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }
  async function tapCurrentPosition() {
    await page.getByRole('checkbox', { name: 'Metro' }).click();
    const { x, y } = await getPositionPoint();
    await page.touchscreen.tap(x, y);
  }
  return {
    ...app,
    getPositionPoint,
    tapCurrentPosition,
    sheet: page.getByRole('dialog'),
    hereReading: page.getByTestId('here-reading'),
  };
}

test('acceptance 1: Night changes the zone colours to their night scores', async () => {
  const { page } = await openMap();
  const badge = page.getByTestId(`score-${sololaki.id}`);
  await expectUi(badge).toHaveAttribute('fill', SCORE_FILLS[sololaki.dayScore]);
  const dayFills = await page.getByTestId('zone-fills').innerHTML();

  await page.getByRole('radio', { name: 'Night' }).click();
  await expectUi(badge).toHaveAttribute('fill', SCORE_FILLS[sololaki.nightScore]);
  expect(await page.getByTestId('zone-fills').innerHTML()).not.toBe(dayFills);
});

test('acceptance 2: offline, a tap inside a zone shows its name and score', async () => {
  const { sheet, tapCurrentPosition } = await openMap({ device: { isOnline: false } });
  await tapCurrentPosition();
  await expectUi(sheet.getByRole('heading')).toHaveText(sololaki.name.en);
  await expectUi(sheet).toContainText(`By day · ${sololaki.dayScore} of 5`);
});

test('acceptance 3: a tap more than 1 km from every zone has no rating', async () => {
  const { sheet, tapCurrentPosition } = await openMap({ device: { position: IN_THE_STEPPE } });
  await tapCurrentPosition();
  await expectUi(sheet.getByRole('heading')).toHaveText('No rating for this area');
});

test('a winter evening is already dark, and the map turns to night by itself at 21:00', async () => {
  const { page, hereReading, advanceMinutes } = await openMap({
    serverOptions: { startTime: '2027-01-08T20:30:00+04:00' },
  });
  await expectUi(hereReading).toContainText('It is already dark');
  await expectUi(page.getByRole('radio', { name: 'Day' })).toBeChecked();
  await advanceMinutes(30);
  await expectUi(page.getByRole('radio', { name: 'Night' })).toBeChecked();
});

test('a choice of Day at night has expired by the next night', async () => {
  const { page, advanceMinutes } = await openMap({
    serverOptions: { startTime: '2027-01-08T23:00:00+04:00' },
  });
  await page.getByRole('radio', { name: 'Day' }).check();
  await advanceMinutes(24 * 60);
  await expectUi(page.getByRole('radio', { name: 'Night' })).toBeChecked();
});

test('abroad, the map opens on Tbilisi', async () => {
  const { page, hereReading } = await openMap({ device: { position: { lat: 51.5, lng: -0.1 } } });
  await expectUi(hereReading).toContainText('You are outside Georgia');
  await expectUi(page.getByTestId(/^score-tbilisi-/).first()).toBeVisible();
});

test('a link into an occupied territory warns against travel', async () => {
  const { sheet } = await openMap({ path: '/?lat=43&lng=41.02' });
  await expectUi(sheet).toContainText('Do not travel here');
});

test("a tap on a linked clinic's pin shows it, and its number dials", async () => {
  const clinic = pack.places.find(({ category, phone }) => category === 'clinic24' && phone);
  const { page, sheet, waitForDeviceEvent } = await openMap({ path: `/?placeId=${clinic.id}` });
  await page.getByRole('checkbox', { name: '24/7 clinic' }).click();
  await sheet.getByRole('button', { name: 'Close' }).click({ trial: true });
  const marker = await page.getByTestId('map-selection').boundingBox();
  await sheet.getByRole('button', { name: 'Close' }).click();

  await page.touchscreen.tap(marker.x + marker.width / 2, marker.y + marker.height);
  await expectUi(sheet.getByRole('heading').first()).toHaveText(clinic.name.en);
  await sheet.getByRole('button', { name: 'Call' }).click();
  expect(await waitForDeviceEvent('dialler')).toMatchObject({ target: clinic.phone });
});

test('the prerendered sheet is hidden from screen readers', async () => {
  const { page, sheet } = await openMap();
  await expectUi(page.getByText('Why this score?')).toBeAttached();
  await expectUi(sheet).toHaveCount(0);
});

test('a drag pans the map and opens no sheet', async () => {
  const { page, sheet, getPositionPoint } = await openMap();
  const start = await getPositionPoint();
  await page.mouse.move(100, 300);
  await page.mouse.down();
  await page.mouse.move(200, 300, { steps: 10 });
  await page.mouse.up();
  await expectUi.poll(async () => (await getPositionPoint()).x - start.x).toBeGreaterThan(60);
  await expectUi(sheet).toBeHidden();
});

test('a pinch zooms in', async () => {
  const { page, expectText } = await openMap();
  await expectText(/^200 m/);
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type: string, offsets: number[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: 195 + offset, y: 300 })),
    });
  await sendTouches('touchStart', [-20, 20]);
  for (let spread = 30; spread <= 160; spread += 10) await sendTouches('touchMove', [-spread, spread]);
  await sendTouches('touchEnd', []);
  await expectText(/^(20|50) m/);
});

test('a double tap zooms in and leaves no sheet', async () => {
  const { page, sheet, expectText } = await openMap({ device: { position: IN_THE_STEPPE } });
  await expectText(/^1\skm/);
  // The page's clock stands still, so the two taps are a double tap however slow the machine is.
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.mouse.dblclick(150, 300);
  await page.clock.resume();
  await expectText(/^500\sm/);
  await expectUi(sheet).toBeHidden();
});

test('the marker of a tap on a label does not cover that label', async () => {
  const { page } = await openMap();
  await page.getByRole('checkbox', { name: 'Metro' }).click();
  const { x, y, width, height } = await page.getByTestId(`score-${sololaki.id}`).boundingBox();
  await page.touchscreen.tap(x + width / 2, y + height);
  expect(await countCoveredLabels(page)).toBe(0);
});

test('away from every zone, the map opens wide enough to show the nearest town', async () => {
  const { page } = await openMap({ device: { position: { lat: 43.075, lng: 42.715 } } });
  await expectUi(page.getByTestId('score-mestia')).toBeInViewport();
});
