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

function groupByMethod(entry, getCounters) {
  return groupCounters(
    entry.payments,
    (payment) => payment.method,
    (payment) => getCounters(toCents(payment.amount)),
  );
}

function getRevenueCounters(entry, revenueCents) {
  return { revenueCents, memberRevenueCents: entry.memberId ? revenueCents : 0 };
}

function groupRevenueByMethod(entry) {
  return groupByMethod(entry, (cents) => getRevenueCounters(entry, cents));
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
  const cardSpendCents = toCents(sumPayments(entry.payments, 'member_card'));
  const coachLines = entry.lines.filter((line) => line.kind === 'coach');
  const isReversal = countChange < 0;
  return {
    totals: {
      ...getRevenueCounters(entry, revenueCents),
      netRevenueCents: revenueCents - bonusSpentCents - platformFeeCents,
      transactionCount: countChange,
      memberTransactionCount: entry.memberId ? countChange : 0,
      cardSpendCents,
      cardRefundCents: isReversal ? -cardSpendCents : 0,
      coachRevenueCents: sumCents(coachLines, 'amount'),
      coachMinutes: coachLines.reduce((total, line) => total + line.billedMinutes, 0),
      coachServiceCount: coachLines.length * countChange,
      bonusSpentCents,
      giftLineCents: sumCents(entry.lines, 'giftAmount'),
      couponCents: toCents(entry.couponAmount),
      discountCents: toCents(entry.discountAmount),
      platformFeeCents,
      reversalCents: isReversal ? -revenueCents : 0,
      reversalCount: isReversal ? 1 : 0,
    },
    byMethod: groupRevenueByMethod(entry),
    byCategory: groupCounters(
      entry.lines,
      (line) => line.categoryId,
      (line) => ({ ...getRevenueCounters(entry, toCents(line.amount)), giftLineCents: toCents(line.giftAmount) }),
    ),
    byCoach: groupCounters(
      coachLines,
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
    byMethod: groupByMethod(entry, (topupCents) => ({ topupCents })),
  };
}

const CHANGES_BY_KIND = {
  settle: (entry) => getSaleChanges(entry, 1),
  reversal: (entry) => getSaleChanges(entry, -1),
  correction: (entry) => ({ byMethod: groupRevenueByMethod(entry) }),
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
