import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { endSession } from '../../domain/checkout/settlement.js';
import { compareAmounts, fromCents, subtractAmount, sumAmounts } from '../../domain/money.js';
import { buildSession } from '../../domain/sessions/session.js';
import { calculateSessionTotals } from '../../domain/sessions/sessionTotals.js';
import { MINUTE_MS } from '../../domain/time.js';

const STARTED_AT = Date.parse('2027-01-08T14:00:00+08:00');
const GOLD_MEMBER = { id: 'm1', name: 'Chen Yu', tierName: 'Gold', discountPct: '10.00' };

const atMinute = (minute) => STARTED_AT + minute * MINUTE_MS;

function createSession(fields) {
  const table = { id: 't1', label: 'T1', rateCentsPerHour: 6000 };
  const store = { id: 's1', timezone: 'Asia/Shanghai' };
  return { ...buildSession({ id: 'b1', store, table, startedAt: STARTED_AT, openedBy: { id: 'u1' } }), ...fields };
}

function createGoodsLine(fields) {
  return { id: 'g1', kind: 'goods', qty: 1, unitPrice: '15.00', memberPrice: null, giftReason: null, ...fields };
}

function createCoachLine(fields) {
  return { id: 'c1', kind: 'coach', rateCentsPerHour: 12000, startedAt: STARTED_AT, endedAt: null, ...fields };
}

function priceAt(minute, fields) {
  return calculateSessionTotals(createSession(fields), atMinute(minute));
}

test('a member gets the tier discount on table time and member prices on goods, and pays coaches in full', () => {
  const lines = [
    createCoachLine({ startedAt: atMinute(40) }),
    createGoodsLine({ qty: 2, unitPrice: '8.00', memberPrice: '6.50' }),
    createGoodsLine({ id: 'g2', qty: 2, memberPrice: '12.50' }),
  ];
  const totals = priceAt(84, { member: GOLD_MEMBER, lines });
  assert.deepEqual(
    totals.lines.map(({ amount }) => amount),
    ['75.60', '88.00', '13.00', '25.00'],
  );
  assert.deepEqual([totals.listAmount, totals.amountDue], ['218.00', '201.60']);
});

test('without a member, goods cost their list price', () => {
  assert.equal(priceAt(0, { lines: [createGoodsLine({ memberPrice: '12.50' })] }).amountDue, '15.00');
});

test('a member price of 0.00 is a price', () => {
  assert.equal(
    priceAt(0, { member: GOLD_MEMBER, lines: [createGoodsLine({ memberPrice: '0.00' })] }).amountDue,
    '0.00',
  );
});

test('a gift costs nothing and records its list value', () => {
  const lines = [createGoodsLine({ qty: 2, memberPrice: '12.50', giftReason: 'Birthday' })];
  const { amountDue, giftAmount } = priceAt(0, { member: GOLD_MEMBER, lines });
  assert.deepEqual([amountDue, giftAmount], ['0.00', '30.00']);
});

test('a pause stops coach time as well as table time', () => {
  const pauses = [{ startedAt: atMinute(10), endedAt: atMinute(20) }];
  assert.deepEqual(
    priceAt(30, { pauses, lines: [createCoachLine()] }).lines.map(({ amount }) => amount),
    ['20.00', '40.00'],
  );
});

test('a held bill stays at the amount that it had when it was held', () => {
  assert.equal(priceAt(600, { status: 'held', heldAt: atMinute(45) }).amountDue, '45.00');
});

test('a percent coupon comes off the subtotal, and the discount after it', () => {
  const totals = priceAt(100, { coupon: { type: 'percent', value: '20.00' }, discount: { amount: '5.00' } });
  assert.deepEqual([totals.couponAmount, totals.discountAmount, totals.amountDue], ['20.00', '5.00', '75.00']);
});

test('a coupon and a discount larger than the bill stop at 0.00', () => {
  const totals = priceAt(25, { coupon: { type: 'amount', value: '30.00' }, discount: { amount: '5.00' } });
  assert.deepEqual([totals.couponAmount, totals.discountAmount, totals.amountDue], ['25.00', '0.00', '0.00']);
});

test("a coupon leaves a voucher's package line whole", () => {
  const sessionPackage = { id: 'p1', name: 'Two hours', minutes: 120, price: '99.00', voucherCode: 'MT100' };
  const totals = priceAt(135, { package: sessionPackage, coupon: { type: 'amount', value: '30.00' } });
  assert.deepEqual([totals.couponAmount, totals.amountDue], ['15.00', '99.00']);
});

const amountArbitrary = fc.integer({ min: 0, max: 30_000 }).map(fromCents);
const minuteArbitrary = fc.integer({ min: 0, max: 300 });
const sessionArbitrary = fc
  .record({
    member: fc.constantFrom(null, GOLD_MEMBER),
    coupon: fc.option(fc.record({ type: fc.constant('amount'), value: amountArbitrary })),
    discount: fc.option(fc.record({ amount: amountArbitrary })),
    pauses: fc.array(
      minuteArbitrary.map((minute) => ({ startedAt: atMinute(minute), endedAt: null })),
      { maxLength: 1 },
    ),
    lines: fc.array(
      fc.oneof(
        fc.record({ unitPrice: amountArbitrary, qty: fc.integer({ min: 1, max: 9 }) }).map(createGoodsLine),
        minuteArbitrary.map((minute) => createCoachLine({ startedAt: atMinute(minute) })),
      ),
    ),
  })
  .map(createSession);

function assertForAnySession(check) {
  fc.assert(
    fc.property(sessionArbitrary, minuteArbitrary.map(atMinute), (session, now) => check(session, now)),
    { seed: 2027 },
  );
}

test('the lines always sum to the subtotal less reductions, and none is negative', () => {
  assertForAnySession((session, now) => {
    const { lines, subtotal, couponAmount, discountAmount, amountDue } = calculateSessionTotals(session, now);
    assert.equal(amountDue, subtractAmount(subtotal, sumAmounts([couponAmount, discountAmount])));
    assert.ok(lines.every(({ netAmount }) => compareAmounts(netAmount, 0) >= 0));
  });
});

test('ending a session never changes its price', () => {
  assertForAnySession((session, now) => {
    const laterAmount = calculateSessionTotals(endSession(session, now), now + 60 * MINUTE_MS).amountDue;
    assert.equal(laterAmount, calculateSessionTotals(session, now).amountDue);
  });
});
