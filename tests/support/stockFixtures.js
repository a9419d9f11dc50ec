import { getStockLevelPath } from '../../domain/stock/stockLevels.js';
import { settleInCash } from './checkoutFixtures.js';
import { addGoods, openRetailSession } from './sessionFixtures.js';

export function getSalesWarehouseId(storeId) {
  return `${storeId}-sales`;
}

/** Creates goods with `qty` in the first store's sales warehouse, and returns the id. */
export async function createGoods(chain, { qty, ...fields } = {}) {
  const input = { storeId: chain.storeId, name: 'Peanuts', price: '8', openingQty: qty, ...fields };
  return (await chain.manager.execute('saveGoods', input)).goodsId;
}

export async function createWarehouse(chain, name = 'Storeroom') {
  return (await chain.manager.execute('saveWarehouse', { storeId: chain.storeId, name })).warehouseId;
}

export function receiveGoods(chain, goodsId, qty, { warehouseId, unitCost } = {}) {
  return chain.manager.execute('receivePurchase', {
    storeId: chain.storeId,
    warehouseId,
    lines: [{ goodsId, qty, unitCost }],
  });
}

/** Puts goods on a new counter sale and returns its id. */
export async function serveGoods(chain, goodsId, qty = 1) {
  const sessionId = await openRetailSession(chain);
  await addGoods(chain, sessionId, { goodsId, qty });
  return sessionId;
}

export async function sellGoods(chain, goodsId, qty = 1) {
  return (await settleInCash(chain, await serveGoods(chain, goodsId, qty))).sessionId;
}

export async function getStockQty(chain, goodsId, warehouseId = getSalesWarehouseId(chain.storeId)) {
  return (await chain.documents.get(getStockLevelPath(warehouseId, goodsId)))?.qty ?? 0;
}

export async function listLowStockPushes(chain) {
  const pushes = await chain.documents.list({ path: 'devPushes' });
  return pushes.filter(({ title }) => /^notifications\.(lowStock|outOfStock)\./.test(title.key));
}
