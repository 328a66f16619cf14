import { createSmtpMailSender } from '@travel-safety/server/providers/smtp-mail-sender';
import { expect, test } from 'vitest';
import { startSmtpServer } from '../../support/smtp-server';

const MESSAGE = { to: 'anna@example.com', subject: 'შესვლის კოდი', text: 'Ваш код' };

test('Georgian and Russian text arrives intact', async () => {
  const { mails, settings } = await startSmtpServer();
  expect(await createSmtpMailSender(settings)!.sendMail(MESSAGE)).toEqual({ ok: true });
  expect(mails).toMatchObject([
    { recipients: [MESSAGE.to], subject: MESSAGE.subject, text: expect.stringContaining(MESSAGE.text) },
  ]);
});

test('a wrong password resolves to its error code', async () => {
  const { settings } = await startSmtpServer();
  const sender = createSmtpMailSender({ ...settings, SMTP_PASSWORD: 'wrong' })!;
  expect(await sender.sendMail(MESSAGE)).toEqual({ ok: false, errorCode: 'EAUTH' });
});

test('by default nothing is sent to a server without TLS', async () => {
  const { mails, settings } = await startSmtpServer();
  const result = await createSmtpMailSender({ ...settings, SMTP_TLS: undefined })!.sendMail(MESSAGE);
  expect(result).toEqual({ ok: false, errorCode: 'ETLS' });
  expect(mails).toEqual([]);
});

test('without settings there is no sender', () => {
  expect(createSmtpMailSender({})).toBeUndefined();
});

test('incomplete settings name the missing one', () => {
  expect(() => createSmtpMailSender({ SMTP_FROM: 'codes@safety.test' })).toThrow('SMTP_HOST is not set');
});
