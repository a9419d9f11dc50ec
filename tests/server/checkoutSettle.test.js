import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getStoreBalancesPath } from '../../domain/paths.js';
import { HOUR_MS, MINUTE_MS } from '../../domain/time.js';
import {
  assertRefused,
  createGoodsBill,
  createPlayedBill,
  getDailySummary,
  getSession,
  getStockQty,
  listByKind,
  markDateClosed,
} from '../support/billFixtures.js';
import { quoteSession, settleInCash, settleWith } from '../support/checkoutFixtures.js';
import { createTestChain, TEST_DATE, TEST_START_TIME } from '../support/createTestChain.js';
import { addGoods, changeSession, openRetailSession, openTable } from '../support/sessionFixtures.js';

const buildCashPayment = (amount) => ({ method: 'cash', amount });
const buildMobilePayment = (amount) => ({ method: 'mobile', amount });

test('settling writes the receipt and frees the table', async () => {
  const { chain, sessionId } = await createPlayedBill({ minutes: 30 });
  const { receiptNumber } = await settleInCash(chain, sessionId);
  const { status, businessDate, receipt } = await getSession(chain, sessionId);
  assert.deepEqual([status, businessDate, receipt.amountDue], ['settled', TEST_DATE, '30.00']);
  assert.match(receiptNumber, /^\d{4}-\d{4}$/);
  assert.equal((await chain.documents.get(`tables/${chain.tableIds[0]}`)).state, 'free');
});

test('the order lines and payments are kept as subcollections', async () => {
  const { chain, sessionId } = await createGoodsBill({ price: '8.00', qty: 2 });
  await settleWith(chain, sessionId, [{ ...buildMobilePayment('16.00'), reference: ' 4417 ' }]);
  const [goodsLine] = await listByKind(chain, `sessions/${sessionId}/orderLines`, 'goods');
  const [payment] = await chain.documents.list({ path: `sessions/${sessionId}/payments` });
  assert.deepEqual([goodsLine.qty, goodsLine.unitPrice, goodsLine.amount], [2, '8.00', '16.00']);
  assert.deepEqual([payment.method, payment.amount, payment.reference], ['mobile', '16.00', '4417']);
});

test('three payments of 33.33 do not settle 100.00, and nothing is written', async () => {
  const { chain, sessionId } = await createPlayedBill();
  await assertRefused(
    settleWith(chain, sessionId, [buildCashPayment('33.33'), buildCashPayment('33.33'), buildMobilePayment('33.33')]),
    'PAYMENT_MISMATCH',
  );
  assert.equal((await getSession(chain, sessionId)).status, 'open');
  assert.equal(await getDailySummary(chain), null);
});

test('33.34, 33.33 and 33.33 settle 100.00', async () => {
  const { chain, sessionId } = await createPlayedBill();
  await settleWith(chain, sessionId, [
    buildCashPayment('33.34'),
    buildCashPayment('33.33'),
    buildMobilePayment('33.33'),
  ]);
  assert.equal((await getDailySummary(chain)).totals.revenueCents, 10000);
});

test('change is on the receipt and never counts as cash revenue', async () => {
  const { chain, sessionId } = await createPlayedBill({ minutes: 97 });
  const { change } = await settleWith(chain, sessionId, [buildMobilePayment('50.00'), buildCashPayment('47.00')], {
    cashTendered: '50.00',
  });
  assert.equal(change, '3.00');
  assert.deepEqual((await getDailySummary(chain)).byMethod, {
    cash: { revenueCents: 4700 },
    mobile: { revenueCents: 5000 },
  });
});

test('cash tendered below the cash payment is refused', async () => {
  const { chain, sessionId } = await createPlayedBill();
  await assertRefused(
    settleWith(chain, sessionId, [buildCashPayment('100.00')], { cashTendered: '99' }),
    'CASH_TENDERED_TOO_LOW',
  );
});

test('a negative, zero or malformed payment is refused', async () => {
  const { chain, sessionId } = await createPlayedBill();
  for (const amount of ['-20.00', '0.00', '20', 'NaN', '1e2']) {
    await assertRefused(
      settleWith(chain, sessionId, [buildCashPayment('100.00'), buildMobilePayment(amount)]),
      'INVALID_AMOUNT',
    );
  }
});

test('a voucher payment without a code is invalid input', async () => {
  const { chain, sessionId } = await createPlayedBill();
  await assertRefused(settleWith(chain, sessionId, [{ method: 'voucher', amount: '100.00' }]), 'INVALID_INPUT');
});

test('a table that runs past midnight belongs to the date on which the store opened', async () => {
  const startTime = Date.parse('2027-01-08T23:30:00+08:00');
  const { chain, sessionId } = await createPlayedBill({ startTime, minutes: 120 });
  const { amountDue, businessDate } = await settleInCash(chain, sessionId);
  assert.deepEqual([amountDue, businessDate], ['120.00', '2027-01-08']);
});

