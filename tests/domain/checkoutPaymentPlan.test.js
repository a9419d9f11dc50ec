import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EMPTY_DRAFT, normalizeEntry, planPayments, takeRemainder } from '../../domain/checkout/paymentPlan.js';
import { calculateRoundingDiscount } from '../../domain/checkout/reductions.js';

const BILL = { amountDue: '100.00', sessionPackage: null, memberBalance: '60.00' };

function createDraft({ vouchers = [], reference = '', ...entries }) {
  return { entries: { ...EMPTY_DRAFT.entries, ...entries }, vouchers, reference };
}

test('three amounts of 33.33 leave 0.01 to go', () => {
  const plan = planPayments(createDraft({ cash: '33.33', mobile: '33.33', member_card: '33.33' }), BILL);
  assert.deepEqual([plan.refusalReason, plan.remainingAmount], ['PAYMENT_MISMATCH', '0.01']);
});

test('cash beyond what is left is change, not a payment', () => {
  const plan = planPayments(createDraft({ cash: '50', mobile: '50' }), { ...BILL, amountDue: '97.00' });
  assert.deepEqual(plan.payments, [
    { method: 'cash', amount: '47.00' },
    { method: 'mobile', amount: '50.00' },
  ]);
  assert.deepEqual([plan.cashTendered, plan.change, plan.refusalReason], ['50.00', '3.00', null]);
});

test('a mobile payment above the amount due gives no change', () => {
  const plan = planPayments(createDraft({ mobile: '120' }), BILL);
  assert.deepEqual([plan.change, plan.excessAmount, plan.refusalReason], ['0.00', '20.00', 'PAYMENT_MISMATCH']);
});

test('cash on a bill that other methods already cover is too much', () => {
  assert.equal(planPayments(createDraft({ cash: '40', mobile: '100' }), BILL).excessAmount, '40.00');
});

test('a voucher pays up to the amount due and gives no change', () => {
  const plan = planPayments(createDraft({ vouchers: [{ code: 'A1', faceValue: '150.00' }] }), BILL);
  assert.deepEqual(
    [plan.payments, plan.change],
    [[{ method: 'voucher', amount: '100.00', voucherCode: 'A1' }], '0.00'],
  );
});

test("the package's voucher is a payment from the start", () => {
  const plan = planPayments(EMPTY_DRAFT, { ...BILL, sessionPackage: { voucherCode: 'P1', price: '80.00' } });
  assert.deepEqual([plan.payments[0].voucherCode, plan.remainingAmount], ['P1', '20.00']);
});

test('a bill of 0.00 is ready with no payment', () => {
  const plan = planPayments(EMPTY_DRAFT, { ...BILL, amountDue: '0.00' });
  assert.deepEqual([plan.payments, plan.refusalReason], [[], null]);
});

test("taking the remainder replaces the method's own amount", () => {
  assert.equal(takeRemainder(createDraft({ cash: '40', mobile: '5' }), 'mobile', BILL).entries.mobile, '60.00');
});

test('the card takes no more of the remainder than its balance', () => {
  assert.equal(takeRemainder(EMPTY_DRAFT, 'member_card', BILL).entries.member_card, '60.00');
});

test('typed text is kept while it can become an amount', () => {
  assert.deepEqual(['12,5', '.', '007', '１２', '5.', ''].map(normalizeEntry), ['12.5', '0.', '7', '12', '5.', '']);
});

test('typed text that cannot become an amount is refused', () => {
  for (const text of ['1.234', '1.2.', '-5', 'abc', '12345678', '1,250']) assert.equal(normalizeEntry(text), null);
});

test('rounding down takes off the cents and nothing from a whole amount', () => {
  assert.deepEqual(['209.20', '0.07', '48.00'].map(calculateRoundingDiscount), ['0.20', '0.07', '0.00']);
});
