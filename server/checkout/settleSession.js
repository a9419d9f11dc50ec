import { resolveBillingEnd } from '../../domain/checkout/quote.js';
import { isApprovalNeeded } from '../../domain/checkout/reductions.js';
import { settleSessionSchema } from '../../domain/checkout/schemas.js';
import { buildSettledSession, endSession, getSettleEntryFields } from '../../domain/checkout/settlement.js';
import { DomainError } from '../../domain/errors.js';
import { compareAmounts } from '../../domain/money.js';
import { getCloseMarkerPath } from '../../domain/paths.js';
import { hasAccess } from '../../domain/permissions.js';
import { sumPayments, validatePayments } from '../../domain/sessions/payments.js';
import { calculateSessionTotals } from '../../domain/sessions/sessionTotals.js';
import { addDays, getWallClock } from '../../domain/time.js';
import { getPostingDate, postLedgerEntry } from '../ledger/postLedgerEntry.js';
import { applyMemberSettlement } from '../members/memberSettlement.js';
import { spendCoupon } from '../promotions/coupons.js';
import { loadEditableSession } from '../sessions/loadEditableSession.js';
import { recordLongPause } from '../sessions/sessionExceptions.js';
import { postSaleMoves } from '../stock/postSaleMoves.js';
import { redeemVouchers } from '../vouchers/voucherSettlement.js';
import { getReceiptNumberPath, reserveReceiptNumber } from './receiptNumber.js';
import { recordReductionExceptions } from './recordBillException.js';
import { saveClosedSession } from './saveClosedSession.js';
import { writeSettlementRecords } from './settlementRecords.js';

/** Prices an ended session from the server's own records and returns its amount due. */
function priceSession({ chain, user }, session, expectedAmountDue) {
  const totals = calculateSessionTotals(session, session.endedAt);
  const { amountDue } = totals;
  if (totals.lines.length === 0) throw new DomainError('BILL_EMPTY', `session ${session.id} has nothing to bill`);
  if (compareAmounts(amountDue, expectedAmountDue) !== 0) {
    throw new DomainError('AMOUNT_CHANGED', `amountDue ${amountDue} is not expectedAmountDue ${expectedAmountDue}`, {
      amountDue,
    });
  }
  // Removing lines lowers the limit, so a reduction that was within it when given may be over it now.
  if (!hasAccess(user, 'approve') && isApprovalNeeded(session, totals, chain.discountLimitPct)) {
    throw new DomainError('REDUCTION_OVER_LIMIT', `reductions of session ${session.id} exceed the unapproved limit`);
  }
  return amountDue;
}

function assertPaymentsValid({ amountDue, payments, member }) {
  const memberBalance = member?.balance ?? null;
  const reason = validatePayments({ amountDue, payments, memberBalance });
  if (!reason) return;
  const paidText =
    reason === 'INVALID_AMOUNT' ? payments.map(({ amount }) => amount).join(', ') : sumPayments(payments);
  throw new DomainError(reason, `payments ${paidText} cannot settle amountDue ${amountDue} (${reason})`, {
    amountDue,
    balance: memberBalance,
  });
}

async function handleSettleSession(context, input) {
  const { documents, now, user } = context;
  const previous = await loadEditableSession(context, input.sessionId);
  // Another device may have changed the member, and the card that would be charged, without changing the amount.
  if (input.memberId && input.memberId !== previous.memberId) {
    throw new DomainError('MEMBER_CHANGED', `session has memberId ${previous.memberId}, not ${input.memberId}`);
  }
  const [postingDate, receiptNumber, member] = await Promise.all([
    getPostingDate(context),
    reserveReceiptNumber(context, input),
    previous.memberId && documents.getRequired(`members/${previous.memberId}`),
  ]);
  // A reversed bill is settled again on its own date.
  const businessDate = previous.businessDate ?? postingDate;

  const session = endSession(previous, resolveBillingEnd(previous, { endedAt: input.endedAt, now }));
  const amountDue = priceSession(context, session, input.expectedAmountDue);
  assertPaymentsValid({ amountDue, payments: input.payments, member });
  const [payments] = await Promise.all([
    redeemVouchers(context, { session, payments: input.payments }),
    spendCoupon(context, session),
  ]);
  const memberSettlement = await applyMemberSettlement(context, {
    member,
    session,
    amountDue,
    payments,
    pin: input.pin,
    businessDate,
  });

  const settledSession = buildSettledSession(session, {
    receiptNumber,
    businessDate,
    settledAt: now,
    cashier: user,
    payments,
    cashTendered: input.cashTendered,
    memberSettlement,
  });
  const { id: ledgerEntryId } = postLedgerEntry(context, getSettleEntryFields(settledSession));
  saveClosedSession(context, previous, { ...settledSession, receipt: { ...settledSession.receipt, ledgerEntryId } });
  writeSettlementRecords(context, settledSession, { ledgerEntryId });
  postSaleMoves(context, { sessionId: session.id, lines: session.lines, businessDate, isReversal: false });
  recordReductionExceptions(context, settledSession);
  recordLongPause(context, previous, session.endedAt);

  context.auditDetails.amount = amountDue;
  context.auditDetails.receiptNumber = receiptNumber;
  return { sessionId: session.id, receiptNumber, amountDue, businessDate, change: settledSession.receipt.change };
}

/** Lets an ordinary settlement read in one round trip. The store's date is not known yet, so it takes the likely ones. */
function listPrefetchPaths(input) {
  const { storeId, sessionId, memberId, endedAt } = input;
  const { date: utcDate } = getWallClock({ timestampMs: endedAt, timezone: 'UTC' });
  return [
    `sessions/${sessionId}`,
    getReceiptNumberPath(input),
    ...[addDays(utcDate, -1), utcDate].map((date) => getCloseMarkerPath(storeId, date)),
    ...(memberId ? [`members/${memberId}`] : []),
  ];
}

export const settleSession = {
  access: 'table.settle',
  schema: settleSessionSchema,
  listPrefetchPaths,
  handler: handleSettleSession,
};
