import {
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  VerificationException,
} from '@apple/app-store-server-library';
import type { LedgerEntry } from '@travel-safety/domain/premium/ledger';
import { isProductId } from '@travel-safety/domain/premium/products';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { z } from 'zod';
import type { PurchaseVerifier, Verification } from '../../purchase-verifier';
import { AppStoreApi, type SignedTransaction } from './app-store-api';
import { toUnavailable } from './store-failure';
import type { AppStoreSettings } from './store-settings';

interface EnvironmentClient {
  api: AppStoreApi;
  decoder: SignedDataVerifier;
}

const notificationSchema = z.object({ signedPayload: z.string() });

const transactionSchema = z.object({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  productId: z.string(),
  purchaseDate: z.number(),
  signedDate: z.number(),
  expiresDate: z.number().optional(),
  revocationDate: z.number().optional(),
});

/** Skips other products. Throws `VerificationException` for a wrong signature, app or environment. */
async function decodeReports(
  decoder: SignedDataVerifier,
  items: SignedTransaction[],
): Promise<LedgerEntry[]> {
  const reports: LedgerEntry[] = [];
  for (const { signedTransactionInfo, signedRenewalInfo } of items) {
    if (!signedTransactionInfo) continue;
    // Each verification blocks for milliseconds, so a long history would otherwise delay alerts.
    await yieldToEventLoop();
    const transaction = transactionSchema.parse(
      await decoder.verifyAndDecodeTransaction(signedTransactionInfo),
    );
    if (!isProductId(transaction.productId)) continue;
    const renewal = signedRenewalInfo ? await decoder.verifyAndDecodeRenewalInfo(signedRenewalInfo) : {};
    reports.push({
      transactionId: transaction.transactionId,
      originalTransactionId: transaction.originalTransactionId,
      productId: transaction.productId,
      purchasedAt: new Date(transaction.purchaseDate),
      periodEndsAt: transaction.expiresDate ? new Date(transaction.expiresDate) : null,
      graceEndsAt: renewal.gracePeriodExpiresDate ? new Date(renewal.gracePeriodExpiresDate) : null,
      willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
      status: transaction.revocationDate ? 'refunded' : 'paid',
      reportedAt: new Date(Math.max(transaction.signedDate, renewal.signedDate ?? 0)),
    });
  }
  return reports;
}

/** The history adds earlier stacked passes, which a phone omits, and refunds made after `token` was signed. */
async function readCustomerReports(
  { api, decoder }: EnvironmentClient,
  token: string,
): Promise<Verification> {
  const [receipt] = await decodeReports(decoder, [{ signedTransactionInfo: token }]);
  if (!receipt) return { kind: 'invalid' };
  const reports = [
    receipt,
    ...(await decodeReports(decoder, await api.listTransactions(receipt.transactionId))),
  ];
  if (reports.some((report) => report.productId === 'monthly')) {
    reports.push(...(await decodeReports(decoder, await api.listSubscriptions(receipt.transactionId))));
  }
  // The last report of a transaction is the most complete one: only the subscription list has renewal information.
  const reportById = new Map(reports.map((report) => [report.transactionId, report]));
  return { kind: 'verified', reports: [...reportById.values()] };
}

async function readNotification(
  { decoder }: EnvironmentClient,
  signedPayload: string,
): Promise<Verification> {
  const { data = {} } = await decoder.verifyAndDecodeNotification(signedPayload);
  return { kind: 'verified', reports: await decodeReports(decoder, [data]) };
}

function createEnvironmentClients(settings: AppStoreSettings): EnvironmentClient[] {
  // No setting selects Xcode or LocalTesting: the library skips the signature check in those environments.
  const endpoints = [
    { environment: Environment.PRODUCTION, baseUrl: settings.APP_STORE_API_URL },
    { environment: Environment.SANDBOX, baseUrl: settings.APP_STORE_SANDBOX_API_URL },
  ];
  // An online revocation check would contact an address taken from the certificate instead of from a setting.
  const enableOnlineChecks = false;
  return endpoints.flatMap(({ environment, baseUrl }) => {
    if (!baseUrl) return [];
    const decoder = new SignedDataVerifier(
      settings.APP_STORE_ROOT_CERTIFICATE_FILES,
      enableOnlineChecks,
      environment,
      settings.APP_STORE_BUNDLE_ID,
      settings.APP_STORE_APP_ID,
    );
    return { api: new AppStoreApi(settings, environment, baseUrl), decoder };
  });
}

export function createAppStoreVerifier(settings: AppStoreSettings): PurchaseVerifier {
  const clients = createEnvironmentClients(settings);

  async function verifyInAnyEnvironment(
    verify: (client: EnvironmentClient) => Promise<Verification>,
  ): Promise<Verification> {
    for (const client of clients) {
      try {
        return await verify(client);
      } catch (error) {
        if (!(error instanceof VerificationException)) return toUnavailable(error as Error);
      }
    }
    return { kind: 'invalid' };
  }

  return {
    verifyReceipt: ({ token }) => verifyInAnyEnvironment((client) => readCustomerReports(client, token)),

    async verifyNotification({ body }) {
      const { data: notification } = notificationSchema.safeParse(body);
      if (!notification) return { kind: 'invalid' };
      return verifyInAnyEnvironment((client) => readNotification(client, notification.signedPayload));
    },
  };
}
