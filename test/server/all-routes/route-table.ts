import { randomUUID } from 'node:crypto';
import { getSentCode, type Install, requestCode } from '../../support/accounts';
import { FREEDOM_SQUARE, getPagePath, PIN, startCheckIn, waitForDueAlerts } from '../../support/check-ins';
import { createImage, PLACE, REVIEW, saveContribution, saveWithPhoto } from '../../support/contributions';
import { createSandboxReceipt } from '../../support/premium';
import { NINO } from '../../support/sample-contacts';
import type { TestServer } from '../../support/test-server';

/** All but the first two are signed in. The last two have Premium. `owner` has created the route's resource. */
export const CALLER_NAMES = ['nobody', 'anonymous', 'free', 'lapsed', 'otherOwner', 'owner'] as const;

interface RouteRequest {
  path?: string;
  body?: object;
}

interface Scenario {
  server: TestServer;
  owner: Install;
}

interface RouteCase {
  route: string;
  /** One for each of CALLER_NAMES. */
  statuses: number[];
  /** A valid request, or a function that creates its resource and returns it. */
  request?: RouteRequest | ((scenario: Scenario) => Promise<RouteRequest>);
}

const PUBLIC = [200, 200, 200, 200, 200, 200];
const ANY_INSTALL = [401, 200, 200, 200, 200, 200];
const OWNING_INSTALL = [401, 404, 404, 404, 404, 200];
const PREMIUM = [401, 402, 402, 402, 200, 200];
const PREMIUM_OWNER = [401, 402, 402, 402, 404, 200];
const PREMIUM_EXCEPT_OWNER = [401, 402, 402, 402, 200, 404];

const CONTACT = { name: NINO.name, phoneE164: NINO.phoneE164, lang: NINO.lang };
const CHECK_IN = {
  travellerName: 'Anna',
  minutes: 15,
  contacts: [CONTACT],
  nationality: 'GB',
  note: 'Walking home',
  location: FREEDOM_SQUARE,
};
const SHARE = { lang: 'en', travellerName: 'Anna', location: FREEDOM_SQUARE };
const PHOTO = { base64: (await createImage().jpeg().toBuffer()).toString('base64') };

function repeatStatus(status: number) {
  return CALLER_NAMES.map(() => status);
}

function prepareCheckIn(pathSuffix: string, body?: object) {
  return async ({ owner }: Scenario) => ({ path: (await startCheckIn(owner)).path + pathSuffix, body });
}

function prepareAlertPage(body?: object) {
  return async ({ server, owner }: Scenario) => {
    const contact = { ...CONTACT, phoneE164: '+995555000222' };
    await startCheckIn(owner, { contacts: [contact] });
    server.clock.advanceMinutes(15);
    await waitForDueAlerts(server);
    return { path: getPagePath(server.outbox.findLast(({ to }) => to === contact.phoneE164)!.body), body };
  };
}

function prepareShare(pathPrefix: string, body?: object) {
  return async ({ owner }: Scenario) => {
    const token = randomUUID().replaceAll('-', '');
    await owner.put(`/v1/location-shares/${token}`, SHARE);
    return { path: pathPrefix + token, body };
  };
}

function preparePlace(body?: object) {
  return async ({ owner }: Scenario) => ({ path: (await saveContribution(owner, PLACE)).path, body });
}

function preparePhoto(content: object, query: string, body?: object) {
  return async ({ owner }: Scenario) => ({
    path: (await saveWithPhoto(owner, content)).photoPath + query,
    body,
  });
}

function prepareReview(action: string, body: object) {
  return async ({ owner }: Scenario) => ({
    path: `/v1/reviews/${(await saveContribution(owner, REVIEW)).id}/${action}`,
    body,
  });
}

async function prepareSignIn({ server, owner }: Scenario) {
  const address = 'second-account@example.com';
  await requestCode(owner, address);
  return { body: { address, code: getSentCode(server, address) } };
}

async function preparePurchase({ owner }: Scenario) {
  return { body: await createSandboxReceipt(owner, '5d') };
}

