import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DomainError } from '../../domain/errors.js';
import { isOverdrawn } from '../../domain/members/cardBalance.js';
import { fromCents, sumAmounts, toCents, ZERO_AMOUNT } from '../../domain/money.js';
import { assertRefused, getDailySummary, listByKind, markDateClosed } from '../support/billFixtures.js';
import { createTestChain } from '../support/createTestChain.js';
import { assertFieldError, createMemberChain, listCardChanges, sellToMember } from '../support/memberChain.js';
import { createMember, topUpMember } from '../support/memberFixtures.js';

const OFFER = { amount: '500', bonusAmount: '100' };

async function createToppedUpChain() {
  const setup = await createMemberChain();
  const { cardChangeId } = await topUpMember(setup.chain, setup.memberId, OFFER);
  return { ...setup, refundInput: { storeId: setup.chain.storeId, cardChangeId, reason: 'Wrong member' } };
}

async function getBalances({ getMember }) {
  const { balance, bonusBalance } = await getMember();
  return [balance, bonusBalance];
}

test('a top-up offer adds to the balance and to its bonus part', async () => {
  assert.deepEqual(await getBalances(await createToppedUpChain()), ['600.00', '100.00']);
});

test('a top-up is counted apart from revenue', async () => {
  const { totals } = await getDailySummary((await createToppedUpChain()).chain);
  assert.deepEqual(totals, { topupCents: 50_000, topupCount: 1, bonusGrantedCents: 10_000 });
});

test('a top-up that is retried after a lost reply is credited once', async () => {
  const { chain, memberId, target } = await createMemberChain({ balance: '100' });
  const sendTopup = () =>
    chain.cashier.execute('topUpMember', { ...target, amount: '40', method: 'cash' }, { requestId: 'topup-1' });
  assert.deepEqual(await sendTopup(), await sendTopup());
  const balances = (await listCardChanges(chain, memberId)).map((change) => change.balanceAfter);
  assert.deepEqual(balances, ['100.00', '140.00']);
});

test('an offer gives no bonus on a smaller amount', async () => {
  const { chain, target } = await createMemberChain();
  const { offerId } = await chain.owner.execute('saveTopupOffer', OFFER);
  const input = { ...target, amount: '5', method: 'cash', offerId };
  await assertRefused(chain.cashier.execute('topUpMember', input), 'OFFER_UNAVAILABLE');
});

test('an inactive offer is refused', async () => {
  const { chain, target } = await createMemberChain();
  const { offerId } = await chain.owner.execute('saveTopupOffer', { ...OFFER, active: false });
  const input = { ...target, amount: '500', method: 'cash', offerId };
  await assertRefused(chain.cashier.execute('topUpMember', input), 'OFFER_UNAVAILABLE');
});

test('a bad top-up amount is refused beside its field', async () => {
  const { chain, memberId } = await createMemberChain({ balance: '1' });
  const reasonsByAmount = { 0: 'AMOUNT_NOT_POSITIVE', '-5': 'AMOUNT_NEGATIVE', 9999999.99: 'BALANCE_LIMIT' };
  for (const [amount, reason] of Object.entries(reasonsByAmount)) {
    await assertFieldError(topUpMember(chain, memberId, { amount }), 'amount', reason);
  }
});

test('a top-up after the daily close posts to the next date', async () => {
  const { chain, memberId } = await createMemberChain();
  await markDateClosed(chain);
  assert.equal((await topUpMember(chain, memberId, { amount: '50' })).businessDate, '2027-01-09');
});

test('refunding a top-up takes back its amount and its bonus', async () => {
  const setup = await createToppedUpChain();
  await setup.chain.manager.execute('refundTopup', setup.refundInput);
  assert.deepEqual(await getBalances(setup), ['0.00', '0.00']);
});

test('a refund pays back only what was paid in, by the same method', async () => {
  const { chain, refundInput } = await createToppedUpChain();
  await chain.manager.execute('refundTopup', refundInput);
  const [entry] = await listByKind(chain, 'ledgerEntries', 'topup_refund');
  assert.deepEqual(entry.payments, [{ method: 'cash', amount: '-500.00' }]);
});

