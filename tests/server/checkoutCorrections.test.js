import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumAmounts } from '../../domain/money.js';
import { HOUR_MS, MINUTE_MS } from '../../domain/time.js';
import {
  addVoucher,
  assertRefused,
  createGoodsBill,
  createPlayedBill,
  getDailySummary,
  getMember,
  getSession,
  getStockQty,
  listByKind,
  markDateClosed,
} from '../support/billFixtures.js';
import { settleInCash, settleWith } from '../support/checkoutFixtures.js';
import { TEST_DATE } from '../support/createTestChain.js';
import { createMember, issueCoupon } from '../support/memberFixtures.js';

const reason = 'Wrong table';

async function createSettledBill(options) {
  const bill = await createPlayedBill(options);
  await settleInCash(bill.chain, bill.sessionId);
  return bill;
}

function reverseBill({ chain, key }) {
  return chain.manager.execute('reverseSettlement', { ...key, reason });
}

function correctToMobile({ chain, key }, actor = chain.manager) {
  return actor.execute('correctPaymentMethod', { ...key, paymentIndex: 0, method: 'mobile', reason });
}

test('a reversal cancels the revenue and leaves the bill held at the counter', async () => {
  const bill = await createSettledBill();
  await reverseBill(bill);
  const { status, tableId } = await getSession(bill.chain, bill.sessionId);
  const { revenueCents, transactionCount, reversalCents } = (await getDailySummary(bill.chain)).totals;
  assert.deepEqual([status, tableId], ['held', null]);
  assert.deepEqual([revenueCents, transactionCount, reversalCents], [0, 0, 10000]);
});

test('a bill that is reversed twice gives its points and tier back once', async () => {
  const bill = await createSettledBill({
    async openInput(chain) {
      await chain.owner.execute('saveTier', { name: 'Gold', discountPct: '10', minSpend: '100' });
      return { memberId: await createMember(chain) };
    },
  });
  assert.notEqual((await getMember(bill.chain, bill.memberId)).tierId, null);
  await reverseBill(bill);
  await assertRefused(reverseBill(bill), 'BILL_NOT_SETTLED');
  const { points, lifetimeSpend, tierId } = await getMember(bill.chain, bill.memberId);
  assert.deepEqual([points, lifetimeSpend, tierId], [0, '0.00', null]);
});

test('a reversal returns each payment by its own method, also to an empty card', async () => {
  const openInput = async (chain) => ({ memberId: await createMember(chain, { balance: '30' }) });
  const bill = await createPlayedBill({ minutes: 50, openInput });
  await settleWith(bill.chain, bill.sessionId, [
    { method: 'member_card', amount: '30.00' },
    { method: 'cash', amount: '20.00' },
  ]);
  await reverseBill(bill);
  const [reversal] = await listByKind(bill.chain, 'ledgerEntries', 'reversal');
  assert.equal((await getMember(bill.chain, bill.memberId)).balance, '30.00');
  assert.deepEqual(reversal.payments, [
    { method: 'member_card', amount: '-30.00' },
    { method: 'cash', amount: '-20.00' },
  ]);
});

test('a reversal restores stock', async () => {
  const bill = await createGoodsBill({ qty: 3 });
  await settleInCash(bill.chain, bill.sessionId);
  assert.equal(await getStockQty(bill.chain, bill.goodsId), -3);
  await reverseBill(bill);
  assert.equal(await getStockQty(bill.chain, bill.goodsId), 0);
});

test('a reversal makes the voucher and the coupon usable again', async () => {
  const bill = await createPlayedBill({ minutes: 40 });
  const { chain, sessionId, key } = bill;
  const couponId = await issueCoupon(chain, { value: '30' });
  await addVoucher(chain);
  await chain.cashier.execute('applyCoupon', { ...key, couponId });
  await settleWith(chain, sessionId, [{ method: 'voucher', amount: '10.00', voucherCode: 'MT100' }]);
  await reverseBill(bill);
  assert.equal((await chain.documents.get('vouchers/MT100')).status, 'unused');
  assert.equal((await chain.documents.get(`coupons/${couponId}`)).used, false);
});

test('a voucher that the platform has paid out blocks the reversal', async () => {
  const bill = await createPlayedBill({ minutes: 10 });
  const { chain, sessionId } = bill;
  await addVoucher(chain);
  await settleWith(chain, sessionId, [{ method: 'voucher', amount: '10.00', voucherCode: 'MT100' }]);
  await chain.manager.execute('recordVoucherPayout', { storeId: chain.storeId, code: 'MT100', amount: '9' });
  await assertRefused(reverseBill(bill), 'VOUCHER_PAID_OUT');
});

test('a reversed bill settles again at the same price on its own date', async () => {
  const bill = await createSettledBill();
  bill.chain.clock.advance(24 * HOUR_MS);
  await reverseBill(bill);
  const { amountDue, businessDate } = await settleInCash(bill.chain, bill.sessionId);
  assert.deepEqual([amountDue, businessDate], ['100.00', TEST_DATE]);
  const payments = await bill.chain.documents.list({ path: `sessions/${bill.sessionId}/payments` });
  assert.deepEqual([payments.length, sumAmounts(payments.map(({ amount }) => amount))], [3, '100.00']);
});

