import { MINUTE_MS, SECOND_MS } from '@travel-safety/domain/time/units';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { STORE_TIMEOUT_MS, StoreHttpError } from './store-failure';
import type { PlayStoreSettings } from './store-settings';

// An OAuth identifier. It is never requested.
const PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
// A malformed token or another app's, an unknown token, and a token that expired long ago.
const INVALID_TOKEN_STATUSES = [400, 404, 410];

const accessTokenSchema = z.object({ access_token: z.string(), expires_in: z.number() });

export type PurchaseResource = 'productsv2' | 'subscriptionsv2';

interface PlayStoreApi {
  /** Resolves to null when Google Play does not know `purchaseToken`. Rejects on any other failure. */
  getPurchase(resource: PurchaseResource, purchaseToken: string): Promise<unknown>;
}

/** Uses `fetch` because Google's client library requires Node 22. */
export function createPlayStoreApi(settings: PlayStoreSettings): PlayStoreApi {
  const purchasesUrl = `${settings.PLAY_STORE_API_URL}/androidpublisher/v3/applications/${settings.PLAY_STORE_PACKAGE_NAME}/purchases`;
  let accessToken: { value: string; expiresAtMs: number } | undefined;

  async function getAccessToken(): Promise<string> {
    if (accessToken && accessToken.expiresAtMs > Date.now() + MINUTE_MS) return accessToken.value;
    const assertion = await new SignJWT({ scope: PUBLISHER_SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(settings.PLAY_STORE_CLIENT_EMAIL)
      .setAudience(settings.PLAY_STORE_TOKEN_URL)
      .setIssuedAt()
      .setExpirationTime('10m')
      .sign(settings.PLAY_STORE_PRIVATE_KEY_FILE);
    const response = await fetch(settings.PLAY_STORE_TOKEN_URL, {
      method: 'POST',
      body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
      signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
    });
    if (!response.ok) throw new StoreHttpError(response.status);
    const grant = accessTokenSchema.parse(await response.json());
    accessToken = { value: grant.access_token, expiresAtMs: Date.now() + grant.expires_in * SECOND_MS };
    return accessToken.value;
  }

  return {
    async getPurchase(resource, purchaseToken) {
      const response = await fetch(
        `${purchasesUrl}/${resource}/tokens/${encodeURIComponent(purchaseToken)}`,
        {
          headers: { authorization: `Bearer ${await getAccessToken()}` },
          signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
        },
      );
      if (response.ok) return response.json();
      if (INVALID_TOKEN_STATUSES.includes(response.status)) return null;
      if (response.status === 401) accessToken = undefined;
      throw new StoreHttpError(response.status);
    },
  };
}
