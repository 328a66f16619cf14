import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../time/units';
import { deriveEntitlement } from './entitlement';
import { type LedgerEntry, mergeReports } from './ledger';
import { PASS_DAY_COUNTS, PRODUCT_IDS, type ProductId } from './products';

fc.configureGlobal({ seed: 20270108, numRuns: 500 });

const START_MS = Date.parse('2027-01-08T10:00:00Z');
const getDay = (day: number) => new Date(START_MS + day * DAY_MS);

function createEntry(productId: ProductId, day: number, overrides: Partial<LedgerEntry> = {}): LedgerEntry {
  return {
    transactionId: `${productId}-${day}`,
    originalTransactionId: `${productId}-${day}`,
    productId,
    purchasedAt: getDay(day),
    periodEndsAt: productId === 'monthly' ? getDay(day + 30) : null,
    graceEndsAt: null,
    willRenew: productId === 'monthly',
    status: 'paid',
    reportedAt: getDay(day),
    ...overrides,
  };
}

function getExpiryDay(ledger: LedgerEntry[]) {
  const { expiresAt } = deriveEntitlement(ledger, getDay(0));
  return expiresAt === null ? 0 : (Date.parse(expiresAt) - START_MS) / DAY_MS;
}

test('an empty ledger is inactive and names no product', () => {
  expect(deriveEntitlement([], getDay(0))).toMatchObject({ active: false, productId: null, expiresAt: null });
});

test.each([
  ['a 5-day pass', [createEntry('5d', 0)], 5],
  ['a 10-day pass', [createEntry('10d', 0)], 10],
  ['a pass bought during a pass', [createEntry('10d', 0), createEntry('5d', 2)], 15],
  ['a pass bought after a gap', [createEntry('5d', 0), createEntry('5d', 20)], 25],
  ['a pass bought during a subscription', [createEntry('monthly', 0), createEntry('5d', 2)], 35],
  ['a subscription bought during a pass', [createEntry('5d', 0), createEntry('monthly', 2)], 32],
  ['a renewed subscription', [createEntry('monthly', 0), createEntry('monthly', 30)], 60],
  [
    'a pass stacked on a refunded pass',
    [createEntry('10d', 0, { status: 'refunded' }), createEntry('5d', 2)],
    7,
  ],
])('the expiry of %s', (_name, ledger, expectedDay) => {
  expect(getExpiryDay(ledger)).toBe(expectedDay);
});

test('a pass ends exactly at its expiry', () => {
  const ledger = [createEntry('5d', 0)];
  expect(deriveEntitlement(ledger, new Date(getDay(5).getTime() - 1)).active).toBe(true);
  expect(deriveEntitlement(ledger, getDay(5)).active).toBe(false);
});

test('a grace period keeps access until it ends', () => {
  const ledger = [createEntry('monthly', 0, { graceEndsAt: getDay(46) })];
  expect(deriveEntitlement(ledger, getDay(40))).toMatchObject({
    active: true,
    isInGrace: true,
    renewsAt: null,
  });
  expect(deriveEntitlement(ledger, getDay(46))).toMatchObject({ active: false, isInGrace: false });
});

test('a cancelled subscription stays active without a renewal date', () => {
  const ledger = [createEntry('monthly', 0, { willRenew: false })];
  expect(deriveEntitlement(ledger, getDay(10))).toMatchObject({ active: true, renewsAt: null });
});

test('the renewal date is reported when a pass outlasts the subscription', () => {
  const ledger = [createEntry('monthly', 0), createEntry('5d', 2)];
  expect(deriveEntitlement(ledger, getDay(3)).renewsAt).toBe(getDay(30).toISOString());
});

