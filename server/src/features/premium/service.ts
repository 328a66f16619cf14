import { deriveEntitlement, type Entitlement } from '@travel-safety/domain/premium/entitlement';
import { type LedgerEntry, mergeReports } from '@travel-safety/domain/premium/ledger';
import type { StoreName } from '@travel-safety/domain/premium/products';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../context';
import { getInstallUserId } from '../../db/install-user';
import {
  assignChains,
  listInstallEntries,
  listRelatedEntries,
  lockLedger,
  transferPurchases,
  unlinkPurchases,
  upsertEntries,
} from './queries';

export interface PremiumService {
  getEntitlement(installId: string): Promise<Entitlement>;
  /** Writes verified `reports` to the ledger. With `installId`, every chain that they touch moves to its user. */
  recordReports(store: StoreName, reports: LedgerEntry[], installId?: string): Promise<void>;
  transferPurchases: typeof transferPurchases;
  unlinkPurchases: typeof unlinkPurchases;
}

export function createPremiumService({ db, clock }: Pick<ServerContext, 'db' | 'clock'>): PremiumService {
  return {
    async getEntitlement(installId) {
      return deriveEntitlement(await listInstallEntries(db, { installId }), clock.now());
    },

    async recordReports(store, reports, installId) {
      if (reports.length === 0) return;
      await db.transaction().execute(async (transaction) => {
        await lockLedger(transaction);
        const relatedEntries = await listRelatedEntries(transaction, store, reports);
        const ownedEntry = relatedEntries.find((entry) => entry.userId !== null);
        const chain = ownedEntry ?? relatedEntries[0] ?? { chainId: randomUUID(), userId: null };
        await upsertEntries(transaction, store, mergeReports([...relatedEntries, ...reports]), chain);
        if (installId === undefined) return;
        const chainIds = [chain, ...relatedEntries].map(({ chainId }) => chainId);
        // Read under the ledger lock, which a merge or a deletion holds until it has replaced the install's user.
        const userId = await getInstallUserId(transaction, installId);
        await assignChains(transaction, chainIds, userId);
      });
    },

    transferPurchases,
    unlinkPurchases,
  };
}
