import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../domain/time.js';
import { assertRefused, listByKind } from '../support/billFixtures.js';
import { countCashShift, openCashShift } from '../support/cashShiftFixtures.js';
import { createTestChain } from '../support/createTestChain.js';
import { reverseBill, settleSale } from '../support/saleFixtures.js';

function moveCash(chain, shiftKey, kind, amount) {
  return chain.cashier.execute('recordCashMovement', { ...shiftKey, kind, amount, reason: 'Ice' });
}

function correctToCash(chain, sessionId) {
  const input = { storeId: chain.storeId, sessionId, paymentIndex: 0, method: 'cash', reason: 'Wrong button' };
  return chain.manager.execute('correctPaymentMethod', input);
}

async function createOpenShift() {
  const chain = await createTestChain();
  return { chain, shiftKey: await openCashShift(chain, '200') };
}

test('expected cash is the float, cash sales and pay-ins, less pay-outs', async () => {
  const { chain, shiftKey } = await createOpenShift();
  await settleSale(chain, '47.00');
  await settleSale(chain, '50.00', 'mobile');
  await moveCash(chain, shiftKey, 'pay_in', '100');
  await moveCash(chain, shiftKey, 'pay_out', '12,50');
  const { expectedAmount, variance } = await countCashShift(chain, shiftKey, '330');
  assert.deepEqual([expectedAmount, variance], ['334.50', '-4.50']);
});

test('top-ups add to the drawer and exchanges take from it', async () => {
  const { chain, shiftKey } = await createOpenShift();
  const { storeId } = chain;
  const { memberId } = await chain.cashier.execute('createMember', { storeId, name: 'Chen Yu', phone: '13800138000' });
  await chain.cashier.execute('topUpMember', { storeId, memberId, amount: '300', method: 'cash' });
  await chain.manager.execute('exchangeBalance', { storeId, memberId, amount: '40', reason: 'Moving away' });
  assert.equal((await countCashShift(chain, shiftKey, '0')).expectedAmount, '460.00');
});

test('cash taken before the shift is not expected', async () => {
  const chain = await createTestChain();
  await settleSale(chain, '47.00');
  chain.clock.advance(MINUTE_MS);
  assert.equal((await countCashShift(chain, await openCashShift(chain), '200')).variance, '0.00');
});

test("reversing an earlier shift's bill pays the cash out of this one", async () => {
  const chain = await createTestChain();
  const { sessionId } = await settleSale(chain, '47.00');
  chain.clock.advance(MINUTE_MS);
  const shiftKey = await openCashShift(chain);
  await reverseBill(chain, sessionId);
  assert.equal((await countCashShift(chain, shiftKey, '0')).expectedAmount, '153.00');
});

test('a payment corrected to cash within its shift is expected', async () => {
  const { chain, shiftKey } = await createOpenShift();
  await correctToCash(chain, (await settleSale(chain, '50.00', 'mobile')).sessionId);
  assert.equal((await countCashShift(chain, shiftKey, '250')).variance, '0.00');
});

test("correcting an earlier shift's payment changes nothing in this drawer", async () => {
  const { chain, shiftKey } = await createOpenShift();
  const { sessionId } = await settleSale(chain, '50.00', 'mobile');
  await countCashShift(chain, shiftKey, '250');
  const nextShiftKey = await openCashShift(chain, '250');
  await correctToCash(chain, sessionId);
  assert.equal((await countCashShift(chain, nextShiftKey, '250')).variance, '0.00');
});

test('an open shift reveals neither the cash taken nor the expected amount', async () => {
  const { chain } = await createOpenShift();
  await settleSale(chain, '47.13');
  const page = await chain.cashier.query('listCashShifts', { storeId: chain.storeId });
  assert.equal(page.openShift.openingFloat, '200.00');
  assert.doesNotMatch(JSON.stringify(page), /47\.13/);
});

test('a count cannot be made again', async () => {
  const { chain, shiftKey } = await createOpenShift();
  await countCashShift(chain, shiftKey, '150');
  await assertRefused(countCashShift(chain, shiftKey, '200'), 'CASH_SHIFT_COUNTED');
});

test('a counted shift takes no pay-out', async () => {
  const { chain, shiftKey } = await createOpenShift();
  await countCashShift(chain, shiftKey, '150');
  await assertRefused(moveCash(chain, shiftKey, 'pay_out', '50'), 'CASH_SHIFT_COUNTED');
});

test('two shifts opened at once leave one open', async () => {
  const chain = await createTestChain();
  const outcomes = await Promise.allSettled([openCashShift(chain), openCashShift(chain)]);
  assert.equal(outcomes.find(({ status }) => status === 'rejected').reason.reason, 'CASH_SHIFT_ALREADY_OPEN');
  assert.equal((await chain.documents.list({ path: 'cashShifts' })).length, 1);
});

test('a retried pay-out is recorded once', async () => {
  const { chain, shiftKey } = await createOpenShift();
  const input = { ...shiftKey, kind: 'pay_out', amount: '30', reason: 'Ice' };
  await chain.cashier.execute('recordCashMovement', input, { requestId: 'pay-out' });
  await chain.cashier.execute('recordCashMovement', input, { requestId: 'pay-out' });
  assert.equal((await countCashShift(chain, shiftKey, '0')).payOutAmount, '30.00');
});

test('a zero or negative pay-out is refused', async () => {
  const { chain, shiftKey } = await createOpenShift();
  for (const amount of ['0', '-5']) await assertRefused(moveCash(chain, shiftKey, 'pay_out', amount), 'INVALID_INPUT');
});

test('a variance is an exception of the person who ran the drawer', async () => {
  const { chain, shiftKey } = await createOpenShift();
  await chain.manager.execute('countCashShift', { ...shiftKey, countedAmount: '190' });
  const [exception] = await listByKind(chain, 'exceptions', 'cash_variance');
  assert.deepEqual([exception.userName, exception.amount], ['Li Na', '-10.00']);
});

test('a balanced count is no exception', async () => {
  const { chain, shiftKey } = await createOpenShift();
  await countCashShift(chain, shiftKey, '200');
  assert.deepEqual(await chain.documents.list({ path: 'exceptions' }), []);
});

test("another store's manager cannot count the shift under their own store", async () => {
  const { chain, shiftKey } = await createOpenShift();
  const input = { ...shiftKey, storeId: chain.otherStoreId, countedAmount: '0' };
  await assertRefused(chain.otherManager.execute('countCashShift', input), 'NOT_FOUND');
});

test('a coach cannot open a cash shift', async () => {
  const chain = await createTestChain();
  const input = { storeId: chain.storeId, openingFloat: '0' };
  await assertRefused(chain.coach.execute('openCashShift', input), 'PERMISSION_DENIED');
});
