import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listCounterDifferences } from '../../domain/closing/summaryRepair.js';
import { sumCounters } from '../../domain/ledger/counters.js';
import { buildLedgerEntry, buildOppositeFields } from '../../domain/ledger/ledgerEntry.js';
import { getReportFlags } from '../../domain/ledger/reportFlags.js';
import { getSummaryChanges } from '../../domain/ledger/summaryChanges.js';
import { getFigures, listBalanceMovements } from '../../domain/reports/figures.js';

const VOUCHER_PAYMENT = { method: 'voucher', amount: '50.00', platform: 'meituan', settleValue: '42.00' };

function createEntry(fields) {
  return buildLedgerEntry({
    store: { id: 'store', timezone: 'Asia/Shanghai' },
    businessDate: '2027-01-08',
    at: Date.parse('2027-01-09T01:30:00+08:00'),
    user: { id: 'cashier', name: 'Li Na' },
    ...fields,
  });
}

function createLine(fields) {
  return { qty: 1, billedMinutes: 0, giftAmount: '0.00', ...fields };
}

const SETTLE_ENTRY = createEntry({
  kind: 'settle',
  memberId: 'member',
  amount: '150.00',
  bonusAmount: '10.00',
  payments: [VOUCHER_PAYMENT, { method: 'member_card', amount: '60.00' }, { method: 'cash', amount: '40.00' }],
  lines: [
    createLine({ kind: 'table', categoryId: 'table', amount: '100.00', billedMinutes: 100 }),
    createLine({ kind: 'coach', categoryId: 'coach', refId: 'lin', amount: '50.00', billedMinutes: 30 }),
    createLine({ kind: 'goods', categoryId: 'drinks', amount: '0.00', giftAmount: '8.00' }),
  ],
});
const REVERSAL_ENTRY = createEntry({ ...buildOppositeFields(SETTLE_ENTRY), kind: 'reversal' });

function getEntryFigures(...entries) {
  return getFigures(sumCounters(entries.map((entry) => getSummaryChanges(entry).daily)).totals);
}

test('a settlement adds its amount due as revenue and counts one transaction', () => {
  const { revenueCents, transactionCount } = getEntryFigures(SETTLE_ENTRY);
  assert.deepEqual([revenueCents, transactionCount], [15000, 1]);
});

test('net revenue leaves out bonus spent and counts a voucher at its settle value', () => {
  assert.equal(getEntryFigures(SETTLE_ENTRY).netRevenueCents, 13200);
});

test('gift revenue is bonus spent plus the list value of gifts', () => {
  assert.equal(getEntryFigures(SETTLE_ENTRY).giftRevenueCents, 1800);
});

test("a coach line counts for its coach, without the table's minutes", () => {
  const { byCoach, totals } = getSummaryChanges(SETTLE_ENTRY).daily;
  assert.deepEqual(byCoach, { lin: { revenueCents: 5000, billedMinutes: 30, serviceCount: 1 } });
  assert.equal(totals.coachMinutes, 30);
});

test('a sale after midnight counts under its wall-clock hour and its business date', () => {
  const { daily, monthly } = getSummaryChanges(SETTLE_ENTRY);
  assert.deepEqual([Object.keys(daily.byHour), Object.keys(monthly.byDay)], [['1'], ['2027-01-08']]);
});

test('a reversal cancels every counter except those that count reversals and refunds', () => {
  const changes = sumCounters([SETTLE_ENTRY, REVERSAL_ENTRY].map(getSummaryChanges));
  const remainingNames = listCounterDifferences({}, changes).map(({ counter }) => counter.split('.').at(-1));
  assert.deepEqual([...new Set(remainingNames)].sort(), ['cardRefundCents', 'reversalCents', 'reversalCount']);
});

test('a correction moves revenue between methods and changes no total', () => {
  const payments = [
    { method: 'cash', amount: '-40.00' },
    { method: 'mobile', amount: '40.00' },
  ];
  assert.deepEqual(getSummaryChanges(createEntry({ kind: 'correction', payments })).daily, {
    byMethod: { cash: { revenueCents: -4000 }, mobile: { revenueCents: 4000 } },
  });
});

for (const kind of ['topup', 'write_off', 'exchange', 'adjustment', 'payout']) {
  test(`an entry of kind ${kind} is not revenue`, () => {
    const { revenueCents, transactionCount } = getEntryFigures(createEntry({ kind, amount: '100.00' }));
    assert.deepEqual([revenueCents, transactionCount], [0, 0]);
  });
}

test('a voucher is receivable at its settle value until its payout', () => {
  const payoutEntry = createEntry({ kind: 'payout', amount: '40.00', payments: [VOUCHER_PAYMENT] });
  const [redeemed, paid] = [SETTLE_ENTRY, payoutEntry].map((entry) => getSummaryChanges(entry).balances);
  assert.deepEqual([redeemed.receivableCents, sumCounters([redeemed, paid]).receivableCents], [4200, 0]);
});

test('the movements of the reconciliation show refunds apart from spend and sum to the change of balance', () => {
  const figures = getEntryFigures(
    createEntry({ kind: 'topup', amount: '500.00', bonusAmount: '100.00' }),
    SETTLE_ENTRY,
    REVERSAL_ENTRY,
    createEntry({ kind: 'adjustment', amount: '-5.00' }),
    createEntry({ kind: 'exchange', amount: '50.00', bonusAmount: '10.00' }),
  );
  const movements = listBalanceMovements(figures).map(({ cents }) => cents);
  assert.deepEqual(movements, [50000, 10000, -6000, 6000, -500, -5000, -1000]);
  assert.equal(figures.balanceChangeCents, 53500);
});

test('a reversal is listed in the same reports as its bill', () => {
  const expectedFlags = { isSale: true, hasGift: true, hasCoach: true, hasMember: true, isExchange: false };
  assert.deepEqual([SETTLE_ENTRY, REVERSAL_ENTRY].map(getReportFlags), [expectedFlags, expectedFlags]);
});

test('a top-up with a bonus is not listed as a gift', () => {
  assert.equal(getReportFlags(createEntry({ kind: 'topup', amount: '500.00', bonusAmount: '100.00' })).hasGift, false);
});
