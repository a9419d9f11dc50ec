import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateSessionTotals } from '../../domain/sessions/sessionTotals.js';
import { MINUTE_MS } from '../../domain/time.js';
import { createTestChain, TEST_START_TIME } from '../support/createTestChain.js';
import { createMember } from '../support/memberFixtures.js';
import { addGoods, changeSession, openRetailSession } from '../support/sessionFixtures.js';

async function createSale() {
  const chain = await createTestChain();
  const sessionId = await openRetailSession(chain);
  const loadSession = () => chain.documents.get(`sessions/${sessionId}`);
  return {
    chain,
    sessionId,
    loadSession,
    change: (commandName, input) => changeSession(chain, sessionId, commandName, input),
    getAmountDue: async () => calculateSessionTotals(await loadSession(), chain.clock.getTime()).amountDue,
  };
}

function raiseColaPrice(chain, goodsId) {
  chain.clock.advance(MINUTE_MS);
  return chain.owner.execute('saveGoods', { goodsId, name: 'Cola', price: '6' });
}

test('two beers at 8.00 and a tea at 6.00 from two devices make 22.00', async () => {
  const { chain, sessionId, getAmountDue } = await createSale();
  await Promise.all([
    addGoods(chain, sessionId, { name: 'Beer', price: '8', qty: 2 }),
    addGoods(chain, sessionId, { name: 'Tea', price: '6', actor: chain.manager }),
  ]);
  assert.equal(await getAmountDue(), '22.00');
});

test('a cola at 5.00 and another after a rise to 6.00 make 11.00', async () => {
  const { chain, sessionId, change, getAmountDue } = await createSale();
  const line = await addGoods(chain, sessionId, { price: '5' });
  await raiseColaPrice(chain, line.goodsId);
  await change('addGoodsLine', line);
  assert.equal(await getAmountDue(), '11.00');
});

test('a line that syncs after a price rise keeps the earlier price', async () => {
  const { chain, change, getAmountDue } = await createSale();
  const { goodsId } = await chain.owner.execute('saveGoods', { name: 'Cola', price: '5' });
  await raiseColaPrice(chain, goodsId);
  await change('addGoodsLine', { lineId: 'a', goodsId, occurredAt: TEST_START_TIME });
  assert.equal(await getAmountDue(), '5.00');
});

test('a price of 0.01 sent for 15.00 goods is ignored', async () => {
  const { chain, change, getAmountDue } = await createSale();
  const { goodsId } = await chain.owner.execute('saveGoods', { name: 'Lager', price: '15' });
  await change('addGoodsLine', { lineId: 'a', goodsId, unitPrice: '0.01', goods: { price: '0.01' } });
  assert.equal(await getAmountDue(), '15.00');
});

test('member prices apply to lines that were added before the member', async () => {
  const { chain, sessionId, change, getAmountDue } = await createSale();
  await addGoods(chain, sessionId, { price: '15', memberPrice: '12.50' });
  await change('setSessionMember', { memberId: await createMember(chain) });
  assert.equal(await getAmountDue(), '12.50');
});

for (const qty of [0, -1, 1.5, 1000]) {
  test(`qty ${qty} is refused`, async () => {
    const { chain, sessionId } = await createSale();
    await assert.rejects(addGoods(chain, sessionId, { qty }), { reason: 'INVALID_INPUT' });
  });
}

test('unknown goods are refused', async () => {
  const { chain, sessionId } = await createSale();
  await assert.rejects(addGoods(chain, sessionId, { goodsId: 'missing' }), { reason: 'NOT_FOUND' });
});

test("another store's manager cannot add to the bill", async () => {
  const { chain, sessionId } = await createSale();
  await assert.rejects(addGoods(chain, sessionId, { actor: chain.otherManager, storeId: chain.otherStoreId }), {
    reason: 'NOT_FOUND',
  });
});

test('a line removed within two minutes needs no reason and is no exception', async () => {
  const { chain, sessionId, change, loadSession } = await createSale();
  const { lineId } = await addGoods(chain, sessionId);
  chain.clock.advance(2 * MINUTE_MS);
  await change('removeGoodsLine', { lineId });
  assert.deepEqual((await loadSession()).lines, []);
  assert.deepEqual(await chain.documents.list({ path: 'exceptions' }), []);
});

test('a line removed after two minutes needs a reason', async () => {
  const { chain, sessionId, change } = await createSale();
  const { lineId } = await addGoods(chain, sessionId);
  chain.clock.advance(3 * MINUTE_MS);
  await assert.rejects(change('removeGoodsLine', { lineId }), { reason: 'REMOVAL_REASON_REQUIRED' });
});

test('a later removal is recorded with its value and reason', async () => {
  const { chain, sessionId, change } = await createSale();
  const { lineId } = await addGoods(chain, sessionId, { qty: 3 });
  chain.clock.advance(3 * MINUTE_MS);
  await change('removeGoodsLine', { lineId, qty: 2, reason: 'Returned' });
  const [{ kind, subject, amount, reason }] = await chain.documents.list({ path: 'exceptions' });
  assert.deepEqual([kind, subject, amount, reason], ['removed_line', 'Cola', '10.00', 'Returned']);
});

test('a removal dated back to the addition is still recorded', async () => {
  const { chain, sessionId, change } = await createSale();
  const { lineId } = await addGoods(chain, sessionId);
  chain.clock.advance(30 * MINUTE_MS);
  await change('removeGoodsLine', { lineId, occurredAt: TEST_START_TIME });
  assert.equal((await chain.documents.list({ path: 'exceptions' }))[0].kind, 'removed_line');
});

test("the audit entry names the goods for the bill's history", async () => {
  const { chain, sessionId } = await createSale();
  await addGoods(chain, sessionId, { name: 'Iced tea' });
  const [entry] = await chain.documents.list({ path: 'auditLog', where: [['commandName', '==', 'addGoodsLine']] });
  assert.equal(entry.details.subject, 'Iced tea');
});
