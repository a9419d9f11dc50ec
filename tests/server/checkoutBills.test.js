import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '../../domain/time.js';
import { assertRefused, createPlayedBill, markDateClosed } from '../support/billFixtures.js';
import { settleInCash } from '../support/checkoutFixtures.js';
import { TEST_DATE } from '../support/createTestChain.js';
import { openTable } from '../support/sessionFixtures.js';

async function createTwoBills() {
  const { chain, sessionId, key } = await createPlayedBill();
  const { receiptNumber } = await settleInCash(chain, sessionId);
  const otherSessionId = await openTable(chain, { tableId: chain.tableIds[1] });
  chain.clock.advance(10 * MINUTE_MS);
  await chain.manager.execute('writeOffSession', { ...key, sessionId: otherSessionId, reason: 'Walked out' });
  return { chain, key, receiptNumber };
}

async function listBillLabels(chain, input, actor = chain.cashier) {
  const { items } = await actor.query('listBills', { storeId: chain.storeId, ...input });
  return items.map(({ tableLabel, status, amount }) => `${tableLabel} ${status} ${amount}`);
}

test("today's bills are listed newest first", async () => {
  const { chain } = await createTwoBills();
  assert.deepEqual(await listBillLabels(chain), ['T2 write_off 10.00', 'T1 settled 100.00']);
});

test('a bill is found by its number, either half of it, its table or its amount', async () => {
  const { chain, receiptNumber } = await createTwoBills();
  for (const searchText of [receiptNumber, ...receiptNumber.split('-'), 't1', '100.00']) {
    assert.deepEqual(await listBillLabels(chain, { searchText }), ['T1 settled 100.00']);
  }
});

test("a bill that posted to tomorrow is among today's", async () => {
  const { chain, sessionId } = await createPlayedBill();
  await markDateClosed(chain);
  await settleInCash(chain, sessionId);
  assert.deepEqual(await listBillLabels(chain), ['T1 settled 100.00']);
});

test('a manager reads the bills of an earlier date and a cashier does not', async () => {
  const { chain, key } = await createTwoBills();
  chain.clock.advance(2 * DAY_MS);
  assert.equal((await listBillLabels(chain, { date: TEST_DATE }, chain.manager)).length, 2);
  await assertRefused(listBillLabels(chain, { date: TEST_DATE }), 'PERMISSION_DENIED');
  await assertRefused(chain.cashier.query('getBill', key), 'PERMISSION_DENIED');
});

test("another store's manager finds neither the bill nor its history", async () => {
  const { chain, key } = await createTwoBills();
  for (const queryName of ['getBill', 'listBillHistory']) {
    await assertRefused(chain.otherManager.query(queryName, { ...key, storeId: chain.otherStoreId }), 'NOT_FOUND');
  }
});

test("a bill's history says who did what, newest first", async () => {
  const { chain, key } = await createTwoBills();
  await chain.manager.execute('reverseSettlement', { ...key, reason: 'Wrong table' });
  const { items } = await chain.cashier.query('listBillHistory', key);
  assert.deepEqual(
    items.map(({ commandName, userName, reason }) => [commandName, userName, reason]),
    [
      ['reverseSettlement', 'Wang Jing', 'Wrong table'],
      ['settleSession', 'Li Na', null],
      ['openSession', 'Li Na', null],
    ],
  );
});
