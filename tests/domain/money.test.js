import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { allocateAmount, fromCents, negateAmount, parseAmountInput, sumAmounts, toCents } from '../../domain/money.js';
import { validatePayments } from '../../domain/sessions/payments.js';
import { assertProperty } from '../support/assertProperty.js';

const amounts = fc.integer({ min: 0, max: 999_999_999 }).map(fromCents);
const weightLists = fc
  .array(fc.nat(100_000), { minLength: 1, maxLength: 12 })
  .filter((weights) => weights.some(Boolean));

const ACCEPTED_TEXTS = {
  '1.234,50': '1234.50',
  '1 234,5': '1234.50',
  "1'234.50": '1234.50',
  '1,234,567': '1234567.00',
  '￥ 8': '8.00',
  '12元': '12.00',
  '12,50 €': '12.50',
  HK$40: '40.00',
  '.5': '0.50',
  '12.': '12.00',
  '12。5': '12.50',
  '007': '7.00',
};
const REFUSED_TEXTS = {
  '1,250': 'AMOUNT_AMBIGUOUS',
  '1.250': 'AMOUNT_TOO_PRECISE',
  '¥-5': 'AMOUNT_NEGATIVE',
  '(5.00)': 'AMOUNT_NEGATIVE',
  '1e3': 'INVALID_AMOUNT',
  '1 2': 'INVALID_AMOUNT',
  '1.2.3': 'INVALID_AMOUNT',
  '.': 'INVALID_AMOUNT',
  '10,000,000': 'AMOUNT_TOO_LARGE',
};

for (const [text, expected] of Object.entries(ACCEPTED_TEXTS)) {
  test(`"${text}" is read as ${expected}`, () => assert.equal(parseAmountInput(text), expected));
}

for (const [text, reason] of Object.entries(REFUSED_TEXTS)) {
  test(`"${text}" is refused with ${reason}`, () => assert.throws(() => parseAmountInput(text), { reason }));
}

test('any stored amount parses to itself', () => {
  assertProperty(amounts, (amount) => assert.equal(parseAmountInput(amount), amount));
});

test('a decimal comma gives the same amount as a point', () => {
  assertProperty(amounts, (amount) => assert.equal(parseAmountInput(amount.replace('.', ',')), amount));
});

test('negating zero gives no negative zero', () => assert.equal(negateAmount('0.00'), '0.00'));

test('allocated parts sum to the amount', () => {
  assertProperty(amounts, weightLists, (amount, weights) =>
    assert.equal(sumAmounts(allocateAmount({ amount, weights })), amount),
  );
});

test('each allocated part is within a cent of its exact share', () => {
  assertProperty(amounts, weightLists, (amount, weights) => {
    const totalWeight = weights.reduce((total, weight) => total + weight);
    allocateAmount({ amount, weights }).forEach((part, index) => {
      assert.ok(Math.abs(toCents(part) - (toCents(amount) * weights[index]) / totalWeight) < 1);
    });
  });
});

test('an amount cannot be allocated over weights that are all zero', () => {
  assert.throws(() => allocateAmount({ amount: '1.00', weights: [0, 0] }), RangeError);
});

test('payments are valid exactly when they sum to the amount due', () => {
  const centsLists = fc.array(fc.integer({ min: 1, max: 1_000_000 }), { minLength: 1, maxLength: 5 });
  assertProperty(centsLists, fc.integer({ min: -1, max: 1 }), (centsList, difference) => {
    const payments = centsList.map((cents) => ({ method: 'cash', amount: fromCents(cents) }));
    const amountDue = fromCents(centsList.reduce((total, cents) => total + cents, difference));
    assert.equal(
      validatePayments({ amountDue, payments, memberBalance: null }),
      difference === 0 ? null : 'PAYMENT_MISMATCH',
    );
  });
});

test('one voucher code in two spellings is a duplicate', () => {
  const payments = ['ab-12', 'AB 12'].map((voucherCode) => ({ method: 'voucher', amount: '5.00', voucherCode }));
  assert.equal(validatePayments({ amountDue: '10.00', payments, memberBalance: null }), 'DUPLICATE_VOUCHER');
});

test('a payment of zero is invalid', () => {
  assert.equal(
    validatePayments({ amountDue: '0.00', payments: [{ method: 'cash', amount: '0.00' }], memberBalance: null }),
    'INVALID_AMOUNT',
  );
});
