import { allocateAmount, getMinAmount, scaleAmount, subtractAmount, sumAmounts, ZERO_AMOUNT } from '../money.js';
import { MINUTE_MS } from '../time.js';
import { getBillingEnd } from './session.js';
import { calculatePlayedMs, calculateTableFee, calculateTimeCharge } from './tableFee.js';

/** Category ids of the lines that are not goods, and of goods without a category. */
export const BUILT_IN_CATEGORY = { table: 'table', coach: 'coach', other: 'other' };

function priceTableLines(session, endedAt) {
  if (!session.hasTableTime) return [];
  const { billedMinutes, amount, rateLines } = calculateTableFee({
    ...session,
    endedAt,
    includedMinutes: session.package?.minutes ?? 0,
  });
  const sharedFields = { kind: 'table', categoryId: BUILT_IN_CATEGORY.table, qty: 1 };
  const timeLine = {
    ...sharedFields,
    id: 'table',
    refId: session.tableId,
    name: session.tableLabel,
    billedMinutes,
    rateLines,
    listAmount: amount,
    amount: subtractAmount(amount, scaleAmount(amount, session.member?.discountPct ?? 0, 100)),
  };
  if (!session.package) return [timeLine];
  const { id, name, price, voucherCode = null } = session.package;
  return [{ ...sharedFields, id: 'package', refId: id, name, voucherCode, listAmount: price, amount: price }, timeLine];
}

function priceCoachLine(line, session, endedAt) {
  const playedMs = calculatePlayedMs({
    startedAt: line.startedAt,
    endedAt: Math.min(line.endedAt ?? endedAt, endedAt),
    pauses: session.pauses,
  });
  const billedMinutes = Math.ceil(playedMs / MINUTE_MS);
  const amount = calculateTimeCharge({ rateCentsPerHour: line.rateCentsPerHour, billedMinutes });
  return { ...line, categoryId: BUILT_IN_CATEGORY.coach, qty: 1, billedMinutes, listAmount: amount, amount };
}

function priceGoodsLine(line, session) {
  const chargedPrice = (session.member && line.memberPrice) || line.unitPrice;
  return {
    ...line,
    categoryId: line.categoryId ?? BUILT_IN_CATEGORY.other,
    chargedPrice,
    listAmount: scaleAmount(line.unitPrice, line.qty),
    amount: line.giftReason ? ZERO_AMOUNT : scaleAmount(chargedPrice, line.qty),
  };
}

function calculateCouponAmount(coupon, reducibleAmount) {
  if (!coupon) return ZERO_AMOUNT;
  return coupon.type === 'percent'
    ? scaleAmount(reducibleAmount, coupon.value, 100)
    : getMinAmount(coupon.value, reducibleAmount);
}

/**
 * Prices a session at `now`. Each line gets `listAmount` (before any reduction), `amount` (after member prices and
 * gifts) and `netAmount` (after its share of the coupon and discount); the net amounts sum to `amountDue`.
 * A package line that a voucher pays takes no share.
 */
export function calculateSessionTotals(session, now) {
  const endedAt = getBillingEnd(session, now);
  const pricedLines = [
    ...priceTableLines(session, endedAt),
    ...session.lines.map((line) =>
      line.kind === 'coach' ? priceCoachLine(line, session, endedAt) : priceGoodsLine(line, session),
    ),
  ];
  const weights = pricedLines.map((line) => (line.voucherCode ? ZERO_AMOUNT : line.amount));
  const reducibleAmount = sumAmounts(weights);
  const couponAmount = calculateCouponAmount(session.coupon, reducibleAmount);
  const discountAmount = getMinAmount(
    session.discount?.amount ?? ZERO_AMOUNT,
    subtractAmount(reducibleAmount, couponAmount),
  );
  const reductions = allocateAmount({ amount: sumAmounts([couponAmount, discountAmount]), weights });
  const lines = pricedLines.map((line, index) => ({
    ...line,
    netAmount: subtractAmount(line.amount, reductions[index]),
  }));

  return {
    lines,
    tableLine: lines.find((line) => line.id === 'table') ?? null,
    listAmount: sumAmounts(lines.map((line) => line.listAmount)),
    giftAmount: sumAmounts(lines.filter((line) => line.giftReason).map((line) => line.listAmount)),
    subtotal: sumAmounts(lines.map((line) => line.amount)),
    couponAmount,
    discountAmount,
    amountDue: sumAmounts(lines.map((line) => line.netAmount)),
  };
}
