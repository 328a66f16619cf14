import { exportJWK, jwtVerify, SignJWT } from 'jose';
import { generateKeyPairSync } from 'node:crypto';
import { text as readText } from 'node:stream/consumers';
import { startJsonServer } from './json-server';
import { writePemFile } from './pem-file';

const CLIENT_EMAIL = 'verifier@example.test';
const PUSH_CLAIMS = {
  iss: 'https://accounts.google.com',
  aud: 'test-audience',
  email: 'push@example.test',
  email_verified: true,
};
const PURCHASE_PATH =
  /^\/androidpublisher\/v3\/applications\/test\.travelsafety\/purchases\/(\w+)\/tokens\/(.+)$/;

const serviceAccountKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const pushKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** Google's token endpoint, its key set for push messages and the Play Developer API. */
export async function startLoopbackPlayStore() {
  const state = { productsv2: {}, subscriptionsv2: {}, failureStatus: undefined, grantCount: 0 };

  const url = await startJsonServer(async ({ pathname }, request) => {
    if (pathname === '/keys') return { keys: [await exportJWK(pushKeys.publicKey)] };
    if (pathname === '/token') {
      const assertion = new URLSearchParams(await readText(request)).get('assertion');
      await jwtVerify(assertion, serviceAccountKeys.publicKey, {
        issuer: CLIENT_EMAIL,
        audience: `${url}/token`,
      });
      state.grantCount++;
      return { access_token: 'test-access-token', expires_in: 3600 };
    }
    if (request.headers.authorization !== 'Bearer test-access-token') return 401;
    const [, resource, purchaseToken] = PURCHASE_PATH.exec(pathname);
    return state.failureStatus ?? state[resource][purchaseToken] ?? 404;
  });

  return {
    state,
    signPushToken: (claims = {}) =>
      new SignJWT({ ...PUSH_CLAIMS, ...claims })
        .setProtectedHeader({ alg: 'RS256' })
        .setExpirationTime('1h')
        .sign(pushKeys.privateKey),
    settings: {
      PLAY_STORE_PACKAGE_NAME: 'test.travelsafety',
      PLAY_STORE_API_URL: url,
      PLAY_STORE_TOKEN_URL: `${url}/token`,
      PLAY_STORE_CLIENT_EMAIL: CLIENT_EMAIL,
      PLAY_STORE_PRIVATE_KEY_FILE: writePemFile(
        serviceAccountKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
      ),
      PLAY_STORE_PUSH_JWKS_URL: `${url}/keys`,
      PLAY_STORE_PUSH_AUDIENCE: PUSH_CLAIMS.aud,
      PLAY_STORE_PUSH_EMAIL: PUSH_CLAIMS.email,
    },
  };
}
