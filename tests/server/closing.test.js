import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../domain/time.js';
import { assertRefused, getDailySummary, getStockQty } from '../support/billFixtures.js';
import { countCashShift, openCashShift } from '../support/cashShiftFixtures.js';
import { settleInCash } from '../support/checkoutFixtures.js';
import { closeDay, createSettledDay, getDay, reopenDay } from '../support/closingFixtures.js';
import { createTestChain, TEST_DATE } from '../support/createTestChain.js';
import { setHallTime } from '../support/hallTime.js';
import { holdSale, openSale, reverseBill, settleSale } from '../support/saleFixtures.js';
import { addGoods, changeSession, openTable } from '../support/sessionFixtures.js';

const NEXT_DATE = '2027-01-09';

async function listUnclosedDates(chain) {
  return (await chain.manager.query('getClosingStatus', { storeId: chain.storeId })).unclosedDates;
}

test('with 200.00 settled and 45.00 held, the close records 200.00 and lists the held bill', async () => {
  const { chain } = await createSettledDay();
  const { sessionId } = await holdSale(chain, '45.00');
  const { totals, carriedBills } = await closeDay(chain);
  assert.equal(totals.revenue, '200.00');
  assert.deepEqual(
    carriedBills.map((bill) => [bill.sessionId, bill.status, bill.amount]),
    [[sessionId, 'held', '45.00']],
  );
});

test('a bill held over the close is paid on the next day', async () => {
  const { chain } = await createSettledDay();
  const { sessionId } = await holdSale(chain, '45.00');
  await closeDay(chain);
  setHallTime(chain, '2027-01-09 12:00');
  await settleInCash(chain, sessionId);
  const days = [await getDay(chain), await getDay(chain, NEXT_DATE)];
  assert.deepEqual(
    days.map((day) => day.report.totals.revenue),
    ['200.00', '45.00'],
  );
});

test('the day closes with negative stock', async () => {
  const { chain, goodsId } = await createSettledDay();
  assert.equal(await getStockQty(chain, goodsId), -1);
  assert.equal((await closeDay(chain)).totals.transactionCount, 1);
});

test('the close totals by payment method and by category', async () => {
  const chain = await createTestChain();
  const { categoryId } = await chain.owner.execute('saveCategory', { name: 'Drinks' });
  const sessionId = await openTable(chain);
  await addGoods(chain, sessionId, { price: '8', categoryId });
  chain.clock.advance(30 * MINUTE_MS);
  await settleInCash(chain, sessionId);
  await settleSale(chain, '5.00', 'mobile');
  const { methods, categories } = await closeDay(chain);
  assert.deepEqual(
    methods.map(({ revenue }) => revenue),
    ['38.00', '5.00', '0.00', '0.00'],
  );
  assert.deepEqual(
    categories.map(({ id, name, revenue }) => [name ?? id, revenue]),
    [
      ['table', '30.00'],
      ['Drinks', '8.00'],
      ['other', '5.00'],
    ],
  );
});

test("after the close, a settled bill's lines cannot be edited and it cannot be reversed", async () => {
  const { chain, sessionId, goodsId, lineId } = await createSettledDay();
  await closeDay(chain);
  await assertRefused(addGoods(chain, sessionId, { goodsId }), 'DAY_CLOSED');
  await assertRefused(changeSession(chain, sessionId, 'removeGoodsLine', { lineId, reason: 'Mistake' }), 'DAY_CLOSED');
  await assertRefused(reverseBill(chain, sessionId), 'DAY_CLOSED');
});

test('a sale after an early close posts to the next date', async () => {
  const chain = await createTestChain();
  await closeDay(chain);
  assert.equal((await settleSale(chain, '10.00')).businessDate, NEXT_DATE);
});

test('each settle that races the close lands wholly on one side of it', async () => {
  const chain = await createTestChain();
  const sales = await Promise.all(Array.from({ length: 6 }, () => openSale(chain, '10.00')));
  const settleSales = (someSales) => someSales.map(({ sessionId }) => settleInCash(chain, sessionId));
  const earlySettles = settleSales(sales.slice(0, 3));
  const [dailyClose, ...results] = await Promise.all([
    closeDay(chain),
    ...earlySettles,
    ...settleSales(sales.slice(3)),
  ]);

  const closedCount = results.filter((result) => result.businessDate === TEST_DATE).length;
  assert.equal(dailyClose.totals.revenue, `${closedCount * 10}.00`);
  assert.deepEqual(dailyClose.summaryDifferences, []);
  assert.equal((await getDailySummary(chain))?.totals.transactionCount ?? 0, closedCount);
  assert.equal((await getDailySummary(chain, NEXT_DATE))?.totals.transactionCount ?? 0, sales.length - closedCount);
});

test('a future date cannot be closed', async () => {
  await assertRefused(closeDay(await createTestChain(), { date: NEXT_DATE }), 'DAY_IN_FUTURE');
});

test('an archived date can be neither closed nor reopened', async () => {
  const { chain } = await createSettledDay();
  await closeDay(chain);
  setHallTime(chain, '2028-03-01 12:00');
  await assertRefused(closeDay(chain, { date: NEXT_DATE }), 'DAY_ARCHIVED');
  await assertRefused(reopenDay(chain), 'DAY_ARCHIVED');
});

