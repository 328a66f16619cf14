import { expect, test } from 'vitest';
import { ANNA_EMAIL, createSignedInInstall, getAccount, getSentCode } from '../../support/accounts';
import { startCheckIn } from '../../support/check-ins';
import { startTestServer } from '../../support/test-server';

async function submitForm(server, fields: Record<string, string>) {
  const response = await fetch(`${server.url}/delete-account`, {
    method: 'POST',
    body: new URLSearchParams(fields),
  });
  return response.text();
}

/** Creates Anna's account and submits `address` on the page. */
async function startDeletion(address = ANNA_EMAIL) {
  const server = await startTestServer();
  const install = await createSignedInInstall(server, ANNA_EMAIL);
  const codePage = await submitForm(server, { address });
  const formToken = /name="formToken" value="([^"]+)"/.exec(codePage)![1];
  const submitCode = (code = getSentCode(server, address)) =>
    submitForm(server, { address, formToken, code });
  return { server, install, codePage, submitCode };
}

test('the code deletes the account', async () => {
  const { install, submitCode } = await startDeletion();
  expect(await submitCode()).toContain('Your account is deleted');
  expect(await getAccount(install)).toBeNull();
});

test('a wrong code deletes nothing', async () => {
  const { server, install, submitCode } = await startDeletion();
  expect(await submitCode(getSentCode(server) === '000000' ? '000001' : '000000')).toContain('not right');
  expect(await getAccount(install)).not.toBeNull();
});

test('only the holder of the code learns that there is no account', async () => {
  const { codePage, submitCode } = await startDeletion('nobody@example.com');
  expect(codePage).toContain('We sent a code');
  expect(await submitCode()).toContain('No account uses this address');
});

test('the page cannot stop a running check-in', async () => {
  const { install, submitCode } = await startDeletion();
  const checkIn = await startCheckIn(install);
  expect(await submitCode()).toContain('a check-in is running');
  expect((await checkIn.getView()).state).toBe('active');
});

test('a refused address is returned as text', async () => {
  const page = await submitForm(await startTestServer(), { address: '"><b>anna' });
  expect(page).toContain('anna');
  expect(page).not.toContain('<b>');
});

test('the page follows the browser’s language', async () => {
  const { anonymous } = await startTestServer();
  const { body } = await anonymous.sendRequest('GET', '/delete-account', undefined, {
    'accept-language': 'ru-RU',
  });
  expect(body).toContain('Удаление аккаунта');
});
