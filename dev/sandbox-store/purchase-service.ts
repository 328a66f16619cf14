import type { HttpTransport, SystemActions } from '@travel-safety/app/src/ports';
import type { Offer, PurchaseService, StorePurchase } from '@travel-safety/app/src/purchase-service';

// "TEST" is no currency, so nobody mistakes these for the product's prices.
const OFFERS: Offer[] = [
  { productId: '5d', displayPrice: 'TEST 1.00' },
  { productId: '10d', displayPrice: 'TEST 2.00' },
  { productId: 'monthly', displayPrice: 'TEST 3.00' },
];

export interface SandboxSettings {
  /** The store account that the phone is signed in to. Phones with the same account share purchases. */
  storeAccount: string;
  /** How the store's payment sheet ends. */
  paymentResult: 'paid' | 'pending' | 'cancelled' | 'error';
  /** When false, the store lists no products. */
  hasOffers: boolean;
}

export const DEFAULT_SANDBOX_SETTINGS: SandboxSettings = {
  storeAccount: 'first',
  paymentResult: 'paid',
  hasOffers: true,
};

type SandboxPurchase = Pick<StorePurchase, 'productId' | 'token' | 'state'>;

/** The phone's side of the sandbox store. The dev server keeps the purchases, so they outlive a reinstall. */
export function createSandboxPurchaseService(
  { http, system }: { http: HttpTransport; system: SystemActions },
  getSettings: () => SandboxSettings = () => DEFAULT_SANDBOX_SETTINGS,
): PurchaseService {
  const getAccountUrl = (): string => `${http.baseUrl}/dev/store/${getSettings().storeAccount}`;

  async function requestJson<Body>(path: string, body?: object): Promise<Body> {
    const postRequest = {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    };
    const response = await http.fetch(getAccountUrl() + path, body ? postRequest : {});
    if (!response.ok) throw new Error(`The sandbox store answered ${path} with status ${response.status}.`);
    return (await response.json()) as Body;
  }

  function toStorePurchase({ productId, token, state }: SandboxPurchase): StorePurchase {
    return { productId, token, state, isRenewal: false, finish: () => requestJson('/finish', { token }) };
  }

  async function listPurchases(): Promise<StorePurchase[]> {
    return (await requestJson<SandboxPurchase[]>('/purchases')).map(toStorePurchase);
  }

  return {
    store: 'app-store',
    getOffers: async () => (getSettings().hasOffers ? OFFERS : []),
    async purchaseProduct(productId) {
      const { paymentResult } = getSettings();
      if (paymentResult === 'error') throw new Error('The sandbox store declined the payment.');
      if (paymentResult === 'cancelled') return { kind: 'cancelled' };
      const state = paymentResult === 'pending' ? 'pending' : 'unfinished';
      const purchase = await requestJson<SandboxPurchase>('/purchases', { productId, state });
      return state === 'pending'
        ? { kind: 'pending' }
        : { kind: 'paid', purchase: toStorePurchase(purchase) };
    },
    listPurchases,
    restorePurchases: listPurchases,
    // The sandbox pushes no events. The app finds an approved payment when it next resumes or reconnects.
    subscribe: () => () => undefined,
    openSubscriptionSettings: () => system.openUrl(getAccountUrl()),
  };
}
