import { ANNA_EMAIL, getSentCode } from './accounts';
import type { TestApp } from './open-app';

/** Signs in as Anna on the open sign-in screen. */
export async function completeSignIn({ page, server, pressButton }: TestApp) {
  await page.getByLabel('E-mail address').fill(ANNA_EMAIL);
  await pressButton('Send me a code');
  const codeField = page.getByLabel('6-digit code');
  await codeField.waitFor();
  await codeField.fill(getSentCode(server));
  await codeField.waitFor({ state: 'detached' });
}
