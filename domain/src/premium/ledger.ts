import type { ProductId } from './products';

/** What a store reported about one transaction at one time. */
export interface LedgerEntry {
  /** Unique within its store. */
  transactionId: string;
  /** The transaction that this one renews or replaces; otherwise `transactionId`. */
  originalTransactionId: string;
  productId: ProductId;
  purchasedAt: Date;
  /** The end of a subscription's paid period. Null for a pass, whose expiry is derived. */
  periodEndsAt: Date | null;
  /** Set while the store retries a failed renewal and grants access meanwhile. */
  graceEndsAt: Date | null;
  willRenew: boolean;
  /** A later report can reverse `refunded`. `voided` is final. */
  status: 'paid' | 'refunded' | 'voided';
  reportedAt: Date;
}

function isSuperseding(candidate: LedgerEntry, current: LedgerEntry): boolean {
  const isCandidateVoided = candidate.status === 'voided';
  if (isCandidateVoided !== (current.status === 'voided')) return isCandidateVoided;
  return candidate.reportedAt > current.reportedAt;
}

/** Keeps one entry for each transaction of one store. Duplicates and the order of `reports` have no effect. */
export function mergeReports(reports: readonly LedgerEntry[]): LedgerEntry[] {
  const entryById = new Map<string, LedgerEntry>();
  for (const report of reports) {
    const current = entryById.get(report.transactionId);
    if (!current || isSuperseding(report, current)) entryById.set(report.transactionId, report);
  }
  return [...entryById.values()];
}
