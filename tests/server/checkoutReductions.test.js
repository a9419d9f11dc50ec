import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../domain/time.js';
import {
  assertRefused,
  createGoodsBill,
  createPlayedBill,
  getDailySummary,
  getSession,
  getStockQty,
  listByKind,
} from '../support/billFixtures.js';
import { quoteSession, settleInCash } from '../support/checkoutFixtures.js';
import { addGoods, changeSession, openTable } from '../support/sessionFixtures.js';

const reason = 'Regular guest';

function applyDiscount({ chain, key }, amount, actor = chain.cashier) {
  return actor.execute('applyDiscount', { ...key, amount, reason });
}

function giftOne({ chain, key, lineId }) {
  return chain.cashier.execute('giftGoods', { ...key, lineId, qty: 1, reason });
}

function reviewRequest({ chain }, requestId, decision = 'approved') {
  return chain.manager.execute('reviewRequest', { storeId: chain.storeId, requestId, decision, comment: 'Seen' });
}

async function getAmountDue({ chain, sessionId }) {
  return (await quoteSession(chain, sessionId)).expectedAmountDue;
}

async function createApprovedBill(amount) {
  const bill = await createPlayedBill();
  const { requestId } = await applyDiscount(bill, amount);
  await reviewRequest(bill, requestId);
  return bill;
}

test('a discount of exactly the limit applies at once', async () => {
  const bill = await createPlayedBill();
  assert.deepEqual(await applyDiscount(bill, '10.00'), { requestId: null });
  assert.equal(await getAmountDue(bill), '90.00');
});

test('a discount over the limit changes nothing until it is approved', async () => {
  const bill = await createPlayedBill();
  const { requestId } = await applyDiscount(bill, '10.01');
  assert.equal(await getAmountDue(bill), '100.00');
  await reviewRequest(bill, requestId);
  assert.equal(await getAmountDue(bill), '89.99');
});

test('a rejected discount leaves the bill free for another', async () => {
  const bill = await createPlayedBill();
  await reviewRequest(bill, (await applyDiscount(bill, '50')).requestId, 'rejected');
  await applyDiscount(bill, '5');
  assert.equal(await getAmountDue(bill), '95.00');
});

test('a user who may approve needs no request', async () => {
  const bill = await createPlayedBill();
  await applyDiscount(bill, '60', bill.chain.manager);
  assert.equal((await settleInCash(bill.chain, bill.sessionId)).amountDue, '40.00');
});

test('an approved discount is a fixed amount that survives the running timer', async () => {
  const bill = await createApprovedBill('30');
  bill.chain.clock.advance(20 * MINUTE_MS);
  assert.equal((await settleInCash(bill.chain, bill.sessionId)).amountDue, '90.00');
});

test('an approved discount cannot be enlarged', async () => {
  const bill = await createApprovedBill('30');
  assert.notEqual((await applyDiscount(bill, '30.01')).requestId, null);
  assert.equal(await getAmountDue(bill), '70.00');
});

test('an approved discount can be lowered, and then not raised again', async () => {
  const bill = await createApprovedBill('30');
  assert.equal((await applyDiscount(bill, '20')).requestId, null);
  assert.notEqual((await applyDiscount(bill, '30')).requestId, null);
});

test('an approval does not carry to another bill', async () => {
  const { chain } = await createApprovedBill('30');
  const sessionId = await openTable(chain, { tableId: chain.tableIds[1] });
  chain.clock.advance(100 * MINUTE_MS);
  assert.notEqual((await applyDiscount({ chain, key: { storeId: chain.storeId, sessionId } }, '30')).requestId, null);
});

test('small gifts and discounts count together against the limit', async () => {
  const bill = await createGoodsBill({ price: '4.00', qty: 25 });
  assert.equal((await giftOne(bill)).requestId, null);
  assert.equal((await applyDiscount(bill, '4')).requestId, null);
  assert.notEqual((await giftOne(bill)).requestId, null);
  assert.equal(await getAmountDue(bill), '92.00');
});

test('adding goods to raise the limit and removing them again blocks the settlement', async () => {
  const bill = await createPlayedBill();
  const { chain, sessionId } = bill;
  const { lineId } = await addGoods(chain, sessionId, { name: 'Cue', price: '900' });
  await applyDiscount(bill, '100');
  await changeSession(chain, sessionId, 'removeGoodsLine', { lineId, qty: 1 });
  await assertRefused(settleInCash(chain, sessionId), 'REDUCTION_OVER_LIMIT');
});

test('an approved gift cannot be swapped for a discount', async () => {
  const bill = await createGoodsBill({ price: '50.00' });
  await reviewRequest(bill, (await giftOne(bill)).requestId);
  await bill.chain.cashier.execute('removeGift', { ...bill.key, lineId: bill.lineId });
  assert.notEqual((await applyDiscount(bill, '50')).requestId, null);
});

test('no other reduction is taken while one waits for approval', async () => {
  const bill = await createPlayedBill();
  await applyDiscount(bill, '50');
  await assertRefused(applyDiscount(bill, '5'), 'REDUCTION_PENDING');
});

test('settling withdraws a request that is still pending', async () => {
  const bill = await createPlayedBill();
  const { requestId } = await applyDiscount(bill, '50');
  assert.equal((await settleInCash(bill.chain, bill.sessionId)).amountDue, '100.00');
  assert.equal((await bill.chain.documents.get(`requests/${requestId}`)).isWithdrawn, true);
});

test('a withdrawn request cannot be approved', async () => {
  const bill = await createPlayedBill();
  const { requestId } = await applyDiscount(bill, '50');
  await bill.chain.cashier.execute('withdrawDiscountRequest', bill.key);
  await assert.rejects(reviewRequest(bill, requestId));
  assert.equal(await getAmountDue(bill), '100.00');
});

test('a discount larger than the bill, or without a reason, is refused', async () => {
  const bill = await createPlayedBill();
  await assertRefused(applyDiscount(bill, '100.01', bill.chain.manager), 'DISCOUNT_TOO_LARGE');
  await assertRefused(bill.chain.cashier.execute('applyDiscount', { ...bill.key, amount: '5' }), 'INVALID_INPUT');
});

test('a gift of part of a line splits it, and all of it leaves stock', async () => {
  const bill = await createGoodsBill({ price: '5.00', qty: 10 });
  const { chain, sessionId, goodsId } = bill;
  await giftOne(bill);
  await settleInCash(chain, sessionId);
  const { lines } = await getSession(chain, sessionId);
  const { revenueCents, giftLineCents } = (await getDailySummary(chain)).totals;
  assert.deepEqual(
    lines.map(({ qty, giftReason }) => [qty, giftReason]),
    [
      [9, null],
      [1, reason],
    ],
  );
  assert.deepEqual([revenueCents, giftLineCents, await getStockQty(chain, goodsId)], [4500, 500, -10]);
});

test('a gift of more than the line holds is refused', async () => {
  const { chain, key, lineId } = await createGoodsBill({ qty: 2 });
  await assertRefused(chain.manager.execute('giftGoods', { ...key, lineId, qty: 3, reason }), 'GIFT_QTY_TOO_LARGE');
});

test('the discount that a bill ends with is an exception of the user who gave it', async () => {
  const bill = await createPlayedBill();
  await applyDiscount(bill, '5');
  await applyDiscount(bill, '8');
  await settleInCash(bill.chain, bill.sessionId, { actor: bill.chain.manager });
  const exceptions = await listByKind(bill.chain, 'exceptions', 'discount');
  assert.deepEqual(
    exceptions.map(({ amount, userName }) => [amount, userName]),
    [['8.00', 'Li Na']],
  );
});
