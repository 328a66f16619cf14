import { deriveEntitlement, type Entitlement } from '@travel-safety/domain/premium/entitlement';
import { type LedgerEntry, mergeReports } from '@travel-safety/domain/premium/ledger';
import type { StoreName } from '@travel-safety/domain/premium/products';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../context';
import {
  assignChains,
  listRelatedEntries,
  listUserEntries,
  lockLedger,
  transferPurchases,
  unlinkPurchases,
  upsertEntries,
} from './queries';

export interface PremiumService {
  getEntitlement(userId: string): Promise<Entitlement>;
  /** Writes verified `reports` to the ledger. With `newOwnerId`, every chain that they touch moves to that user. */
  recordReports(store: StoreName, reports: LedgerEntry[], newOwnerId?: string): Promise<void>;
  transferPurchases: typeof transferPurchases;
  unlinkPurchases: typeof unlinkPurchases;
}

export function createPremiumService({ db, clock }: Pick<ServerContext, 'db' | 'clock'>): PremiumService {
  return {
    async getEntitlement(userId) {
      return deriveEntitlement(await listUserEntries(db, userId), clock.now());
    },

    async recordReports(store, reports, newOwnerId) {
      if (reports.length === 0) return;
      await db.transaction().execute(async (transaction) => {
        await lockLedger(transaction);
        const relatedEntries = await listRelatedEntries(transaction, store, reports);
        const ownedEntry = relatedEntries.find((entry) => entry.userId !== null);
        const chain = ownedEntry ?? relatedEntries[0] ?? { chainId: randomUUID(), userId: null };
        await upsertEntries(transaction, store, mergeReports([...relatedEntries, ...reports]), chain);
        if (newOwnerId === undefined) return;
        const chainIds = [chain, ...relatedEntries].map(({ chainId }) => chainId);
        await assignChains(transaction, chainIds, newOwnerId);
      });
    },

    transferPurchases,
    unlinkPurchases,
  };
}
