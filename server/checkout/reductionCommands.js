import {
  addReduction,
  approveReductions,
  assertDiscountFits,
  isApprovalNeeded,
  removeGiftFromLine,
  trimApproval,
} from '../../domain/checkout/reductions.js';
import {
  applyDiscountSchema,
  giftGoodsSchema,
  removeGiftSchema,
  sessionKeySchema,
} from '../../domain/checkout/schemas.js';
import { DomainError } from '../../domain/errors.js';
import { hasAccess } from '../../domain/permissions.js';
import { getLine } from '../../domain/sessions/sessionLines.js';
import { calculateSessionTotals } from '../../domain/sessions/sessionTotals.js';
import { loadEditableSession } from '../sessions/loadEditableSession.js';
import { saveSession } from '../sessions/saveSession.js';
import { requestReduction, withdrawPendingReduction } from './discountRequest.js';

/** Applies the reduction, or files it for approval. Returns `{ requestId }`, which is null when it applied at once. */
function giveReduction(context, session, fields) {
  const { chain, now, user } = context;
  if (session.pendingReduction) {
    throw new DomainError('REDUCTION_PENDING', `session ${session.id} awaits ${session.pendingReduction.requestId}`);
  }
  const reduction = { ...fields, givenBy: { id: user.id, name: user.name } };
  const reducedSession = addReduction(session, reduction);
  const totals = calculateSessionTotals(reducedSession, now);
  if (reduction.type === 'discount') assertDiscountFits(totals, reduction.amount);

  if (hasAccess(user, 'approve')) {
    saveSession(context, session, approveReductions(reducedSession, { approver: user, now }));
    return { requestId: null };
  }
  if (isApprovalNeeded(reducedSession, totals, chain.discountLimitPct)) {
    context.auditDetails.isApprovalRequested = true;
    return { requestId: requestReduction(context, session, { reduction, totals }) };
  }
  saveSession(context, session, trimApproval(reducedSession, now));
  return { requestId: null };
}

async function handleApplyDiscount(context, { sessionId, amount, reason }) {
  const session = await loadEditableSession(context, sessionId);
  context.auditDetails.amount = amount;
  return giveReduction(context, session, { type: 'discount', amount, reason });
}

async function handleGiftGoods(context, { sessionId, lineId, qty, reason }) {
  const session = await loadEditableSession(context, sessionId);
  context.auditDetails.subject = getLine(session, lineId, 'goods').name;
  const giftLineId = context.services.generateId();
  return giveReduction(context, session, { type: 'gift', lineId, giftLineId, qty, reason });
}

async function handleRemoveDiscount(context, { sessionId }) {
  const session = await loadEditableSession(context, sessionId);
  saveSession(context, session, trimApproval({ ...session, discount: null }, context.now));
}

async function handleRemoveGift(context, { sessionId, lineId }) {
  const session = await loadEditableSession(context, sessionId);
  context.auditDetails.subject = getLine(session, lineId, 'goods').name;
  saveSession(context, session, trimApproval(removeGiftFromLine(session, lineId), context.now));
}

async function handleWithdrawDiscountRequest(context, { sessionId }) {
  const session = await loadEditableSession(context, sessionId);
  saveSession(context, session, withdrawPendingReduction(context, session));
}

const access = 'table.settle';

export const reductionCommands = {
  applyDiscount: { access, schema: applyDiscountSchema, handler: handleApplyDiscount },
  removeDiscount: { access, schema: sessionKeySchema, handler: handleRemoveDiscount },
  giftGoods: { access, schema: giftGoodsSchema, handler: handleGiftGoods },
  removeGift: { access, schema: removeGiftSchema, handler: handleRemoveGift },
  withdrawDiscountRequest: { access, schema: sessionKeySchema, handler: handleWithdrawDiscountRequest },
};
