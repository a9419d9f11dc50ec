import { buildSearchTerms } from '../core/searchTerms.js';
import { saveSession } from '../sessions/saveSession.js';
import { withdrawPendingReduction } from './discountRequest.js';

/** The terms by which the list of bills finds a settled or void session. */
export function buildBillSearchTerms({ receipt, tableLabel, member }) {
  return buildSearchTerms([
    receipt?.number.replace('-', ' '),
    receipt?.amountDue,
    receipt?.cashier.name,
    tableLabel,
    member?.name,
  ]);
}

/** Saves a session that has just been settled, voided or written off. */
export function saveClosedSession(context, previous, closedSession) {
  const next = {
    ...withdrawPendingReduction(context, closedSession),
    searchTerms: buildBillSearchTerms(closedSession),
  };
  saveSession(context, previous, next, { freedAt: Math.min(next.endedAt, context.now) });
}
