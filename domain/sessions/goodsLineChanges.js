import { DomainError } from '../errors.js';
import { applyPricesAt } from '../priceHistory.js';
import { MINUTE_MS } from '../time.js';
import { appendLine, getLine, replaceLine } from './sessionLines.js';

export const MAX_LINE_QTY = 999;
const REMOVAL_GRACE_MS = 2 * MINUTE_MS;

/** The line's `{ at, qty }` additions that can still be removed without a reason at `timestampMs`. */
function listRecentAdditions({ recentAdditions = [] }, timestampMs) {
  return recentAdditions.filter(({ at }) => timestampMs - at <= REMOVAL_GRACE_MS);
}

export function isRemovalReasonRequired(line, qty, timestampMs) {
  return qty > listRecentAdditions(line, timestampMs).reduce((total, addition) => total + addition.qty, 0);
}

/** Takes `qty` units from the end of `additions`. */
function subtractFromAdditions(additions, qty) {
  let remainingQty = additions.reduce((total, addition) => total + addition.qty, 0) - qty;
  return additions.flatMap((addition) => {
    const keptQty = Math.min(addition.qty, remainingQty);
    remainingQty -= keptQty;
    return keptQty > 0 ? [{ ...addition, qty: keptQty }] : [];
  });
}

/** True when more of `goods`, added at `timestampMs`, would have the prices of `line`. */
export function canExtendLine(line, goods, timestampMs) {
  if (line.kind !== 'goods' || line.refId !== goods.id || line.giftReason) return false;
  const { price, memberPrice } = applyPricesAt(goods, timestampMs);
  return line.unitPrice === price && line.memberPrice === memberPrice;
}

/** Adds to the line `lineId` if it exists at the same prices. Otherwise the goods get a line of their own. */
export function addGoodsLine(session, { requestId, lineId, qty, goods, occurredAt }) {
  const addition = { at: occurredAt, qty };
  const line = session.lines.find(({ id }) => id === lineId);
  if (line && canExtendLine(line, goods, occurredAt)) {
    if (line.qty + qty > MAX_LINE_QTY) {
      throw new DomainError('LINE_QTY_LIMIT', `line ${lineId} would exceed qty ${MAX_LINE_QTY}`, {
        limit: MAX_LINE_QTY,
      });
    }
    const recentAdditions = [...listRecentAdditions(line, occurredAt), addition];
    return replaceLine(session, { ...line, qty: line.qty + qty, recentAdditions });
  }
  const { price, memberPrice } = applyPricesAt(goods, occurredAt);
  return appendLine(session, {
    id: line ? requestId : lineId,
    kind: 'goods',
    refId: goods.id,
    name: goods.name,
    categoryId: goods.categoryId,
    qty,
    unitPrice: price,
    memberPrice,
    tracksStock: goods.tracksStock,
    addedAt: occurredAt,
    recentAdditions: [addition],
    giftReason: null,
  });
}

/** Removes `qty` units, newest first, and the line with its last unit. */
export function removeGoodsLine(session, { lineId, qty, reason, occurredAt }) {
  const line = getLine(session, lineId, 'goods');
  if (qty > line.qty) {
    throw new DomainError('LINE_NOT_FOUND', `line ${lineId} has qty ${line.qty}, less than qty ${qty} to remove`);
  }
  if (!reason && isRemovalReasonRequired(line, qty, occurredAt)) {
    throw new DomainError('REMOVAL_REASON_REQUIRED', `line ${lineId} is older than ${REMOVAL_GRACE_MS} ms`, {
      field: 'reason',
    });
  }
  if (qty === line.qty) return { ...session, lines: session.lines.filter(({ id }) => id !== lineId) };
  const recentAdditions = subtractFromAdditions(listRecentAdditions(line, occurredAt), qty);
  return replaceLine(session, { ...line, qty: line.qty - qty, recentAdditions });
}
