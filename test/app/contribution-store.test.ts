import { createDraftStore } from '@travel-safety/app/src/state/contributions/draft-store';
import { createEntitlementStore } from '@travel-safety/app/src/state/entitlement-store';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ANNA_EMAIL } from '../support/accounts';
import { waitUntil } from '../support/check-ins';
import {
  createContributor,
  createImage,
  listContents,
  PASS_MINUTES,
  PLACE,
  REVIEW,
} from '../support/contributions';
import { startSignedInPhone } from '../support/memory-phone';
import { grantPremium } from '../support/premium';
import { startTestServer } from '../support/test-server';

const JPEG = await createImage().jpeg().toBuffer();
const EDITED_PLACE = { ...PLACE, name: 'Green gate guesthouse' };

function dropResponse() {
  throw new TypeError('Connection lost');
}

async function setUpPhone() {
  const server = await startTestServer();
  const otherInstall = await createContributor(server, ANNA_EMAIL);
  const phone = await startSignedInPhone(server);
  return {
    server,
    otherInstall,
    phone,
    listServerContents: () => listContents(otherInstall),
    waitForEntries: (entries: object[]) =>
      waitUntil(() => expect(phone.getContributions().entries).toMatchObject(entries)),
  };
}

test('the queue survives a restart and uploads in order on reconnect', async () => {
  const { phone, listServerContents, waitForEntries } = await setUpPhone();
  const contents = [PLACE, REVIEW, EDITED_PLACE];
  phone.setOnline(false);
  for (const content of contents) await phone.saveAndSync(content);
  phone.restartApp();
  phone.setOnline(false);
  await waitForEntries(contents.map(() => ({ syncState: 'pending' })));

  phone.setOnline(true);
  await waitForEntries(contents.map(() => ({ syncState: 'synced' })));
  expect(await listServerContents()).toEqual(contents);
});

test('a retry after a lost response does not double the record', async () => {
  const { phone, listServerContents } = await setUpPhone();
  phone.interceptNextResponse(dropResponse);
  await phone.saveAndSync(PLACE);
  expect(phone.getContributions().syncStatus).toBe('interrupted');
  await phone.getContributions().syncContributions();
  expect(await listServerContents()).toEqual([PLACE]);
});

test('a place deleted after a lost response is deleted on the server too', async () => {
  const { phone, listServerContents, waitForEntries } = await setUpPhone();
  phone.interceptNextResponse(dropResponse);
  phone.getContributions().deleteContribution(await phone.saveAndSync(PLACE));
  await waitForEntries([]);
  expect(await listServerContents()).toEqual([]);
});

test('an edit made during an upload is uploaded too', async () => {
  const { phone, listServerContents } = await setUpPhone();
  const id = randomUUID();
  phone.interceptNextResponse(() => phone.getContributions().saveContribution(id, EDITED_PLACE));
  await phone.saveAndSync(PLACE, id);
  expect(await listServerContents()).toEqual([EDITED_PLACE]);
});

test('a list fetched before a deletion does not restore the place', async () => {
  const { phone } = await setUpPhone();
  const id = await phone.saveAndSync(PLACE);
  phone.interceptNextResponse(() => phone.getContributions().deleteContribution(id));
  await phone.getContributions().syncContributions();
  expect(phone.getContributions().entries).toEqual([]);
});

test('an edit does not restore a place that her other phone deleted', async () => {
  const { phone, otherInstall, listServerContents } = await setUpPhone();
  const id = await phone.saveAndSync(PLACE);
  await otherInstall.delete(`/v1/contributions/${id}`);
  await phone.saveAndSync(EDITED_PLACE, id);
  expect(phone.getContributions().entries).toMatchObject([{ syncState: 'failed', failure: 'deleted' }]);
  expect(await listServerContents()).toEqual([]);
});

test('a second phone gets her places after sign-in', async () => {
  const { server, phone } = await setUpPhone();
  await phone.saveAndSync(PLACE);
  const secondPhone = await startSignedInPhone(server);
  expect(secondPhone.getContributions().entries).toMatchObject([{ content: PLACE, syncState: 'synced' }]);
});

test('a change refused for lapsed Premium uploads after she pays again', async () => {
  const { server, phone, otherInstall, waitForEntries } = await setUpPhone();
  server.clock.advanceMinutes(PASS_MINUTES + 1);
  await phone.saveAndSync(PLACE);
  await waitForEntries([{ failure: 'premium_required' }]);
  await waitUntil(() => expect(phone.getState(createEntitlementStore).status).toBe('lapsed'));

  await grantPremium(otherInstall);
  await phone.getState(createEntitlementStore).refreshEntitlement();
  await waitForEntries([{ syncState: 'synced' }]);
});

test('an unreadable photo fails its own entry and not the next', async () => {
  const { phone, waitForEntries } = await setUpPhone();
  phone.setOnline(false);
  await phone.saveAndSync({ ...PLACE, photoIds: [phone.photoLibrary.addPhoto(Buffer.from('text'))] });
  await phone.saveAndSync({ ...REVIEW, photoIds: [phone.photoLibrary.addPhoto(JPEG)] });
  phone.setOnline(true);
  await waitForEntries([
    { content: { kind: 'review' }, syncState: 'synced' },
    { content: { kind: 'place' }, failure: 'invalid_photo' },
  ]);
});

test('deleting a place deletes its photo copy and keeps a draft’s', async () => {
  const { phone } = await setUpPhone();
  const draftPhotoId = phone.photoLibrary.addPhoto(JPEG);
  phone.getState(createDraftStore).saveDraft('/my-places/new', { ...PLACE, photoIds: [draftPhotoId] });
  const id = await phone.saveAndSync({ ...PLACE, photoIds: [phone.photoLibrary.addPhoto(JPEG)] });
  phone.getContributions().deleteContribution(id);
  await phone.getContributions().syncContributions();
  expect([...phone.photoLibrary.imageById.keys()]).toEqual([draftPhotoId]);
});
