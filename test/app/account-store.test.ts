import { createContactsStore } from '@travel-safety/app/src/state/contacts-store';
import { createDraftStore } from '@travel-safety/app/src/state/contributions/draft-store';
import { deliverPurchase } from '@travel-safety/app/src/state/deliver-purchase';
import { createEntitlementStore } from '@travel-safety/app/src/state/entitlement-store';
import { expect, test } from 'vitest';
import { ANNA_EMAIL } from '../support/accounts';
import { createContributor, createImage, PLACE, REVIEW } from '../support/contributions';
import { startSignedInPhone } from '../support/memory-phone';
import { createSandboxReceipt } from '../support/premium';
import { NINO } from '../support/sample-contacts';
import { startTestServer } from '../support/test-server';

const COUNTER_KEY = 'guardian.freeQuestionsUsed';

/** A phone with Premium, a contact, a place with a photo, a draft and a used question. */
async function setUpPhone() {
  const server = await startTestServer();
  const otherInstall = await createContributor(server, ANNA_EMAIL);
  const phone = await startSignedInPhone(server);
  const photoId = phone.photoLibrary.addPhoto(await createImage().jpeg().toBuffer());
  await phone.saveAndSync({ ...PLACE, photoIds: [photoId] });
  phone.getState(createDraftStore).saveDraft(`/reviews/${REVIEW.poiId}`, REVIEW);
  phone.getState(createContactsStore).saveContact(NINO);
  phone.storage.set(COUNTER_KEY, JSON.stringify({ version: 1, value: 1 }));

  const accountValues = [ANNA_EMAIL, PLACE.name, REVIEW.text, photoId, 'productId'];
  function findAccountValues() {
    const stored = [...phone.storage.values.values(), ...phone.photoLibrary.imageById.keys()].join();
    return accountValues.filter((value) => stored.includes(value));
  }
  return { phone, otherInstall, accountValues, findAccountValues };
}

test('sign-out leaves nothing of the account on the phone', async () => {
  const { phone, findAccountValues } = await setUpPhone();
  await phone.getAccounts().signOut();
  expect(findAccountValues()).toEqual([]);
});

test('sign-out keeps her contacts and the question counter', async () => {
  const { phone } = await setUpPhone();
  await phone.getAccounts().signOut();
  expect([...phone.storage.values.keys()]).toEqual(expect.arrayContaining(['contacts', COUNTER_KEY]));
});

test.each(['signOut', 'deleteAccount'])(
  '%s without a connection fails and changes nothing',
  async (action) => {
    const { phone, accountValues, findAccountValues } = await setUpPhone();
    phone.setOnline(false);
    expect(await phone.getAccounts()[action]()).toEqual({ ok: false, code: 'unreachable' });
    expect(findAccountValues()).toEqual(accountValues);
  },
);

test('a list that arrives after sign-out is not stored', async () => {
  const { phone, findAccountValues } = await setUpPhone();
  phone.interceptNextResponse(() => phone.getAccounts().signOut());
  await phone.getContributions().syncContributions();
  expect(findAccountValues()).toEqual([]);
});

test("a purchase confirmed after sign-out does not return the account's Premium to the phone", async () => {
  const { phone, otherInstall } = await setUpPhone();
  const receipt = await createSandboxReceipt(otherInstall, '5d');
  phone.interceptNextResponse(() => phone.getAccounts().signOut());
  const context = { ...phone.getContext(), purchases: { store: receipt.store } };
  await deliverPurchase(context, { ...receipt, state: 'finished' });
  expect(phone.getState(createEntitlementStore).status).toBe('free');
});

test('a phone whose session was revoked clears the account when it next connects', async () => {
  const { phone, otherInstall, findAccountValues } = await setUpPhone();
  await otherInstall.post('/v1/account/sign-out-others');
  await phone.getAccounts().refreshAccount();
  expect(findAccountValues()).toEqual([]);
});

test('deletion clears the phone except for the question counter', async () => {
  const { phone } = await setUpPhone();
  await phone.getAccounts().deleteAccount();
  expect([...phone.storage.values.keys()]).toEqual([COUNTER_KEY]);
  expect(phone.photoLibrary.imageById.size).toBe(0);
  expect(phone.notifications.cancelAllNotifications).toHaveBeenCalled();
});

test('a store from before the deletion cannot write its data back', async () => {
  const { phone } = await setUpPhone();
  const { saveContact } = phone.getState(createContactsStore);
  await phone.getAccounts().deleteAccount();
  saveContact(NINO);
  expect(phone.storage.get('contacts')).toBeUndefined();
});
