import type { Clock } from '@travel-safety/domain/time/clock';
import { createRemoteJWKSet, jwtVerify } from 'jose';
import { z } from 'zod';
import type { PurchaseVerifier, StoreNotification, Verification } from '../../purchase-verifier';
import { createPlayStoreApi, type PurchaseResource } from './play-store-api';
import { isTestPurchase, parseProductPurchase, parseSubscriptionPurchase } from './play-store-purchases';
import { toUnavailable } from './store-failure';
import type { PlayStoreSettings } from './store-settings';

// Values of the `iss` claim. They are never requested.
const PUSH_TOKEN_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const VOIDED_SUBSCRIPTION_TYPE = 1;
const NO_REPORTS: Verification = { kind: 'verified', reports: [] };
const PARSERS = { productsv2: parseProductPurchase, subscriptionsv2: parseSubscriptionPurchase };

const pushMessageSchema = z.object({ message: z.object({ data: z.string() }) });
const eventSchema = z.object({ purchaseToken: z.string() });
const developerNotificationSchema = z.object({
  subscriptionNotification: eventSchema.optional(),
  oneTimeProductNotification: eventSchema.optional(),
  voidedPurchaseNotification: eventSchema.extend({ productType: z.number() }).optional(),
});

type DeveloperNotification = z.infer<typeof developerNotificationSchema>;

export function createPlayStoreVerifier(settings: PlayStoreSettings, clock: Clock): PurchaseVerifier {
  const api = createPlayStoreApi(settings);
  const pushKeys = createRemoteJWKSet(new URL(settings.PLAY_STORE_PUSH_JWKS_URL));

  async function readPurchase(resource: PurchaseResource, purchaseToken: string): Promise<Verification> {
    // Taken before the request, so a slow response cannot supersede that of a later request.
    const reportedAt = clock.now();
    try {
      const json = await api.getPurchase(resource, purchaseToken);
      if (json === null) return { kind: 'invalid' };
      if (isTestPurchase(json) && !settings.PLAY_STORE_ACCEPT_TEST_PURCHASES) return { kind: 'invalid' };
      return PARSERS[resource](json, purchaseToken, reportedAt);
    } catch (error) {
      return toUnavailable(error as Error);
    }
  }

  /** The notification decides the status, because the purchase resource need not show a refund. */
  async function readVoidedPass(purchaseToken: string): Promise<Verification> {
    const verification = await readPurchase('productsv2', purchaseToken);
    if (verification.kind !== 'verified') return verification;
    return {
      kind: 'verified',
      reports: verification.reports.map((report) => ({ ...report, status: 'voided' })),
    };
  }

  async function readNotifiedPurchase({
    subscriptionNotification: subscription,
    oneTimeProductNotification: product,
    voidedPurchaseNotification: voided,
  }: DeveloperNotification): Promise<Verification> {
    if (subscription) return readPurchase('subscriptionsv2', subscription.purchaseToken);
    if (product) return readPurchase('productsv2', product.purchaseToken);
    if (!voided) return NO_REPORTS;
    return voided.productType === VOIDED_SUBSCRIPTION_TYPE
      ? readPurchase('subscriptionsv2', voided.purchaseToken)
      : readVoidedPass(voided.purchaseToken);
  }

  /** Resolves to null unless Pub/Sub signed the request for our push subscription and its body is well-formed. */
  async function authenticatePush({
    body,
    authorization = '',
  }: StoreNotification): Promise<DeveloperNotification | null> {
    try {
      const { payload } = await jwtVerify(authorization.replace(/^Bearer /, ''), pushKeys, {
        algorithms: ['RS256'],
        issuer: PUSH_TOKEN_ISSUERS,
        audience: settings.PLAY_STORE_PUSH_AUDIENCE,
      });
      if (payload.email !== settings.PLAY_STORE_PUSH_EMAIL || payload.email_verified !== true) return null;
      const { message } = pushMessageSchema.parse(body);
      return developerNotificationSchema.parse(JSON.parse(Buffer.from(message.data, 'base64').toString()));
    } catch {
      return null;
    }
  }

  return {
    verifyReceipt: ({ productId, token }) =>
      readPurchase(productId === 'monthly' ? 'subscriptionsv2' : 'productsv2', token),

    async verifyNotification(request) {
      const notification = await authenticatePush(request);
      if (!notification) return { kind: 'invalid' };
      const verification = await readNotifiedPurchase(notification);
      // An authentic message about a purchase that we cannot use is acknowledged, or Pub/Sub repeats it for days.
      return verification.kind === 'invalid' ? NO_REPORTS : verification;
    },
  };
}
