import { subtractAmount, sumAmounts } from '../money.js';
import { sumPayments } from '../sessions/payments.js';

export function sumCashMovements(movements, kind) {
  return sumAmounts(movements.filter((movement) => movement.kind === kind).map((movement) => movement.amount));
}

export function sumEntryCash(entries) {
  return sumAmounts(entries.map((entry) => sumPayments(entry.payments, 'cash')));
}

/**
 * The ledger entries whose cash passed through the drawer during `shift`. Correcting a payment method moves no cash,
 * so a correction counts only in the shift that took the payment.
 */
export function listShiftEntries({ openedAt, closedAt }, entries) {
  const postedEntries = entries.filter(({ at }) => at >= openedAt && (closedAt === null || at < closedAt));
  const settledSessionIds = new Set(
    postedEntries.filter((entry) => entry.kind === 'settle').map((entry) => entry.sessionId),
  );
  return postedEntries.filter((entry) => entry.kind !== 'correction' || settledSessionIds.has(entry.sessionId));
}

/** A negative `variance` means that the drawer is short. */
export function calculateCashCount({ shift, entries, countedAmount }) {
  const takenAmount = sumEntryCash(listShiftEntries(shift, entries));
  const payInAmount = sumCashMovements(shift.movements, 'pay_in');
  const payOutAmount = sumCashMovements(shift.movements, 'pay_out');
  const expectedAmount = subtractAmount(sumAmounts([shift.openingFloat, takenAmount, payInAmount]), payOutAmount);
  const variance = subtractAmount(countedAmount, expectedAmount);
  return { takenAmount, payInAmount, payOutAmount, expectedAmount, countedAmount, variance };
}