test('a closed date cannot be closed again', async () => {
  const { chain } = await createSettledDay();
  await closeDay(chain);
  await assertRefused(closeDay(chain), 'DAY_CLOSED');
});

test("neither a cashier nor another store's manager closes or reads the day", async () => {
  const chain = await createTestChain();
  const input = { storeId: chain.storeId, date: TEST_DATE };
  for (const actor of [chain.cashier, chain.otherManager]) {
    await assertRefused(actor.execute('closeDay', input), 'PERMISSION_DENIED');
    await assertRefused(actor.query('getDailyClose', input), 'PERMISSION_DENIED');
  }
});

test('an open cash shift has to be counted first', async () => {
  const chain = await createTestChain();
  await openCashShift(chain);
  await assertRefused(closeDay(chain), 'CASH_SHIFT_UNCOUNTED');
});

test("today's cash shift and today's tables do not concern yesterday's close", async () => {
  const { chain } = await createSettledDay();
  setHallTime(chain, '2027-01-09 11:00');
  await openCashShift(chain);
  await openTable(chain);
  const { cashShifts, carriedBills } = await closeDay(chain);
  assert.deepEqual([cashShifts, carriedBills], [[], []]);
});

test('the close separates the variance of the shifts from cash taken outside them', async () => {
  const { chain } = await createSettledDay();
  chain.clock.advance(MINUTE_MS);
  const shiftKey = await openCashShift(chain, '100');
  await settleSale(chain, '30.00');
  await countCashShift(chain, shiftKey, '128');
  const { cashVariance, cashOutsideShifts } = await closeDay(chain);
  assert.deepEqual([cashVariance, cashOutsideShifts], ['-2.00', '200.00']);
});

test('exceptions are grouped by staff member and kind', async () => {
  const { chain, sessionId } = await createSettledDay();
  const shiftKey = await openCashShift(chain, '100');
  for (const amount of ['10', '15']) {
    await chain.cashier.execute('recordCashMovement', { ...shiftKey, kind: 'pay_out', amount, reason: 'Ice' });
  }
  await reverseBill(chain, sessionId);
  assert.deepEqual(
    (await getDay(chain)).report.exceptionsByStaff.map(({ userName, kinds }) => [userName, kinds]),
    [
      ['Li Na', [{ kind: 'pay_out', count: 2, amount: '25.00' }]],
      ['Wang Jing', [{ kind: 'reversal', count: 1, amount: '200.00' }]],
    ],
  );
});

test('an exception after an early close is listed on the next date', async () => {
  const chain = await createTestChain();
  const { sessionId, lineId } = await openSale(chain, '8.00');
  await closeDay(chain);
  chain.clock.advance(10 * MINUTE_MS);
  await changeSession(chain, sessionId, 'removeGoodsLine', { lineId, reason: 'Spilled' });
  setHallTime(chain, '2027-01-09 12:00');
  const [{ items }] = (await getDay(chain, NEXT_DATE)).report.exceptionsByStaff;
  assert.equal(items[0].reason, 'Spilled');
});

test('a reversed bill that the close would lock is marked', async () => {
  const { chain, sessionId } = await createSettledDay();
  await reverseBill(chain, sessionId);
  assert.equal((await getDay(chain)).report.carriedBills[0].status, 'reversed');
});

test('only the owner reopens a day', async () => {
  const { chain } = await createSettledDay();
  await closeDay(chain);
  await assertRefused(reopenDay(chain, { actor: chain.manager }), 'PERMISSION_DENIED');
});

test('reopening needs a reason', async () => {
  const { chain } = await createSettledDay();
  await closeDay(chain);
  await assertRefused(reopenDay(chain, { reason: ' ' }), 'INVALID_INPUT');
});

test('an open day cannot be reopened', async () => {
  await assertRefused(reopenDay(await createTestChain()), 'DAY_NOT_CLOSED');
});

test('a reopened day is corrected and closed again, and keeps the reason', async () => {
  const { chain, sessionId } = await createSettledDay();
  await closeDay(chain);
  await reopenDay(chain);
  await reverseBill(chain, sessionId);
  await closeDay(chain);
  const { report, reopenings } = await getDay(chain);
  assert.deepEqual([report.totals.revenue, report.totals.reversal], ['0.00', '200.00']);
  assert.equal(reopenings[0].reason, 'Wrong bill');
});

test('finished days that took money are unclosed, oldest first; idle days and today are not', async () => {
  const { chain } = await createSettledDay();
  for (const time of ['2027-02-01 12:00', '2027-02-03 12:00']) {
    setHallTime(chain, time);
    await settleSale(chain, '5.00');
  }
  assert.deepEqual(await listUnclosedDates(chain), [TEST_DATE, '2027-02-01']);
});

test('closing takes a date off the unclosed list, and reopening puts it back', async () => {
  const { chain } = await createSettledDay();
  setHallTime(chain, '2027-01-09 12:00');
  await closeDay(chain);
  assert.deepEqual(await listUnclosedDates(chain), []);
  await reopenDay(chain);
  assert.deepEqual(await listUnclosedDates(chain), [TEST_DATE]);
});
