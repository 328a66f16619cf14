import { describe, expect, test } from 'vitest';
import {
  ANNA_EMAIL,
  createSignedInInstall,
  getAccount,
  getSentCode,
  requestCode,
  signIn,
  submitCode,
} from '../../support/accounts';
import { startCheckIn, startCheckInServer, startGuardedCheckIn } from '../../support/check-ins';
import { createContributor } from '../../support/contributions';
import { getEntitlement, grantPremium } from '../../support/premium';
import { startTestServer } from '../../support/test-server';

describe.each([
  ['a new account', 'other@example.com'],
  ['an existing account', ANNA_EMAIL],
])('signing in to %s', (_name, existingAddress) => {
  async function signInDuringCheckIn() {
    const { server, checkIn } = await startGuardedCheckIn();
    await grantPremium(server.install);
    await createSignedInInstall(server, existingAddress);
    await signIn(server, server.install, ANNA_EMAIL);
    return { server, checkIn };
  }

  test('keeps the running check-in', async () => {
    const { server } = await signInDuringCheckIn();
    await server.advanceAndSend(15);
    expect(server.listMessages()).toHaveLength(1);
  });

  test('keeps the PIN', async () => {
    const { checkIn } = await signInDuringCheckIn();
    expect((await checkIn.confirm()).body.code).toBe('pin_required');
  });

  test('keeps the purchase', async () => {
    const { server } = await signInDuringCheckIn();
    expect((await getEntitlement(server.install)).active).toBe(true);
  });
});

test('a signed-in install cannot sign in to another account', async () => {
  const server = await startTestServer();
  const install = await createSignedInInstall(server);
  await requestCode(install);
  expect((await submitCode(install, getSentCode(server))).body.code).toBe('already_signed_in');
});

test('after sign-out, Premium stays with the account', async () => {
  const server = await startTestServer();
  const install = await createContributor(server, ANNA_EMAIL);
  await install.post('/v1/account/sign-out');
  expect((await getEntitlement(install)).active).toBe(false);
  await signIn(server, install, ANNA_EMAIL);
  expect((await getEntitlement(install)).active).toBe(true);
});

test('sign-out by an anonymous user keeps her purchase', async () => {
  const { install } = await startCheckInServer();
  await grantPremium(install);
  await install.post('/v1/account/sign-out');
  expect((await getEntitlement(install)).active).toBe(true);
});

test('sign-out is refused until the check-in has ended', async () => {
  const install = await createSignedInInstall(await startTestServer());
  const checkIn = await startCheckIn(install);
  expect((await install.post('/v1/account/sign-out')).body.code).toBe('check_in_running');
  await checkIn.confirm();
  expect((await install.post('/v1/account/sign-out')).body).toEqual({ account: null });
});

describe('signing out the other phones', () => {
  async function signOutPhoneWithCheckIn() {
    const server = await startCheckInServer();
    await signIn(server, server.install, ANNA_EMAIL);
    const otherPhone = await createSignedInInstall(server, ANNA_EMAIL);
    const checkIn = await startCheckIn(otherPhone);
    await server.install.post('/v1/account/sign-out-others');
    return { server, otherPhone, checkIn };
  }

  test('revokes only their sessions', async () => {
    const { server, otherPhone } = await signOutPhoneWithCheckIn();
    expect(await getAccount(otherPhone)).toBeNull();
    expect(await getAccount(server.install)).toMatchObject({ address: ANNA_EMAIL, otherSessionCount: 0 });
  });

  test('leaves their check-ins running', async () => {
    const { checkIn } = await signOutPhoneWithCheckIn();
    expect((await checkIn.getView()).state).toBe('active');
  });
});

test.each(['sign-out', 'delete'])('%s does not reset the free-question counter', async (action) => {
  const install = await createSignedInInstall(await startTestServer());
  await install.post('/v1/assistant/questions', { text: 'Is Vake safe?', lang: 'en' });
  expect((await install.post(`/v1/account/${action}`)).status).toBe(200);
  expect((await install.get('/v1/assistant/usage')).body.questionsLeft).toBe(4);
});
