import { expect, test } from 'vitest';
import {
  ANNA_EMAIL,
  createSignedInInstall,
  getSentCode,
  requestCode,
  signIn,
  submitCode,
} from '../../support/accounts';
import { startCheckIn, startCheckInServer } from '../../support/check-ins';

const PHONE = '+995555000111';

function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

async function startWithSentCode() {
  const server = await startCheckInServer();
  await requestCode(server.install);
  const code = getSentCode(server);
  return { server, install: server.install, code, wrongCode: getWrongCode(code) };
}

test('an e-mailed code signs her in', async () => {
  const { install, code } = await startWithSentCode();
  expect((await submitCode(install, code)).body.account).toMatchObject({ address: ANNA_EMAIL });
});

test('a texted code signs her in, however she types the number', async () => {
  const server = await startCheckInServer();
  await requestCode(server.install, '00995 555 00-01-11');
  const { body } = await submitCode(server.install, getSentCode(server, PHONE), PHONE);
  expect(body.account).toMatchObject({ address: PHONE });
});

test('the SMS is in her language and fits one segment', async () => {
  const { install, outbox } = await startCheckInServer();
  for (const lang of ['en', 'ka', 'ru']) await requestCode(install, PHONE, lang);
  expect(outbox.map(({ body }) => /code|კოდი|код/.exec(body)![0])).toEqual(['code', 'კოდი', 'код']);
  expect(outbox.filter(({ body }) => body.length > 70)).toEqual([]);
});

test('a code expires after 10 minutes', async () => {
  const { server, install, code } = await startWithSentCode();
  server.clock.advanceMinutes(10);
  expect((await submitCode(install, code)).body.code).toBe('code_expired');
});

test('a code works once', async () => {
  const { install, code } = await startWithSentCode();
  await submitCode(install, code);
  await install.post('/v1/account/sign-out');
  expect((await submitCode(install, code)).body.code).toBe('code_expired');
});

test('repeating a sign-in after a lost response succeeds', async () => {
  const { install, code } = await startWithSentCode();
  await submitCode(install, code);
  expect((await submitCode(install, code)).status).toBe(200);
});

test('a code does not work for another install', async () => {
  const { server, code } = await startWithSentCode();
  expect((await submitCode(await server.createInstall(), code)).status).toBe(410);
});

test('a code does not work for another address', async () => {
  const { install, code } = await startWithSentCode();
  expect((await submitCode(install, code, 'other@example.com')).status).toBe(410);
});

test('only five of many concurrent guesses are compared', async () => {
  const { install, code, wrongCode } = await startWithSentCode();
  const responses = await Promise.all(Array.from({ length: 20 }, () => submitCode(install, wrongCode)));
  // The fifth wrong guess answers code_expired.
  expect(responses.filter(({ body }) => body.code === 'code_incorrect')).toHaveLength(4);
  expect((await submitCode(install, code)).body.code).toBe('code_expired');
});

test('a wrong last attempt tells her that the code has expired', async () => {
  const { install, wrongCode } = await startWithSentCode();
  for (let attempt = 0; attempt < 4; attempt++) await submitCode(install, wrongCode);
  expect((await submitCode(install, wrongCode)).body.code).toBe('code_expired');
});

test('one network gets five codes an hour for an address, whichever install asks', async () => {
  const server = await startCheckInServer();
  const statuses = [];
  for (let index = 0; index < 6; index++)
    statuses.push((await requestCode(await server.createInstall())).status);
  expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
});

/** Asks for five codes an hour from each of `clientAddresses`, for 3 h, and passes each sent code to `onCodeSent`. */
async function floodWithCodes(clientAddresses: string[], onCodeSent?) {
  const server = await startCheckInServer({ settings: { TRUSTED_PROXIES: '127.0.0.1' } });
  const strangers = await Promise.all(clientAddresses.map(server.createInstallAt));
  for (let round = 0; round < 15; round++) {
    for (const stranger of strangers) {
      if ((await requestCode(stranger)).status === 200) await onCodeSent?.(stranger, getSentCode(server));
    }
    server.clock.advanceMinutes(12);
  }
  return server;
}

test('a stranger on four networks cannot use up her codes', async () => {
  const server = await floodWithCodes([
    '192.0.2.1',
    '192.0.2.2',
    '192.0.2.3',
    '2001:db8:1:1::1',
    '2001:db8:1:2::1',
  ]);
  expect(await signIn(server, server.install, ANNA_EMAIL)).toMatchObject({ address: ANNA_EMAIL });
});

test('50 guesses a day are compared for one address, however many networks ask', async () => {
  let comparedCount = 0;
  const clientAddresses = Array.from({ length: 6 }, (_, index) => `192.0.2.${index + 1}`);
  await floodWithCodes(clientAddresses, async (stranger, code) => {
    while ((await submitCode(stranger, getWrongCode(code))).body.code === 'code_incorrect') comparedCount++;
    // The last compared guess answers code_expired.
    comparedCount++;
  });
  expect(comparedCount).toBe(50);
});

test('one network gets 50 SMS codes a day, to any numbers', async () => {
  const server = await startCheckInServer();
  for (let index = 100; index <= 150; index++) {
    await requestCode(server.install, `+995555000${index}`);
    server.clock.advanceMinutes(10);
  }
  expect(server.outbox).toHaveLength(50);
});

test('the response is the same whether or not the account exists', async () => {
  const server = await startCheckInServer();
  await createSignedInInstall(server, ANNA_EMAIL);
  const { status, body } = await requestCode(server.install, 'nobody@example.com');
  const existing = await requestCode(server.install, ANNA_EMAIL);
  expect([existing.status, existing.body]).toEqual([status, body]);
});

test('neither the database nor the log holds the code, the unverified address or the token', async () => {
  const { server, install, code } = await startWithSentCode();
  const stored = (await server.dumpDatabase()) + server.logLines.join('');
  expect(stored).not.toMatch(new RegExp(`[>" ]${code}[<" ]|${ANNA_EMAIL}|${install.token}`));
});

test('SMS codes stop at their own budget and leave the alert budget untouched', async () => {
  const server = await startCheckInServer({
    settings: { MAX_SMS_CODES_PER_DAY: '2', MAX_ALERTS_PER_DAY: '1' },
  });
  const statuses = [];
  for (let index = 0; index < 3; index++) statuses.push((await requestCode(server.install, PHONE)).status);
  expect(statuses).toEqual([200, 200, 503]);

  await startCheckIn(server.install);
  await server.advanceAndSend(15);
  expect(server.listMessages()).toHaveLength(1);
});

test('without a mail sender, e-mail answers unavailable', async () => {
  const { install } = await startCheckInServer({ mailSender: undefined });
  expect((await requestCode(install)).body.code).toBe('unavailable');
});

test('a number that the provider refuses is reported as unreachable', async () => {
  const smsSender = { sendSms: async () => ({ ok: false, fault: 'recipient', errorCode: '21614' }) };
  const { install } = await startCheckInServer({ smsSender });
  expect((await requestCode(install, PHONE)).body.code).toBe('address_unreachable');
});
