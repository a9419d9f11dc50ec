import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../domain/time.js';
import { assertRefused } from '../support/billFixtures.js';
import { settleInCash } from '../support/checkoutFixtures.js';
import { createTestChain, TEST_DATE } from '../support/createTestChain.js';
import { assertFieldError, createMemberChain } from '../support/memberChain.js';
import { createMember, issueCoupon } from '../support/memberFixtures.js';
import { addGoods, changeSession, openRetailSession } from '../support/sessionFixtures.js';

const REWARD = { name: 'A free hour', type: 'amount', value: '60', points: 100, validDayCount: 30 };
const TERMS = { name: 'Spring', type: 'percent', value: '20', validFrom: TEST_DATE, validTo: '2027-02-01' };

/** Opens a counter sale of 50.00, applies the coupon and returns the session id. */
async function applyToNewBill(chain, couponId) {
  const sessionId = await openRetailSession(chain);
  await addGoods(chain, sessionId, { name: `Goods for ${sessionId}`, price: '50' });
  await changeSession(chain, sessionId, 'applyCoupon', { couponId });
  return sessionId;
}

async function createRewardChain(points) {
  const setup = await createMemberChain();
  const { chain, target } = setup;
  const { rewardId } = await chain.manager.execute('savePointReward', REWARD);
  await chain.manager.execute('adjustPoints', { ...target, direction: 'add', points, reason: 'Match prize' });
  return { ...setup, redeemPoints: () => chain.cashier.execute('redeemPoints', { ...target, rewardId }) };
}

test('each listed member gets one coupon of their own', async () => {
  const { chain, memberId } = await createMemberChain();
  const otherId = await createMember(chain, { name: 'Zhao Min', phone: '13912345678' });
  await issueCoupon(chain, { memberIds: [memberId, otherId, memberId] });
  const coupons = await chain.documents.list({ path: 'coupons' });
  assert.deepEqual(coupons.map((coupon) => coupon.memberName).sort(), ['Chen Yu', 'Zhao Min']);
});

test('a list with an unknown member issues nothing', async () => {
  const { chain, memberId } = await createMemberChain();
  await assertRefused(issueCoupon(chain, { memberIds: [memberId, 'unknown'] }), 'NOT_FOUND');
  assert.deepEqual(await chain.documents.list({ path: 'coupons' }), []);
});

for (const [terms, field, reason] of [
  [{ type: 'percent', value: '101' }, 'value', 'PERCENT_OVER_100'],
  [{ type: 'percent', value: 'ten' }, 'value', 'INVALID_AMOUNT'],
  [{ value: '0' }, 'value', 'AMOUNT_NOT_POSITIVE'],
  [{ validFrom: '2027-03-02', validTo: '2027-03-01' }, 'validTo', 'COUPON_ENDS_BEFORE_START'],
  [{ validTo: '2027-01-07' }, 'validTo', 'COUPON_ENDS_IN_PAST'],
]) {
  test(`a coupon with ${JSON.stringify(terms)} is refused beside ${field}`, async () => {
    await assertFieldError(issueCoupon(await createTestChain(), terms), field, reason);
  });
}

test('a cashier cannot issue a coupon', async () => {
  const { cashier, storeId } = await createTestChain();
  await assertRefused(cashier.execute('issueCoupons', { storeId, ...TERMS }), 'PERMISSION_DENIED');
});

test('an edited coupon applies with its new terms', async () => {
  const chain = await createTestChain();
  const couponId = await issueCoupon(chain);
  await chain.manager.execute('updateCoupon', { storeId: chain.storeId, couponId, ...TERMS });
  assert.equal((await settleInCash(chain, await applyToNewBill(chain, couponId))).amountDue, '40.00');
});

test('a used coupon cannot be edited', async () => {
  const chain = await createTestChain();
  const couponId = await issueCoupon(chain);
  await settleInCash(chain, await applyToNewBill(chain, couponId));
  const input = { storeId: chain.storeId, couponId, ...TERMS };
  await assertRefused(chain.manager.execute('updateCoupon', input), 'COUPON_USED');
});

test('an expired coupon is refused', async () => {
  const chain = await createTestChain();
  const couponId = await issueCoupon(chain, { validTo: TEST_DATE });
  chain.clock.advance(DAY_MS);
  await assertRefused(applyToNewBill(chain, couponId), 'COUPON_EXPIRED');
});

test('a coupon lasts until the end of its last business date', async () => {
  const chain = await createTestChain();
  const couponId = await issueCoupon(chain, { validTo: TEST_DATE });
  chain.clock.setTime(Date.parse('2027-01-09T01:30:00+08:00'));
  assert.equal((await settleInCash(chain, await applyToNewBill(chain, couponId))).amountDue, '20.00');
});

test('a coupon that has not started is refused', async () => {
  const chain = await createTestChain();
  await assertRefused(
    applyToNewBill(chain, await issueCoupon(chain, { validFrom: '2027-01-09' })),
    'COUPON_NOT_STARTED',
  );
});

test("a member's coupon is refused on a bill without that member", async () => {
  const { chain, memberId } = await createMemberChain();
  await assertRefused(applyToNewBill(chain, await issueCoupon(chain, { memberId })), 'COUPON_OTHER_MEMBER');
});

test('a coupon that is cancelled while on a bill is not honoured', async () => {
  const chain = await createTestChain();
  const couponId = await issueCoupon(chain);
  const sessionId = await applyToNewBill(chain, couponId);
  await chain.manager.execute('cancelCoupon', { storeId: chain.storeId, couponId });
  await assertRefused(settleInCash(chain, sessionId), 'COUPON_CANCELLED');
});

test("points become a coupon that lasts the reward's days", async () => {
  const { chain, memberId, getMember, redeemPoints } = await createRewardChain(130);
  const coupon = await chain.documents.get(`coupons/${(await redeemPoints()).couponId}`);
  assert.deepEqual([coupon.memberId, coupon.value, coupon.validTo], [memberId, '60.00', '2027-02-06']);
  assert.equal((await getMember()).points, 30);
});

test('points that cover one reward buy one coupon when two exchanges race', async () => {
  const { chain, redeemPoints } = await createRewardChain(199);
  const outcomes = await Promise.allSettled([redeemPoints(), redeemPoints()]);
  assert.deepEqual(
    outcomes.flatMap((outcome) => outcome.reason?.reason ?? []),
    ['INSUFFICIENT_POINTS'],
  );
  assert.equal((await chain.documents.list({ path: 'coupons' })).length, 1);
});

test('two active top-up offers cannot have the same amount', async () => {
  const { owner } = await createTestChain();
  await owner.execute('saveTopupOffer', { amount: '500', bonusAmount: '100' });
  const promise = owner.execute('saveTopupOffer', { amount: '500.00', bonusAmount: '50' });
  await assertFieldError(promise, 'amount', 'OFFER_AMOUNT_TAKEN');
});

test('only the owner changes top-up offers', async () => {
  const { manager } = await createTestChain();
  await assertRefused(manager.execute('saveTopupOffer', { amount: '1', bonusAmount: '100' }), 'PERMISSION_DENIED');
});
