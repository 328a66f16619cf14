import { loadAtlas } from '@travel-safety/app/src/state/atlas-loader';
import { createAtlasStore } from '@travel-safety/app/src/state/atlas-store';
import { createLocationStore } from '@travel-safety/app/src/state/location-store';
import { createSosStore } from '@travel-safety/app/src/state/sos-store';
import { expect, test } from 'vitest';
import { NINO } from '../support/sample-contacts';
import { PLAN, startTestPhone } from '../support/test-phone';

const DESCRIPTION = 'Freedom Square, Tbilisi';
const CONTACT = { ...NINO, lang: 'en' };

async function fetchEnglishPage(url: string) {
  return (await fetch(`${url}?lang=en`)).text();
}

async function startPhoneWithAtlas() {
  const phone = await startTestPhone();
  const atlas = await loadAtlas(phone.getContext());
  await phone.getState(createLocationStore).acquireFix();
  return { ...phone, atlas };
}

test('the SOS message has the description once the atlas is loaded', async () => {
  const phone = await startPhoneWithAtlas();
  await phone.getState(createSosStore).shareLocation(CONTACT);
  expect(phone.composedTexts[0]).toContain(`\n${DESCRIPTION}`);
});

test('SOS does not load the atlas', async () => {
  const phone = await startTestPhone();
  await phone.getState(createSosStore).shareLocation(CONTACT);
  expect(phone.composedTexts[0]).not.toContain(DESCRIPTION);
  expect(phone.getState(createAtlasStore).atlas).toBeNull();
});

test('the SOS message has its coordinates when the street data is damaged', async () => {
  const phone = await startPhoneWithAtlas();
  phone.atlas.streetGraph = null;
  await phone.getState(createSosStore).shareLocation(CONTACT);
  expect(phone.composedTexts[0]).toContain('41.6934');
});

test("the contact's alert page has the description", async () => {
  const { server, getCheckInState } = await startPhoneWithAtlas();
  await getCheckInState().startCheckIn(PLAN);
  await server.advanceAndSend(PLAN.minutes);
  const pageUrl = /http\S+\/a\/\S+/.exec(server.listMessages(NINO)[0])[0];
  expect(await fetchEnglishPage(pageUrl)).toContain(DESCRIPTION);
});

test('the live page has the description', async () => {
  const phone = await startPhoneWithAtlas();
  await phone.getState(createSosStore).shareLocation(CONTACT);
  phone.enterForeground();
  const pageUrl = phone.composedTexts[0].split('\n').at(-1);
  await expect.poll(() => fetchEnglishPage(pageUrl), { timeout: 20_000 }).toContain(DESCRIPTION);
});
