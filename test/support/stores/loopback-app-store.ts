import { jwtVerify } from 'jose';
import { generateKeyPairSync } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { createCertificateChain } from './certificate-chain';
import { startJsonServer } from './json-server';
import { writePemFile } from './pem-file';

const APP = { bundleId: 'test.travelsafety', environment: 'Production' };
const APP_APPLE_ID = 1234;

/** The App Store Server API for one customer. It serves one transaction a page, to exercise paging. */
export async function startLoopbackAppStore(registerCleanup = onTestFinished) {
  const { rootPem, signPayload } = await createCertificateChain();
  const apiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const state = { history: [], renewal: { autoRenewStatus: 1 }, failureStatus: undefined };
  let signedDate = Date.parse('2027-01-08');

  const signData = (fields: object) => signPayload({ ...APP, signedDate: ++signedDate, ...fields });
  const signSubscription = async (transaction: object, renewal: object) => ({
    signedTransactionInfo: await signData(transaction),
    signedRenewalInfo: await signData(renewal),
  });

  const url = await startJsonServer(async ({ pathname, searchParams }, request) => {
    await jwtVerify(request.headers.authorization.replace('Bearer ', ''), apiKeys.publicKey, {
      audience: 'appstoreconnect-v1',
    });
    if (state.failureStatus) return state.failureStatus;
    if (pathname.startsWith('/inApps/v1/subscriptions/')) {
      const latest = state.history.findLast(({ productId }) => productId === 'monthly');
      return { data: [{ lastTransactions: [await signSubscription(latest, state.renewal)] }] };
    }
    if (!pathname.startsWith('/inApps/v2/history/')) return 404;
    const index = Number(searchParams.get('revision'));
    return {
      signedTransactions: await Promise.all(state.history.slice(index, index + 1).map(signData)),
      revision: String(index + 1),
      hasMore: index + 1 < state.history.length,
    };
  }, registerCleanup);

  return {
    url,
    state,
    signData,
    async signNotification(notificationType: string, transaction: object, renewal = {}) {
      const data = { ...APP, appAppleId: APP_APPLE_ID, ...(await signSubscription(transaction, renewal)) };
      return { signedPayload: await signData({ notificationType, data }) };
    },
    settings: {
      APP_STORE_BUNDLE_ID: APP.bundleId,
      APP_STORE_APP_ID: String(APP_APPLE_ID),
      APP_STORE_ISSUER_ID: 'test-issuer',
      APP_STORE_KEY_ID: 'test-key',
      APP_STORE_PRIVATE_KEY_FILE: writePemFile(
        apiKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
        registerCleanup,
      ),
      APP_STORE_ROOT_CERTIFICATE_FILES: writePemFile(rootPem, registerCleanup),
      APP_STORE_API_URL: url,
    },
  };
}
