import { createDeviceStore } from '@travel-safety/app/src/state/device-store';
import { createContactsStore } from '@travel-safety/app/src/state/contacts-store';
import { createSettingsStore } from '@travel-safety/app/src/state/settings-store';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { createMemoryStorage, createTestContext } from '../support/memory-services';
import { NINO } from '../support/sample-contacts';

test.each(['{"version":1,"val', '{"version":1,"value":"xx"}', 'null'])(
  'the damaged value %s loses only its own key',
  (damagedText) => {
    const storage = createMemoryStorage();
    storage.set('contacts', JSON.stringify({ version: 1, value: [NINO] }));
    storage.set('settings.isOnboarded', JSON.stringify({ version: 1, value: true }));
    storage.set('settings.lang', damagedText);

    const { getStore } = createTestContext({ storage, deviceLanguageTags: ['ru'] });

    expect(getStore(createSettingsStore).getState()).toMatchObject({ lang: 'ru', isOnboarded: true });
    expect(getStore(createContactsStore).getState().contacts).toEqual([NINO]);
  },
);

test('an older value passes through each migration in order', () => {
  const deviceStore = createDeviceStore(createMemoryStorage());
  deviceStore.write({ name: 'count', version: 1, schema: z.string() }, '7');
  const migrations = { 1: Number, 2: (count) => [count] };
  expect(deviceStore.read({ name: 'count', version: 3, schema: z.array(z.number()), migrations })).toEqual([
    7,
  ]);
});
