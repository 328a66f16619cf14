import { createLiveShareStore } from '@travel-safety/app/src/state/live-share-store';
import { createLocationStore } from '@travel-safety/app/src/state/location-store';
import { createSosStore } from '@travel-safety/app/src/state/sos-store';
import { expect, test } from 'vitest';
import { waitUntil } from '../support/check-ins';
import { NINO } from '../support/sample-contacts';
import { startTestPhone } from '../support/test-phone';

async function shareLocation(device = {}) {
  const phone = await startTestPhone();
  phone.setDevice(device);
  await phone.getState(createSosStore).shareLocation(NINO);
  const links = phone.composedTexts[0].match(/^http.*$/gm)!;
  const listStatuses = () => phone.getState(createLiveShareStore).shares.map(({ status }) => status);
  return {
    ...phone,
    links,
    readPage: async () => (await phone.server.anonymous.get(new URL(links[1]).pathname)).body,
    stopShare: () => phone.getState(createLiveShareStore).stopShare(),
    waitForStatuses: (expected: string[]) => waitUntil(() => expect(listStatuses()).toEqual(expected)),
  };
}

async function startLiveShare(device = {}) {
  const phone = await shareLocation(device);
  await phone.waitForStatuses(['live']);
  return phone;
}

test('the map link comes before the live link', async () => {
  const { links } = await startLiveShare();
  expect(links).toEqual([expect.stringContaining('41.6934%2C44.8015'), expect.stringContaining('/l/')]);
});

test('offline, the message has only the map link', async () => {
  const { links } = await shareLocation({ isOnline: false });
  expect(links).toHaveLength(1);
});

test('a share that the server has not received is reported, then retried', async () => {
  const phone = await shareLocation({ packetLoss: 'requests' });
  await phone.waitForStatuses(['unregistered']);
  phone.setDevice({ packetLoss: 'none' });
  phone.enterForeground();
  await phone.waitForStatuses(['live']);
});

test('a share keeps updating after a restart', async () => {
  const phone = await startLiveShare();
  phone.restartApp();
  phone.setDevice({ position: { lat: 41.7012, lng: 44.7934 } });
  phone.server.clock.advanceMinutes(2);
  await phone.getState(createLocationStore).acquireFix();
  phone.enterForeground();
  await waitUntil(async () => expect(await phone.readPage()).toContain('41.7012'));
});

test('a second message reuses the running link', async () => {
  const phone = await startLiveShare();
  await phone.getState(createSosStore).shareLocation(NINO);
  expect(phone.composedTexts[1]).toContain(phone.links[1]);
});

test('a stop with no signal is reported as outstanding, and sent after a restart', async () => {
  const phone = await startLiveShare();
  phone.setDevice({ isOnline: false });
  await phone.stopShare();
  await phone.waitForStatuses(['stop-failed']);
  phone.restartApp();
  phone.setDevice({ isOnline: true });
  phone.enterForeground();
  await waitUntil(async () => expect(await phone.readPage()).toContain('Location sharing has ended'));
});

test.each([0, 90, -90])(
  'a share lasts one hour on a phone whose clock is %i min out',
  async (clockSkewMinutes) => {
    const phone = await startLiveShare({ clockSkewMinutes });
    phone.server.clock.advanceMinutes(58);
    await phone.getState(createLiveShareStore).syncShares();
    await phone.waitForStatuses(['live']);
    phone.setDevice({ isOnline: false });
    phone.server.clock.advanceMinutes(3);
    phone.enterForeground();
    await phone.waitForStatuses([]);
  },
);
