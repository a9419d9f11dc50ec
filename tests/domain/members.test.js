import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  addToBalances,
  calculateBonusSpent,
  calculateForfeitedBonus,
  isOverdrawn,
} from '../../domain/members/cardBalance.js';
import { calculatePointsEarned, findTier, getTierProgress } from '../../domain/members/loyalty.js';
import { buildMemberCode, parseMemberCode } from '../../domain/members/memberCode.js';
import { getMemberSearchTerm } from '../../domain/members/memberSearch.js';
import { fromCents, negateAmount } from '../../domain/money.js';
import { buildHallLink, parseHallLink } from '../../domain/portal/hallLink.js';
import { getCouponStatus } from '../../domain/promotions/coupon.js';
import { assertProperty } from '../support/assertProperty.js';

const CARD = { balance: '600.00', bonusBalance: '100.00' };
const TIERS = [
  { name: 'Gold', minSpend: '3000.00' },
  { name: 'Silver', minSpend: '1000.00' },
];
const COUPON = { validFrom: '2027-01-08', validTo: '2027-01-10', used: false, active: true };

test('a card payment spends bonus in proportion', () => {
  assert.equal(calculateBonusSpent(CARD, '100.00'), '16.67');
});

test('paying the whole balance spends the whole bonus', () => {
  assert.equal(calculateBonusSpent(CARD, '600.00'), '100.00');
});

test('a card payment within the balance never overdraws either part', () => {
  const cents = fc.integer({ min: 0, max: 500_000 });
  assertProperty(fc.tuple(cents, cents, cents), ([paidInCents, bonusCents, paymentCents]) => {
    const card = { balance: fromCents(paidInCents + bonusCents), bonusBalance: fromCents(bonusCents) };
    const amount = fromCents(Math.min(paymentCents, paidInCents + bonusCents));
    const change = { amount: negateAmount(amount), bonusAmount: negateAmount(calculateBonusSpent(card, amount)) };
    return !isOverdrawn(addToBalances(card, change));
  });
});

test('exchanging half of the paid-in balance forfeits half of the bonus', () => {
  assert.equal(calculateForfeitedBonus(CARD, '250.00'), '50.00');
});

test('a card that holds only bonus has nothing to forfeit against', () => {
  assert.equal(calculateForfeitedBonus({ balance: '20.00', bonusBalance: '20.00' }, '0.00'), '0.00');
});

test('points count the whole units that no voucher paid', () => {
  const payments = [
    { method: 'voucher', amount: '40.00' },
    { method: 'cash', amount: '59.99' },
  ];
  assert.equal(calculatePointsEarned({ amountDue: '99.99', payments }), 59);
});

test('a tier starts exactly at its minimum spend', () => {
  assert.deepEqual(
    ['999.99', '1000.00', '2999.99', '3000.00'].map((spend) => findTier(TIERS, spend)?.name),
    [undefined, 'Silver', 'Silver', 'Gold'],
  );
});

test('tier progress names the next tier and the spend that it needs', () => {
  const { nextTier, remainingAmount, fraction } = getTierProgress(TIERS, '1500.00');
  assert.deepEqual([nextTier.name, remainingAmount, fraction], ['Gold', '1500.00', 0.5]);
});

test('the top tier has no next tier', () => {
  assert.equal(getTierProgress(TIERS, '9000.00').nextTier, null);
});

test('a phone number gives one search term in any format', () => {
  for (const text of ['13800138000', '138 0013 8000', '+86 138-0013-8000', '１３８００１３８０００']) {
    assert.equal(getMemberSearchTerm(text, 'CN'), '13800138000');
  }
});

test('blank search text gives no term', () => {
  assert.equal(getMemberSearchTerm('  ', 'CN'), undefined);
});

test('a member code gives back its member id', () => {
  assert.equal(parseMemberCode(buildMemberCode('m-1')), 'm-1');
});

test('other text is not a member code', () => {
  for (const text of ['m-1', 'baize-member:', 'baize-member:a/b']) assert.equal(parseMemberCode(text), null);
});

test("a hall's link gives back its chain id", () => {
  assert.equal(parseHallLink(`${buildHallLink('https://baize.test/', 'c-1')}?from=poster`), 'c-1');
});

test("other text is not a hall's link", () => {
  assert.equal(parseHallLink('https://baize.test/menu'), null);
});

test('a coupon is usable from its first day through its last', () => {
  assert.deepEqual(
    ['2027-01-07', '2027-01-08', '2027-01-10', '2027-01-11'].map((date) => getCouponStatus(COUPON, date)),
    ['scheduled', 'usable', 'usable', 'expired'],
  );
});
