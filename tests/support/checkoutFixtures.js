import { isPositiveAmount } from '../../domain/money.js';
import { calculateSessionTotals } from '../../domain/sessions/sessionTotals.js';

/** The input of `settleSession` for the bill as it stands, without payments. */
export async function quoteSession(chain, sessionId) {
  const session = await chain.documents.get(`sessions/${sessionId}`);
  const endedAt = chain.clock.getTime();
  const { amountDue } = calculateSessionTotals(session, endedAt);
  return { storeId: session.storeId, sessionId, memberId: session.memberId, endedAt, expectedAmountDue: amountDue };
}

/** Settles with `payments`; other options, such as `pin`, join the input. */
export async function settleWith(chain, sessionId, payments, { actor = chain.cashier, ...input } = {}) {
  return actor.execute('settleSession', { ...(await quoteSession(chain, sessionId)), payments, ...input });
}

/** Pays the whole bill in cash. Resolves to `{ sessionId, receiptNumber, amountDue, businessDate, change }`. */
export async function settleInCash(chain, sessionId, { actor = chain.cashier } = {}) {
  const quote = await quoteSession(chain, sessionId);
  const amount = quote.expectedAmountDue;
  return actor.execute('settleSession', {
    ...quote,
    payments: isPositiveAmount(amount) ? [{ method: 'cash', amount }] : [],
  });
}
