import { expect, test } from 'vitest';
import { ANNA_EMAIL, requestCode, submitCode } from '../support/accounts';
import { createInstallClient } from '../support/http-client';
import { startSmtpServer } from '../support/smtp-server';
import { createTestCluster } from './fault-support';

test('the production server signs her in with a code sent over SMTP', async () => {
  const { mails, settings } = await startSmtpServer();
  const node = await (await createTestCluster()).startNode(settings);
  const install = await createInstallClient(node.url);
  await requestCode(install);
  const { body } = await submitCode(install, /\d{6}/.exec(mails[0].text)![0]);
  expect(body.account.address).toBe(ANNA_EMAIL);
});
