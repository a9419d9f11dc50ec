import { isPositiveAmount } from '../../domain/money.js';
import { recordException } from '../ledger/recordException.js';

/** Records an exception on the business date of `session`. */
export function recordBillException(context, session, fields) {
  recordException(context, {
    businessDate: session.businessDate,
    sessionId: session.id,
    subject: session.tableLabel,
    ...fields,
  });
}

/** Records the gifts and the discount that a settled session ended with, each under the user who gave it. */
export function recordReductionExceptions(context, session) {
  const { receipt, discount } = session;
  const getUserFields = (givenBy) => givenBy && { userId: givenBy.id, userName: givenBy.name };
  for (const line of receipt.lines.filter(({ giftReason }) => giftReason)) {
    recordBillException(context, session, {
      kind: 'gift',
      subject: line.name,
      amount: line.listAmount,
      reason: line.giftReason,
      ...getUserFields(line.givenBy),
    });
  }
  if (isPositiveAmount(receipt.discountAmount)) {
    recordBillException(context, session, {
      kind: 'discount',
      amount: receipt.discountAmount,
      reason: discount.reason,
      ...getUserFields(discount.givenBy),
    });
  }
}
