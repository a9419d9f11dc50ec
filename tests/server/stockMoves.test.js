import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../domain/time.js';
import { settleInCash } from '../support/checkoutFixtures.js';
import { createStockedChain } from '../support/createStockedChain.js';
import {
  createGoods,
  getSalesWarehouseId,
  getStockQty,
  receiveGoods,
  sellGoods,
  serveGoods,
} from '../support/stockFixtures.js';

function buildCount({ storeId }, goodsId, countedQty) {
  return { storeId, lines: [{ goodsId, countedQty }] };
}

function correctSession(chain, commandName, sessionId) {
  return chain.manager.execute(commandName, { storeId: chain.storeId, sessionId, reason: 'Mistake' });
}

test('a purchase adds each of its lines', async () => {
  const { chain, goodsId } = await createStockedChain({ qty: 2 });
  const colaId = await createGoods(chain, { name: 'Cola' });
  const lines = [
    { goodsId, qty: 10 },
    { goodsId: colaId, qty: '24' },
  ];
  await chain.manager.execute('receivePurchase', { storeId: chain.storeId, lines });
  assert.deepEqual([await getStockQty(chain, goodsId), await getStockQty(chain, colaId)], [12, 24]);
});

test('the last typed unit cost becomes the cost', async () => {
  const { chain, goodsId } = await createStockedChain({ cost: '3' });
  await receiveGoods(chain, goodsId, 1, { unitCost: '3.50' });
  await receiveGoods(chain, goodsId, 1);
  assert.equal((await chain.documents.get(`goodsCosts/${goodsId}`)).cost, '3.50');
});

test('a purchase with one unknown line adds nothing', async () => {
  const { chain, goodsId } = await createStockedChain();
  const lines = [
    { goodsId, qty: 10 },
    { goodsId: 'unknown', qty: 1 },
  ];
  await assert.rejects(chain.manager.execute('receivePurchase', { storeId: chain.storeId, lines }), {
    reason: 'NOT_FOUND',
  });
  assert.equal(await getStockQty(chain, goodsId), 0);
});

test("a purchase into another store's warehouse is refused", async () => {
  const { chain, goodsId } = await createStockedChain();
  await assert.rejects(receiveGoods(chain, goodsId, 1, { warehouseId: getSalesWarehouseId(chain.otherStoreId) }), {
    reason: 'NOT_FOUND',
  });
});

test('untracked goods cannot be received', async () => {
  const { chain, goodsId } = await createStockedChain({ tracksStock: false });
  await assert.rejects(receiveGoods(chain, goodsId, 1), { reason: 'STOCK_NOT_TRACKED' });
});

test('a sale decrements the sales warehouse', async () => {
  const { chain, goodsId } = await createStockedChain({ qty: 10 });
  await sellGoods(chain, goodsId, 3);
  assert.equal(await getStockQty(chain, goodsId), 7);
});

test('selling untracked goods counts the sale and moves no stock', async () => {
  const { chain, goodsId } = await createStockedChain({ tracksStock: false });
  await sellGoods(chain, goodsId, 3);
  assert.equal((await chain.documents.get(`stores/${chain.storeId}/goodsSales/2027-01`))[goodsId], 3);
  assert.deepEqual(await chain.documents.list({ path: 'stockMoves' }), []);
});

test('two bills that were each served the last unit both settle, leaving -1', async () => {
  const { chain, goodsId } = await createStockedChain({ qty: 1 });
  const sessionIds = [await serveGoods(chain, goodsId), await serveGoods(chain, goodsId)];
  await Promise.all(sessionIds.map((sessionId) => settleInCash(chain, sessionId)));
  assert.equal(await getStockQty(chain, goodsId), -1);
});

test('reversing a bill restores its stock', async () => {
  const { chain, goodsId } = await createStockedChain({ qty: 10 });
  await correctSession(chain, 'reverseSettlement', await sellGoods(chain, goodsId, 3));
  assert.equal(await getStockQty(chain, goodsId), 10);
});

test('a write-off decrements stock', async () => {
  const { chain, goodsId } = await createStockedChain({ qty: 10 });
  await correctSession(chain, 'writeOffSession', await serveGoods(chain, goodsId, 3));
  assert.equal(await getStockQty(chain, goodsId), 7);
});

test('a count sets the level and values its variance at cost', async () => {
  const { chain, goodsId } = await createStockedChain({ qty: 10, cost: '3.50' });
  const { lines, varianceAmount } = await chain.manager.execute('countStock', buildCount(chain, goodsId, 7));
  assert.deepEqual([lines[0].varianceQty, varianceAmount, await getStockQty(chain, goodsId)], [-3, '-10.50', 7]);
});

test('a count repairs negative stock', async () => {
  const { chain, goodsId } = await createStockedChain();
  await sellGoods(chain, goodsId, 2);
  await chain.manager.execute('countStock', buildCount(chain, goodsId, 4));
  assert.equal(await getStockQty(chain, goodsId), 4);
});

test('goods on an open bill during a count are not deducted twice', async () => {
  const { chain, goodsId } = await createStockedChain({ qty: 10 });
  const sessionId = await serveGoods(chain, goodsId, 2);
  await chain.manager.execute('countStock', buildCount(chain, goodsId, 8));
  await settleInCash(chain, sessionId);
  assert.equal(await getStockQty(chain, goodsId), 8);
});

test('previewing a count changes nothing', async () => {
  const { chain, goodsId } = await createStockedChain({ qty: 10 });
  const { lines } = await chain.manager.query('previewStockCount', buildCount(chain, goodsId, 12));
  assert.deepEqual([lines[0].varianceQty, await getStockQty(chain, goodsId)], [2, 10]);
});

test('the history of one goods item lists its own moves, newest first', async () => {
  const { chain, goodsId } = await createStockedChain();
  await createGoods(chain, { name: 'Cola', qty: 5 });
  await receiveGoods(chain, goodsId, 10);
  chain.clock.advance(MINUTE_MS);
  await sellGoods(chain, goodsId);
  const { items } = await chain.manager.query('listStockMoves', { storeId: chain.storeId, goodsId });
  assert.deepEqual(
    items.map(({ kind }) => kind),
    ['sale', 'purchase'],
  );
});
