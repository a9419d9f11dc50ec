import { sumAmounts, toCents } from '../money.js';
import { sumPayments } from '../sessions/payments.js';
import { sumCounters } from './counters.js';

function listVoucherPayments(entry) {
  return entry.payments.filter((payment) => payment.method === 'voucher');
}

function sumCents(items, field) {
  return toCents(sumAmounts(items.map((item) => item[field])));
}

function groupCounters(items, getKey, getCounters) {
  return sumCounters(items.map((item) => ({ [getKey(item)]: getCounters(item) })));
}

function groupByMethod(entry, counterName) {
  return groupCounters(
    entry.payments,
    (payment) => payment.method,
    (payment) => ({ [counterName]: toCents(payment.amount) }),
  );
}

function getReceivableChanges(voucherPayments, sign, countChange) {
  return sumCounters(
    voucherPayments.map(({ platform, settleValue }) => {
      const counters = { receivableCents: sign * toCents(settleValue), receivableCount: countChange };
      return { ...counters, byPlatform: { [platform]: counters } };
    }),
  );
}

function getSaleChanges(entry, countChange) {
  const voucherPayments = listVoucherPayments(entry);
  const revenueCents = toCents(entry.amount);
  const bonusSpentCents = toCents(entry.bonusAmount);
  const platformFeeCents = sumCents(voucherPayments, 'amount') - sumCents(voucherPayments, 'settleValue');
  const isReversal = countChange < 0;
  return {
    totals: {
      revenueCents,
      netRevenueCents: revenueCents - bonusSpentCents - platformFeeCents,
      transactionCount: countChange,
      memberRevenueCents: entry.memberId ? revenueCents : 0,
      memberTransactionCount: entry.memberId ? countChange : 0,
      cardSpendCents: toCents(sumPayments(entry.payments, 'member_card')),
      bonusSpentCents,
      giftLineCents: sumCents(entry.lines, 'giftAmount'),
      couponCents: toCents(entry.couponAmount),
      discountCents: toCents(entry.discountAmount),
      platformFeeCents,
      reversalCents: isReversal ? -revenueCents : 0,
      reversalCount: isReversal ? 1 : 0,
    },
    byMethod: groupByMethod(entry, 'revenueCents'),
    byCategory: groupCounters(
      entry.lines,
      (line) => line.categoryId,
      (line) => ({ revenueCents: toCents(line.amount), giftLineCents: toCents(line.giftAmount) }),
    ),
    byCoach: groupCounters(
      entry.lines.filter((line) => line.kind === 'coach'),
      (line) => line.refId,
      (line) => ({ revenueCents: toCents(line.amount), billedMinutes: line.billedMinutes, serviceCount: countChange }),
    ),
    balances: getReceivableChanges(voucherPayments, 1, countChange),
  };
}

function getTopupChanges(entry, countChange) {
  return {
    totals: {
      topupCents: toCents(entry.amount),
      topupCount: countChange,
      bonusGrantedCents: toCents(entry.bonusAmount),
    },
    byMethod: groupByMethod(entry, 'topupCents'),
  };
}

const CHANGES_BY_KIND = {
  settle: (entry) => getSaleChanges(entry, 1),
  reversal: (entry) => getSaleChanges(entry, -1),
  correction: (entry) => ({ byMethod: groupByMethod(entry, 'revenueCents') }),
  write_off: (entry) => ({ totals: { writeOffCents: toCents(entry.amount), writeOffCount: 1 } }),
  topup: (entry) => getTopupChanges(entry, 1),
  topup_refund: (entry) => getTopupChanges(entry, -1),
  adjustment: (entry) => ({ totals: { adjustmentCents: toCents(entry.amount) } }),
  exchange: (entry) => ({
    totals: { exchangeCents: toCents(entry.amount), exchangeCount: 1, forfeitedBonusCents: toCents(entry.bonusAmount) },
  }),
  payout: (entry) => ({
    totals: { payoutCents: toCents(entry.amount) },
    balances: getReceivableChanges(listVoucherPayments(entry), -1, -1),
  }),
};

/** The counter changes that one ledger entry makes to its daily summary, monthly summary and store balances. */
export function getSummaryChanges(entry) {
  const { totals = {}, balances = {}, ...groups } = CHANGES_BY_KIND[entry.kind](entry);
  const sharedChanges = { totals, byStaff: { [entry.staffId]: totals }, ...groups };
  return {
    daily: sumCounters([{ ...sharedChanges, byHour: { [entry.hour]: totals } }]),
    monthly: sumCounters([{ ...sharedChanges, byDay: { [entry.businessDate]: totals } }]),
    balances,
  };
}
