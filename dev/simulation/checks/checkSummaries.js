import { parseCents, sumBy, sumPaymentCents } from '../cents.js';
import { mapStandingSettlements } from './journalFacts.js';

const SALE_KINDS = ['settle', 'reversal', 'correction'];

/** The figures that a summary must hold for the ledger `entries`, by the path of their counter. */
function sumEntries(entries) {
  const listEntries = (...kinds) => entries.filter(({ kind }) => kinds.includes(kind));
  const sumAmounts = (...kinds) => sumBy(listEntries(...kinds), ({ amount }) => parseCents(amount));
  const salePayments = listEntries(...SALE_KINDS).flatMap(({ payments }) => payments);
  return {
    'totals.revenueCents': sumAmounts(...SALE_KINDS),
    'totals.transactionCount': listEntries('settle').length - listEntries('reversal').length,
    'totals.topupCents': sumAmounts('topup', 'topup_refund'),
    'totals.exchangeCents': sumAmounts('exchange'),
    'totals.adjustmentCents': sumAmounts('adjustment'),
    'totals.writeOffCents': sumAmounts('write_off'),
    'totals.payoutCents': sumAmounts('payout'),
    ...Object.fromEntries(
      ['cash', 'mobile', 'member_card', 'voucher'].map((method) => [
        `byMethod.${method}.revenueCents`,
        sumPaymentCents(salePayments, method),
      ]),
    ),
  };
}

function listStoreEntries({ ledgerEntries }, storeId, period) {
  return ledgerEntries.filter((entry) => entry.storeId === storeId && entry.businessDate.startsWith(period));
}

function checkSummariesEqualLedger({ state, expectEqual }) {
  for (const { id: storeId, dailySummaries, monthlySummaries } of state.stores) {
    const summaries = [...dailySummaries, ...monthlySummaries];
    const entryPeriods = listStoreEntries(state, storeId, '').flatMap(({ businessDate }) => [
      businessDate,
      businessDate.slice(0, 7),
    ]);
    for (const period of new Set([...summaries.map(({ id }) => id), ...entryPeriods])) {
      const summary = summaries.find(({ id }) => id === period);
      const figures = sumEntries(listStoreEntries(state, storeId, period));
      for (const [path, expectedValue] of Object.entries(figures)) {
        const value = path.split('.').reduce((group, key) => group?.[key], summary) ?? 0;
        expectEqual(`${path} of summary ${storeId}/${period}`, value, expectedValue);
      }
      for (const groupName of ['byCategory', 'byStaff']) {
        const groupCents = sumBy(Object.values(summary?.[groupName] ?? {}), ({ revenueCents = 0 }) => revenueCents);
        expectEqual(`${groupName} revenue of summary ${storeId}/${period}`, groupCents, figures['totals.revenueCents']);
      }
    }
  }
}

function checkRevenueEqualsSettlements({ journal, state, expectEqual }) {
  const settlements = [...mapStandingSettlements(journal).values()];
  for (const { id: storeId, dailySummaries } of state.stores) {
    for (const { id: date, totals } of dailySummaries) {
      const daySettlements = settlements.filter(
        ({ input, result }) => input.storeId === storeId && result.businessDate === date,
      );
      const paidCents = sumPaymentCents(daySettlements.flatMap(({ input }) => input.payments));
      expectEqual(`revenue of ${storeId}/${date} against the acknowledged bills`, totals?.revenueCents ?? 0, paidCents);
    }
  }
}

function checkStoreBalances({ state, expectEqual }) {
  for (const { id: storeId, balances } of state.stores) {
    const { receivableCents = 0, heldCount = 0, occupiedTableCount = 0 } = balances[0] ?? {};
    const listOfStore = (documents) => documents.filter((document) => document.storeId === storeId);
    const receivables = listOfStore(state.vouchers).filter(
      ({ status, settledAt }) => status === 'redeemed' && !settledAt,
    );
    expectEqual(
      `receivableCents of ${storeId}`,
      receivableCents,
      sumBy(receivables, ({ settleValue }) => parseCents(settleValue)),
    );
    expectEqual(
      `heldCount of ${storeId}`,
      heldCount,
      listOfStore(state.sessions).filter(({ status }) => status === 'held').length,
    );
    expectEqual(
      `occupiedTableCount of ${storeId}`,
      occupiedTableCount,
      listOfStore(state.tables).filter(({ sessionId }) => sessionId).length,
    );
  }
}

/** A close repairs a wrong summary, which would hide the fault from the checks above. */
function checkDailyCloses({ state, expectEqual }) {
  expectEqual(
    'count of daily closes',
    state.dailyCloses.length,
    sumBy(state.stores, (store) => store.closeMarkers.length),
  );
  for (const { id, storeId, date, totals, summaryDifferences } of state.dailyCloses) {
    const figures = sumEntries(listStoreEntries(state, storeId, date));
    expectEqual(`revenue of daily close ${id}`, parseCents(totals.revenue), figures['totals.revenueCents']);
    expectEqual(`top-ups of daily close ${id}`, parseCents(totals.topup), figures['totals.topupCents']);
    expectEqual(`counters repaired by daily close ${id}`, JSON.stringify(summaryDifferences), '[]');
  }
}

export const summaryChecks = [
  checkSummariesEqualLedger,
  checkRevenueEqualsSettlements,
  checkStoreBalances,
  checkDailyCloses,
];
