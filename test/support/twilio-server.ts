import { createHmac, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

const ACCOUNT_SID = 'ACtest';
const AUTH_TOKEN = 'test-auth-token';
const MESSAGES_PATH = `/2010-04-01/Accounts/${ACCOUNT_SID}/Messages.json`;

interface TwilioRequest {
  form: Record<string, string>;
  receivedAtMs: number;
  isAccepted: boolean;
}

/** `undefined` accepts the message. */
type TwilioResponse = { status: number; code?: number } | 'reset' | undefined;

/** Posts a status callback for `request`, signed as Twilio signs it. */
export function postStatusCallback(
  { form }: TwilioRequest,
  fields: Record<string, string>,
  authToken = AUTH_TOKEN,
) {
  const signedText = form.StatusCallback + Object.entries(fields).sort().flat().join('');
  return fetch(form.StatusCallback, {
    method: 'POST',
    headers: { 'x-twilio-signature': createHmac('sha1', authToken).update(signedText).digest('base64') },
    body: new URLSearchParams(fields),
  });
}

/** Starts a loopback server for Twilio's Messages API. Assign `respond` to inject faults. */
export async function startTwilioServer() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const requests: TwilioRequest[] = [];
  const twilio = {
    requests,
    respond: (_request: TwilioRequest): TwilioResponse | Promise<TwilioResponse> => undefined,
    listAcceptedPhones: () =>
      requests
        .filter(({ isAccepted }) => isAccepted)
        .map(({ form }) => form.To)
        .sort(),
    settings: {
      TWILIO_API_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      TWILIO_ACCOUNT_SID: ACCOUNT_SID,
      TWILIO_AUTH_TOKEN: AUTH_TOKEN,
      TWILIO_FROM: 'SafetyTest',
    },
    close: () => server.close().closeAllConnections(),
  };

  server.on('request', async (incoming, outgoing) => {
    const body = await text(incoming).catch(() => undefined);
    if (body === undefined) return;
    if (incoming.method !== 'POST' || incoming.url !== MESSAGES_PATH) return outgoing.writeHead(404).end();
    const request = {
      form: Object.fromEntries(new URLSearchParams(body)),
      receivedAtMs: Date.now(),
      isAccepted: false,
    };
    requests.push(request);

    const isAuthorized = incoming.headers.authorization === `Basic ${btoa(`${ACCOUNT_SID}:${AUTH_TOKEN}`)}`;
    const response = isAuthorized ? await twilio.respond(request) : { status: 401, code: 20003 };
    if (response === 'reset') return outgoing.destroy();
    if (response)
      return outgoing.writeHead(response.status).end(response.code ? JSON.stringify(response) : 'Error');
    request.isAccepted = true;
    outgoing
      .writeHead(201)
      .end(JSON.stringify({ sid: `SM${randomBytes(16).toString('hex')}`, status: 'queued' }));
  });
  return twilio;
}

/** Delays every response until the returned function is called. */
export function delayResponses(twilio: Awaited<ReturnType<typeof startTwilioServer>>) {
  let release: (response: undefined) => void;
  const released = new Promise<undefined>((resolve) => (release = resolve));
  twilio.respond = () => released;
  return () => release(undefined);
}
