import { reasonedSessionSchema, voidSessionSchema } from '../../domain/checkout/schemas.js';
import { endSession, getSessionEntryFields } from '../../domain/checkout/settlement.js';
import { isOwnVoidAllowed } from '../../domain/checkout/voidRules.js';
import { DomainError } from '../../domain/errors.js';
import { toLedgerLine } from '../../domain/ledger/ledgerEntry.js';
import { getBillingEnd } from '../../domain/sessions/session.js';
import { calculateSessionTotals } from '../../domain/sessions/sessionTotals.js';
import { assertAccess } from '../core/authorize.js';
import { getPostingDate, postLedgerEntry } from '../ledger/postLedgerEntry.js';
import { loadEditableSession } from '../sessions/loadEditableSession.js';
import { postSaleMoves } from '../stock/postSaleMoves.js';
import { loadSession } from './loadSession.js';
import { recordBillException } from './recordBillException.js';
import { saveClosedSession } from './saveClosedSession.js';

/** Ends a session with status `void`. `kind` is 'void' or 'write_off'. Its coupon and voucher stay unspent. */
async function closeUnpaidSession(context, sessionId, { kind, reason }) {
  const { now, user } = context;
  const previous = await loadEditableSession(context, sessionId);
  const businessDate = previous.businessDate ?? (await getPostingDate(context));

  const endedSession = endSession(previous, Math.max(getBillingEnd(previous, now), previous.startedAt));
  const totals = calculateSessionTotals(endedSession, now);
  const amount = totals.amountDue;
  const session = {
    ...endedSession,
    status: 'void',
    businessDate,
    closedAt: now,
    closure: { kind, reason, amount, userName: user.name },
  };
  saveClosedSession(context, previous, session);
  if (totals.lines.length > 0) recordBillException(context, session, { kind, amount, reason });
  context.auditDetails.amount = amount;
  return { session, totals };
}

async function handleVoidSession(context, { sessionId, reason }) {
  const { now, user } = context;
  const session = await loadSession(context, sessionId);
  if (!isOwnVoidAllowed(session, { userId: user.id, now })) {
    assertAccess(user, 'session.reverse');
    if (!reason)
      throw new DomainError('REQUIRED', `voiding session ${sessionId} requires a reason`, { field: 'reason' });
  }
  await closeUnpaidSession(context, sessionId, { kind: 'void', reason });
}

async function handleWriteOffSession(context, { sessionId, reason }) {
  const { session, totals } = await closeUnpaidSession(context, sessionId, { kind: 'write_off', reason });
  postLedgerEntry(context, {
    ...getSessionEntryFields(session),
    kind: 'write_off',
    amount: totals.amountDue,
    lines: totals.lines.map(toLedgerLine),
    reason,
  });
  postSaleMoves(context, { sessionId, lines: session.lines, businessDate: session.businessDate, isReversal: false });
  return { amount: totals.amountDue };
}

export const voidSession = {
  access: ['table.operate', 'session.reverse'],
  schema: voidSessionSchema,
  handler: handleVoidSession,
};
export const writeOffSession = {
  access: 'session.reverse',
  schema: reasonedSessionSchema,
  handler: handleWriteOffSession,
};
