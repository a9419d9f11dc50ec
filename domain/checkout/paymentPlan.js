// A draft is what the cashier has entered on the Settle screen: `{ entries, vouchers, reference }`. `entries` holds
// the typed text for each of ENTRY_METHODS, and `vouchers` the checked `{ code, platform, faceValue }`.
import { getMinAmount, isPositiveAmount, roundAmount, subtractAmount, ZERO_AMOUNT } from '../money.js';
import { sumPayments, validatePayments } from '../sessions/payments.js';

export const ENTRY_METHODS = ['cash', 'mobile', 'member_card'];
export const EMPTY_DRAFT = { entries: { cash: '', mobile: '', member_card: '' }, vouchers: [], reference: '' };

const ENTRY_TEXT = /^\d{0,7}(\.\d{0,2})?$/;

/** The entry for typed `text`, or null when it is not the start of an amount. A comma is a decimal point. */
export function normalizeEntry(text) {
  const entry = text
    .normalize('NFKC')
    .trim()
    .replace(/[,。]/, '.')
    .replace(/^0+(?=\d)/, '')
    .replace(/^\./, '0.');
  return ENTRY_TEXT.test(entry) ? entry : null;
}

function getEntryAmount(entry) {
  return roundAmount(entry || 0);
}

function subtractToZero(amount, deduction) {
  const difference = subtractAmount(amount, deduction);
  return isPositiveAmount(difference) ? difference : ZERO_AMOUNT;
}

/** The package's voucher pays its line; each other voucher pays what is left, up to its face value. */
function listVoucherPayments({ amountDue, sessionPackage, vouchers }) {
  const payments = sessionPackage?.voucherCode
    ? [{ method: 'voucher', amount: sessionPackage.price, voucherCode: sessionPackage.voucherCode }]
    : [];
  for (const { code, faceValue } of vouchers) {
    const amount = getMinAmount(faceValue, subtractToZero(amountDue, sumPayments(payments)));
    payments.push({ method: 'voucher', amount, voucherCode: code });
  }
  return payments;
}

/**
 * Turns a draft into the `payments` and `cashTendered` of `settleSession`. Cash beyond what is left becomes `change`;
 * any other surplus is `excessAmount`. `refusalReason` is the result of `validatePayments`.
 */
export function planPayments(draft, { amountDue, sessionPackage, memberBalance }) {
  const { entries, vouchers } = draft;
  const reference = draft.reference.trim();
  const cashlessPayments = [
    { method: 'mobile', amount: getEntryAmount(entries.mobile), ...(reference && { reference }) },
    { method: 'member_card', amount: getEntryAmount(entries.member_card) },
    ...listVoucherPayments({ amountDue, sessionPackage, vouchers }),
  ];
  const cashTendered = getEntryAmount(entries.cash);
  const cashDue = subtractToZero(amountDue, sumPayments(cashlessPayments));
  const cashAmount = isPositiveAmount(cashDue) ? getMinAmount(cashTendered, cashDue) : cashTendered;
  const payments = [{ method: 'cash', amount: cashAmount }, ...cashlessPayments].filter(({ amount }) =>
    isPositiveAmount(amount),
  );
  const paidAmount = sumPayments(payments);
  return {
    payments,
    cashTendered,
    paidAmount,
    change: subtractAmount(cashTendered, cashAmount),
    remainingAmount: subtractToZero(amountDue, paidAmount),
    excessAmount: subtractToZero(paidAmount, amountDue),
    refusalReason: validatePayments({ amountDue, payments, memberBalance }),
  };
}

export function setDraftEntry(draft, method, entry) {
  return { ...draft, entries: { ...draft.entries, [method]: entry } };
}

/** Writes a typed entry out with two decimals. */
export function completeEntry(draft, method) {
  const entry = draft.entries[method];
  return setDraftEntry(draft, method, entry && getEntryAmount(entry));
}

/** Gives `method` whatever the other payments leave; the card takes no more than its balance. */
export function takeRemainder(draft, method, bill) {
  const { remainingAmount } = planPayments(setDraftEntry(draft, method, ''), bill);
  const amount =
    method === 'member_card' ? getMinAmount(remainingAmount, bill.memberBalance ?? ZERO_AMOUNT) : remainingAmount;
  return setDraftEntry(draft, method, isPositiveAmount(amount) ? amount : '');
}
