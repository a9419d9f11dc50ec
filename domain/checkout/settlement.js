import { DomainError } from '../errors.js';
import { toLedgerLine } from '../ledger/ledgerEntry.js';
import { compareAmounts, isPositiveAmount, subtractAmount, ZERO_AMOUNT } from '../money.js';
import { sumPayments } from '../sessions/payments.js';
import { sumPausedMs } from '../sessions/session.js';
import { calculateSessionTotals } from '../sessions/sessionTotals.js';

function limitPeriod(period, endedAt) {
  return {
    ...period,
    startedAt: Math.min(period.startedAt, endedAt),
    endedAt: Math.min(period.endedAt ?? endedAt, endedAt),
  };
}

/** Stops the table, its pauses and its coaches at `endedAt`. The price is the same as before at that instant. */
export function endSession(session, endedAt) {
  const pauses = session.pauses
    .filter((pause) => pause.startedAt < endedAt)
    .map((pause) => limitPeriod(pause, endedAt));
  return {
    ...session,
    endedAt,
    heldAt: null,
    pauses,
    pausedMs: sumPausedMs(pauses),
    lines: session.lines.map((line) => (line.kind === 'coach' ? limitPeriod(line, endedAt) : line)),
  };
}

/** `{ cashTendered, change }`, both null for a bill without a cash payment. */
export function calculateChange(payments, cashTendered) {
  const cashAmount = sumPayments(payments, 'cash');
  if (!isPositiveAmount(cashAmount)) return { cashTendered: null, change: null };
  const tenderedAmount = cashTendered ?? cashAmount;
  if (compareAmounts(tenderedAmount, cashAmount) < 0) {
    throw new DomainError('CASH_TENDERED_TOO_LOW', `cashTendered ${tenderedAmount} is below cash ${cashAmount}`);
  }
  return { cashTendered: tenderedAmount, change: subtractAmount(tenderedAmount, cashAmount) };
}

/**
 * Turns the result of `endSession` into a settled session with its `receipt`. `payments` have been validated, and
 * those by voucher carry `platform` and `settleValue`. `cashier` is `{ id, name }`.
 */
export function buildSettledSession(
  endedSession,
  {
    receiptNumber,
    businessDate,
    settledAt,
    cashier,
    payments,
    cashTendered = null,
    memberSettlement = null,
    ledgerEntryId = null,
  },
) {
  const { tableLine, ...totals } = calculateSessionTotals(endedSession, endedSession.endedAt);
  return {
    ...endedSession,
    status: 'settled',
    businessDate,
    closedAt: settledAt,
    receipt: {
      number: receiptNumber,
      settledAt,
      cashier: { id: cashier.id, name: cashier.name },
      ...totals,
      payments,
      ...calculateChange(payments, cashTendered),
      memberSettlement,
      ledgerEntryId,
    },
  };
}

/** The fields that tie a ledger entry to an ended session. */
export function getSessionEntryFields(session) {
  return {
    businessDate: session.businessDate,
    sessionId: session.id,
    tableLabel: session.tableLabel,
    startedAt: session.startedAt,
    endedAt: session.endedAt,
    memberId: session.memberId,
    memberName: session.member?.name ?? null,
  };
}

export function toLedgerPayment({ reference, ...payment }) {
  return payment;
}

/** The fields of the `settle` ledger entry of a settled session, for `buildLedgerEntry` or `postLedgerEntry`. */
export function getSettleEntryFields(session) {
  const { receipt } = session;
  return {
    ...getSessionEntryFields(session),
    kind: 'settle',
    receiptNumber: receipt.number,
    amount: receipt.amountDue,
    bonusAmount: receipt.memberSettlement?.bonusSpent ?? ZERO_AMOUNT,
    couponAmount: receipt.couponAmount,
    discountAmount: receipt.discountAmount,
    payments: receipt.payments.map(toLedgerPayment),
    lines: receipt.lines.map(toLedgerLine),
  };
}

/** A settled session after its reversal: held at the counter at the same price, and still on its own business date. */
export function buildReversedSession(session, { reason, reversedAt, user }) {
  const { receipt, endedAt } = session;
  return {
    ...session,
    status: 'held',
    tableId: null,
    endedAt: null,
    heldAt: endedAt,
    pauses: [...session.pauses, { startedAt: endedAt, endedAt: null }],
    receipt: null,
    reversal: {
      receiptNumber: receipt.number,
      amount: receipt.amountDue,
      payments: receipt.payments,
      reason,
      reversedAt,
      userName: user.name,
    },
  };
}
