// A reduction is a manual discount, `{ type: 'discount', amount, reason, givenBy }`, or a gift of goods,
// `{ type: 'gift', lineId, giftLineId, qty, reason, givenBy }`. `givenBy` is `{ id, name }`.
import { DomainError } from '../errors.js';
import { compareAmounts, fromCents, getMinAmount, scaleAmount, sumAmounts, toCents, ZERO_AMOUNT } from '../money.js';
import { appendLine, getLine, replaceLine } from '../sessions/sessionLines.js';
import { calculateSessionTotals } from '../sessions/sessionTotals.js';

const NOTHING_APPROVED = { discountAmount: ZERO_AMOUNT, giftAmount: ZERO_AMOUNT };

/** The most that discount and gifts may add up to without approval. */
export function calculateReductionLimit(totals, discountLimitPct) {
  return scaleAmount(totals.listAmount, discountLimitPct, 100);
}

export function sumReductions(totals) {
  return sumAmounts([totals.discountAmount, totals.giftAmount]);
}

/** True when the bill's reductions are over the limit and its discount or gifts are more than what was approved. */
export function isApprovalNeeded(session, totals, discountLimitPct) {
  const approved = session.approvedReductions ?? NOTHING_APPROVED;
  const exceedsApproval =
    compareAmounts(totals.discountAmount, approved.discountAmount) > 0 ||
    compareAmounts(totals.giftAmount, approved.giftAmount) > 0;
  return (
    exceedsApproval && compareAmounts(sumReductions(totals), calculateReductionLimit(totals, discountLimitPct)) > 0
  );
}

function getCurrentReductions(session, now) {
  return {
    discountAmount: session.discount?.amount ?? ZERO_AMOUNT,
    giftAmount: calculateSessionTotals(session, now).giftAmount,
  };
}

/** Marks the session's present discount and gifts as approved by `approver`. */
export function approveReductions(session, { approver, now }) {
  return {
    ...session,
    discount: session.discount && { ...session.discount, approvedBy: { id: approver.id, name: approver.name } },
    approvedReductions: getCurrentReductions(session, now),
  };
}

/** Lowers the approval to what is left on the bill, so that a removed reduction cannot return as another. */
export function trimApproval(session, now) {
  if (!session.approvedReductions) return session;
  const current = getCurrentReductions(session, now);
  return {
    ...session,
    approvedReductions: {
      discountAmount: getMinAmount(session.approvedReductions.discountAmount, current.discountAmount),
      giftAmount: getMinAmount(session.approvedReductions.giftAmount, current.giftAmount),
    },
  };
}

function addGift(session, { lineId, giftLineId, qty, reason, givenBy }) {
  const line = getLine(session, lineId, 'goods');
  const availableQty = line.giftReason ? 0 : line.qty;
  if (qty > availableQty) {
    throw new DomainError('GIFT_QTY_TOO_LARGE', `qty ${qty} exceeds ${availableQty} (lineId=${lineId})`, {
      field: 'qty',
      limit: availableQty,
    });
  }
  const giftLine = { ...line, qty, giftReason: reason, givenBy };
  if (qty === line.qty) return replaceLine(session, giftLine);
  return appendLine(replaceLine(session, { ...line, qty: line.qty - qty }), { ...giftLine, id: giftLineId });
}

/** A discount replaces the previous one. A gift of part of a line splits that line. */
export function addReduction(session, reduction) {
  if (reduction.type === 'gift') return addGift(session, reduction);
  const { amount, reason, givenBy } = reduction;
  return { ...session, discount: { amount, reason, givenBy, approvedBy: null } };
}

export function assertDiscountFits(totals, amount) {
  if (compareAmounts(amount, totals.discountAmount) > 0) {
    throw new DomainError('DISCOUNT_TOO_LARGE', `discount ${amount} exceeds the reducible ${totals.discountAmount}`, {
      field: 'amount',
      amount: totals.discountAmount,
    });
  }
}

/** Charges a gift line again. */
export function removeGiftFromLine(session, lineId) {
  return replaceLine(session, { ...getLine(session, lineId, 'goods'), giftReason: null, givenBy: null });
}

/** The discount that rounds `amount` down to a whole currency unit. */
export function calculateRoundingDiscount(amount) {
  return fromCents(toCents(amount) % 100);
}
