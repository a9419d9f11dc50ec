import { correctPaymentMethodSchema } from '../../domain/checkout/schemas.js';
import { calculateChange, getSessionEntryFields, toLedgerPayment } from '../../domain/checkout/settlement.js';
import { DomainError } from '../../domain/errors.js';
import { negatePayment } from '../../domain/ledger/ledgerEntry.js';
import { CORRECTABLE_METHODS } from '../../domain/sessions/payments.js';
import { postLedgerEntry } from '../ledger/postLedgerEntry.js';
import { saveSession } from '../sessions/saveSession.js';
import { loadCorrectableSession } from './loadSession.js';
import { recordBillException } from './recordBillException.js';
import { getPaymentPath } from './settlementRecords.js';

async function handleCorrectPaymentMethod(context, { sessionId, paymentIndex, method, reason }) {
  const session = await loadCorrectableSession(context, sessionId);
  const { receipt } = session;
  const recordedPayment = receipt.payments[paymentIndex];
  if (!CORRECTABLE_METHODS.includes(recordedPayment?.method) || recordedPayment.method === method) {
    throw new DomainError(
      'PAYMENT_NOT_CORRECTABLE',
      `payment ${paymentIndex} of session ${sessionId} cannot change from ${recordedPayment?.method} to ${method}`,
    );
  }
  const { amount } = recordedPayment;
  const correctedPayment = { method, amount };
  const payments = receipt.payments.map((payment) => (payment === recordedPayment ? correctedPayment : payment));

  postLedgerEntry(context, {
    ...getSessionEntryFields(session),
    kind: 'correction',
    receiptNumber: receipt.number,
    staffId: receipt.cashier.id,
    staffName: receipt.cashier.name,
    payments: [negatePayment(toLedgerPayment(recordedPayment)), correctedPayment],
    reason,
  });
  context.documents.update(getPaymentPath(sessionId, receipt.ledgerEntryId, paymentIndex), { method });
  saveSession(context, session, { ...session, receipt: { ...receipt, payments, ...calculateChange(payments, null) } });
  recordBillException(context, session, { kind: 'correction', amount, reason });
  context.auditDetails.amount = amount;
}

export const correctPaymentMethod = {
  access: 'session.reverse',
  schema: correctPaymentMethodSchema,
  handler: handleCorrectPaymentMethod,
};
