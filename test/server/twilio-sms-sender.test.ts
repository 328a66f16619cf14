import { createTwilioSmsSender } from '@travel-safety/server/providers/twilio-sms-sender';
import { expect, onTestFinished, test } from 'vitest';
import { startTwilioServer } from '../support/twilio-server';

async function sendMessage({ settings = {}, purpose = 'alert', response = undefined }) {
  const twilio = await startTwilioServer();
  onTestFinished(twilio.close);
  twilio.respond = () => response;
  const result = await createTwilioSmsSender({ ...twilio.settings, ...settings }).sendSms(
    { to: '+995555123456', body: 'ანა & Анна', purpose, statusCallbackUrl: 'https://safety.test/status' },
    new AbortController().signal,
  );
  return { result, form: twilio.requests[0].form };
}

test('an alert is posted as a form with a short validity and no risk check', async () => {
  const { result, form } = await sendMessage({});
  expect(result).toEqual({ ok: true, providerMessageId: expect.stringMatching(/^SM/) });
  expect(form).toEqual({
    To: '+995555123456',
    From: 'SafetyTest',
    Body: 'ანა & Анна',
    StatusCallback: 'https://safety.test/status',
    ValidityPeriod: '600',
    RiskCheck: 'disable',
  });
});

test('a sign-in code keeps the risk check', async () => {
  expect((await sendMessage({ purpose: 'sign-in' })).form).not.toHaveProperty('RiskCheck');
});

test('a Messaging Service SID replaces From', async () => {
  const serviceSid = `MG${'0'.repeat(32)}`;
  const { form } = await sendMessage({ settings: { TWILIO_FROM: serviceSid } });
  expect([form.MessagingServiceSid, form.From]).toEqual([serviceSid, undefined]);
});

test.each([
  [{ response: { status: 400, code: 21211 } }, 'recipient', '21211'],
  [{ response: { status: 429, code: 20429 } }, 'provider', '20429'],
  [{ response: { status: 502 } }, 'provider', 'http-502'],
  [{ response: { status: 200 } }, 'provider', 'http-200'],
  [{ response: 'reset' }, 'provider', 'network'],
  [{ settings: { TWILIO_AUTH_TOKEN: 'wrong' } }, 'configuration', '20003'],
])('%j is a %s fault', async (options, fault, errorCode) => {
  expect((await sendMessage(options)).result).toEqual({ ok: false, fault, errorCode });
});
