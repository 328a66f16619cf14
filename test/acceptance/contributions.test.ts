import { pack } from '@travel-safety/content/pack';
import { expect, test } from 'vitest';
import { completeSignIn } from '../support/account-app';
import { ANNA_EMAIL } from '../support/accounts';
import {
  createContributor,
  createImage,
  getReviews,
  listContents,
  PASS_MINUTES,
  PLACE,
  REVIEW,
  saveContribution,
} from '../support/contributions';
import { expectUi, openApp, type TestApp } from '../support/open-app';

const SIGHT_PATH = `/?placeId=${REVIEW.poiId}`;

/** Opens `path` signed in to an account with Premium. `otherInstall` reads that account on the server. */
async function openAsContributor(path: string) {
  const app = await openApp({ path: `/sign-in?next=${encodeURIComponent(path)}` });
  const otherInstall = await createContributor(app.server, ANNA_EMAIL);
  await completeSignIn(app);
  return {
    ...app,
    otherInstall,
    expectServerContents: () => expectUi.poll(() => listContents(otherInstall)),
  };
}

async function longPressMap({ page }: TestApp, expectedUrl: RegExp) {
  await page.getByTestId('map-position').waitFor();
  await page.mouse.move(110, 260);
  await page.mouse.down();
  await expectUi(page).toHaveURL(expectedUrl);
  await page.mouse.up();
}

async function submitPlaceForm({ page, pressButton }: TestApp) {
  await page.getByLabel('Name', { exact: true }).fill(PLACE.name);
  await page.getByRole('radio', { name: 'Place to stay' }).click();
  await page.getByRole('radio', { name: '5 of 5 stars' }).click();
  await pressButton(/^Save$/);
}

async function deleteOpenEntry({ page, pressButton }: TestApp) {
  await pressButton('Delete');
  await page
    .getByRole('dialog', { name: /^Delete this/ })
    .getByRole('button', { name: 'Delete' })
    .click();
}

test('acceptance 12: an own place appears, changes and disappears on the map and the server', async () => {
  const app = await openAsContributor('/');
  const { page, pressButton, expectServerContents } = app;
  const pin = page.getByTestId('pin-ownPlace');

  await longPressMap(app, /my-places\/new/);
  await submitPlaceForm(app);
  await expectUi(pin).toBeVisible();
  await expectServerContents().toMatchObject([{ name: PLACE.name, category: 'stay', rating: 5 }]);

  await pin.tap({ force: true });
  await pressButton(/^Edit$/);
  await page.getByLabel('Name', { exact: true }).fill('Homestay');
  await pressButton(/^Save$/);
  await page.getByRole('heading', { name: 'Homestay' }).waitFor();
  await pressButton('Back');
  await expectUi(page.getByTestId('drawn-map')).toContainText('Homestay');
  await expectServerContents().toMatchObject([{ name: 'Homestay' }]);

  await pin.tap({ force: true });
  await deleteOpenEntry(app);
  await expectUi(page).toHaveURL('/');
  await expectUi(pin).toHaveCount(0);
  await expectServerContents().toEqual([]);
});

test('a long press leads a free user through the paywall and sign-in to the pressed point', async () => {
  const app = await openApp();
  await longPressMap(app, /paywall/);
  await app.pressButton(/^Buy/);
  await completeSignIn(app);
  await expectUi(app.page).toHaveURL(/my-places\/new\?lat=41\.\d+&lng=44\.\d+/);
  await app.pressButton('Back');
  await expectUi(app.page).toHaveURL('/');
});

test('a place added offline from My places waits, then syncs on reconnect', async () => {
  const app = await openAsContributor('/my-places');
  await app.setDevice({ isOnline: false });
  await app.pressButton('Add a place');
  await submitPlaceForm(app);
  await app.expectText('Waiting to upload');
  await app.setDevice({ isOnline: true });
  await app.expectText(/^Synced$/);
});

test('an invalid form names each problem', async () => {
  const { page, pressButton, expectText } = await openAsContributor('/my-places/new');
  await page.getByLabel('Note (optional)').fill('x'.repeat(501));
  await pressButton(/^Save$/);
  for (const error of ['Enter a name', 'Choose a category', 'from 1 to 5 stars', 'at most 500'])
    await expectText(error);
});

test('saving a corrected place hides the "Not saved" toast', async () => {
  const app = await openAsContributor('/my-places/new');
  await app.pressButton(/^Save$/);
  await app.expectText('Not saved');
  await submitPlaceForm(app);
  expect(await app.page.getByText('Not saved').count()).toBe(0);
});

test('after Premium ends she can still open and delete her place', async () => {
  const app = await openAsContributor('/my-places');
  await saveContribution(app.otherInstall, PLACE);
  await app.advanceMinutes(PASS_MINUTES + 1);
  await app.page.reload();
  await app.pressButton(PLACE.name);
  await deleteOpenEntry(app);
  await app.expectServerContents().toEqual([]);
});

test('a review’s draft survives the app being killed while the photo picker is open', async () => {
  const { page, server, pressButton } = await openAsContributor(SIGHT_PATH);
  const openPicker = async () =>
    (await Promise.all([page.waitForEvent('filechooser'), pressButton('Add photos')]))[0];
  await pressButton('Add review');
  await page.getByRole('radio', { name: '4 of 5 stars' }).click();
  await page.getByLabel('How was it?').fill(REVIEW.text);
  const buffer = await createImage().jpeg().toBuffer();
  await (await openPicker()).setFiles({ name: 'view.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('button', { name: 'Remove photo 1' }).waitFor();
  await openPicker();

  await page.goto(SIGHT_PATH);
  await pressButton('Finish your review');
  await pressButton(/^Save$/);
  const reader = await createContributor(server);
  await expectUi
    .poll(async () => (await getReviews(reader)).reviews)
    .toMatchObject([{ text: REVIEW.text, rating: 4, photoIds: [expectUi.any(String)] }]);
});

test('a blocked author’s review is hidden until she unblocks', async () => {
  const { page, server, pressButton, expectText } = await openApp({ premium: 'active' });
  await saveContribution(await createContributor(server), REVIEW);
  await page.goto(SIGHT_PATH);
  await pressButton('Report or block');
  await page.getByRole('switch', { name: 'Block the author' }).click();
  await pressButton(/^Block$/);
  await expectText('No reviews to show yet');

  await page.goto('/reviews/blocked');
  await pressButton('Unblock');
  await expectText('You have blocked nobody');
  await page.goto(SIGHT_PATH);
  await expectText(REVIEW.text);
});

test('offline, place details show for 24 h and then ask her to connect', async () => {
  const { page, setDevice, advanceMinutes, expectText } = await openApp({
    premium: 'active',
    path: SIGHT_PATH,
  });
  await expectText('Good to know');
  await setDevice({ isOnline: false });
  await advanceMinutes(23 * 60);
  await page.goto(SIGHT_PATH);
  await expectText('Good to know');
  await advanceMinutes(2 * 60);
  await expectText('Connect to the internet');
  await expectUi(page.getByText('Good to know')).toHaveCount(0);
});

test('a free user gets a clinic’s phone number above the locked row', async () => {
  const clinic = pack.places.find(({ category, phone }) => category === 'clinic24' && phone);
  const { page } = await openApp({ path: `/?placeId=${clinic.id}` });
  await expectUi(page.getByRole('dialog')).toContainText(/\+995.*With Premium/);
});
