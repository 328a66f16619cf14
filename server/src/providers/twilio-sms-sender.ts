import { createHmac, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import { baseUrlSchema } from '../config';
import type { SmsFailure, SmsMessage, SmsResult, SmsSender, SmsStatusCallback } from '../ports';

export const twilioSettingsSchema = z.object({
  TWILIO_API_URL: baseUrlSchema,
  TWILIO_ACCOUNT_SID: z.string().regex(/^[A-Za-z0-9]+$/, 'must contain only letters and digits'),
  TWILIO_AUTH_TOKEN: z.string(),
  /** A phone number, an alphanumeric sender ID or a Messaging Service SID. */
  TWILIO_FROM: z.string(),
});

type TwilioSettings = z.infer<typeof twilioSettingsSchema>;

const MESSAGING_SERVICE_SID = /^MG[0-9a-f]{32}$/i;
// Twilio's default is 10 h. A message that expires in its queue is reported as failed and retried.
const VALIDITY_PERIOD_SECONDS = 600;
const RECIPIENT_ERROR_CODES = new Set(['21211', '21610', '21612', '21614', '30005', '30006', '30007']);
const CONFIGURATION_ERROR_CODES = new Set(['20003', '21408', '21606', 'http-401', 'http-403']);

const responseSchema = z.object({ sid: z.string().optional(), code: z.number().optional() }).catch({});
const callbackFieldsSchema = z.record(z.string(), z.string());

function classifyError(errorCode: string): SmsFailure {
  if (RECIPIENT_ERROR_CODES.has(errorCode)) return { fault: 'recipient', errorCode };
  return { fault: CONFIGURATION_ERROR_CODES.has(errorCode) ? 'configuration' : 'provider', errorCode };
}

function buildForm({ to, body, purpose, statusCallbackUrl }: SmsMessage, sender: string): URLSearchParams {
  return new URLSearchParams({
    To: to,
    Body: body,
    [MESSAGING_SERVICE_SID.test(sender) ? 'MessagingServiceSid' : 'From']: sender,
    ValidityPeriod: String(VALIDITY_PERIOD_SECONDS),
    ...(statusCallbackUrl && { StatusCallback: statusCallbackUrl }),
    // A false positive of Twilio's fraud check must not block an alert. Our own limits apply instead.
    ...(purpose === 'alert' && { RiskCheck: 'disable' }),
  });
}

function hasValidSignature(
  { url, headers }: SmsStatusCallback,
  fields: Record<string, string>,
  authToken: string,
): boolean {
  const signedText = Object.keys(fields)
    .sort()
    .reduce((text, name) => text + name + fields[name], url);
  const expected = createHmac('sha1', authToken).update(signedText).digest();
  const received = Buffer.from(String(headers['x-twilio-signature']), 'base64');
  return received.length === expected.length && timingSafeEqual(received, expected);
}

export function createTwilioSmsSender(settings: TwilioSettings): SmsSender {
  const { TWILIO_API_URL, TWILIO_ACCOUNT_SID, TWILIO_AUTH_TOKEN, TWILIO_FROM } = settings;
  const messagesUrl = `${TWILIO_API_URL}/2010-04-01/Accounts/${TWILIO_ACCOUNT_SID}/Messages.json`;
  const authorization = `Basic ${Buffer.from(`${TWILIO_ACCOUNT_SID}:${TWILIO_AUTH_TOKEN}`).toString('base64')}`;

  return {
    async sendSms(message, signal): Promise<SmsResult> {
      try {
        const response = await fetch(messagesUrl, {
          method: 'POST',
          headers: { authorization },
          body: buildForm(message, TWILIO_FROM),
          redirect: 'error',
          signal,
        });
        // A gateway's error page is not JSON; its HTTP status then serves as the error code.
        const { sid, code } = responseSchema.parse(await response.json().catch(() => undefined));
        if (response.ok && sid) return { ok: true, providerMessageId: sid };
        return { ok: false, ...classifyError(code ? String(code) : `http-${response.status}`) };
      } catch {
        return { ok: false, fault: 'provider', errorCode: signal.aborted ? 'timeout' : 'network' };
      }
    },

    parseStatusCallback(callback) {
      const { data: fields } = callbackFieldsSchema.safeParse(callback.body);
      if (!fields || !hasValidSignature(callback, fields, TWILIO_AUTH_TOKEN)) return undefined;
      const status = fields.MessageStatus;
      if (status === 'failed' || status === 'undelivered') {
        return { status: 'failed', ...classifyError(fields.ErrorCode ?? status) };
      }
      return { status: status === 'delivered' ? 'delivered' : 'in-transit' };
    },
  };
}
