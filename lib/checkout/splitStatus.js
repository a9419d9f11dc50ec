import { isPositiveAmount } from '../../domain/money.js';

/** `{ name, amount, color }` of a payment plan, where `name` is a key of `checkout.split` and `checkout.settleButton`. */
export function getSplitStatus({ remainingAmount, excessAmount, change, paidAmount }) {
  if (isPositiveAmount(remainingAmount)) return { name: 'remaining', amount: remainingAmount, color: 'warning' };
  if (isPositiveAmount(excessAmount)) return { name: 'excess', amount: excessAmount, color: 'danger' };
  if (isPositiveAmount(change)) return { name: 'change', amount: change, color: 'accent' };
  return { name: 'complete', amount: paidAmount, color: 'accent' };
}
