import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../domain/time.js';
import {
  addVoucher,
  assertRefused,
  createPlayedBill,
  getDailySummary,
  getMember,
  getSession,
} from '../support/billFixtures.js';
import { quoteSession, settleInCash, settleWith } from '../support/checkoutFixtures.js';
import { createTestChain } from '../support/createTestChain.js';
import { createMember, issueCoupon } from '../support/memberFixtures.js';
import { addGoods, openRetailSession, openTable } from '../support/sessionFixtures.js';

const RACE_SIZE = 20;

const buildCardPayment = (amount) => ({ method: 'member_card', amount });
const buildVoucherPayment = (amount, voucherCode = 'MT100') => ({ method: 'voucher', amount, voucherCode });

function createMemberBill({ minutes, ...memberOptions }) {
  return createPlayedBill({
    minutes,
    openInput: async (chain) => ({ memberId: await createMember(chain, memberOptions) }),
  });
}

/** Opens RACE_SIZE tables and plays 40.00 on each. */
async function openRaceTables(chain, input) {
  const sessionIds = [];
  for (const tableId of chain.tableIds) sessionIds.push(await openTable(chain, { tableId, ...input }));
  chain.clock.advance(40 * MINUTE_MS);
  return sessionIds;
}

async function countSuccesses(promises) {
  return (await Promise.allSettled(promises)).filter(({ status }) => status === 'fulfilled').length;
}

async function createPackageBill(minutes) {
  const chain = await createTestChain({ tableCount: 0 });
  const { storeId } = chain;
  const row = { storeId, prefix: 'S', firstNumber: 1, tableCount: 1, rate: '80' };
  const { tableIds } = await chain.owner.execute('createTables', row);
  const { packageId } = await chain.owner.execute('savePackage', { name: 'Two hours', minutes: 120, price: '120' });
  const terms = { platform: 'meituan', faceValue: '99', settleValue: '90' };
  const { dealId } = await chain.owner.execute('saveDeal', { name: 'Two hours', packageId, ...terms });
  await addVoucher(chain, { dealId, ...terms });
  const sessionId = await openTable(chain, { tableId: tableIds[0], voucherCode: 'MT100' });
  chain.clock.advance(minutes * MINUTE_MS);
  return { chain, sessionId };
}

test('a bill splits across cash, card and voucher', async () => {
  const { chain, sessionId, memberId } = await createMemberBill({ balance: '80' });
  await addVoucher(chain);
  await settleWith(chain, sessionId, [
    { method: 'cash', amount: '40.00' },
    buildCardPayment('50.00'),
    buildVoucherPayment('10.00', 'mt-100'),
  ]);
  const { balance, points } = await getMember(chain, memberId);
  assert.deepEqual([balance, points], ['30.00', 90]);
  assert.equal((await chain.documents.get('vouchers/MT100')).status, 'redeemed');
  assert.equal((await getDailySummary(chain)).totals.netRevenueCents, 9900);
});

test('a card payment above the balance is refused with the balance', async () => {
  const { chain, sessionId } = await createMemberBill({ minutes: 35, balance: '30' });
  await assert.rejects(settleWith(chain, sessionId, [buildCardPayment('35.00')]), {
    reason: 'INSUFFICIENT_BALANCE',
    values: { amountDue: '35.00', balance: '30.00' },
  });
});

test('a card payment needs a member on the bill', async () => {
  const { chain, sessionId } = await createPlayedBill();
  await assertRefused(settleWith(chain, sessionId, [buildCardPayment('100.00')]), 'MEMBER_REQUIRED');
});

test("a card payment needs the member's PIN when one is set", async () => {
  const { chain, sessionId } = await createMemberBill({ balance: '100', pin: '482913' });
  await assertRefused(settleWith(chain, sessionId, [buildCardPayment('100.00')]), 'PIN_REQUIRED');
  await assertRefused(settleWith(chain, sessionId, [buildCardPayment('100.00')], { pin: '000000' }), 'WRONG_PIN');
  assert.equal(
    (await settleWith(chain, sessionId, [buildCardPayment('100.00')], { pin: '482913' })).amountDue,
    '100.00',
  );
});

test('a retried card settlement gives one receipt and one card change', async () => {
  const { chain, sessionId, memberId } = await createMemberBill({ minutes: 40, balance: '100' });
  const input = { ...(await quoteSession(chain, sessionId)), payments: [buildCardPayment('40.00')] };
  const first = await chain.cashier.execute('settleSession', input, { requestId: 'lost-reply' });
  chain.clock.advance(30 * MINUTE_MS);
  assert.deepEqual(await chain.cashier.execute('settleSession', input, { requestId: 'lost-reply' }), first);
  const cardChanges = await chain.documents.list({ path: 'cardChanges' });
  assert.equal(cardChanges.filter(({ type }) => type === 'spend').length, 1);
  assert.equal((await getMember(chain, memberId)).balance, '60.00');
});

test('of two stores that charge 40.00 to a balance of 50.00 together, one succeeds', async () => {
  const { chain, sessionId, memberId } = await createMemberBill({ minutes: 40, balance: '50' });
  const otherStore = { actor: chain.otherManager, storeId: chain.otherStoreId };
  const otherSessionId = await openRetailSession(chain, otherStore);
  await addGoods(chain, otherSessionId, { ...otherStore, price: '40' });
  await chain.otherManager.execute('setSessionMember', {
    storeId: chain.otherStoreId,
    sessionId: otherSessionId,
    memberId,
  });
  const successCount = await countSuccesses([
    settleWith(chain, sessionId, [buildCardPayment('40.00')]),
    settleWith(chain, otherSessionId, [buildCardPayment('40.00')], otherStore),
  ]);
  assert.deepEqual([successCount, (await getMember(chain, memberId)).balance], [1, '10.00']);
});

