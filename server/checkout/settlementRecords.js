import { negatePayment } from '../../domain/ledger/ledgerEntry.js';
import { negateAmount } from '../../domain/money.js';

function toOrderLine({ kind, refId, name, qty, unitPrice, memberPrice, amount, netAmount, giftReason }) {
  return {
    kind,
    refId,
    name,
    qty,
    unitPrice: unitPrice ?? amount,
    memberPrice: memberPrice ?? null,
    amount: netAmount,
    giftReason: giftReason ?? null,
  };
}

function negateOrderLine(line) {
  return { ...line, qty: 0 - line.qty, amount: negateAmount(line.amount) };
}

export function getPaymentPath(sessionId, ledgerEntryId, paymentIndex) {
  return `sessions/${sessionId}/payments/${ledgerEntryId}_${paymentIndex}`;
}

/**
 * Writes the `orderLines` and `payments` subcollections for the receipt of `session`. A reversal writes them again,
 * negated, so that each subcollection always sums to what the bill has earned.
 */
export function writeSettlementRecords({ documents, now }, session, { ledgerEntryId, isReversal = false }) {
  const { id: sessionId, receipt } = session;
  receipt.lines.map(toOrderLine).forEach((line, index) => {
    documents.create(`sessions/${sessionId}/orderLines/${ledgerEntryId}_${index}`, {
      ...(isReversal ? negateOrderLine(line) : line),
      sessionId,
      ledgerEntryId,
    });
  });
  receipt.payments.forEach((payment, index) => {
    documents.create(getPaymentPath(sessionId, ledgerEntryId, index), {
      ...(isReversal ? negatePayment(payment) : payment),
      sessionId,
      ledgerEntryId,
      at: now,
    });
  });
}