test('a top-up is refunded once', async () => {
  const { chain, memberId, refundInput } = await createToppedUpChain();
  await topUpMember(chain, memberId, { amount: '1000', bonusAmount: '200' });
  await chain.manager.execute('refundTopup', refundInput);
  await assertRefused(chain.manager.execute('refundTopup', refundInput), 'TOPUP_ALREADY_REFUNDED');
});

test('a top-up that was partly spent cannot be refunded', async () => {
  const { chain, memberId, refundInput } = await createToppedUpChain();
  await sellToMember(chain, memberId, { amount: '6.00', method: 'member_card' });
  await assertRefused(chain.manager.execute('refundTopup', refundInput), 'TOPUP_SPENT');
});

test('a top-up is refunded only at the store that took it', async () => {
  const { chain, refundInput } = await createToppedUpChain();
  const input = { ...refundInput, storeId: chain.otherStoreId };
  await assertRefused(chain.otherManager.execute('refundTopup', input), 'NOT_FOUND');
});

test('a cash exchange forfeits the same proportion of the bonus', async () => {
  const setup = await createToppedUpChain();
  await setup.chain.manager.execute('exchangeBalance', { ...setup.target, amount: '250' });
  assert.deepEqual(await getBalances(setup), ['300.00', '50.00']);
});

test('a cash exchange records the cash that left the drawer', async () => {
  const { chain, target } = await createToppedUpChain();
  await chain.manager.execute('exchangeBalance', { ...target, amount: '250' });
  const [{ amount, bonusAmount, payments }] = await listByKind(chain, 'ledgerEntries', 'exchange');
  assert.deepEqual([amount, bonusAmount, payments], ['250.00', '50.00', [{ method: 'cash', amount: '-250.00' }]]);
});

test('bonus balance cannot be exchanged for cash', async () => {
  const { chain, target } = await createToppedUpChain();
  const promise = chain.manager.execute('exchangeBalance', { ...target, amount: '500.01' });
  await assertFieldError(promise, 'amount', 'EXCEEDS_PAID_IN');
});

test('a cash exchange needs the PIN when one is set', async () => {
  const { chain, target } = await createMemberChain({ balance: '100', pin: '1234' });
  await assertFieldError(chain.manager.execute('exchangeBalance', { ...target, amount: '10' }), 'pin', 'PIN_REQUIRED');
});

test('an adjustment changes the chosen part of the balance', async () => {
  const setup = await createToppedUpChain();
  const input = { ...setup.target, direction: 'deduct', part: 'bonus', amount: '30', reason: 'Given twice' };
  await setup.chain.manager.execute('adjustBalance', input);
  assert.deepEqual(await getBalances(setup), ['570.00', '70.00']);
});

test('an adjustment cannot deduct more than its part holds', async () => {
  const { chain, target } = await createToppedUpChain();
  const input = { ...target, direction: 'deduct', part: 'bonus', amount: '100.01', reason: 'Given twice' };
  await assertFieldError(chain.manager.execute('adjustBalance', input), 'amount', 'EXCEEDS_BALANCE_PART');
});

test('an adjustment needs a reason', async () => {
  const { chain, target } = await createMemberChain();
  const input = { ...target, direction: 'add', part: 'bonus', amount: '10', reason: ' ' };
  await assertFieldError(chain.manager.execute('adjustBalance', input), 'reason', 'REQUIRED');
});

test('points cannot be adjusted below zero', async () => {
  const { chain, target } = await createMemberChain();
  await chain.manager.execute('adjustPoints', { ...target, direction: 'add', points: '50', reason: 'Match prize' });
  const input = { ...target, direction: 'deduct', points: 51, reason: 'Mistake' };
  await assertFieldError(chain.manager.execute('adjustPoints', input), 'points', 'INSUFFICIENT_POINTS');
});

