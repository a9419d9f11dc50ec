import { compareAmounts, isPositiveAmount, sumAmounts } from '../money.js';

export const PAYMENT_METHODS = ['cash', 'mobile', 'member_card', 'voucher'];
/** Methods that only record a payment, so that one can be corrected to the other in place. */
export const CORRECTABLE_METHODS = ['cash', 'mobile'];

const STORED_AMOUNT = /^\d{1,7}\.\d{2}$/;

export function normalizeVoucherCode(code) {
  return code
    .normalize('NFKC')
    .replace(/[\s\-‐-―]/g, '')
    .toUpperCase();
}

/** Sum of the payments made by `method`, or of all payments when it is omitted. */
export function sumPayments(payments, method) {
  return sumAmounts(
    payments.filter((payment) => !method || payment.method === method).map((payment) => payment.amount),
  );
}

/** Returns null, or the first reason for which the payments cannot settle the bill. */
export function validatePayments({ amountDue, payments, memberBalance }) {
  if (
    !payments.every(
      ({ amount }) => typeof amount === 'string' && STORED_AMOUNT.test(amount) && isPositiveAmount(amount),
    )
  ) {
    return 'INVALID_AMOUNT';
  }
  const cardAmount = sumPayments(payments, 'member_card');
  if (isPositiveAmount(cardAmount)) {
    if (memberBalance === null) return 'MEMBER_REQUIRED';
    if (compareAmounts(cardAmount, memberBalance) > 0) return 'INSUFFICIENT_BALANCE';
  }
  const voucherCodes = payments
    .filter(({ method }) => method === 'voucher')
    .map(({ voucherCode }) => normalizeVoucherCode(voucherCode ?? ''));
  if (new Set(voucherCodes).size < voucherCodes.length) return 'DUPLICATE_VOUCHER';
  return compareAmounts(sumPayments(payments), amountDue) === 0 ? null : 'PAYMENT_MISMATCH';
}

/** Each cash or mobile payment of a receipt, with the method to which it can be corrected. */
export function listPaymentCorrections({ payments }) {
  return payments
    .map(({ method, amount }, paymentIndex) => ({
      paymentIndex,
      amount,
      recordedMethod: method,
      method: CORRECTABLE_METHODS.find((other) => other !== method),
    }))
    .filter(({ recordedMethod }) => CORRECTABLE_METHODS.includes(recordedMethod));
}
