import {
  AppStoreServerAPIClient,
  type Environment,
  GetTransactionHistoryVersion,
} from '@apple/app-store-server-library';
import { STORE_TIMEOUT_MS } from './store-failure';
import type { AppStoreSettings } from './store-settings';

export interface SignedTransaction {
  signedTransactionInfo?: string;
  signedRenewalInfo?: string;
}

type FetchHook = AppStoreServerAPIClient['makeFetchRequest'];

/** Apple's client, with its built-in addresses replaced by `baseUrl` and with a timeout. */
export class AppStoreApi extends AppStoreServerAPIClient {
  constructor(
    settings: AppStoreSettings,
    environment: Environment,
    private readonly baseUrl: string,
  ) {
    super(
      settings.APP_STORE_PRIVATE_KEY_FILE.export({ type: 'pkcs8', format: 'pem' }).toString(),
      settings.APP_STORE_KEY_ID,
      settings.APP_STORE_ISSUER_ID,
      settings.APP_STORE_BUNDLE_ID,
      environment,
    );
  }

  protected override makeFetchRequest(
    ...[path, query, method, body, headers]: Parameters<FetchHook>
  ): ReturnType<FetchHook> {
    const signal = AbortSignal.timeout(STORE_TIMEOUT_MS);
    const response = fetch(`${this.baseUrl}${path}?${query}`, { method, body, headers, signal });
    // The hook is typed with node-fetch's Response, of which the client reads only `ok`, `status` and `json`.
    return response as unknown as ReturnType<FetchHook>;
  }

  /** Returns every transaction of the customer who made `transactionId`. */
  async listTransactions(transactionId: string): Promise<SignedTransaction[]> {
    const signedTransactions: string[] = [];
    let revision: string | undefined;
    do {
      const page = await this.getTransactionHistory(
        transactionId,
        revision ?? null,
        {},
        GetTransactionHistoryVersion.V2,
      );
      signedTransactions.push(...(page.signedTransactions ?? []));
      revision = page.hasMore ? page.revision : undefined;
    } while (revision);
    return signedTransactions.map((signedTransactionInfo) => ({ signedTransactionInfo }));
  }

  /** Returns the latest transaction and the renewal information of each of that customer's subscriptions. */
  async listSubscriptions(transactionId: string): Promise<SignedTransaction[]> {
    const { data: groups = [] } = await this.getAllSubscriptionStatuses(transactionId);
    return groups.flatMap((group) => group.lastTransactions ?? []);
  }
}
