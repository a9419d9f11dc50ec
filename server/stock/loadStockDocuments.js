import { DomainError } from '../../domain/errors.js';
import { getStockLevelPath } from '../../domain/stock/stockLevels.js';
import { getGoodsCostPath } from './writeGoods.js';

/** Without `storeId`, the warehouse may belong to any store of the chain. */
export async function loadActiveWarehouse({ documents }, warehouseId, { storeId } = {}) {
  const warehouse = await documents.getRequired(`warehouses/${warehouseId}`, { storeId });
  if (!warehouse.active) throw new DomainError('WAREHOUSE_INACTIVE', `warehouse ${warehouseId} is not active`);
  return warehouse;
}

/** A warehouse of `context.store`; its sales warehouse when `warehouseId` is null. */
export function loadStoreWarehouse(context, warehouseId) {
  const { store } = context;
  return loadActiveWarehouse(context, warehouseId ?? store.salesWarehouseId, { storeId: store.id });
}

/** Adds the goods' `name` to each line. Goods that are missing or whose stock is not tracked are refused. */
export async function loadTrackedLines({ documents }, lines) {
  const goodsList = await documents.getAll(lines.map(({ goodsId }) => `goods/${goodsId}`));
  return lines.map((line, index) => {
    const goods = goodsList[index];
    if (!goods) throw new DomainError('NOT_FOUND', `goods ${line.goodsId} does not exist`);
    if (!goods.tracksStock) {
      throw new DomainError('STOCK_NOT_TRACKED', `goods ${goods.id} has tracksStock false`, { name: goods.name });
    }
    return { ...line, name: goods.name };
  });
}

/** The quantities of `goodsIds` in one warehouse, in the same order. */
export async function loadQuantities({ documents }, warehouseId, goodsIds) {
  const levels = await documents.getAll(goodsIds.map((goodsId) => getStockLevelPath(warehouseId, goodsId)));
  return levels.map((level) => level?.qty ?? 0);
}

/** The unit costs of `goodsIds`, in the same order; null where none is recorded. */
export async function loadCosts({ documents }, goodsIds) {
  return (await documents.getAll(goodsIds.map(getGoodsCostPath))).map((record) => record?.cost ?? null);
}
