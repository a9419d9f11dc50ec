import { negateAmount, ZERO_AMOUNT } from '../money.js';
import { getWallClock } from '../time.js';

/** Reduces a priced line of `calculateSessionTotals` to what reports, payroll and the close read. */
export function toLedgerLine({
  kind,
  refId,
  name,
  categoryId,
  qty,
  billedMinutes = 0,
  netAmount,
  listAmount,
  giftReason,
}) {
  return {
    kind,
    refId,
    name,
    categoryId,
    qty,
    billedMinutes,
    amount: netAmount,
    giftAmount: giftReason ? listAmount : ZERO_AMOUNT,
  };
}

/** A complete ledger entry. docs/data-model.md gives the fields and signs of each kind. */
export function buildLedgerEntry({ store, businessDate, at, user, ...fields }) {
  return {
    storeId: store.id,
    businessDate,
    at,
    hour: getWallClock({ timestampMs: at, timezone: store.timezone }).hour,
    byUserId: user.id,
    byUserName: user.name,
    staffId: user.id,
    staffName: user.name,
    sessionId: null,
    receiptNumber: null,
    tableLabel: null,
    startedAt: null,
    endedAt: null,
    memberId: null,
    memberName: null,
    amount: ZERO_AMOUNT,
    bonusAmount: ZERO_AMOUNT,
    couponAmount: ZERO_AMOUNT,
    discountAmount: ZERO_AMOUNT,
    payments: [],
    lines: [],
    coachIds: [...new Set(fields.lines?.filter((line) => line.kind === 'coach').map((line) => line.refId))],
    reason: null,
    ...fields,
  };
}

export function negatePayment(payment) {
  const negatedPayment = { ...payment, amount: negateAmount(payment.amount) };
  return payment.method === 'voucher'
    ? { ...negatedPayment, settleValue: negateAmount(payment.settleValue) }
    : negatedPayment;
}

/** The fields of the entry that cancels `entry`, under the same staff member and hour so that every group nets to zero. */
export function buildOppositeFields(entry) {
  const { id, at, byUserId, byUserName, searchTerms, ...sharedFields } = entry;
  return {
    ...sharedFields,
    reversesId: id,
    amount: negateAmount(entry.amount),
    bonusAmount: negateAmount(entry.bonusAmount),
    couponAmount: negateAmount(entry.couponAmount),
    discountAmount: negateAmount(entry.discountAmount),
    payments: entry.payments.map(negatePayment),
    lines: entry.lines.map((line) => ({
      ...line,
      qty: 0 - line.qty,
      billedMinutes: 0 - line.billedMinutes,
      amount: negateAmount(line.amount),
      giftAmount: negateAmount(line.giftAmount),
    })),
  };
}
