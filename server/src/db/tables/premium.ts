import type { LedgerEntry } from '@travel-safety/domain/premium/ledger';
import type { ProductId, StoreName } from '@travel-safety/domain/premium/products';

export interface PremiumTables {
  purchases: {
    store: StoreName;
    transaction_id: string;
    original_transaction_id: string;
    chain_id: string;
    user_id: string | null;
    product_id: ProductId;
    purchased_at: Date;
    period_ends_at: Date | null;
    grace_ends_at: Date | null;
    will_renew: boolean;
    status: LedgerEntry['status'];
    reported_at: Date;
  };
}
