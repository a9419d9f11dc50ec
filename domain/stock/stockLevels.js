export function getStockLevelId(warehouseId, goodsId) {
  return `${warehouseId}_${goodsId}`;
}

export function getStockLevelPath(warehouseId, goodsId) {
  return `stockLevels/${getStockLevelId(warehouseId, goodsId)}`;
}

export function isLowStock(goods, qty) {
  return goods.tracksStock && qty <= goods.warnLevel;
}

/** 'untracked', 'negative', 'out', 'low' or 'ok', for `qty` in a sales warehouse. */
export function getStockStatus(goods, qty) {
  if (!goods.tracksStock) return 'untracked';
  if (qty < 0) return 'negative';
  if (qty === 0) return 'out';
  return isLowStock(goods, qty) ? 'low' : 'ok';
}

/** A Map from goods id to its quantity in `warehouseId`. Goods that never moved there are absent. */
export function mapWarehouseQuantities(levels, warehouseId) {
  return new Map(levels.filter((level) => level.warehouseId === warehouseId).map(({ goodsId, qty }) => [goodsId, qty]));
}

/** One `{ goodsId, name, qty }` per goods item among the session lines `lines`. */
export function sumGoodsLines(lines) {
  const totalsByGoodsId = new Map();
  for (const { refId, name, qty } of lines.filter((line) => line.kind === 'goods')) {
    totalsByGoodsId.set(refId, { goodsId: refId, name, qty: qty + (totalsByGoodsId.get(refId)?.qty ?? 0) });
  }
  return [...totalsByGoodsId.values()];
}

/** A Map from goods id to its total quantity in `levels` outside the sales warehouse. */
export function mapReserveQuantities(levels, salesWarehouseId) {
  const quantities = new Map();
  for (const { goodsId, qty } of levels.filter((level) => level.warehouseId !== salesWarehouseId)) {
    quantities.set(goodsId, qty + (quantities.get(goodsId) ?? 0));
  }
  return quantities;
}
