import { DomainError } from '../errors.js';
import { compareAmounts } from '../money.js';
import { MINUTE_MS } from '../time.js';

/** How long the amount on the Settle screen holds still. */
const QUOTE_LIFETIME_MS = 5 * MINUTE_MS;
/** A device knows the server's time only to within its round trip. */
const CLOCK_TOLERANCE_MS = 30_000;

export function isQuoteCurrent(endedAt, now) {
  return endedAt >= now - QUOTE_LIFETIME_MS && endedAt <= now + CLOCK_TOLERANCE_MS;
}

/** The instant up to which a settlement bills. A held session ends when it was held, whatever `endedAt` says. */
export function resolveBillingEnd(session, { endedAt, now }) {
  if (session.heldAt !== null) return session.heldAt;
  if (!isQuoteCurrent(endedAt, now)) {
    throw new DomainError('QUOTE_EXPIRED', `endedAt ${endedAt} is not within ${QUOTE_LIFETIME_MS} ms before ${now}`);
  }
  return Math.max(endedAt, session.startedAt);
}

/** What a cashier confirms: the `amount` due at `quotedAt`, and a key of the terms that reduce it. */
export function buildQuote(session, totals, quotedAt) {
  const { member, coupon, package: sessionPackage } = session;
  const termsKey = JSON.stringify([
    [member?.id, member?.discountPct],
    [coupon?.id, totals.discountAmount, totals.giftAmount],
    [sessionPackage?.id, sessionPackage?.minutes, sessionPackage?.price],
  ]);
  return { amount: totals.amountDue, termsKey, quotedAt };
}

/**
 * True when `quote` replaces `confirmedQuote` without a confirmation: its terms are new and its amount is no higher.
 * Only these two are compared, so a provisional quote between them, from a queued command, changes nothing.
 */
export function isReducedQuote(quote, confirmedQuote) {
  return quote.termsKey !== confirmedQuote.termsKey && compareAmounts(quote.amount, confirmedQuote.amount) <= 0;
}