const ROWS: [RouteCase['route'], RouteCase['statuses'], RouteCase['request']?][] = [
  ['GET /health', PUBLIC],
  ['GET /metrics', PUBLIC],
  ['GET /openapi.json', PUBLIC],
  ['GET /privacy', PUBLIC],
  ['GET /terms', PUBLIC],
  ['POST /v1/installs', PUBLIC, { body: {} }],

  ['PUT /v1/check-ins/:id', OWNING_INSTALL, prepareCheckIn('', CHECK_IN)],
  ['GET /v1/check-ins/:id', OWNING_INSTALL, prepareCheckIn('')],
  ['POST /v1/check-ins/:id/confirm', OWNING_INSTALL, prepareCheckIn('/confirm', { pin: PIN })],
  ['POST /v1/check-ins/:id/extend', OWNING_INSTALL, prepareCheckIn('/extend', { extensionId: randomUUID() })],
  ['POST /v1/check-ins/:id/refresh', OWNING_INSTALL, prepareCheckIn('/refresh', { batteryPercent: 50 })],
  ['PUT /v1/check-ins/:id/contacts', OWNING_INSTALL, prepareCheckIn('/contacts', { contacts: [CONTACT] })],
  ['GET /v1/check-ins/current', ANY_INSTALL],
  ['GET /v1/check-in-pin', ANY_INSTALL],
  ['PUT /v1/check-in-pin', ANY_INSTALL, { body: { newPin: PIN } }],
  ['POST /v1/check-in-pin/reset', ANY_INSTALL, { body: {} }],
  ['POST /v1/opt-outs/lookup', ANY_INSTALL, { body: { phones: [NINO.phoneE164] } }],
  [
    'POST /v1/sms-status/:deliveryId/:attempt',
    repeatStatus(403),
    { path: `/v1/sms-status/${randomUUID()}/1` },
  ],
  ['GET /a/:token', PUBLIC, prepareAlertPage()],
  ['POST /a/:token', PUBLIC, prepareAlertPage({ messages: 'resume' })],

  ['PUT /v1/location-shares/:token', OWNING_INSTALL, prepareShare('/v1/location-shares/', SHARE)],
  ['DELETE /v1/location-shares/:token', OWNING_INSTALL, prepareShare('/v1/location-shares/')],
  ['GET /l/:token', PUBLIC, prepareShare('/l/')],

  ['GET /v1/entitlement', ANY_INSTALL],
  ['GET /v1/stores', ANY_INSTALL],
  ['POST /v1/purchases', ANY_INSTALL, preparePurchase],
  ['POST /v1/stores/app-store/notifications', repeatStatus(400)],
  // The test server has no verifier for Google Play.
  ['POST /v1/stores/play-store/notifications', repeatStatus(503)],

  [
    'POST /v1/assistant/questions',
    ANY_INSTALL,
    { body: { text: 'Is it safe here?', lang: 'en', ...FREEDOM_SQUARE } },
  ],
  ['GET /v1/assistant/usage', ANY_INSTALL],
  ['POST /v1/assistant/reports', ANY_INSTALL, { body: { reply: 'A wrong reply', lang: 'en' } }],

  ['GET /v1/account', ANY_INSTALL],
  ['POST /v1/account/codes', ANY_INSTALL, { body: { address: 'anna@example.com', lang: 'en' } }],
  // The code is the owner's, so it is unknown to the anonymous install. The others already have an account.
  ['POST /v1/account/sign-in', [401, 410, 409, 409, 409, 409], prepareSignIn],
  ['POST /v1/account/sign-out', ANY_INSTALL, { body: {} }],
  ['POST /v1/account/sign-out-others', ANY_INSTALL, { body: {} }],
  ['POST /v1/account/delete', ANY_INSTALL, { body: { pin: PIN } }],
  ['GET /delete-account', PUBLIC],
  // The sixth request exceeds the hourly limit of codes for one address.
  ['POST /delete-account', [200, 200, 200, 200, 200, 429], { body: { address: 'visitor@example.com' } }],

  ['GET /v1/contributions', [401, 403, 200, 200, 200, 200]],
  ['PUT /v1/contributions/:id', PREMIUM_OWNER, preparePlace({ content: PLACE, revision: 2 })],
  ['DELETE /v1/contributions/:id', [401, 403, 404, 404, 404, 200], preparePlace()],
  ['PUT /v1/contributions/:id/photos/:photoId', PREMIUM_OWNER, preparePhoto(PLACE, '', PHOTO)],
  ['GET /v1/contributions/:id/photos/:photoId', OWNING_INSTALL, preparePhoto(PLACE, '?size=full')],
  ['GET /v1/contributions/:id/photos/:photoId', PREMIUM, preparePhoto(REVIEW, '?size=thumbnail')],
  [
    'GET /v1/pois/:poiId/reviews',
    PREMIUM,
    { path: `/v1/pois/${REVIEW.poiId}/reviews?afterId=${randomUUID()}` },
  ],
  ['POST /v1/reviews/:id/report', PREMIUM_EXCEPT_OWNER, prepareReview('report', { reason: 'spam' })],
  ['POST /v1/reviews/:id/block-author', PREMIUM_EXCEPT_OWNER, prepareReview('block-author', {})],
  ['GET /v1/blocks', ANY_INSTALL],
  ['DELETE /v1/blocks/:id', ANY_INSTALL, { path: `/v1/blocks/${randomUUID()}` }],
];

export const ROUTE_CASES: RouteCase[] = ROWS.map(([route, statuses, request]) => ({
  route,
  statuses,
  request,
}));

export async function buildValidRequest({ route, request }: RouteCase, scenario: Scenario) {
  const [method, path] = route.split(' ');
  return { method, path, ...(typeof request === 'function' ? await request(scenario) : request) };
}
