import { reasonedSessionSchema } from '../../domain/checkout/schemas.js';
import { buildReversedSession, toLedgerPayment } from '../../domain/checkout/settlement.js';
import { buildOppositeFields } from '../../domain/ledger/ledgerEntry.js';
import { postLedgerEntry } from '../ledger/postLedgerEntry.js';
import { reverseMemberSettlement } from '../members/memberSettlement.js';
import { restoreCoupon } from '../promotions/coupons.js';
import { saveSession } from '../sessions/saveSession.js';
import { postSaleMoves } from '../stock/postSaleMoves.js';
import { restoreVouchers } from '../vouchers/voucherSettlement.js';
import { loadCorrectableSession } from './loadSession.js';
import { recordBillException } from './recordBillException.js';
import { writeSettlementRecords } from './settlementRecords.js';

async function handleReverseSettlement(context, { sessionId, reason }) {
  const { documents, now, user } = context;
  const session = await loadCorrectableSession(context, sessionId);
  const { receipt, businessDate } = session;
  const { payments, memberSettlement } = receipt;
  const settleEntry = await documents.getRequired(`ledgerEntries/${receipt.ledgerEntryId}`);

  await restoreVouchers(context, { payments });
  await reverseMemberSettlement(context, { session, memberSettlement, businessDate });
  await restoreCoupon(context, session);
  postSaleMoves(context, { sessionId, lines: session.lines, businessDate, isReversal: true });

  // The receipt's payments include any correction of method made since the entry was written.
  const oppositeFields = buildOppositeFields({ ...settleEntry, payments: payments.map(toLedgerPayment) });
  const { id: ledgerEntryId } = postLedgerEntry(context, { ...oppositeFields, kind: 'reversal', reason });
  writeSettlementRecords(context, session, { ledgerEntryId, isReversal: true });
  saveSession(context, session, buildReversedSession(session, { reason, reversedAt: now, user }));
  recordBillException(context, session, { kind: 'reversal', amount: receipt.amountDue, reason });

  context.auditDetails.amount = receipt.amountDue;
  context.auditDetails.receiptNumber = receipt.number;
  return { amount: receipt.amountDue };
}

export const reverseSettlement = {
  access: 'session.reverse',
  schema: reasonedSessionSchema,
  handler: handleReverseSettlement,
};
