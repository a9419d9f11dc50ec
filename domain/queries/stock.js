export function queryGoods() {
  return { path: 'goods' };
}

export function queryCategories() {
  return { path: 'categories' };
}

export function queryWarehouses({ storeId } = {}) {
  return { path: 'warehouses', where: [['storeId', '==', storeId]] };
}

export function queryStockLevels({ storeId, warehouseId }) {
  return {
    path: 'stockLevels',
    where: [
      ['storeId', '==', storeId],
      ['warehouseId', '==', warehouseId],
    ],
  };
}

/** A transfer between two stores is listed in both. */
export function queryStockMoves({ storeId, goodsId, kind }) {
  return {
    path: 'stockMoves',
    where: [
      ['storeIds', 'array-contains', storeId],
      ['goodsId', '==', goodsId],
      ['kind', '==', kind],
    ],
    orderBy: [['at', 'desc']],
  };
}

export function queryDecreasedStockLevels({ warehouseId, startAt }) {
  return {
    path: 'stockLevels',
    where: [
      ['warehouseId', '==', warehouseId],
      ['decreasedAt', '>=', startAt],
    ],
    orderBy: [['decreasedAt', 'asc']],
  };
}

export function queryStockAlerts({ goodsId }) {
  return { path: 'stockAlerts', where: [['goodsId', '==', goodsId]] };
}