test('after the close, a bill can be neither reversed nor corrected', async () => {
  const bill = await createSettledBill();
  await markDateClosed(bill.chain);
  await assertRefused(reverseBill(bill), 'DAY_CLOSED');
  await assertRefused(correctToMobile(bill), 'DAY_CLOSED');
});

test('a reversed bill cannot be settled again once its date is closed', async () => {
  const bill = await createSettledBill();
  await reverseBill(bill);
  await markDateClosed(bill.chain);
  await assertRefused(settleInCash(bill.chain, bill.sessionId), 'DAY_CLOSED');
});

test('a cashier may not reverse, correct, void or write off a settled bill', async () => {
  const bill = await createSettledBill({ minutes: 1 });
  for (const commandName of ['reverseSettlement', 'voidSession', 'writeOffSession']) {
    await assertRefused(bill.chain.cashier.execute(commandName, { ...bill.key, reason }), 'PERMISSION_DENIED');
  }
  await assertRefused(correctToMobile(bill, bill.chain.cashier), 'PERMISSION_DENIED');
});

test('a manager must reverse a settled bill before voiding it', async () => {
  const { chain, key } = await createSettledBill();
  await assertRefused(chain.manager.execute('voidSession', { ...key, reason }), 'ALREADY_SETTLED');
});

test('correcting a method moves the amount and leaves the revenue', async () => {
  const bill = await createSettledBill();
  await correctToMobile(bill);
  const { totals, byMethod } = await getDailySummary(bill.chain);
  assert.deepEqual([totals.revenueCents, byMethod.cash.revenueCents, byMethod.mobile.revenueCents], [10000, 0, 10000]);
  const { payments, change } = (await getSession(bill.chain, bill.sessionId)).receipt;
  assert.deepEqual([payments, change], [[{ method: 'mobile', amount: '100.00' }], null]);
});

test('a reversal after a correction returns the money by the corrected method', async () => {
  const bill = await createSettledBill();
  await correctToMobile(bill);
  await reverseBill(bill);
  const { byMethod } = await getDailySummary(bill.chain);
  assert.deepEqual([byMethod.cash.revenueCents, byMethod.mobile.revenueCents], [0, 0]);
});

test('a voucher payment cannot be corrected to another method', async () => {
  const bill = await createPlayedBill({ minutes: 10 });
  await addVoucher(bill.chain);
  await settleWith(bill.chain, bill.sessionId, [{ method: 'voucher', amount: '10.00', voucherCode: 'MT100' }]);
  await assertRefused(correctToMobile(bill), 'PAYMENT_NOT_CORRECTABLE');
});

test('the cashier who opened an empty table voids it within two minutes, with no reason', async () => {
  const { chain, sessionId, key } = await createPlayedBill({ minutes: 2 });
  await chain.cashier.execute('voidSession', key);
  assert.equal((await getSession(chain, sessionId)).status, 'void');
  assert.equal((await chain.documents.get(`tables/${chain.tableIds[0]}`)).state, 'free');
});

test('a cashier may not void after two minutes', async () => {
  const { chain, key } = await createPlayedBill({ minutes: 0 });
  chain.clock.advance(2 * MINUTE_MS + 1);
  await assertRefused(chain.cashier.execute('voidSession', { ...key, reason }), 'PERMISSION_DENIED');
});

test('a cashier may not void a bill with lines', async () => {
  const { chain, key } = await createGoodsBill();
  await assertRefused(chain.cashier.execute('voidSession', { ...key, reason }), 'PERMISSION_DENIED');
});

test("a manager's void needs a reason", async () => {
  const { chain, key } = await createPlayedBill();
  await assertRefused(chain.manager.execute('voidSession', key), 'REQUIRED');
});

test('a void moves no stock and no money, and is listed as an exception', async () => {
  const { chain, key, goodsId } = await createGoodsBill({ price: '5.00' });
  await chain.manager.execute('voidSession', { ...key, reason });
  const [exception] = await listByKind(chain, 'exceptions', 'void');
  assert.deepEqual([await getStockQty(chain, goodsId), await getDailySummary(chain)], [0, null]);
  assert.deepEqual([exception.amount, exception.reason, exception.userName], ['5.00', reason, 'Wang Jing']);
});

test('a write-off decrements stock and reports a loss, not revenue', async () => {
  const { chain, key, goodsId } = await createGoodsBill({ price: '5.00', qty: 2 });
  await chain.manager.execute('writeOffSession', { ...key, reason: 'Left without paying' });
  assert.equal(await getStockQty(chain, goodsId), -2);
  assert.deepEqual((await getDailySummary(chain)).totals, { writeOffCents: 1000, writeOffCount: 1 });
  assert.equal((await listByKind(chain, 'exceptions', 'write_off')).length, 1);
});