describe('properties', () => {
  const LAST_DAY = 90;
  const dayArbitrary = fc.integer({ min: 0, max: LAST_DAY });
  const passArbitrary = fc.constantFrom('5d', '10d');
  const statusArbitrary = fc.constantFrom('paid', 'paid', 'refunded', 'voided');

  const ledgerArbitrary = fc
    .array(fc.tuple(fc.constantFrom(...PRODUCT_IDS), dayArbitrary), { minLength: 1 })
    .map((purchases) =>
      purchases.map(([productId, day], index) => createEntry(productId, day, { transactionId: `t${index}` })),
    );

  /** Purchases followed by later reports that change their status, in the order in which the store sent them. */
  const reportsArbitrary = fc
    .tuple(ledgerArbitrary, fc.array(fc.tuple(fc.nat(), statusArbitrary)))
    .map(([ledger, changes]) => [
      ...ledger,
      ...changes.map(([entryIndex, status], changeIndex) => ({
        ...ledger[entryIndex % ledger.length],
        status,
        reportedAt: getDay(LAST_DAY + 1 + changeIndex),
      })),
    ]);

  test('duplicated and reordered reports give the same entitlement', () => {
    const deliveriesArbitrary = reportsArbitrary.chain((reports) =>
      fc.tuple(
        fc.constant(reports),
        fc.shuffledSubarray([...reports, ...reports], { minLength: 2 * reports.length }),
      ),
    );
    fc.assert(
      fc.property(deliveriesArbitrary, dayArbitrary, ([ordered, shuffled], day) => {
        const expected = deriveEntitlement(mergeReports(ordered), getDay(day));
        expect(deriveEntitlement(mergeReports(shuffled), getDay(day))).toEqual(expected);
      }),
    );
  });

  test('passes agree with a balance of days that is spent one day at a time', () => {
    fc.assert(
      fc.property(fc.array(fc.tuple(passArbitrary, dayArbitrary)), (purchases) => {
        const ledger: LedgerEntry[] = [];
        let balanceDays = 0;
        for (let day = 0; day <= LAST_DAY || balanceDays > 0; day++) {
          balanceDays = Math.max(0, balanceDays - 1);
          for (const [productId] of purchases.filter(([, purchaseDay]) => purchaseDay === day)) {
            ledger.push(createEntry(productId, day));
            balanceDays += PASS_DAY_COUNTS[productId];
          }
          expect(deriveEntitlement(ledger, getDay(day)).active).toBe(balanceDays > 0);
        }
      }),
    );
  });

  test('a new pass adds its full length to any ledger', () => {
    fc.assert(
      fc.property(ledgerArbitrary, passArbitrary, (ledger, productId) => {
        const expectedDay = Math.max(getExpiryDay(ledger), LAST_DAY + 1) + PASS_DAY_COUNTS[productId];
        expect(getExpiryDay([...ledger, createEntry(productId, LAST_DAY + 1)])).toBe(expectedDay);
      }),
    );
  });

  test('a refunded purchase counts as never made', () => {
    fc.assert(
      fc.property(ledgerArbitrary, ([first, ...others]) => {
        const refund = { ...first, status: 'refunded', reportedAt: getDay(LAST_DAY + 1) };
        expect(getExpiryDay(mergeReports([first, ...others, refund]))).toBe(getExpiryDay(others));
      }),
    );
  });

  test('a reversed refund restores the expiry', () => {
    fc.assert(
      fc.property(ledgerArbitrary, (ledger) => {
        const refund = { ...ledger[0], status: 'refunded', reportedAt: getDay(LAST_DAY + 1) };
        const reversal = { ...ledger[0], reportedAt: getDay(LAST_DAY + 2) };
        expect(getExpiryDay(mergeReports([...ledger, reversal, refund]))).toBe(getExpiryDay(ledger));
      }),
    );
  });

  test('no purchase shortens the entitlement', () => {
    fc.assert(
      fc.property(ledgerArbitrary, (ledger) => {
        expect(getExpiryDay(ledger)).toBeGreaterThanOrEqual(getExpiryDay(ledger.slice(1)));
      }),
    );
  });
});