test('a coupon larger than the bill leaves 0.00, which settles with no payment and no change', async () => {
  const { chain, sessionId, key } = await createPlayedBill({ minutes: 25 });
  await chain.cashier.execute('applyCoupon', { ...key, couponId: await issueCoupon(chain, { value: '30' }) });
  const { amountDue, change } = await settleWith(chain, sessionId, []);
  assert.deepEqual([amountDue, change], ['0.00', null]);
});

test('a removed coupon is not spent', async () => {
  const { chain, sessionId, key } = await createPlayedBill();
  const couponId = await issueCoupon(chain);
  await chain.cashier.execute('applyCoupon', { ...key, couponId });
  await chain.cashier.execute('removeCoupon', key);
  assert.equal((await settleInCash(chain, sessionId)).amountDue, '100.00');
  assert.equal((await chain.documents.get(`coupons/${couponId}`)).used, false);
});

test('a refused settlement leaves its voucher unused', async () => {
  const { chain, sessionId } = await createPlayedBill();
  await addVoucher(chain);
  await assertRefused(settleWith(chain, sessionId, [buildVoucherPayment('10.00')]), 'PAYMENT_MISMATCH');
  assert.equal((await chain.documents.get('vouchers/MT100')).status, 'unused');
});

test('one voucher cannot pay twice on one bill', async () => {
  const { chain, sessionId } = await createPlayedBill({ minutes: 20 });
  await addVoucher(chain);
  await assertRefused(
    settleWith(chain, sessionId, [buildVoucherPayment('10.00'), buildVoucherPayment('10.00', 'mt 100')]),
    'DUPLICATE_VOUCHER',
  );
});

test('a two-hour voucher leaves nothing more to pay after 2:00', async () => {
  const { chain, sessionId } = await createPackageBill(120);
  assert.equal((await settleWith(chain, sessionId, [buildVoucherPayment('99.00')])).amountDue, '99.00');
});

test('a two-hour voucher leaves 20.00 to pay after 2:15 at 80.00 an hour', async () => {
  const { chain, sessionId } = await createPackageBill(135);
  await settleWith(chain, sessionId, [buildVoucherPayment('99.00'), { method: 'cash', amount: '20.00' }]);
  assert.equal((await getSession(chain, sessionId)).receipt.amountDue, '119.00');
});

test('raced 20 ways, one voucher is spent once', async () => {
  const chain = await createTestChain({ tableCount: RACE_SIZE });
  await addVoucher(chain, { faceValue: '40' });
  const sessionIds = await openRaceTables(chain);
  assert.equal(await countSuccesses(sessionIds.map((id) => settleWith(chain, id, [buildVoucherPayment('40.00')]))), 1);
  assert.equal((await getDailySummary(chain)).totals.transactionCount, 1);
});

test('raced 20 ways, one coupon is spent once', async () => {
  const chain = await createTestChain({ tableCount: RACE_SIZE });
  const couponId = await issueCoupon(chain, { value: '30' });
  const sessionIds = await openRaceTables(chain);
  for (const sessionId of sessionIds) {
    await chain.cashier.execute('applyCoupon', { storeId: chain.storeId, sessionId, couponId });
  }
  assert.equal(await countSuccesses(sessionIds.map((id) => settleInCash(chain, id))), 1);
  assert.equal((await getDailySummary(chain)).totals.couponCents, 3000);
});

test('raced 20 ways, one balance is spent once', async () => {
  const chain = await createTestChain({ tableCount: RACE_SIZE });
  const memberId = await createMember(chain, { balance: '50' });
  const sessionIds = await openRaceTables(chain, { memberId });
  assert.equal(await countSuccesses(sessionIds.map((id) => settleWith(chain, id, [buildCardPayment('40.00')]))), 1);
  assert.equal((await getMember(chain, memberId)).balance, '10.00');
});

test('a bill promotes its member to the highest tier reached, leaving out a deleted one', async () => {
  const { chain, sessionId, memberId } = await createMemberBill({ minutes: 100 });
  const saveTier = (name, minSpend) => chain.owner.execute('saveTier', { name, minSpend, discountPct: '5' });
  const silver = await saveTier('Silver', '50');
  await chain.owner.execute('deleteTier', await saveTier('Gold', '100'));
  await settleInCash(chain, sessionId);
  assert.equal((await getMember(chain, memberId)).tierId, silver.tierId);
});

test("a settlement is refused if another device changed the bill's member", async () => {
  const { chain, sessionId, key } = await createMemberBill({ minutes: 40, balance: '100' });
  const quote = await quoteSession(chain, sessionId);
  const memberId = await createMember(chain, { name: 'Zhao Min', phone: '+8613800138001', balance: '100' });
  await chain.cashier.execute('setSessionMember', { ...key, memberId });
  await assert.rejects(chain.cashier.execute('settleSession', { ...quote, payments: [buildCardPayment('40.00')] }), {
    reason: 'MEMBER_CHANGED',
  });
});