test('a cashier cannot refund, exchange or adjust', async () => {
  const { chain, target, refundInput } = await createToppedUpChain();
  const input = { ...target, ...refundInput, direction: 'add', part: 'bonus', amount: '1', points: 1 };
  for (const commandName of ['refundTopup', 'exchangeBalance', 'adjustBalance', 'adjustPoints']) {
    await assertRefused(chain.cashier.execute(commandName, input), 'PERMISSION_DENIED');
  }
});

const OPERATIONS = {
  topUp: ({ chain, memberId }, amount) => topUpMember(chain, memberId, { amount }),
  topUpWithOffer: ({ chain, target, offerId }) =>
    chain.cashier.execute('topUpMember', { ...target, amount: OFFER.amount, method: 'mobile', offerId }),
  async pay({ chain, memberId, sessionIds }, amount) {
    sessionIds.push(await sellToMember(chain, memberId, { amount, method: 'member_card' }));
  },
  reverse: ({ chain, sessionIds }) =>
    chain.manager.execute('reverseSettlement', {
      storeId: chain.storeId,
      sessionId: sessionIds.pop() ?? 'none',
      reason: 'Wrong bill',
    }),
  async refund({ chain, memberId }) {
    const topup = (await listCardChanges(chain, memberId)).findLast((change) => change.type === 'topup');
    await chain.manager.execute('refundTopup', { storeId: chain.storeId, cardChangeId: topup.id, reason: 'Mistake' });
  },
  exchange: ({ chain, target }, amount) => chain.manager.execute('exchangeBalance', { ...target, amount }),
  addBonus: ({ chain, target }, amount) =>
    chain.manager.execute('adjustBalance', { ...target, direction: 'add', part: 'bonus', amount, reason: 'Gift' }),
  deduct: ({ chain, target }, amount) =>
    chain.manager.execute('adjustBalance', { ...target, direction: 'deduct', part: 'paid_in', amount, reason: 'Fix' }),
};

function ignoreRefusal(error) {
  if (!(error instanceof DomainError)) throw error;
}

function assertCardChangesExplain(member, cardChanges) {
  let balance = ZERO_AMOUNT;
  for (const { amount, balanceAfter } of cardChanges) {
    balance = sumAmounts([balance, amount]);
    assert.equal(balanceAfter, balance);
  }
  assert.deepEqual([member.balance, member.balanceCents], [balance, toCents(balance)]);
  assert.equal(member.bonusBalance, sumAmounts(cardChanges.map((change) => change.bonusAmount)));
  assert.equal(isOverdrawn(member), false);
}

test('after any operations the card changes sum to the balance, and each balanceAfter follows', async () => {
  const chain = await createTestChain();
  const { offerId } = await chain.owner.execute('saveTopupOffer', OFFER);
  const operation = fc.tuple(fc.constantFrom(...Object.keys(OPERATIONS)), fc.integer({ min: 1, max: 30_000 }));
  let memberCount = 0;

  async function checkOperations(operations) {
    memberCount += 1;
    const memberId = await createMember(chain, { phone: `+86${13_800_000_000 + memberCount}`, balance: '200' });
    const setup = { chain, memberId, offerId, target: { storeId: chain.storeId, memberId }, sessionIds: [] };
    for (const [name, cents] of operations) await OPERATIONS[name](setup, fromCents(cents)).catch(ignoreRefusal);
    assertCardChangesExplain(await chain.documents.get(`members/${memberId}`), await listCardChanges(chain, memberId));
  }

  const operations = fc.array(operation, { minLength: 8, maxLength: 14 });
  await fc.assert(fc.asyncProperty(operations, checkOperations), { seed: 2027, numRuns: 12 });
  const types = new Set((await chain.documents.list({ path: 'cardChanges' })).map((change) => change.type));
  assert.deepEqual([...types].sort(), ['adjust', 'cash_exchange', 'refund', 'spend', 'topup']);
});

test('top-ups that arrive together keep an unbroken chain of balances', async () => {
  const { chain, memberId, getMember } = await createMemberChain();
  await Promise.all(['10', '20', '30'].map((amount) => topUpMember(chain, memberId, { amount })));
  const member = await getMember();
  assert.equal(member.balance, '60.00');
  assertCardChangesExplain(member, await listCardChanges(chain, memberId));
});
