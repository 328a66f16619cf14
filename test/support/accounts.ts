import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { createHttpClient } from './http-client';
import type { TestServer } from './test-server';

export type Install = ReturnType<typeof createHttpClient>;

export const ANNA_EMAIL = 'anna@example.com';

/** Returns the newest code that was sent to `address`. */
export function getSentCode(server: TestServer, address = ANNA_EMAIL) {
  return /\d{6}/.exec(server.outbox.findLast(({ to }) => to === address)!.body)![0];
}

export function requestCode(install: Install, address = ANNA_EMAIL, lang = 'en') {
  return install.post('/v1/account/codes', { address, lang });
}

export function submitCode(install: Install, code: string, address = ANNA_EMAIL) {
  return install.post('/v1/account/sign-in', { address, code });
}

/** Signs `install` in, by default to a new account, and returns the account. */
export async function signIn(server: TestServer, install: Install, address = `${randomUUID()}@example.com`) {
  await requestCode(install, address);
  const response = await submitCode(install, getSentCode(server, address), address);
  expect(response.status).toBe(200);
  return response.body.account;
}

export async function createSignedInInstall(server: TestServer, address?: string) {
  const install = await server.createInstall();
  await signIn(server, install, address);
  return install;
}

/** Returns the id of the install's user, who may be anonymous. */
export async function getUserId(server: TestServer, { token }: Install) {
  const [row] = await server.queryRows('SELECT user_id FROM installs WHERE token_hash = sha256($1)', [token]);
  return row.user_id;
}

export async function getAccount(install: Install) {
  return (await install.get('/v1/account')).body.account;
}
