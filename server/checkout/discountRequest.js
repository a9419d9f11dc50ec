import { addReduction, approveReductions, sumReductions } from '../../domain/checkout/reductions.js';
import { scaleAmount } from '../../domain/money.js';
import { getLine } from '../../domain/sessions/sessionLines.js';
import { createRequest } from '../approvals/createRequest.js';
import { markRequestWithdrawn } from '../approvals/markRequestWithdrawn.js';
import { loadEditableSession } from '../sessions/loadEditableSession.js';
import { saveSession } from '../sessions/saveSession.js';
import { loadSession } from './loadSession.js';

function describeReduction(session, reduction) {
  if (reduction.type === 'discount') return { amount: reduction.amount, goodsName: null };
  const line = getLine(session, reduction.lineId, 'goods');
  return { amount: scaleAmount(line.unitPrice, reduction.qty), goodsName: line.name };
}

/** Files `reduction` for review and returns the request's id. `totals` price the bill as if it were approved. */
export function requestReduction(context, session, { reduction, totals }) {
  const { amount, goodsName } = describeReduction(session, reduction);
  const requestId = createRequest(context, {
    kind: 'discount',
    payload: {
      sessionId: session.id,
      tableLabel: session.tableLabel,
      memberName: session.member?.name ?? null,
      reduction,
      reason: reduction.reason,
      amount,
      goodsName,
      listAmount: totals.listAmount,
      reductionAmount: sumReductions(totals),
      amountDue: totals.amountDue,
    },
  });
  saveSession(context, session, { ...session, pendingReduction: { requestId, type: reduction.type, amount } });
  return requestId;
}

/** Takes the session's request, if it has one, off the reviewers' list. Returns the session without it. */
export function withdrawPendingReduction(context, session) {
  if (!session.pendingReduction) return session;
  markRequestWithdrawn(context, session.pendingReduction.requestId);
  return { ...session, pendingReduction: null };
}

function auditReview(context, { sessionId, amount }) {
  Object.assign(context.auditDetails, { sessionId, amount });
}

async function approveDiscountRequest(context, { payload }) {
  const session = await loadEditableSession(context, payload.sessionId);
  const reducedSession = { ...addReduction(session, payload.reduction), pendingReduction: null };
  saveSession(context, session, approveReductions(reducedSession, { approver: context.user, now: context.now }));
  auditReview(context, payload);
}

async function rejectDiscountRequest(context, { payload }) {
  const session = await loadSession(context, payload.sessionId);
  saveSession(context, session, { ...session, pendingReduction: null });
  auditReview(context, payload);
}

export const discountRequest = { approve: approveDiscountRequest, reject: rejectDiscountRequest };