test("a sale is dated by its store's time zone", async () => {
  const startTime = Date.parse('2027-01-10T18:00:00-06:00');
  const { chain, sessionId } = await createPlayedBill({
    startTime,
    minutes: 60,
    store: { timezone: 'America/Chicago' },
  });
  await settleInCash(chain, sessionId);
  assert.equal((await getDailySummary(chain, '2027-01-10')).byHour[19].revenueCents, 6000);
});

test('of two devices that settle one bill together, the second is told that it is settled', async () => {
  const { chain, sessionId } = await createPlayedBill({ minutes: 60 });
  const input = { ...(await quoteSession(chain, sessionId)), payments: [buildCashPayment('60.00')] };
  const outcomes = await Promise.allSettled(
    [chain.cashier, chain.manager].map((actor) => actor.execute('settleSession', input)),
  );
  assert.deepEqual(outcomes.map(({ reason }) => reason?.reason ?? 'settled').sort(), ['ALREADY_SETTLED', 'settled']);
  assert.equal((await getDailySummary(chain)).totals.revenueCents, 6000);
});

test('a line added after the quote is answered with the new amount', async () => {
  const { chain, sessionId } = await createPlayedBill({ minutes: 60 });
  const quote = await quoteSession(chain, sessionId);
  await addGoods(chain, sessionId, { price: '8.00' });
  await assert.rejects(chain.cashier.execute('settleSession', { ...quote, payments: [buildCashPayment('60.00')] }), {
    reason: 'AMOUNT_CHANGED',
    values: { amountDue: '68.00' },
  });
});

test('the amount holds still for five minutes after the quote', async () => {
  const { chain, sessionId } = await createPlayedBill({ minutes: 60 });
  const quote = await quoteSession(chain, sessionId);
  chain.clock.advance(5 * MINUTE_MS);
  const { amountDue } = await chain.cashier.execute('settleSession', {
    ...quote,
    payments: [buildCashPayment('60.00')],
  });
  assert.equal(amountDue, '60.00');
});

test('an endedAt older than five minutes, or in the future, is refused', async () => {
  const { chain, sessionId } = await createPlayedBill({ minutes: 60 });
  const now = chain.clock.getTime();
  for (const endedAt of [now - 5 * MINUTE_MS - 1, now + 10 * MINUTE_MS]) {
    await assertRefused(settleWith(chain, sessionId, [buildCashPayment('60.00')], { endedAt }), 'QUOTE_EXPIRED');
  }
});

test('a held bill ends when it was held and belongs to the date on which it is paid', async () => {
  const { chain, sessionId } = await createPlayedBill({ minutes: 45 });
  await changeSession(chain, sessionId, 'holdSession');
  chain.clock.advance(24 * HOUR_MS);
  const { amountDue, businessDate } = await settleInCash(chain, sessionId);
  assert.deepEqual([amountDue, businessDate], ['45.00', '2027-01-09']);
  assert.equal((await getSession(chain, sessionId)).endedAt, TEST_START_TIME + 45 * MINUTE_MS);
  assert.equal((await chain.documents.get(getStoreBalancesPath(chain.storeId))).heldCents, 0);
});

test('settling a paused table closes its pause', async () => {
  const { chain, sessionId } = await createPlayedBill({ minutes: 25 });
  await changeSession(chain, sessionId, 'pauseSession');
  chain.clock.advance(5 * MINUTE_MS);
  await settleInCash(chain, sessionId);
  const { pausedMs, receipt } = await getSession(chain, sessionId);
  assert.deepEqual([pausedMs, receipt.amountDue], [5 * MINUTE_MS, '25.00']);
});

test('after today is closed, a bill posts to the next business date', async () => {
  const { chain, sessionId } = await createPlayedBill();
  await markDateClosed(chain);
  assert.equal((await settleInCash(chain, sessionId)).businessDate, '2027-01-09');
  assert.equal(await getDailySummary(chain), null);
});

test('two tables served the last unit both settle, and stock goes to -1', async () => {
  const { chain, sessionId, goodsId } = await createGoodsBill();
  await chain.manager.execute('receivePurchase', { storeId: chain.storeId, lines: [{ goodsId, qty: 1 }] });
  const otherSessionId = await openTable(chain, { tableId: chain.tableIds[1] });
  await addGoods(chain, otherSessionId, { goodsId });
  await Promise.all([sessionId, otherSessionId].map((id) => settleInCash(chain, id)));
  assert.equal(await getStockQty(chain, goodsId), -1);
});

test('a counter sale with no lines is refused', async () => {
  const chain = await createTestChain();
  await assertRefused(settleInCash(chain, await openRetailSession(chain)), 'BILL_EMPTY');
});

test('a coach may not settle', async () => {
  const { chain, sessionId } = await createPlayedBill();
  await assertRefused(settleInCash(chain, sessionId, { actor: chain.coach }), 'PERMISSION_DENIED');
});

test("another store's manager cannot settle the bill as one of their own", async () => {
  const { chain, sessionId } = await createPlayedBill();
  const options = { actor: chain.otherManager, storeId: chain.otherStoreId };
  await assertRefused(settleWith(chain, sessionId, [buildCashPayment('100.00')], options), 'NOT_FOUND');
});
