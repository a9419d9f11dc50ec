import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../domain/time.js';
import { createTestChain } from '../support/createTestChain.js';
import { changeSession, openRetailSession } from '../support/sessionFixtures.js';
import {
  createGoods,
  createWarehouse,
  getSalesWarehouseId,
  getStockQty,
  receiveGoods,
} from '../support/stockFixtures.js';

const BARCODE = '6901234500013';

test('goods store their pinyin initials', async () => {
  const chain = await createTestChain();
  const goodsId = await createGoods(chain, { name: '青岛啤酒' });
  assert.equal((await chain.documents.get(`goods/${goodsId}`)).pinyinInitials, 'qdpj');
});

test('lowering the price below the member price is refused', async () => {
  const chain = await createTestChain();
  const goodsId = await createGoods(chain, { price: '15', memberPrice: '12.50' });
  await assert.rejects(createGoods(chain, { goodsId, price: '12', memberPrice: '12.50' }), /MEMBER_PRICE_ABOVE_PRICE/);
});

test('the cost is kept out of the goods document', async () => {
  const chain = await createTestChain();
  const goodsId = await createGoods(chain, { cost: '3.57' });
  assert.doesNotMatch(JSON.stringify(await chain.documents.get(`goods/${goodsId}`)), /3\.57/);
  assert.deepEqual(await chain.manager.query('getGoodsCosts', { goodsIds: [goodsId] }), {
    costsByGoodsId: { [goodsId]: '3.57' },
  });
});

test('a cashier sees moves without their cost', async () => {
  const chain = await createTestChain();
  await createGoods(chain, { cost: '3.57', qty: 5 });
  const { items } = await chain.cashier.query('listStockMoves', { storeId: chain.storeId });
  assert.deepEqual(
    items.map(({ qty, unitCost }) => [qty, unitCost]),
    [[5, null]],
  );
});

test('editing goods does not add their opening quantity again', async () => {
  const chain = await createTestChain();
  const goodsId = await createGoods(chain, { qty: 5 });
  await createGoods(chain, { goodsId, qty: 5 });
  assert.equal(await getStockQty(chain, goodsId), 5);
});

test('a barcode that is in use is refused with the name of its goods', async () => {
  const chain = await createTestChain();
  await createGoods(chain, { name: 'Cola', barcode: BARCODE });
  await assert.rejects(createGoods(chain, { barcode: ` ${BARCODE}` }), {
    reason: 'BARCODE_TAKEN',
    values: { field: 'barcode', name: 'Cola' },
  });
});

test('goods keep their own barcode through an edit', async () => {
  const chain = await createTestChain();
  const goodsId = await createGoods(chain, { barcode: BARCODE });
  await createGoods(chain, { goodsId, barcode: BARCODE, price: '9' });
  assert.equal((await chain.documents.get(`goodsBarcodes/${BARCODE}`)).goodsId, goodsId);
});

test('a replaced barcode is free for other goods', async () => {
  const chain = await createTestChain();
  const goodsId = await createGoods(chain, { barcode: BARCODE });
  await createGoods(chain, { goodsId, barcode: '111222' });
  const otherGoodsId = await createGoods(chain, { barcode: BARCODE });
  assert.equal((await chain.documents.get(`goodsBarcodes/${BARCODE}`)).goodsId, otherGoodsId);
});

test('a category of another chain is refused', async () => {
  const [chain, otherChain] = await Promise.all([createTestChain(), createTestChain()]);
  const { categoryId } = await otherChain.manager.execute('saveCategory', { name: 'Drinks' });
  await assert.rejects(createGoods(chain, { categoryId }), { reason: 'NOT_FOUND' });
});

test('a line that syncs after a price rise keeps the earlier price', async () => {
  const chain = await createTestChain();
  const goodsId = await createGoods(chain, { price: '5' });
  const sessionId = await openRetailSession(chain);
  const occurredAt = chain.clock.getTime();
  chain.clock.advance(MINUTE_MS);
  await createGoods(chain, { goodsId, price: '6' });
  await changeSession(chain, sessionId, 'addGoodsLine', { lineId: 'line', goodsId, qty: 1, occurredAt });
  assert.equal((await chain.documents.get(`sessions/${sessionId}`)).lines[0].unitPrice, '5.00');
});

test('category names are unique in any letter case', async () => {
  const chain = await createTestChain();
  await chain.manager.execute('saveCategory', { name: 'Drinks' });
  await assert.rejects(chain.manager.execute('saveCategory', { name: 'DRINKS' }), { reason: 'STOCK_NAME_TAKEN' });
});

test('a category is deactivated under its own name', async () => {
  const chain = await createTestChain();
  const { categoryId } = await chain.manager.execute('saveCategory', { name: 'Drinks' });
  await chain.manager.execute('saveCategory', { categoryId, name: 'Drinks', active: false });
  assert.equal((await chain.documents.get(`categories/${categoryId}`)).active, false);
});

test('a warehouse that holds stock cannot be deactivated', async () => {
  const chain = await createTestChain();
  const warehouseId = await createWarehouse(chain);
  await receiveGoods(chain, await createGoods(chain), 1, { warehouseId });
  const input = { storeId: chain.storeId, warehouseId, name: 'Storeroom', active: false };
  await assert.rejects(chain.manager.execute('saveWarehouse', input), { reason: 'WAREHOUSE_NOT_EMPTY' });
});

test('an inactive warehouse receives nothing', async () => {
  const chain = await createTestChain();
  const warehouseId = await createWarehouse(chain);
  await chain.manager.execute('saveWarehouse', {
    storeId: chain.storeId,
    warehouseId,
    name: 'Storeroom',
    active: false,
  });
  await assert.rejects(receiveGoods(chain, await createGoods(chain), 1, { warehouseId }), {
    reason: 'WAREHOUSE_INACTIVE',
  });
});

test('the sales warehouse cannot be edited', async () => {
  const { manager, storeId } = await createTestChain();
  const input = { storeId, warehouseId: getSalesWarehouseId(storeId), name: 'Bar' };
  await assert.rejects(manager.execute('saveWarehouse', input), { reason: 'SALES_WAREHOUSE_FIXED' });
});

test("a manager cannot edit another store's warehouse", async () => {
  const chain = await createTestChain();
  const input = { storeId: chain.otherStoreId, warehouseId: await createWarehouse(chain), name: 'Mine' };
  await assert.rejects(chain.otherManager.execute('saveWarehouse', input), { reason: 'NOT_FOUND' });
});
